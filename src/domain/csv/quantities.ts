/** Reads numbers with optional units: `82,4`, `181.0 lbs`, `32 1/2`, `12 st 7`, `1h 12m`, `1:12:00`. */
import { convertToMetric } from '../../utils/units';

export type Dimension = 'mass' | 'length' | 'ratio' | 'time';
export type UnitName = 'kg' | 'lb' | 'st' | 'g' | 'cm' | 'in' | '%' | 'min' | 's' | 'h';

interface UnitDefinition {
  dimension: Dimension;
  /** The size of the unit in the stored unit: kg, cm, percent or minutes. */
  factor: number;
  /** Lower case, separated by spaces. */
  spellings: string;
  /** The unit that may follow this one in a compound value. */
  subunit?: UnitName;
}

const KG_PER_LB = convertToMetric(1, 'lb');

export const UNITS: Record<UnitName, UnitDefinition> = {
  kg: {
    dimension: 'mass',
    factor: 1,
    spellings: 'kg kgs kilo kilos kilogram kilograms kilogramm кг 公斤',
  },
  lb: { dimension: 'mass', factor: KG_PER_LB, spellings: 'lb lbs pound pounds libras' },
  st: { dimension: 'mass', factor: 14 * KG_PER_LB, spellings: 'st stone stones', subunit: 'lb' },
  g: { dimension: 'mass', factor: 0.001, spellings: 'g gram grams' },
  cm: { dimension: 'length', factor: 1, spellings: 'cm centimeters centimetres zentimeter см' },
  in: {
    dimension: 'length',
    factor: convertToMetric(1, 'in'),
    spellings: 'in inch inches zoll " ” ″',
  },
  '%': { dimension: 'ratio', factor: 1, spellings: '% pct percent percentage prozent' },
  h: { dimension: 'time', factor: 60, spellings: 'h hr hrs hour hours std', subunit: 'min' },
  min: { dimension: 'time', factor: 1, spellings: 'm min mins minute minutes', subunit: 's' },
  s: { dimension: 'time', factor: 1 / 60, spellings: 's sec secs second seconds sek' },
};

const UNITS_BY_SPELLING = new Map(
  (Object.keys(UNITS) as UnitName[]).flatMap(unit =>
    UNITS[unit].spellings.split(' ').map(spelling => [spelling, unit] as const),
  ),
);

export interface Quantity {
  amount: number;
  /** Null for a bare number. */
  unit: UnitName | null;
}

/** Either separator is decimal, because no valid value is written with thousands. */
const NUMBER_PATTERN = /(\d+(?:[.,]\d+)?(?:e[+-]\d+)?)/;
/** A tape measure's halves, quarters and eighths. */
const FRACTION_PATTERN = /^(\d+) ([1-7])\/([248])(?!\d)/;
const CLOCK_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
/** No workout lasts longer than this, so `45:00` is minutes and seconds. */
const MAX_CLOCK_HOURS = 9;

export function parseUnit(text: string): UnitName | null {
  return UNITS_BY_SPELLING.get(text.toLowerCase().replace(/[\s.]/g, '')) ?? null;
}

function parseClockDuration(text: string): Quantity | null {
  const match = CLOCK_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, first, second, third] = match;
  const startsWithHours = third !== undefined || Number(first) <= MAX_CLOCK_HOURS;
  const amount = Number(first) + Number(second) / 60 + Number(third ?? 0) / 3600;
  return { amount, unit: startsWithHours ? 'h' : 'min' };
}

/** Sums `parts`, which alternate between a number and the text after it, in the first unit. */
function sumParts([number = '', suffix = '', ...rest]: string[]): Quantity | null {
  const amount = Number(number.replace(',', '.'));
  const unit = parseUnit(suffix);
  if (rest.length === 0) {
    return unit === null && suffix !== '' ? null : { amount, unit };
  }
  const subunit = unit && UNITS[unit].subunit;
  const remainder = subunit && sumParts(rest);
  if (!remainder || (remainder.unit ?? subunit) !== subunit) {
    return null;
  }
  return { amount: amount + (remainder.amount * UNITS[subunit].factor) / UNITS[unit].factor, unit };
}

function expandFraction(text: string): string {
  return text.replace(
    FRACTION_PATTERN,
    (_, whole: string, numerator: string, denominator: string) =>
      String(Number(whole) + Number(numerator) / Number(denominator)),
  );
}

/** Returns null unless all of `text` is a quantity. */
export function parseQuantity(text: string): Quantity | null {
  const [prefix, ...parts] = expandFraction(text.trim()).toLowerCase().split(NUMBER_PATTERN);
  if (prefix !== '' || parts.length === 0) {
    return null;
  }
  return sumParts(parts) ?? parseClockDuration(text);
}
