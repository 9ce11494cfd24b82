import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { FakeHealthSource, SLOW_READ_MS } from '../../dev/services/FakeHealthSource';
import { serializeBackup } from '../../src/domain/backup/format';
import { createEmptyRecordSet, DEFAULT_SETTINGS } from '../../src/domain/records';
import { addDays } from '../../src/utils/dates';
import { enterText, openTab, pressButton, pressElement } from '../actions';
import { buildMeasurement, TODAY } from '../builders';
import { advanceTime, renderApp, setAppState, waitUntilSettled } from '../renderApp';

const DENIED_MESSAGE = 'Access denied — change in system settings.';
const EXERCISE_VALUE = /^\d+ min this week$/;
const FIRST_ENTRY_DATE = '2026-11-02';

const measurements = range(0, 70, 7).map(dayIndex =>
  buildMeasurement({ date: addDays(FIRST_ENTRY_DATE, dayIndex), waistCm: 90 - dayIndex * 0.05 }),
);

async function renderWithHealth(mode, settings = {}) {
  const health = new FakeHealthSource(mode);
  ['requestAccess', 'readDaily', 'openSettings'].forEach(method => jest.spyOn(health, method));
  return renderApp({ records: { measurements }, settings, services: { health } });
}

function getSwitch() {
  return screen.getByRole('switch', { name: 'Health overlay' });
}

async function toggleOverlay(tab) {
  await openTab(tab);
  await pressElement(getSwitch());
}

function getRecompositionChart() {
  return screen.getByRole('img', { name: /Waist.*Weight/i });
}

async function returnFromBackground() {
  await setAppState('background');
  await setAppState('active');
}

