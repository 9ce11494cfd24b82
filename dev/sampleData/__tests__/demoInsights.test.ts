import { range } from 'd3-array';
import { computeCompletedWeeks } from '../../../src/domain/insights/completedWeeks';
import { computeInsights } from '../../../src/domain/insights/findings';
import { NO_FILTER } from '../../../src/domain/insights/pairs';
import type { RecordSet } from '../../../src/domain/records';
import { addDays } from '../../../src/utils/dates';
import { toLocalInstant } from '../../../src/utils/timestamps';
import { createDataSet } from '../dataSets';

test.each(range(7).map(dayCount => addDays('2027-01-04', dayCount)))(
  'in the demo data on %s, only the simulated effect is significant',
  today => {
    const records = createDataSet('demo', 'metric', toLocalInstant(today, '12:00'))
      .put as RecordSet;

    const { findings } = computeInsights(computeCompletedWeeks(records, [], today), NO_FILTER);

    expect(findings.filter(finding => finding.isSignificant)).toMatchObject([
      { factor: 'adherencePct', measure: 'waistDelta', lag: 1 },
    ]);
  },
);
