import type { IsoDate } from '../../utils/dates';
import { createMetadata, type ChangeSet, type Measurement, type RecordFields } from '../records';

const MAX_UNCONFIRMED_WEIGHT_CHANGE_RATIO = 0.05;
/** Keeps a change of exactly 5% from exceeding the limit through floating-point error. */
const RATIO_EPSILON = 1e-9;

export interface MeasurementAnswers {
  isWeightConfirmed?: boolean;
  sameDay?: 'replace' | 'keepBoth';
}

export interface MeasurementSaveRequest {
  fields: RecordFields<Measurement>;
  /** The measurement that is being edited. */
  stored?: Measurement;
  /** The latest measurement with a weight on or before `fields.date`, other than `stored`. */
  previous: Measurement | null;
  /** The stored measurements of `fields.date`, oldest first. */
  sameDayMeasurements: Measurement[];
  answers: MeasurementAnswers;
  now: Date;
}

export type MeasurementQuestion =
  | { type: 'weightJump'; weightKg: number; previousWeightKg: number; previousDate: IsoDate }
  | { type: 'sameDay'; newest: Measurement };

function findWeightJump({
  fields,
  stored,
  previous,
}: MeasurementSaveRequest): MeasurementQuestion | null {
  const { weightKg, date } = fields;
  const isUnchanged = weightKg === stored?.weightKg && date === stored.date;
  if (weightKg === null || previous === null || previous.weightKg === null || isUnchanged) {
    return null;
  }
  const changeRatio = Math.abs(weightKg - previous.weightKg) / previous.weightKg;
  if (changeRatio <= MAX_UNCONFIRMED_WEIGHT_CHANGE_RATIO + RATIO_EPSILON) {
    return null;
  }
  return {
    type: 'weightJump',
    weightKg,
    previousWeightKg: previous.weightKg,
    previousDate: previous.date,
  };
}

/** Writes the fields that have a value into `target`, and keeps its other values. */
function overwriteFields(
  target: Measurement,
  { fields, now }: MeasurementSaveRequest,
): Measurement {
  return {
    ...target,
    ...createMetadata(now, target),
    weightKg: fields.weightKg ?? target.weightKg,
    waistCm: fields.waistCm ?? target.waistCm,
    bodyFatPct: fields.bodyFatPct ?? target.bodyFatPct,
    note: fields.note ?? target.note,
  };
}

/** Returns the next question for the user or, when none is left, the changes to write. */
export function planMeasurementSave(
  request: MeasurementSaveRequest,
): { question: MeasurementQuestion } | { changes: ChangeSet } {
  const { fields, stored, sameDayMeasurements, answers, now } = request;

  const weightJump = answers.isWeightConfirmed ? null : findWeightJump(request);
  if (weightJump !== null) {
    return { question: weightJump };
  }

  const newest = fields.date === stored?.date ? undefined : sameDayMeasurements.at(-1);
  if (newest === undefined || answers.sameDay === 'keepBoth') {
    return { changes: { put: { measurements: [{ ...createMetadata(now, stored), ...fields }] } } };
  }
  if (answers.sameDay === undefined) {
    return { question: { type: 'sameDay', newest } };
  }
  return {
    changes: {
      remove: { measurements: stored ? [stored.id] : [] },
      put: { measurements: [overwriteFields(newest, request)] },
    },
  };
}
