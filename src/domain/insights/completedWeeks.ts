import { min } from 'd3-array';
import { addDays, getWeekStart, type IsoDate } from '../../utils/dates';
import { computePhaseSpans, findPhaseSpan } from '../phases';
import { getRecordDate, type HealthDaily, type PhaseKind, type RecordSet } from '../records';
import { computeWeeks, type Week } from '../weeks';

const THURSDAY_OFFSET_DAYS = 3;

export interface CompletedWeek extends Week {
  /** The kind of the phase in force on the week's Thursday. */
  phaseKind: PhaseKind | null;
}

/**
 * Returns consecutive weeks, from the first measurement to the last Sunday on or before `today`.
 * An earlier week cannot be part of a pair. A later one is incomplete: its first reading would pass
 * for a whole week and create false findings.
 */
export function computeCompletedWeeks(
  records: RecordSet,
  healthDays: readonly HealthDaily[],
  today: IsoDate,
): CompletedWeek[] {
  const firstMeasurementDate = min(records.measurements, measurement => measurement.date);
  const lastSunday = addDays(getWeekStart(addDays(today, 1)), -1);
  if (firstMeasurementDate === undefined || firstMeasurementDate > lastSunday) {
    return [];
  }

  const spans = computePhaseSpans(records.phases);
  return computeWeeks({
    range: { from: firstMeasurementDate, to: lastSunday },
    records,
    healthDays,
    firstWorkoutDate: min(records.workouts, getRecordDate) ?? null,
  }).map(week => {
    const span = findPhaseSpan(spans, addDays(week.weekStart, THURSDAY_OFFSET_DAYS));
    return { ...week, phaseKind: span?.phase.kind ?? null };
  });
}
