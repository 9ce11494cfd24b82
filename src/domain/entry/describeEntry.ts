import type { UnitSettings } from '../../utils/units';
import { MEAL_SLOT_LABELS, MOOD_LABELS, WORKOUT_TYPE_LABELS } from '../labels';
import { formatMeasureReading, getMeasureUnit, MEASURES } from '../measures';
import type { Entry, Measurement } from '../records';

export interface EntryDescription {
  title: string;
  subtitle: string;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the measurement's values: `82.4 kg · 84.9 cm · 16.2 %`. */
export function describeMeasures(measurement: Measurement, units: UnitSettings): string {
  return joinDetails(
    MEASURES.map(measure => {
      const value = measurement[measure];
      return value !== null && formatMeasureReading(value, getMeasureUnit(measure, units));
    }),
  );
}

export function describeEntry(
  { collection, record }: Entry,
  units: UnitSettings,
): EntryDescription {
  switch (collection) {
    case 'measurements':
      return {
        title: describeMeasures(record, units),
        subtitle: joinDetails(['Measurement', record.note]),
      };
    case 'meals':
      return {
        title: record.onPlan ? 'On plan' : 'Off plan',
        subtitle: joinDetails([record.slot ? MEAL_SLOT_LABELS[record.slot] : 'Meal', record.note]),
      };
    case 'workouts':
      return {
        title: joinDetails([
          WORKOUT_TYPE_LABELS[record.type],
          record.durationMin !== null && `${record.durationMin} min`,
        ]),
        subtitle: joinDetails([record.effort ? `Effort ${record.effort}` : 'Workout', record.note]),
      };
    case 'moods':
      return {
        title: MOOD_LABELS[record.score],
        subtitle: joinDetails([record.stress ? `Stress ${record.stress}` : 'Mood', record.note]),
      };
  }
}
