import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MOOD_FACES } from '../../../components/entryIcons';
import { Touchable } from '../../../components/Touchable';
import { MOOD_LABELS } from '../../../domain/labels';
import type { Rating } from '../../../domain/records';
import { RATINGS } from '../../../domain/schemas';
import { applyOpacity, colors, MAX_COMPACT_FONT_SCALE, radius, spacing } from '../../../theme';

export interface MoodFacesProps {
  value: Rating | null;
  onChange: (score: Rating) => void;
}

export function MoodFaces({ value, onChange }: MoodFacesProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Mood score" style={styles.row}>
      {RATINGS.map(score => {
        const Face = MOOD_FACES[score];
        const isSelected = score === value;
        return (
          <Touchable
            key={score}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(score)}
            style={[styles.face, isSelected && styles.selected]}
          >
            <Face size={32} color={isSelected ? colors.seriesMood : colors.textTertiary} />
            <AppText
              variant="caption"
              color={isSelected ? colors.textPrimary : colors.textTertiary}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {MOOD_LABELS[score]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  face: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md + 2,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.screenBackground,
  },
  selected: {
    borderColor: colors.seriesMood,
    backgroundColor: applyOpacity(colors.seriesMood, 0.16),
  },
});
