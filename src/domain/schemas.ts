/**
 * The shape and limits of each record type, shared by the sheets and both importers. Each message
 * completes the sentence "Expected …". Checks against the current date belong to the callers.
 */
import * as v from 'valibot';
import { isIsoDate } from '../utils/dates';
import { isTimestamp } from '../utils/timestamps';
import { LENGTH_UNITS, WEIGHT_UNITS } from '../utils/units';
import { MEASURE_LIMITS, MEASURES, type Limits } from './measures';
import { countCharacters, NOTE_MAX_LENGTH } from './notes';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const WORKOUT_TYPES = ['strength', 'conditioning', 'cardio', 'sport', 'other'] as const;
export const PHASE_KINDS = ['cut', 'bulk', 'maintain'] as const;
export const RATINGS = [1, 2, 3, 4, 5] as const;
export const DURATION_LIMITS_MIN: Limits = { min: 1, max: 600 };
/** Bounds the length of every daily series, and catches mistyped years. */
export const EARLIEST_DATE = '1970-01-01';

const ID_MAX_LENGTH = 100;

/** The phone's SQLite binding truncates text at U+0000, and UTF-8 cannot hold a lone surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

function createTextSchema(
  isValid: (text: string) => boolean,
  message: string,
): v.GenericSchema<string> {
  return v.custom<string>(input => typeof input === 'string' && isValid(input), message);
}

function createNumberSchema({ min, max }: Limits): v.GenericSchema<number> {
  return v.custom<number>(
    input => typeof input === 'number' && input >= min && input <= max,
    `a number from ${min} to ${max}`,
  );
}

function createChoiceSchema<const Options extends readonly (string | number)[]>(
  options: Options,
): v.PicklistSchema<Options, string> {
  return v.picklist(options, `one of ${options.join(', ')}`);
}

function isStorableText(text: string, maxLength: number): boolean {
  // A character has at most two UTF-16 units, so a longer text is refused without being counted.
  const isWithinLimit =
    text.length <= maxLength ||
    (text.length <= 2 * maxLength && countCharacters(text) <= maxLength);
  return isWithinLimit && !UNSTORABLE_CHARACTER_PATTERN.test(text);
}

const idSchema = createTextSchema(
  text => text !== '' && isStorableText(text, ID_MAX_LENGTH),
  `text of 1 to ${ID_MAX_LENGTH} characters`,
);

const noteSchema = v.nullable(
  createTextSchema(
    text => isStorableText(text, NOTE_MAX_LENGTH),
    `text of up to ${NOTE_MAX_LENGTH} characters`,
  ),
);

export const dateSchema = createTextSchema(
  text => isIsoDate(text) && text >= EARLIEST_DATE,
  'a real date from 1970 on, such as 2026-04-12',
);

export const timestampSchema = createTextSchema(
  text => isTimestamp(text) && text >= EARLIEST_DATE,
  'a date and time with its UTC offset, such as 2026-04-12T07:00:00+08:00',
);

export const measureSchemas = {
  weightKg: v.nullable(createNumberSchema(MEASURE_LIMITS.weightKg)),
  waistCm: v.nullable(createNumberSchema(MEASURE_LIMITS.waistCm)),
  bodyFatPct: v.nullable(createNumberSchema(MEASURE_LIMITS.bodyFatPct)),
};

const durationMessage = `a whole number from ${DURATION_LIMITS_MIN.min} to ${DURATION_LIMITS_MIN.max}`;
export const durationSchema = v.pipe(
  v.number(durationMessage),
  v.integer(durationMessage),
  v.minValue(DURATION_LIMITS_MIN.min, durationMessage),
  v.maxValue(DURATION_LIMITS_MIN.max, durationMessage),
);

export const ratingSchema = createChoiceSchema(RATINGS);
export const workoutTypeSchema = createChoiceSchema(WORKOUT_TYPES);

const auditFields = { createdAt: timestampSchema, updatedAt: timestampSchema };

const measurementSchema = v.pipe(
  v.object({ id: idSchema, date: dateSchema, ...measureSchemas, note: noteSchema, ...auditFields }),
  v.forward(
    v.check(
      measurement => MEASURES.some(measure => measurement[measure] !== null),
      'a weight, a waist or a body fat value',
    ),
    ['weightKg'],
  ),
);

const mealSchema = v.object({
  id: idSchema,
  timestamp: timestampSchema,
  onPlan: v.boolean('true or false'),
  slot: v.nullable(createChoiceSchema(MEAL_SLOTS)),
  note: noteSchema,
  ...auditFields,
});

const workoutSchema = v.object({
  id: idSchema,
  timestamp: timestampSchema,
  type: workoutTypeSchema,
  // Duration and effort are null only when imported from a file that lacks them.
  durationMin: v.nullable(durationSchema),
  effort: v.nullable(ratingSchema),
  note: noteSchema,
  ...auditFields,
});

const moodSchema = v.object({
  id: idSchema,
  date: dateSchema,
  score: ratingSchema,
  stress: v.nullable(ratingSchema),
  note: noteSchema,
  ...auditFields,
});

const phaseSchema = v.object({
  id: idSchema,
  kind: createChoiceSchema(PHASE_KINDS),
  startDate: dateSchema,
  ...auditFields,
});

export const unitSettingsSchema = v.object({
  weightUnit: createChoiceSchema(WEIGHT_UNITS),
  lengthUnit: createChoiceSchema(LENGTH_UNITS),
});

export const RECORD_SCHEMAS = {
  measurements: measurementSchema,
  meals: mealSchema,
  workouts: workoutSchema,
  moods: moodSchema,
  phases: phaseSchema,
};
