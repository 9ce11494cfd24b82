/** Builders of valid records. A test overrides only the fields that it is about. */
import type { HealthDaily, Meal, Measurement, Mood, Phase, Workout } from '../src/domain/records';

/** The date on which the tests' clock starts: a Sunday. */
export const TODAY = '2027-01-10';

const AUDIT_TIMESTAMP = '2027-01-01T08:00:00.000Z';

let recordCount = 0;

function buildMetadata(prefix: string) {
  recordCount += 1;
  const id = `${prefix}-${String(recordCount).padStart(6, '0')}`;
  return { id, createdAt: AUDIT_TIMESTAMP, updatedAt: AUDIT_TIMESTAMP };
}

export function buildMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  return {
    ...buildMetadata('measurement'),
    date: TODAY,
    weightKg: 82,
    waistCm: null,
    bodyFatPct: null,
    note: null,
    ...overrides,
  };
}

export function buildMeal(overrides: Partial<Meal> = {}): Meal {
  return {
    ...buildMetadata('meal'),
    timestamp: `${TODAY}T08:00:00+01:00`,
    onPlan: true,
    slot: null,
    note: null,
    ...overrides,
  };
}

export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  return {
    ...buildMetadata('workout'),
    timestamp: `${TODAY}T07:00:00+01:00`,
    type: 'strength',
    durationMin: 60,
    effort: 3,
    note: null,
    ...overrides,
  };
}

export function buildMood(overrides: Partial<Mood> = {}): Mood {
  return {
    ...buildMetadata('mood'),
    date: TODAY,
    score: 3,
    stress: null,
    note: null,
    ...overrides,
  };
}

export function buildPhase(overrides: Partial<Phase> = {}): Phase {
  return { ...buildMetadata('phase'), kind: 'cut', startDate: TODAY, ...overrides };
}

export function buildHealthDay(overrides: Partial<HealthDaily> = {}): HealthDaily {
  return {
    date: TODAY,
    exerciseMin: 30,
    activeEnergyKcal: 500,
    fetchedAt: AUDIT_TIMESTAMP,
    ...overrides,
  };
}
