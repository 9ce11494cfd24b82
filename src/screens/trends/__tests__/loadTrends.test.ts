import { buildHealthDay, buildMeasurement, buildWorkout, TODAY } from '../../../../test/builders';
import { createSqlRepo } from '../../../../test/database';
import { loadTrends } from '../loadTrends';

const REQUEST = {
  selection: { kind: 'period', period: '4w', stepCount: 0 },
  today: TODAY,
  healthOverlay: true,
};

test('4w reads only its own weeks and the week before them', async () => {
  const repo = await createSqlRepo();
  const listRecords = jest.spyOn(repo, 'listRecords');
  const listHealthDays = jest.spyOn(repo, 'listHealthDays');

  await loadTrends(repo, REQUEST);

  const bounds = { from: '2026-12-07', to: TODAY };
  expect([...listRecords.mock.calls, ...listHealthDays.mock.calls]).toEqual([
    ['phases'],
    ['measurements', bounds],
    ['meals', bounds],
    ['workouts', bounds],
    ['moods', bounds],
    [bounds],
  ]);
});

test('a workout before the range makes a logged week without workouts count as 0', async () => {
  const repo = await createSqlRepo();
  const workouts = [buildWorkout({ timestamp: '2020-01-01T07:00:00Z' })];
  await repo.write({ put: { workouts, measurements: [buildMeasurement()] } });

  const { weeks } = await loadTrends(repo, REQUEST);

  expect(weeks.at(-1).workoutCount).toBe(0);
});

test('cached health days are ignored while the overlay is off', async () => {
  const repo = await createSqlRepo();
  await repo.putHealthDays([buildHealthDay()]);

  const { weeks } = await loadTrends(repo, { ...REQUEST, healthOverlay: false });

  expect(weeks.at(-1).exerciseMin).toBeNull();
});
