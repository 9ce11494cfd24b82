import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Rating } from '../../domain/records';
import { RATINGS } from '../../domain/schemas';
import { colors, spacing } from '../../theme';

export interface RatingFieldProps {
  label: string;
  ratingLabels: Record<Rating, string>;
  value: Rating | null;
  onChange: (value: Rating) => void;
}

/** A choice from 1 to 5, with the meaning of the chosen number beside its label. */
export function RatingField({
  label,
  ratingLabels,
  value,
  onChange,
}: RatingFieldProps): ReactElement {
  const choices = RATINGS.map(rating => ({
    value: rating,
    label: String(rating),
    spokenLabel: `${rating}, ${ratingLabels[rating]}`,
  }));
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <SectionLabel>{label}</SectionLabel>
        {value !== null && (
          <AppText variant="caption" color={colors.textTertiary}>
            {ratingLabels[value]}
          </AppText>
        )}
      </View>
      <SegmentedControl label={label} choices={choices} value={value} onChange={onChange} isInset />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labels: {
    minHeight: 18,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
