import { screen } from '@testing-library/react-native';
import { chooseEntryDate, logWeight, openTab, pressButton, typeOnKeypad } from '../actions';
import { buildMeal, buildMeasurement } from '../builders';
import { advanceTime, renderApp, setAppState } from '../renderApp';
import { setTimeZone, TIME_ZONES } from '../timeZones';

test.each(TIME_ZONES)('in %s a measurement dated 20 April stays on 20 April', async timeZone => {
  setTimeZone(timeZone);
  await renderApp({ now: '2026-04-25T09:00:00' });

  await pressButton('Log measurement');
  await typeOnKeypad('82');
  await chooseEntryDate('2026-04-20');
  await pressButton('Save');

  expect(screen.getByLabelText('Weight 82.0 kg, 20 Apr')).toBeOnTheScreen();
  await openTab('Log');
  expect(screen.getByText(/Monday,? 20 April/)).toBeOnTheScreen();
  await pressButton(/82.0 kg/);
  expect(screen.getByRole('button', { name: '20 Apr, change date' })).toBeOnTheScreen();
});

describe('a meal logged in Singapore, seen from Los Angeles the day before', () => {
  const meal = buildMeal({ timestamp: '2026-04-12T07:00:00+08:00' });

  async function renderLogAfterTravel() {
    setTimeZone('America/Los_Angeles');
    const app = await renderApp({ records: { meals: [meal] }, now: '2026-04-11T20:00:00' });
    await openTab('Log');
    return app;
  }

  test('is listed on 12 April at 07:00', async () => {
    await renderLogAfterTravel();

    expect(screen.getByText(/12 April/)).toBeOnTheScreen();
    expect(screen.getByText('07:00')).toBeOnTheScreen();
  });

  test('can be edited and keeps its timestamp', async () => {
    const { repo } = await renderLogAfterTravel();

    await pressButton(/On plan/);
    await pressButton('Off plan');

    expect(await repo.listRecords('meals')).toMatchObject([
      { onPlan: false, timestamp: meal.timestamp },
    ]);
  });
});

test('in Berlin at 00:30 after the change to DST, yesterday is 29 March', async () => {
  const measurements = [buildMeasurement({ date: '2026-03-29' })];

  await renderApp({ records: { measurements }, now: '2026-03-30T00:30:00' });

  expect(screen.getByLabelText('Weight 82.0 kg, Yesterday')).toBeOnTheScreen();
});

describe('after a night in the background', () => {
  async function renderResumedApp() {
    const app = await renderApp({ now: '2027-01-10T23:00:00' });
    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-11T07:00:00'));
    await setAppState('active');
    return app;
  }

  test('Today shows the new date', async () => {
    await renderResumedApp();

    expect(screen.getByText(/Monday,? 11 January/)).toBeOnTheScreen();
  });

  test('a new entry has the new date', async () => {
    const { repo } = await renderResumedApp();

    await logWeight('82');

    expect(await repo.listRecords('measurements')).toMatchObject([{ date: '2027-01-11' }]);
  });
});

test('the meal counters reset at midnight while the app is open', async () => {
  await renderApp({ records: { meals: [buildMeal()] }, now: '2027-01-10T23:59:58' });
  expect(screen.getByText('1 on plan · 0 off plan')).toBeOnTheScreen();

  await advanceTime(2000);
  await advanceTime(100);

  expect(screen.getByText('0 on plan · 0 off plan')).toBeOnTheScreen();
});

describe('a sheet that stays open past midnight', () => {
  async function openSheetBeforeMidnight(buttonName: string) {
    const app = await renderApp({ now: '2027-01-10T23:59:58' });
    await pressButton(buttonName);
    await advanceTime(2000);
    return app;
  }

  test('stores a measurement on the day on which it opened', async () => {
    const { repo } = await openSheetBeforeMidnight('Log measurement');

    await typeOnKeypad('82');
    await pressButton('Save');

    expect(await repo.listRecords('measurements')).toMatchObject([{ date: '2027-01-10' }]);
  });

  test('stores a meal with the time of the save', async () => {
    const { repo } = await openSheetBeforeMidnight('Log meal');

    await pressButton('On plan');

    expect(await repo.listRecords('meals')).toMatchObject([
      { timestamp: expect.stringMatching(/^2027-01-11T00:00/) },
    ]);
  });
});
