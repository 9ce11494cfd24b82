import { buildMeasurement, TODAY } from '../../../../test/builders';
import { planMeasurementSave } from '../measurementSave';

function planSave(fields, overrides) {
  return planMeasurementSave({
    fields: { date: TODAY, weightKg: null, waistCm: null, bodyFatPct: null, note: null, ...fields },
    previous: null,
    sameDayMeasurements: [],
    answers: {},
    now: new Date('2027-01-10T08:00:00Z'),
    ...overrides,
  });
}

describe('the 5% check', () => {
  const previous = buildMeasurement({ date: '2027-01-09', weightKg: 82 });

  test.each([86.11, 77.89])('asks about %d kg after 82 kg', weightKg => {
    expect(planSave({ weightKg }, { previous })).toHaveProperty('question.type', 'weightJump');
  });

  test.each([86.1, 77.9])('accepts %d kg, which is exactly 5% from 82 kg', weightKg => {
    expect(planSave({ weightKg }, { previous })).toHaveProperty('changes');
  });

  test('does not ask again when an edit leaves the weight and date unchanged', () => {
    const stored = buildMeasurement({ weightKg: 95 });

    expect(planSave({ weightKg: 95, waistCm: 90 }, { previous, stored })).toHaveProperty('changes');
  });
});

describe('on a day that has measurements', () => {
  const oldest = buildMeasurement({ weightKg: 81 });
  const newest = buildMeasurement({ weightKg: 82, note: 'Fasted' });
  const sameDayMeasurements = [oldest, newest];

  test('Replace writes the entered fields into the newest one', () => {
    const plan = planSave(
      { waistCm: 88 },
      { sameDayMeasurements, answers: { sameDay: 'replace' } },
    );

    expect(plan.changes.put.measurements).toEqual([
      { ...newest, waistCm: 88, updatedAt: '2027-01-10T08:00:00.000Z' },
    ]);
  });

  test('editing one of them asks nothing', () => {
    const plan = planSave({ weightKg: 81.5 }, { sameDayMeasurements, stored: oldest });

    expect(plan).toHaveProperty('changes');
  });

  test('Replace removes a measurement that was moved from another day', () => {
    const stored = buildMeasurement({ date: '2027-01-02' });
    const answers = { sameDay: 'replace' };

    const plan = planSave({ weightKg: 82 }, { sameDayMeasurements, stored, answers });

    expect(plan.changes.remove).toEqual({ measurements: [stored.id] });
  });
});