describe('access', () => {
  test('acceptance check 9: a denial turns the switch off with a message, and charts still render', async () => {
    await renderWithHealth('denied');

    await toggleOverlay('Trends');

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(getRecompositionChart()).toBeOnTheScreen();
  });

  test('nothing is requested or read until the switch is used', async () => {
    const { health } = await renderWithHealth('granted');

    await openTab('Trends');
    await openTab('Settings');
    await returnFromBackground();

    expect(health.requestAccess).not.toHaveBeenCalled();
    expect(health.readDaily).not.toHaveBeenCalled();
  });

  test('a second tap while the prompt is open requests nothing more', async () => {
    const { health } = await renderWithHealth('granted');
    health.requestAccess.mockReturnValue(new Promise(() => {}));

    await toggleOverlay('Settings');
    await pressElement(getSwitch());

    expect(health.requestAccess).toHaveBeenCalledTimes(1);
  });

  test('a failed request leaves the switch off and says so', async () => {
    const { health } = await renderWithHealth('granted');
    health.requestAccess.mockRejectedValue(new Error('Service not available'));

    await toggleOverlay('Settings');

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText("Couldn't turn on the overlay — try again")).toBeOnTheScreen();
  });

  test('a denial offers the system settings', async () => {
    const { health } = await renderWithHealth('denied');
    await toggleOverlay('Settings');

    await pressButton('Open health settings');

    expect(health.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the denial message stays after the prompt returns the app to the foreground', async () => {
    await renderWithHealth('denied');
    await toggleOverlay('Settings');

    await returnFromBackground();

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  test('the denial message clears once access is granted in system settings', async () => {
    const { health } = await renderWithHealth('denied');
    await toggleOverlay('Settings');

    health.mode = 'granted';
    await returnFromBackground();

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });

  test('access that is revoked later turns the overlay off with the message', async () => {
    const { health } = await renderWithHealth('granted', { healthOverlay: true });
    await openTab('Trends');

    health.mode = 'denied';
    await returnFromBackground();

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  test('an unavailable store disables the switch with a reason', async () => {
    await renderWithHealth('unavailable');

    await openTab('Settings');

    expect(getSwitch()).toBeDisabled();
    expect(screen.getByText('Not available on this device')).toBeOnTheScreen();
  });

  test('a store that becomes available enables the switch', async () => {
    const { health } = await renderWithHealth('unavailable');
    await openTab('Settings');

    health.mode = 'granted';
    await returnFromBackground();

    expect(getSwitch()).toBeEnabled();
  });
});

describe('data', () => {
  test('the switch in Settings turns on the overlay in Trends', async () => {
    await renderWithHealth('granted');

    await toggleOverlay('Settings');
    await openTab('Trends');

    expect(screen.getByText(EXERCISE_VALUE)).toBeOnTheScreen();
  });

  test('turning the overlay off hides its value and says so', async () => {
    await renderWithHealth('granted', { healthOverlay: true });

    await toggleOverlay('Trends');

    expect(screen.queryByText(EXERCISE_VALUE)).toBeNull();
    expect(screen.getByText('Exercise and active energy are hidden')).toBeOnTheScreen();
  });

  test('empty data keeps the switch on and says where to check access', async () => {
    await renderWithHealth('empty');

    await toggleOverlay('Trends');

    expect(getSwitch()).toBeChecked();
    expect(screen.getByText(/open Health, tap your picture/)).toBeOnTheScreen();
  });

  test('data that stops arriving, as after a revocation on iOS, is reported in Settings', async () => {
    const { health } = await renderWithHealth('granted', { healthOverlay: true });
    await openTab('Settings');

    health.mode = 'empty';
    await returnFromBackground();

    expect(screen.getByText('No recent data')).toBeOnTheScreen();
  });

  test('the charts stay drawn during a slow read', async () => {
    await renderWithHealth('slow');

    await toggleOverlay('Trends');

    expect(screen.getByText('Reading health data…')).toBeOnTheScreen();
    expect(getRecompositionChart()).toBeOnTheScreen();
  });

  test('the recent days are drawn before the history has been read', async () => {
    await renderWithHealth('slow');
    await toggleOverlay('Trends');

    await advanceTime(SLOW_READ_MS);
    await waitUntilSettled();

    expect(screen.getByText(EXERCISE_VALUE)).toBeOnTheScreen();
  });

  test('a read that throws keeps the cached overlay', async () => {
    const { health } = await renderWithHealth('granted', { healthOverlay: true });
    await openTab('Trends');

    health.readDaily.mockRejectedValue(new Error('Quota exceeded'));
    await returnFromBackground();

    expect(screen.getByText(EXERCISE_VALUE)).toBeOnTheScreen();
  });
});

describe('cache', () => {
  test('a return to the foreground reads only the recent days', async () => {
    const { health } = await renderWithHealth('granted', { healthOverlay: true });
    health.readDaily.mockClear();

    await returnFromBackground();

    expect(health.readDaily.mock.calls).toEqual([['2026-12-14', TODAY]]);
  });

  test('turning the overlay off and on reads the history again', async () => {
    const { health } = await renderWithHealth('granted', { healthOverlay: true });
    await toggleOverlay('Settings');
    health.readDaily.mockClear();

    await toggleOverlay('Settings');

    expect(health.readDaily).toHaveBeenLastCalledWith(FIRST_ENTRY_DATE, '2026-12-13');
  });

  test('an import of older entries extends the cache back to them', async () => {
    const { repo, files } = await renderWithHealth('granted', { healthOverlay: true });
    const backupText = await serializeBackup({
      exportedAt: `${TODAY}T08:00:00Z`,
      units: DEFAULT_SETTINGS,
      records: {
        ...createEmptyRecordSet(),
        measurements: [buildMeasurement({ date: '2026-03-04' })],
      },
    });
    files.setNextPick('backup.json', backupText);

    await openTab('Settings');
    await pressButton('Import');
    await pressButton('Merge');

    const [firstDay] = await repo.listHealthDays();
    expect(firstDay.date).toBe('2026-03-02');
  });

  test('a read that finishes after Delete all writes nothing', async () => {
    const { repo } = await renderWithHealth('slow');
    await toggleOverlay('Settings');

    await pressButton(/Delete all data/);
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');
    await advanceTime(2 * SLOW_READ_MS);

    expect(await repo.listHealthDays()).toEqual([]);
  });

  test('a read that finishes after the switch goes off writes nothing', async () => {
    const { repo } = await renderWithHealth('slow');
    await toggleOverlay('Settings');

    await pressElement(getSwitch());
    await advanceTime(2 * SLOW_READ_MS);

    expect(await repo.listHealthDays()).toEqual([]);
  });
});
