import { screen } from '@testing-library/react-native';
import { chooseEntryDate, enterText, openTab, pressButton, selectChoice } from '../actions';
import { buildMood, buildWorkout } from '../builders';
import { renderApp } from '../renderApp';

describe('meals', () => {
  test('two taps store a meal with the current time', async () => {
    const { repo } = await renderApp({ now: '2027-01-10T13:05:00' });

    await pressButton('Log meal');
    await pressButton('Off plan');

    expect(await repo.listRecords('meals')).toMatchObject([
      { onPlan: false, timestamp: expect.stringMatching(/^2027-01-10T13:05:\d\d\+01:00$/) },
    ]);
  });

  test('a saved meal is counted on Today', async () => {
    await renderApp();

    await pressButton('Log meal');
    await pressButton('On plan');

    expect(screen.getByText('1 on plan · 0 off plan')).toBeOnTheScreen();
  });

  test('a save plays the haptic', async () => {
    const { haptics } = await renderApp();

    await pressButton('Log meal');
    await pressButton('On plan');

    expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  test('an earlier day and time are stored', async () => {
    const { repo } = await renderApp();

    await pressButton('Log meal');
    await chooseEntryDate('2026-07-01');
    await enterText('Time', '19:30');
    await pressButton('On plan');

    expect(await repo.listRecords('meals')).toMatchObject([
      { timestamp: '2026-07-01T19:30:00+02:00' },
    ]);
  });

  test('a time later today blocks the save', async () => {
    const { repo } = await renderApp({ now: '2027-01-10T09:00:00' });

    await pressButton('Log meal');
    await pressButton(/change date/);
    await enterText('Time', '19:30');
    await pressButton('On plan');

    expect(screen.getByText("The time can't be in the future.")).toBeOnTheScreen();
    expect(await repo.listRecords('meals')).toEqual([]);
  });

  test('a note of 280 characters is stored', async () => {
    const { repo } = await renderApp();

    await pressButton('Log meal');
    await enterText('Note', 'x'.repeat(280));
    await pressButton('On plan');

    expect(await repo.listRecords('meals')).toMatchObject([{ note: 'x'.repeat(280) }]);
  });

  test('a note of 281 characters blocks the save and shows its count', async () => {
    const { repo } = await renderApp();

    await pressButton('Log meal');
    await enterText('Note', 'x'.repeat(281));
    await pressButton('On plan');

    expect(screen.getByText('281 / 280')).toBeOnTheScreen();
    expect(await repo.listRecords('meals')).toEqual([]);
  });
});

describe('workouts', () => {
  test('acceptance check 5: two taps repeat a 60-minute strength workout', async () => {
    const prior = buildWorkout({ timestamp: '2027-01-08T18:00:00+01:00' });
    const { repo } = await renderApp({ records: { workouts: [prior] } });

    await pressButton('Log workout');
    await pressButton('Save');

    expect(await repo.listRecords('workouts', { from: '2027-01-10' })).toMatchObject([
      { type: 'strength', durationMin: 60 },
    ]);
  });

  test('the newest stored workout gives the defaults when none was logged here', async () => {
    const workouts = [buildWorkout({ type: 'cardio', durationMin: 35 })];
    await renderApp({ records: { workouts } });

    await pressButton('Log workout');

    expect(screen.getByRole('radio', { name: 'Cardio · last used' })).toBeChecked();
    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('35');
  });

  test('the last-used workout outranks a newer stored one', async () => {
    await renderApp({ records: { workouts: [buildWorkout()] } });
    await pressButton('Log workout');
    await chooseEntryDate('2027-01-03');
    await pressButton('Longer');
    await pressButton('Save');

    await pressButton('Log workout');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('65');
  });

  test('a duration of 601 minutes blocks Save', async () => {
    const { repo } = await renderApp();

    await pressButton('Log workout');
    await enterText('Duration', '601');
    await pressButton('Save');

    expect(screen.getByText('Duration must be between 1 and 600 min.')).toBeOnTheScreen();
    expect(await repo.listRecords('workouts')).toEqual([]);
  });

  test('an imported workout keeps its unknown duration and effort through an edit', async () => {
    const workouts = [buildWorkout({ durationMin: null, effort: null })];
    const { repo } = await renderApp({ records: { workouts } });

    await openTab('Log');
    await pressButton(/Strength/);
    await selectChoice('Sport');
    await pressButton('Save');

    expect(await repo.listRecords('workouts')).toMatchObject([
      { type: 'sport', durationMin: null, effort: null },
    ]);
  });
});

describe('moods', () => {
  test('three taps store a mood', async () => {
    const { repo } = await renderApp();

    await pressButton('Log mood');
    await selectChoice('Good');
    await pressButton('Save');

    expect(await repo.listRecords('moods')).toMatchObject([{ score: 4, stress: null }]);
  });

  test('Save without a face says what is missing', async () => {
    await renderApp();

    await pressButton('Log mood');
    await pressButton('Save');

    expect(screen.getByText('Choose a mood.')).toBeOnTheScreen();
  });

  test('acceptance check 6: a second mood asks first, and one mood remains', async () => {
    const { repo } = await renderApp({ records: { moods: [buildMood({ score: 2 })] } });

    await pressButton('Log mood');
    await selectChoice('Great');
    await pressButton('Save');

    expect(screen.getByText('Today already has a mood')).toBeOnTheScreen();
    await pressButton('Replace');
    expect(await repo.listRecords('moods')).toMatchObject([{ score: 5 }]);
  });

  test('moving a mood to a day that has one asks, then replaces it', async () => {
    const moved = buildMood({ date: '2027-01-09', score: 5 });
    const { repo } = await renderApp({ records: { moods: [moved, buildMood({ score: 2 })] } });

    await openTab('Log');
    await pressButton(/Great/);
    await chooseEntryDate('2027-01-10');
    await pressButton('Save');
    await pressButton('Replace');

    expect(await repo.listRecords('moods')).toMatchObject([{ id: moved.id, date: '2027-01-10' }]);
  });
});
