import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { AppText } from '../components/AppText';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../theme';
import type { IsoDate } from '../utils/dates';
import { MISSING_VALUE } from '../utils/formatNumber';

const MAX_LIST_HEIGHT_FRACTION = 0.55;
/** In screen heights. Only this much of a long table is mounted at a time. */
const LIST_WINDOW_SIZE = 7;

/** A main line, and optionally a fainter one under it. */
type CellLines = readonly string[];

interface CellProps {
  lines: CellLines;
  align: 'left' | 'right';
  isHeader: boolean;
}

function Cell({ lines: [mainLine, subLine], align, isHeader }: CellProps): ReactElement {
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

interface RowProps extends ViewProps {
  cells: readonly CellLines[];
  isHeader?: boolean;
}

function Row({ cells, isHeader = false, ...viewProps }: RowProps): ReactElement {
  return (
    <View style={styles.row} {...viewProps}>
      {cells.map((lines, index) => (
        <Cell
          key={index}
          lines={lines}
          align={index === 0 ? 'left' : 'right'}
          isHeader={isHeader}
        />
      ))}
    </View>
  );
}

export interface WeekTableProps<Week> {
  /** Oldest first. The table lists the newest first. */
  weeks: readonly Week[];
  /** Hidden from screen readers, because `describeWeek` names each figure. */
  header: readonly CellLines[];
  getCells: (week: Week) => readonly CellLines[];
  /** Returns what a screen reader says for the row of `week`. */
  describeWeek: (week: Week) => string;
}

/** A scrolling table of one row a week, for a sheet with `isScrollable={false}`. */
export function WeekTable<Week extends { weekStart: IsoDate }>({
  weeks,
  header,
  getCells,
  describeWeek,
}: WeekTableProps<Week>): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_FRACTION;
  return (
    <View style={styles.table}>
      <Row aria-hidden isHeader cells={header} />
      <FlatList
        role="list"
        aria-label="Weeks"
        tabIndex={0}
        data={[...weeks].reverse()}
        keyExtractor={week => week.weekStart}
        renderItem={({ item }) => (
          <Row accessible role="listitem" aria-label={describeWeek(item)} cells={getCells(item)} />
        )}
        windowSize={LIST_WINDOW_SIZE}
        style={{ maxHeight }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  cell: { flex: 1 },
  text: { fontVariant: ['tabular-nums'] },
});
