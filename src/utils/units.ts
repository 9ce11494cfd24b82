export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const LENGTH_UNITS = ['cm', 'in'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type Unit = WeightUnit | LengthUnit | '%';

export interface UnitSettings {
  weightUnit: WeightUnit;
  lengthUnit: LengthUnit;
}

/** The size of each unit in its stored unit: kg, cm or percent. All factors are exact. */
const METRIC_FACTORS: Record<Unit, number> = { kg: 1, lb: 0.45359237, cm: 1, in: 2.54, '%': 1 };

/** Converts a value or a difference from `unit` to the stored unit, without rounding. */
export function convertToMetric(value: number, unit: Unit): number {
  return value * METRIC_FACTORS[unit];
}

/** Converts a value or a difference from the stored unit to `unit`, without rounding. */
export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / METRIC_FACTORS[unit];
}
