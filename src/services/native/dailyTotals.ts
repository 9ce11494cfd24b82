import type { HealthReading } from '../../domain/healthCache';
import { addDays, type DateRange, type IsoDate } from '../../utils/dates';
import { toLocalInstant } from '../../utils/timestamps';

/** One metric's total for each local day on which it is known. */
export type DailyTotals = Map<IsoDate, number>;

/** Returns the local midnights that start and end `range`. */
export function toLocalInterval({ from, to }: DateRange): { startDate: Date; endDate: Date } {
  return { startDate: toLocalInstant(from), endDate: toLocalInstant(addDays(to, 1)) };
}

/** Joins both metrics in date order. Drops days outside `range`, whose totals are partial. */
export function joinDailyTotals(
  range: DateRange,
  exerciseMinutes: DailyTotals,
  activeEnergy: DailyTotals,
): HealthReading[] {
  return [...new Set([...exerciseMinutes.keys(), ...activeEnergy.keys()])]
    .filter(date => date >= range.from && date <= range.to)
    .sort()
    .map(date => ({
      date,
      exerciseMin: exerciseMinutes.get(date) ?? null,
      activeEnergyKcal: activeEnergy.get(date) ?? null,
    }));
}
