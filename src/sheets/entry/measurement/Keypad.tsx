import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { appendKey, DECIMAL_KEY } from '../../../domain/entry/keypad';
import { colors, radius, spacing } from '../../../theme';

const CHARACTER_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', DECIMAL_KEY, '0'];
const MIN_TALL_WINDOW_HEIGHT = 700;

export interface KeypadProps {
  /** Receives a function from the active field's text to its new text. */
  onEdit: (edit: (text: string) => string) => void;
}

export function Keypad({ onEdit }: KeypadProps): ReactElement {
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const keyStyle = [styles.key, isTallWindow && styles.tallKey];
  return (
    <View style={styles.keypad}>
      {CHARACTER_KEYS.map(key => (
        <Touchable
          key={key}
          aria-label={key === DECIMAL_KEY ? 'Decimal point' : key}
          onPress={() => onEdit(text => appendKey(text, key))}
          style={keyStyle}
        >
          <AppText variant="title">{key}</AppText>
        </Touchable>
      ))}
      <Touchable
        aria-label="Backspace"
        onPress={() => onEdit(text => text.slice(0, -1))}
        onLongPress={() => onEdit(() => '')}
        style={keyStyle}
      >
        <Delete size={22} color={colors.textPrimary} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.controlBackground,
  },
  tallKey: { minHeight: 52 },
});
