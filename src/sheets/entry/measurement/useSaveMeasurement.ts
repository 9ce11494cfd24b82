import {
  planMeasurementSave,
  type MeasurementAnswers,
  type MeasurementQuestion,
} from '../../../domain/entry/measurementSave';
import type { Measurement, RecordFields } from '../../../domain/records';
import { useRepo, useServices } from '../../../hooks/contexts';
import { useWriteChanges } from '../../../hooks/useWriteChanges';

type SaveMeasurement = (
  fields: RecordFields<Measurement>,
  answers: MeasurementAnswers,
) => Promise<MeasurementQuestion | null>;

/** Returns a function that resolves to null once it has saved, or else to the question to ask. */
export function useSaveMeasurement(stored?: Measurement): SaveMeasurement {
  const repo = useRepo();
  const { clock } = useServices();
  const writeChanges = useWriteChanges();

  return async (fields, answers) => {
    const { date } = fields;
    const plan = planMeasurementSave({
      fields,
      stored,
      previous: await repo.findLatestMeasurement('weightKg', { to: date, excludedId: stored?.id }),
      sameDayMeasurements: await repo.listRecords('measurements', { from: date, to: date }),
      answers,
      now: clock.getNow(),
    });
    if ('question' in plan) {
      return plan.question;
    }
    await writeChanges(plan.changes);
    return null;
  };
}
