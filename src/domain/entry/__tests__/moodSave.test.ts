import { buildMood, TODAY } from '../../../../test/builders';
import { planMoodSave } from '../moodSave';

const REQUEST = {
  fields: { date: TODAY, score: 5, stress: null, note: null },
  isReplacementConfirmed: false,
  now: new Date('2027-01-10T08:00:00Z'),
};

test('a second mood on one day needs confirmation', () => {
  const sameDayMood = buildMood();

  expect(planMoodSave({ ...REQUEST, sameDayMood })).toEqual({ moodToReplace: sameDayMood });
});

test('editing the mood of a day needs no confirmation', () => {
  const stored = buildMood();

  const { changes } = planMoodSave({ ...REQUEST, stored, sameDayMood: stored });

  expect(changes).toMatchObject({ put: { moods: [{ id: stored.id, score: 5 }] } });
});

test('a new mood takes the id of the one that it replaces', () => {
  const sameDayMood = buildMood();

  const { changes } = planMoodSave({ ...REQUEST, sameDayMood, isReplacementConfirmed: true });

  expect(changes.put.moods).toMatchObject([{ id: sameDayMood.id, score: 5 }]);
});
