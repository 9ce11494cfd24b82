import { randomLcg, randomNormal } from 'd3-random';
import {
  createEmptyRecordSet,
  type MealSlot,
  type Rating,
  type RecordMetadata,
  type RecordSet,
  type WorkoutType,
} from '../../src/domain/records';
import {
  fromDayNumber,
  getWeekStartDayNumber,
  toDayNumber,
  type IsoDate,
} from '../../src/utils/dates';
import { roundTo } from '../../src/utils/formatNumber';
import { simulateLifter, type PhasePlan } from './simulateLifter';

export interface HistoryOptions {
  lastDate: IsoDate;
  dayCount: number;
  seed: number;
  plans?: PhasePlan[];
  /**
   * Skips some entries and each holiday week. Otherwise every day has a measurement, four meals
   * and a mood, and every week has five workouts.
   */
  hasGaps?: boolean;
}

const YEARLY_PLANS: PhasePlan[] = [
  { kind: 'bulk', weekCount: 24, weeklyWeightKg: 0.24, weeklyWaistCm: 0.17 },
  { kind: 'cut', weekCount: 14, weeklyWeightKg: -0.38, weeklyWaistCm: -0.34 },
  { kind: 'maintain', weekCount: 14, weeklyWeightKg: 0, weeklyWaistCm: -0.03 },
];

const MEAL_TIMES: [MealSlot, string][] = [
  ['breakfast', '07:50'],
  ['lunch', '12:45'],
  ['snack', '16:10'],
  ['dinner', '19:30'],
];

/** The workout of each weekday, from Monday. */
const WEEKLY_WORKOUTS: ({ type: WorkoutType; note: string } | null)[] = [
  { type: 'strength', note: 'Squat 160 × 5' },
  { type: 'strength', note: 'Bench 115 × 5' },
  null,
  { type: 'strength', note: 'Deadlift 200 × 3' },
  { type: 'conditioning', note: 'Sled and carries' },
  { type: 'strength', note: 'Press 72.5 × 5' },
  null,
];

const MEAL_NOTES = { onPlan: 'Chicken and rice', offPlan: 'Out with friends' };

export function toRating(value: number): Rating {
  return Math.min(5, Math.max(1, Math.round(value))) as Rating;
}

/** Returns the records that a simulated lifter would log. Equal options give equal records. */
export function generateHistory(options: HistoryOptions): RecordSet {
  const { lastDate, dayCount, seed, plans = YEARLY_PLANS, hasGaps = false } = options;
  const random = randomLcg(seed + 1);
  const noise = randomNormal.source(random)(0, 1);
  const isLogged = (probability: number): boolean => !hasGaps || random() < probability;
  const records = createEmptyRecordSet();

  for (const day of simulateLifter(toDayNumber(lastDate), dayCount, plans, seed)) {
    const date = fromDayNumber(day.dayNumber);
    const createMetadata = (name: string): RecordMetadata => ({
      id: `sample-${name}-${date}`,
      createdAt: `${date}T06:00:00.000Z`,
      updatedAt: `${date}T06:00:00.000Z`,
    });

    if (day.phase !== records.phases.at(-1)?.kind) {
      records.phases.push({ ...createMetadata('phase'), kind: day.phase, startDate: date });
    }
    if (hasGaps && day.isHoliday) {
      continue;
    }

    if (isLogged(0.9)) {
      const bodyFatPct = 18.4 + (day.waistCm - 89) * 0.5 + noise() * 0.25;
      records.measurements.push({
        ...createMetadata('measurement'),
        date,
        weightKg: roundTo(day.weightKg + noise() * 0.3, 1),
        waistCm: isLogged(0.9) ? roundTo(day.waistCm + noise() * 0.2, 1) : null,
        bodyFatPct: isLogged(0.85) ? roundTo(bodyFatPct, 1) : null,
        note: null,
      });
    }

    for (const [slot, time] of MEAL_TIMES.filter(() => isLogged(0.92))) {
      const onPlan = random() < day.adherence;
      const note = onPlan ? MEAL_NOTES.onPlan : MEAL_NOTES.offPlan;
      records.meals.push({
        ...createMetadata(slot),
        timestamp: `${date}T${time}:00+00:00`,
        onPlan,
        slot,
        note: (slot === 'lunch' || slot === 'dinner') && random() < 0.3 ? note : null,
      });
    }

    const workout = WEEKLY_WORKOUTS[day.dayNumber - getWeekStartDayNumber(day.dayNumber)];
    if (workout && isLogged(0.8)) {
      records.workouts.push({
        ...createMetadata('workout'),
        timestamp: `${date}T17:40:00+00:00`,
        type: workout.type,
        durationMin: 45 + 5 * Math.floor(random() * 8),
        effort: toRating(3.6 + noise() * 0.7),
        note: random() < 0.5 ? workout.note : null,
      });
    }

    if (isLogged(0.85)) {
      records.moods.push({
        ...createMetadata('mood'),
        date,
        score: toRating(day.mood + noise() * 0.6),
        stress: isLogged(0.7) ? toRating(2.4 + noise()) : null,
        note: null,
      });
    }
  }
  return records;
}
