import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { Week } from '../../../domain/weeks';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../../theme';
import { formatDate } from '../../../utils/formatDate';
import { MISSING_VALUE } from '../../../utils/formatNumber';
import { describeCells, formatField, type WeekColumn } from './weekColumns';

interface CellProps {
  /** A main line, and optionally a fainter one under it. */
  lines: string[];
  align: 'left' | 'right';
  isHeader?: boolean;
}

function Cell({ lines: [mainLine, subLine], align, isHeader = false }: CellProps): ReactElement {
  const textProps = { align, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE, style: styles.text };
  const isFaint = isHeader || mainLine === MISSING_VALUE;
  return (
    <View style={styles.cell}>
      <AppText
        variant={isHeader ? 'captionStrong' : 'bodyStrong'}
        color={isFaint ? colors.textSecondary : colors.textPrimary}
        {...textProps}
      >
        {mainLine}
      </AppText>
      {subLine !== undefined && (
        <AppText variant="caption" color={colors.textTertiary} {...textProps}>
          {subLine}
        </AppText>
      )}
    </View>
  );
}

export interface HeaderRowProps {
  columns: readonly WeekColumn[];
}

/** Hidden from screen readers, because each row names its own figures. */
export function HeaderRow({ columns }: HeaderRowProps): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <Cell lines={['Week of']} align="left" isHeader />
      {columns.map(({ title, subtitle }) => (
        <Cell key={title} lines={[title, subtitle]} align="right" isHeader />
      ))}
    </View>
  );
}

export interface WeekRowProps extends HeaderRowProps {
  week: Week;
}

export function WeekRow({ columns, week }: WeekRowProps): ReactElement {
  const { weekStart } = week;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`Week of ${formatDate(weekStart, 'dayMonthYear')}: ${describeCells(columns, week)}`}
      style={styles.row}
    >
      <Cell lines={[formatDate(weekStart, 'dayMonth'), weekStart.slice(0, 4)]} align="left" />
      {columns.map(({ title, fields }) => (
        <Cell
          key={title}
          lines={fields.map(field => formatField(field, week) ?? MISSING_VALUE)}
          align="right"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  cell: { flex: 1 },
  text: { fontVariant: ['tabular-nums'] },
});
