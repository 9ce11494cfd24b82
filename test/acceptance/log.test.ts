import { fireEvent, screen } from '@testing-library/react-native';
import { LogList } from '../../src/screens/log/LogList';
import { addDays } from '../../src/utils/dates';
import { enterText, openTab, pressButton, selectChoice } from '../actions';
import { buildMeal, buildMeasurement, buildMood, buildWorkout, TODAY } from '../builders';
import { advanceTime, renderApp, waitUntilSettled } from '../renderApp';

async function renderLog(records) {
  const app = await renderApp({ records });
  await openTab('Log');
  return app;
}

async function deleteEntry(name) {
  await pressButton(name);
  await pressButton('Delete');
}

test('an empty Log says "Nothing logged."', async () => {
  await renderLog({});

  expect(screen.getByText('Nothing logged.')).toBeOnTheScreen();
});

test('a filter lists only its kind', async () => {
  await renderLog({ meals: [buildMeal()], workouts: [buildWorkout()] });

  await selectChoice('Workouts');

  expect(screen.getByText('Strength · 60 min')).toBeOnTheScreen();
  expect(screen.queryByText('On plan')).toBeNull();
});

test('Jump to date starts the list on that day', async () => {
  const older = buildMeasurement({ date: '2025-05-01', weightKg: 90 });
  await renderLog({ measurements: [older, buildMeasurement({ weightKg: 82 })] });

  await pressButton('Jump to date');
  await enterText('Date', '2025-05-01');
  await pressButton('Show entries');

  expect(screen.getByText('90.0 kg')).toBeOnTheScreen();
  expect(screen.queryByText('82.0 kg')).toBeNull();
});

test('pages list every day once', async () => {
  const dates = Array.from({ length: 30 }, (_, index) => addDays(TODAY, -3 * index));
  await renderLog({ moods: dates.map(date => buildMood({ date })) });

  fireEvent(screen.UNSAFE_getByType(LogList), 'endReached');
  await waitUntilSettled();

  const { items } = screen.UNSAFE_getByType(LogList).props;
  expect(items.filter(item => item.type === 'day').map(item => item.date)).toEqual(dates);
});

test('saving an edit leaves an untouched note identical', async () => {
  const { repo } = await renderLog({ meals: [buildMeal({ note: ' Oats\n' })] });

  await pressButton(/On plan/);
  await pressButton('Off plan');

  expect(await repo.listRecords('meals')).toMatchObject([{ onPlan: false, note: ' Oats\n' }]);
});

test('acceptance check 10: Undo restores a meal as it was edited', async () => {
  await renderLog({ meals: [buildMeal({ onPlan: true })] });

  await pressButton(/On plan/);
  await pressButton('Off plan');
  await deleteEntry(/Off plan/);
  expect(screen.getByText('Nothing logged.')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(screen.getByText('Off plan')).toBeOnTheScreen();
});

test('Delete is written at once', async () => {
  const { repo } = await renderLog({ meals: [buildMeal()] });

  await deleteEntry(/On plan/);

  expect(await repo.listRecords('meals')).toEqual([]);
});

test('the accessibility action deletes an entry', async () => {
  const { repo } = await renderLog({ meals: [buildMeal()] });

  fireEvent(screen.getByRole('button', { name: /On plan/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await waitUntilSettled();

  expect(await repo.listRecords('meals')).toEqual([]);
});

test('Undo restores every record deleted within five seconds, unchanged', async () => {
  const [meal, workout] = [buildMeal({ note: 'Oats' }), buildWorkout()];
  const { repo } = await renderLog({ meals: [meal], workouts: [workout] });

  await deleteEntry(/On plan/);
  await deleteEntry(/Strength/);
  await pressButton('Undo');

  expect(await repo.listRecords('meals')).toEqual([meal]);
  expect(await repo.listRecords('workouts')).toEqual([workout]);
});

test('Undo is offered for five seconds', async () => {
  await renderLog({ meals: [buildMeal()] });
  await deleteEntry(/On plan/);

  await advanceTime(4400);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await advanceTime(600);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo leaves a deletion whose five seconds have passed', async () => {
  const { repo } = await renderLog({ meals: [buildMeal()], workouts: [buildWorkout()] });
  await deleteEntry(/On plan/);
  await advanceTime(5000);

  await deleteEntry(/Strength/);
  await pressButton('Undo');

  expect(await repo.listRecords('meals')).toEqual([]);
});

test('Undo keeps a mood that was saved for the same day since the deletion', async () => {
  const { repo } = await renderLog({ moods: [buildMood({ score: 3 })] });
  await deleteEntry(/Okay/);
  await openTab('Today');
  await pressButton('Log mood');
  await selectChoice('Great');
  await pressButton('Save');

  await pressButton('Undo');

  expect(screen.getByText('That day has a newer mood.')).toBeOnTheScreen();
  expect(await repo.listRecords('moods')).toMatchObject([{ score: 5 }]);
});

test('an edit shows in a Log that is filtered and jumped to an earlier date', async () => {
  await renderLog({ meals: [buildMeal({ timestamp: '2025-05-01T12:00:00+02:00' })] });
  await selectChoice('Meals');
  await pressButton('Jump to date');
  await enterText('Date', '2025-05-01');
  await pressButton('Show entries');

  await pressButton(/On plan/);
  await pressButton('Off plan');

  expect(screen.getByText('Off plan')).toBeOnTheScreen();
});
