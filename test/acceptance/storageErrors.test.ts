import { screen } from '@testing-library/react-native';
import { NewerDatabaseError } from '../../src/db/migrations';
import { enterText, logWeight, openTab, pressButton, selectChoice } from '../actions';
import { buildMeal, buildMeasurement } from '../builders';
import { MemoryRepo } from '../MemoryRepo';
import { renderApp } from '../renderApp';

const SAVE_FAILED = "Couldn't save — try again";

async function renderWithFailingWrite(options = {}) {
  const repo = new MemoryRepo();
  await renderApp({ ...options, repo });
  repo.failNextWrite = true;
  return repo;
}

describe('a failed write', () => {
  test('keeps the measurement sheet open with its input', async () => {
    await renderWithFailingWrite();

    await logWeight('82.4');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('82.4');
  });

  test('can be retried, and stores one record', async () => {
    const repo = await renderWithFailingWrite();
    await logWeight('82.4');

    await pressButton('Save');

    expect(await repo.listRecords('measurements')).toHaveLength(1);
  });

  test.each([
    ['Log meal', 'On plan'],
    ['Log workout', 'Save'],
  ])('keeps the note after "%s"', async (openButton, saveButton) => {
    await renderWithFailingWrite();

    await pressButton(openButton);
    await enterText('Note', 'Felt good');
    await pressButton(saveButton);

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Felt good');
  });

  test('keeps the chosen mood', async () => {
    await renderWithFailingWrite();

    await pressButton('Log mood');
    await selectChoice('Good');
    await pressButton('Save');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
  });

  test('is reported on first launch', async () => {
    await renderWithFailingWrite({ settings: { onboarded: false } });

    await pressButton('Get started');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
  });

  test('of a unit is reported, and the old unit stays selected', async () => {
    await renderWithFailingWrite();

    await openTab('Settings');
    await selectChoice('lb');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'kg' })).toBeChecked();
  });

  test('of an Undo offers Undo again', async () => {
    const [repo, meal] = [new MemoryRepo(), buildMeal()];
    await renderApp({ repo, records: { meals: [meal] } });
    await openTab('Log');
    await pressButton(/On plan/);
    await pressButton('Delete');
    repo.failNextWrite = true;

    await pressButton('Undo');
    await pressButton('Undo');

    expect(await repo.listRecords('meals')).toEqual([meal]);
  });
});

describe('a database that cannot be opened', () => {
  test('shows the stored data after a retry succeeds', async () => {
    const repo = new MemoryRepo();
    const openRepo = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue(repo);
    const records = { measurements: [buildMeasurement()] };
    await renderApp({ repo, records, services: { openRepo } });
    expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByLabelText('Weight 82.0 kg')).toBeOnTheScreen();
  });

  test('says so when it is from a newer version', async () => {
    await renderApp({ services: { openRepo: () => Promise.reject(new NewerDatabaseError(99)) } });

    expect(screen.getByText('Your data is from a newer version')).toBeOnTheScreen();
  });
});

test.each(['Today', 'Log', 'Trends', 'Insights'])(
  'a failed read on %s offers a retry instead of an empty state',
  async tab => {
    const repo = new MemoryRepo();
    repo.listRecords = () => Promise.reject(new Error('disk I/O error'));
    await renderApp({ repo });

    await openTab(tab);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  },
);
