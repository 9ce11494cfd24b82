import { joinDetails } from '../../domain/entry/describeEntry';
import { MOOD_LABELS, WORKOUT_TYPE_LABELS } from '../../domain/labels';
import type { Meal, Mood, Workout } from '../../domain/records';
import { sumDurations } from '../../domain/workouts';

const NOT_LOGGED = 'Not logged';

export function describeMeals(meals: Meal[]): string {
  const onPlanCount = meals.filter(meal => meal.onPlan).length;
  return `${onPlanCount} on plan · ${meals.length - onPlanCount} off plan`;
}

export function describeWorkouts(workouts: Workout[]): string {
  const [first] = workouts;
  if (first === undefined) {
    return NOT_LOGGED;
  }
  const totalMinutes = sumDurations(workouts);
  const duration = totalMinutes !== null && `${totalMinutes} min`;
  if (workouts.length > 1) {
    return joinDetails([`${workouts.length} workouts`, duration]);
  }
  const effort = first.effort !== null && `effort ${first.effort}`;
  return joinDetails([WORKOUT_TYPE_LABELS[first.type], duration, effort]);
}

export function describeMood(mood: Mood | undefined): string {
  if (mood === undefined) {
    return NOT_LOGGED;
  }
  return joinDetails([MOOD_LABELS[mood.score], mood.stress !== null && `stress ${mood.stress}`]);
}
