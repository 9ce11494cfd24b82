import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { AppText } from '../../components/AppText';
import type { Finding } from '../../domain/insights/findings';
import {
  describePairDelta,
  describePairFactor,
  describePairing,
  FACTOR_TEXT,
  formatDelta,
  formatFactorValue,
} from '../../domain/insights/findingText';
import { getChangeUnit } from '../../domain/seriesText';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import { formatDate } from '../../utils/formatDate';
import type { Unit } from '../../utils/units';

const MAX_LIST_HEIGHT_FRACTION = 0.52;
/** In screen heights. Only this much of a long table is mounted at a time. */
const LIST_WINDOW_SIZE = 7;

interface RowProps extends ViewProps {
  cells: string[];
  isHeader?: boolean;
}

function Row({ cells, isHeader = false, ...viewProps }: RowProps): ReactElement {
  return (
    <View style={styles.row} {...viewProps}>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={isHeader ? 'captionStrong' : 'bodyStrong'}
          color={isHeader || index === 0 ? colors.textSecondary : colors.textPrimary}
          align={index === 0 ? 'left' : 'right'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={[styles.cell, index === 0 && styles.dateCell]}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

export interface PairTableProps {
  finding: Finding;
  unit: Unit;
}

/** Lists the pairs of `finding`, newest first. */
export function PairTable({ finding, unit }: PairTableProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_FRACTION;
  const deltaTitle = `Change (${getChangeUnit(unit)})`;
  return (
    <>
      <AppText variant="caption" color={colors.textTertiary}>
        {describePairing(finding)}
      </AppText>
      <View style={styles.table}>
        <Row
          aria-hidden
          isHeader
          cells={['Week of', FACTOR_TEXT[finding.factor].label, deltaTitle]}
        />
        <FlatList
          role="list"
          aria-label="Weeks"
          tabIndex={0}
          data={[...finding.pairs].reverse()}
          keyExtractor={pair => pair.weekStart}
          renderItem={({ item: pair }) => (
            <Row
              accessible
              role="listitem"
              aria-label={`${describePairFactor(pair, finding)}. ${describePairDelta(pair, finding, unit)}`}
              cells={[
                formatDate(pair.weekStart, 'dayMonthYear'),
                formatFactorValue(pair.x, finding.factor),
                formatDelta(pair.y, unit),
              ]}
            />
          )}
          windowSize={LIST_WINDOW_SIZE}
          style={{ maxHeight }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  table: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
  dateCell: { flex: 1.25 },
});
