import * as v from 'valibot';
import { formatReading } from '../../utils/formatNumber';
import { convertFromMetric, convertToMetric, type UnitSettings } from '../../utils/units';
import {
  describeMeasureLimits,
  getMeasureUnit,
  MEASURE_LABELS,
  MEASURE_LIMITS,
  MEASURES,
  type Measure,
} from '../measures';
import type { Measurement } from '../records';
import { measureSchemas } from '../schemas';

/** The text of each field, in the user's units. */
export type MeasureTexts = Record<Measure, string>;
export type MeasureValues = Pick<Measurement, Measure>;

export interface MeasureError {
  measure: Measure;
  message: string;
  /** True when typing more digits could still make the text valid. */
  isIncomplete: boolean;
}

export interface ParsedMeasures {
  /** Metric values. A blank or invalid field is null. */
  values: MeasureValues;
  errors: MeasureError[];
}

const DECIMAL_PATTERN = /^\d+([.,]\d*)?$/;

export function formatMeasureTexts(
  stored: Measurement | undefined,
  units: UnitSettings,
): MeasureTexts {
  function formatText(measure: Measure): string {
    const value = stored?.[measure] ?? null;
    const unit = getMeasureUnit(measure, units);
    return value === null ? '' : formatReading(convertFromMetric(value, unit));
  }
  return {
    weightKg: formatText('weightKg'),
    waistCm: formatText('waistCm'),
    bodyFatPct: formatText('bodyFatPct'),
  };
}

/**
 * Converts the fields to metric values. A field that still shows its `stored` value returns that
 * value exactly, so that display rounding never changes a record.
 */
export function parseMeasureTexts(
  texts: MeasureTexts,
  units: UnitSettings,
  stored?: Measurement,
): ParsedMeasures {
  const storedTexts = formatMeasureTexts(stored, units);
  const values: MeasureValues = { weightKg: null, waistCm: null, bodyFatPct: null };
  const errors: MeasureError[] = [];

  for (const measure of MEASURES.filter(name => texts[name].trim() !== '')) {
    const text = texts[measure].trim();
    const unit = getMeasureUnit(measure, units);
    const value = convertToMetric(Number(text.replace(',', '.')), unit);

    if (stored !== undefined && text === storedTexts[measure]) {
      values[measure] = stored[measure];
    } else if (!DECIMAL_PATTERN.test(text)) {
      const message = `${MEASURE_LABELS[measure]} must be a number.`;
      errors.push({ measure, message, isIncomplete: false });
    } else if (!v.is(measureSchemas[measure], value)) {
      const message = describeMeasureLimits(measure, unit);
      errors.push({ measure, message, isIncomplete: value < MEASURE_LIMITS[measure].min });
    } else {
      values[measure] = value;
    }
  }
  return { values, errors };
}
