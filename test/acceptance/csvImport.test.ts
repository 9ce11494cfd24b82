import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, selectChoice } from '../actions';
import { buildMeasurement } from '../builders';
import { readCsvFixture } from '../csv';
import { pickImportFile } from '../fileActions';
import { MemoryRepo } from '../MemoryRepo';
import { renderApp, waitUntilSettled } from '../renderApp';

async function renderWithCsv(text: string, options = {}) {
  const app = await renderApp(options);
  await pickImportFile(app.files, 'export.csv', text);
  return app;
}

function renderWithSample(name: string, options = {}) {
  return renderWithCsv(readCsvFixture(name), options);
}

async function answerQuestion(label: string | RegExp) {
  await selectChoice(label);
  await pressButton('Continue');
}

describe('the preview', () => {
  test('shows the date span and the mapping', async () => {
    await renderWithSample('withings');

    expect(screen.getByText('3 Mar – 4 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight: “Weight (kg)” · kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waist: Not in this file')).toBeOnTheScreen();
    expect(screen.getByLabelText('Body fat: “Fat mass (kg)” · kg to %')).toBeOnTheScreen();
  });

  test('writes nothing when it is closed', async () => {
    const { repo } = await renderWithSample('withings');

    await pressButton('Close');

    expect(await repo.listRecords('measurements')).toEqual([]);
  });

  test('leaves what is already in the log out of its button', async () => {
    const measurements = [buildMeasurement({ date: '2026-03-03', weightKg: 80.45 })];
    await renderWithSample('withings', { records: { measurements } });

    expect(screen.getByText('1 already in your log')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 measurement' })).toBeEnabled();
  });

  test("lists an unreadable row with its line and the range in the user's unit", async () => {
    await renderWithSample('withings', { settings: { weightUnit: 'lb' } });

    await pressButton("1 row can't be read · View");

    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText(/between 55.2 and 771.6 lb/)).toBeOnTheScreen();
  });

  test('says when the rest of a row is imported', async () => {
    await renderWithCsv('Date,Weight (kg),Body fat\n2026-03-04,82,95');

    await pressButton("1 row can't be read in full · View");

    expect(
      screen.getByText(/^“95” is out of .* The rest of the row is imported/),
    ).toBeOnTheScreen();
  });

  test('lists many unreadable rows a page at a time', async () => {
    await renderWithCsv(`Date,Weight (kg)\n${'2026-03-04,8\n'.repeat(60)}`);
    await pressButton("60 rows can't be read · View");
    expect(screen.queryByText('Line 61')).toBeNull();

    await pressButton(/^Show more/);

    expect(screen.getByText('Line 61')).toBeOnTheScreen();
  });

  test('says that a long note is shortened', async () => {
    await renderWithCsv(`Date,Weight (kg),Note\n2026-03-04,82,${'x'.repeat(281)}`);

    expect(screen.getByText('1 note shortened to 280 characters')).toBeOnTheScreen();
  });
});

describe('a question', () => {
  test('cannot be passed without an answer', async () => {
    await renderWithSample('myfitnesspal');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('about the date order and each unit decides what is stored', async () => {
    const { repo } = await renderWithSample('spreadsheet-ambiguous-dates');

    await answerQuestion(/^Month first/);
    await answerQuestion(/^Kilograms/);
    await answerQuestion(/^Centimetres/);
    await pressButton('Import 2 measurements');

    expect(await repo.listRecords('measurements')).toMatchObject([
      { date: '2026-02-03', weightKg: 82.4, waistCm: 88, note: '=1+1' },
      { date: '2026-03-03', weightKg: 82.1 },
    ]);
  });

  test('about a mood label decides its score', async () => {
    const { repo } = await renderWithSample('daylio');

    await answerQuestion('1 · Awful');
    await pressButton('Import 2 moods');

    expect(await repo.listRecords('moods')).toMatchObject([{ score: 1 }, { score: 3 }]);
  });

  test('can be answered again from the preview', async () => {
    const { repo } = await renderWithSample('eufy-two-people');
    await answerQuestion('A');

    await pressButton(/^Person:/);
    await selectChoice('B');
    await pressButton('Done');
    await pressButton('Import 1 measurement');

    expect(await repo.listRecords('measurements')).toMatchObject([{ weightKg: 61 }]);
  });
});

describe('the mapping', () => {
  test('of a file without a header is confirmed before the unit is asked', async () => {
    await renderWithSample('spreadsheet-no-header');

    await pressButton('Continue');
    await answerQuestion(/^Pounds/);

    expect(screen.getByRole('button', { name: 'Import 3 measurements' })).toBeEnabled();
  });

  test('of an unknown language is chosen by the user', async () => {
    const { repo } = await renderWithCsv('Diena,Svoris (kg),Tikslas (kg)\n2026-03-04,82.4,80');

    await pressButton('Weight: None');
    await selectChoice(/Svoris/);
    await pressButton('Done');
    await pressButton('Continue');
    await pressButton('Import 1 measurement');

    expect(await repo.listRecords('measurements')).toMatchObject([{ weightKg: 82.4 }]);
  });

  test('can import an unknown layout as workouts of a chosen type', async () => {
    const { repo } = await renderWithCsv('Date,Route,Duration\n2026-03-04,River,40 min');

    await selectChoice('Workouts');
    await selectChoice('Cardio');
    await pressButton('Continue');
    await pressButton('Import 1 workout');

    expect(await repo.listRecords('workouts')).toMatchObject([{ type: 'cardio', durationMin: 40 }]);
  });
});

describe('importing', () => {
  test('a file twice adds nothing', async () => {
    const { files } = await renderWithSample('strong-workouts');
    await pressButton('Import 2 workouts');
    await pressButton('Done');

    await pickImportFile(files, 'export.csv', readCsvFixture('strong-workouts'));

    expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  test('with a double tap stores each record once', async () => {
    const { repo } = await renderWithSample('withings');
    const button = screen.getByRole('button', { name: 'Import 2 measurements' });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitUntilSettled();

    expect(await repo.listRecords('measurements')).toHaveLength(2);
  });

  test('is undone without touching earlier entries', async () => {
    const measurements = [buildMeasurement({ date: '2026-03-04' })];
    const { repo } = await renderWithSample('withings', { records: { measurements } });
    await pressButton('Import 2 measurements');

    await pressButton('Undo import');

    expect(await repo.listRecords('measurements')).toEqual(measurements);
  });

  test('keeps the preview open when the write fails', async () => {
    const { repo } = await renderWithSample('withings', { repo: new MemoryRepo() });
    repo.failNextWrite = true;

    await pressButton('Import 2 measurements');

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 measurements' })).toBeEnabled();
  });

  test('still offers Undo when undoing fails', async () => {
    const { repo } = await renderWithSample('withings', { repo: new MemoryRepo() });
    await pressButton('Import 2 measurements');
    repo.failNextWrite = true;

    await pressButton('Undo import');

    expect(screen.getByText("Couldn't undo — try again")).toBeOnTheScreen();
  });

  test('a text file without dates is refused with the reason', async () => {
    await renderWithCsv('Shopping list\nchalk\noats');

    expect(screen.getByText('No dates found')).toBeOnTheScreen();
  });
});
