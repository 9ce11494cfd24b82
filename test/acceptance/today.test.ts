import { screen } from '@testing-library/react-native';
import { logWeight, openTab, pressButton } from '../actions';
import { buildMeasurement, buildWorkout } from '../builders';
import { renderApp } from '../renderApp';

test('a chip shows its change over the real gap', async () => {
  const measurements = [
    buildMeasurement({ date: '2027-01-01', weightKg: 82.8 }),
    buildMeasurement({ date: '2027-01-10', weightKg: 82.4 }),
  ];

  await renderApp({ records: { measurements } });

  expect(screen.getByText('↓ 0.4 in 9 d')).toBeOnTheScreen();
});

test('a chip shows a reading that is years old, with its date', async () => {
  const measurements = [buildMeasurement({ date: '2023-05-02', waistCm: 90 }), buildMeasurement()];

  await renderApp({ records: { measurements } });

  expect(screen.getByLabelText('Waist 90.0 cm, 2 May 2023')).toBeOnTheScreen();
});

test('the hero card needs more data after one measurement', async () => {
  await renderApp({ records: { measurements: [buildMeasurement()] } });

  expect(screen.getByText('Need more data')).toBeOnTheScreen();
});

test('the hero card opens Trends', async () => {
  await renderApp({ records: { measurements: [buildMeasurement()] } });

  await pressButton(/Recomposition, 12 weeks/);

  expect(screen.getByRole('heading', { name: 'Trends' })).toBeOnTheScreen();
});

test('two workouts on one day are totalled', async () => {
  const workouts = [buildWorkout({ durationMin: 60 }), buildWorkout({ durationMin: 25 })];

  await renderApp({ records: { workouts } });

  expect(screen.getByText('2 workouts · 85 min')).toBeOnTheScreen();
});

test('a save reads no more when the other tabs have been visited', async () => {
  const { repo } = await renderApp();
  const listRecords = jest.spyOn(repo, 'listRecords');
  async function countReadsOfMealSave() {
    listRecords.mockClear();
    await pressButton('Log meal');
    await pressButton('On plan');
    return listRecords.mock.calls.length;
  }
  const readCountWithTodayOnly = await countReadsOfMealSave();

  for (const tab of ['Log', 'Trends', 'Insights', 'Today']) {
    await openTab(tab);
  }

  expect(await countReadsOfMealSave()).toBe(readCountWithTodayOnly);
});

test('a tab that was visited before a save shows it on return', async () => {
  await renderApp();
  await openTab('Log');
  await openTab('Today');

  await logWeight('82');
  await openTab('Log');

  expect(screen.getByText('82.0 kg')).toBeOnTheScreen();
});

test('a habit row tells screen readers its status', async () => {
  await renderApp({ records: { workouts: [buildWorkout()] } });

  expect(screen.getByRole('button', { name: 'Log workout' })).toHaveAccessibilityValue({
    text: 'Strength · 60 min · effort 3',
  });
});
