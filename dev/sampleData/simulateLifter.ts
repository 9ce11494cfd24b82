/** A seeded model of one lifter's body and habits. Only meal adherence has a real effect. */
import { randomLcg, randomNormal } from 'd3-random';
import type { PhaseKind } from '../../src/domain/records';
import { DAYS_PER_WEEK, getWeekStartDayNumber } from '../../src/utils/dates';

export interface SimulatedDay {
  dayNumber: number;
  phase: PhaseKind;
  isHoliday: boolean;
  /** The body's true values, before measurement noise. */
  weightKg: number;
  waistCm: number;
  /** The probability that a meal is on plan. */
  adherence: number;
  /** The centre of the day's mood score. */
  mood: number;
}

export interface PhasePlan {
  kind: PhaseKind;
  weekCount: number;
  weeklyWeightKg: number;
  weeklyWaistCm: number;
}

const MEAN_ADHERENCE = 0.77;
const ADHERENCE_SPREAD = 0.22;
/** The change in waist, the following week, per unit of adherence above its mean. */
const ADHERENCE_EFFECT_CM = -2.6;
/** The share of the distance to the starting value that the body recovers each day. */
const DAILY_REVERSION = 0.001;
const START = { weightKg: 82.2, waistCm: 89.5 };
const HOLIDAY = { intervalWeeks: 26, firstWeekIndex: 9, adherence: 0.45 };

/** Simulates `dayCount` days that end on `lastDayNumber`. `plans` repeat in a cycle. */
export function simulateLifter(
  lastDayNumber: number,
  dayCount: number,
  plans: PhasePlan[],
  seed: number,
): SimulatedDay[] {
  const random = randomLcg(seed);
  const noise = randomNormal.source(random)(0, 1);
  const weeklyPlans = plans.flatMap(plan => Array<PhasePlan>(plan.weekCount).fill(plan));
  const firstDayNumber = lastDayNumber - dayCount + 1;
  const firstMonday = getWeekStartDayNumber(firstDayNumber);

  const days: SimulatedDay[] = [];
  let { weightKg, waistCm } = START;
  for (let monday = firstMonday; monday <= lastDayNumber; monday += DAYS_PER_WEEK) {
    const weekIndex = (monday - firstMonday) / DAYS_PER_WEEK;
    const plan = weeklyPlans[weekIndex % weeklyPlans.length] as PhasePlan;
    const isHoliday = weekIndex % HOLIDAY.intervalWeeks === HOLIDAY.firstWeekIndex;
    const adherence = isHoliday
      ? HOLIDAY.adherence
      : MEAN_ADHERENCE + (random() * 2 - 1) * ADHERENCE_SPREAD;
    const mood = 3.6 + noise() * 0.4;

    for (let dayNumber = monday; dayNumber < monday + DAYS_PER_WEEK; dayNumber++) {
      weightKg += plan.weeklyWeightKg / DAYS_PER_WEEK + noise() * 0.06;
      weightKg += (START.weightKg - weightKg) * DAILY_REVERSION;
      waistCm += plan.weeklyWaistCm / DAYS_PER_WEEK + (START.waistCm - waistCm) * DAILY_REVERSION;
      days.push({ dayNumber, phase: plan.kind, isHoliday, weightKg, waistCm, adherence, mood });
    }
    waistCm += (adherence - MEAN_ADHERENCE) * ADHERENCE_EFFECT_CM;
  }
  return days.filter(day => day.dayNumber >= firstDayNumber && day.dayNumber <= lastDayNumber);
}
