import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../theme';
import { AppText } from './AppText';
import type { ChoiceGroupProps } from './choices';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> extends ChoiceGroupProps<Value> {
  /** Darkens the track, for use on a card or a sheet. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  isInset = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isInset && styles.insetTrack, style]}
    >
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.spokenLabel}
            onPress={() => onChange(choice.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? colors.textPrimary : colors.textTertiary}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.cardBackground,
  },
  insetTrack: { backgroundColor: colors.screenBackground },
  segment: { flexGrow: 1, paddingVertical: spacing.xs },
  thumb: {
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.small,
  },
  selectedThumb: { backgroundColor: colors.controlSelected },
});
