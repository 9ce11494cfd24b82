import Check from 'lucide-react-native/icons/check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, spacing } from '../../../theme';

const OPTIONS = [
  { onPlan: true, label: 'On plan', Icon: Check },
  { onPlan: false, label: 'Off plan', Icon: Shuffle },
];

export interface PlanButtonsProps {
  /** The stored answer of a meal that is being edited. */
  storedOnPlan?: boolean;
  onPress: (onPlan: boolean) => void;
}

export function PlanButtons({ storedOnPlan, onPress }: PlanButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {OPTIONS.map(({ onPlan, label, Icon }) => {
        const isHighlighted = onPlan === (storedOnPlan ?? true);
        const foreground = isHighlighted ? colors.textOnBrand : colors.textPrimary;
        return (
          <Touchable
            key={label}
            aria-label={label}
            accessibilityHint={onPlan === storedOnPlan ? 'Currently saved' : 'Saves the meal'}
            onPress={() => onPress(onPlan)}
            style={[styles.button, isHighlighted && styles.highlighted]}
          >
            <Icon size={28} color={foreground} />
            <AppText variant="title" color={foreground} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxl,
    borderRadius: radius.card,
    backgroundColor: colors.controlBackground,
  },
  highlighted: { backgroundColor: colors.seriesMeal },
});
