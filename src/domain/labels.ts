import type { Collection, MealSlot, PhaseKind, Rating, WorkoutType } from './records';

export const SAVE_FAILED_MESSAGE = "Couldn't save — try again";

/** The singular noun for a record of each collection. Every plural adds "s". */
export const RECORD_NOUNS: Record<Collection, string> = {
  measurements: 'measurement',
  meals: 'meal',
  workouts: 'workout',
  moods: 'mood',
  phases: 'phase',
};

export const COLLECTION_LABELS: Record<Collection, string> = {
  measurements: 'Measurements',
  meals: 'Meals',
  workouts: 'Workouts',
  moods: 'Moods',
  phases: 'Phases',
};

export const MEAL_SLOT_LABELS: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const WORKOUT_TYPE_LABELS: Record<WorkoutType, string> = {
  strength: 'Strength',
  conditioning: 'Conditioning',
  cardio: 'Cardio',
  sport: 'Sport',
  other: 'Other',
};

export const PHASE_KIND_LABELS: Record<PhaseKind, string> = {
  cut: 'Cut',
  bulk: 'Bulk',
  maintain: 'Maintenance',
};

export const MOOD_LABELS: Record<Rating, string> = {
  1: 'Awful',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const EFFORT_LABELS: Record<Rating, string> = {
  1: 'Very easy',
  2: 'Easy',
  3: 'Moderate',
  4: 'Hard',
  5: 'All out',
};

export const STRESS_LABELS: Record<Rating, string> = {
  1: 'Calm',
  2: 'Mild',
  3: 'Moderate',
  4: 'High',
  5: 'Very high',
};
