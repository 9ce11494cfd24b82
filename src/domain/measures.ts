import { formatReading } from '../utils/formatNumber';
import { convertFromMetric, type Unit, type UnitSettings } from '../utils/units';

/** The body measures, named after their fields in `Measurement`. */
export const MEASURES = ['weightKg', 'waistCm', 'bodyFatPct'] as const;
export type Measure = (typeof MEASURES)[number];

/** Both bounds are inclusive. */
export interface Limits {
  min: number;
  max: number;
}

export const MEASURE_LIMITS: Record<Measure, Limits> = {
  weightKg: { min: 25, max: 350 },
  waistCm: { min: 40, max: 200 },
  bodyFatPct: { min: 2, max: 70 },
};

export const MEASURE_LABELS: Record<Measure, string> = {
  weightKg: 'Weight',
  waistCm: 'Waist',
  bodyFatPct: 'Body fat',
};

export function getMeasureUnit(measure: Measure, units: UnitSettings): Unit {
  switch (measure) {
    case 'weightKg':
      return units.weightUnit;
    case 'waistCm':
      return units.lengthUnit;
    case 'bodyFatPct':
      return '%';
  }
}

/** Formats one stored reading with its unit: `82.45 kg`. */
export function formatMeasureReading(metricValue: number, unit: Unit): string {
  return `${formatReading(convertFromMetric(metricValue, unit))} ${unit}`;
}

/** Returns the range message in `unit`. Limits are rounded inwards, so both quoted values are valid. */
export function describeMeasureLimits(measure: Measure, unit: Unit): string {
  const limits = MEASURE_LIMITS[measure];
  const min = Math.ceil(convertFromMetric(limits.min, unit) * 10) / 10;
  const max = Math.floor(convertFromMetric(limits.max, unit) * 10) / 10;
  return `${MEASURE_LABELS[measure]} must be between ${min} and ${max} ${unit}.`;
}
