import type { ReactElement } from 'react';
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
import { WeekTable } from '../../sheets/WeekTable';
import { colors } from '../../theme';
import { formatDate } from '../../utils/formatDate';
import type { Unit } from '../../utils/units';

export interface PairTableProps {
  finding: Finding;
  unit: Unit;
}

/** Lists the pairs of `finding`, newest first. */
export function PairTable({ finding, unit }: PairTableProps): ReactElement {
  const deltaTitle = `Change (${getChangeUnit(unit)})`;
  return (
    <>
      <AppText variant="caption" color={colors.textTertiary}>
        {describePairing(finding)}
      </AppText>
      <WeekTable
        weeks={finding.pairs}
        header={[['Week of'], [FACTOR_TEXT[finding.factor].label], [deltaTitle]]}
        getCells={pair => [
          [formatDate(pair.weekStart, 'dayMonthYear')],
          [formatFactorValue(pair.x, finding.factor)],
          [formatDelta(pair.y, unit)],
        ]}
        describeWeek={pair =>
          `${describePairFactor(pair, finding)}. ${describePairDelta(pair, finding, unit)}`
        }
      />
    </>
  );
}
