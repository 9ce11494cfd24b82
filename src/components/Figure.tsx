import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MAX_COMPACT_FONT_SCALE } from '../theme';
import { AppText } from './AppText';

export interface FigureProps {
  value: string;
  unit?: string;
  variant?: 'figure' | 'title' | 'headline';
  color?: string;
}

/** A bold tabular number with a small unit after it. */
export function Figure({ value, unit, variant = 'figure', color }: FigureProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        variant={variant}
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </AppText>
      {unit !== undefined && (
        <AppText
          variant="caption"
          color={colors.textSecondary}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  value: { fontVariant: ['tabular-nums'] },
});
