import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing } from '../../../theme';

export interface NoteButtonProps {
  note: string;
  onPress: () => void;
}

/** The one-line form of the note, which leaves room for the keypad. */
export function NoteButton({ note, onPress }: NoteButtonProps): ReactElement {
  const hasNote = note.trim() !== '';
  return (
    <Touchable
      aria-label={hasNote ? `Edit note: ${note}` : 'Add note'}
      onPress={onPress}
      style={styles.button}
    >
      <Pencil size={16} color={colors.textTertiary} />
      <AppText
        variant="caption"
        color={hasNote ? colors.textSecondary : colors.textTertiary}
        numberOfLines={1}
        style={styles.text}
      >
        {hasNote ? note : 'Add note'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
