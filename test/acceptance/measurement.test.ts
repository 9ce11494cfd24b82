import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseEntryDate,
  enterText,
  logWeight,
  openTab,
  pressButton,
  selectChoice,
  typeOnKeypad,
} from '../actions';
import { buildMeasurement } from '../builders';
import { renderApp, waitUntilSettled } from '../renderApp';

test('acceptance check 2: a weight and waist show on Today and as one Log entry', async () => {
  await renderApp();

  await pressButton('Log measurement');
  await typeOnKeypad('82.4');
  await pressButton('Next');
  await typeOnKeypad('88');
  await pressButton('Save');

  expect(screen.getByLabelText('Weight 82.4 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waist 88.0 cm')).toBeOnTheScreen();
  await openTab('Log');
  expect(screen.getAllByText('82.4 kg · 88.0 cm')).toHaveLength(1);
});

test('acceptance check 3: a waist of 250 cm blocks Save with a range message', async () => {
  const { repo } = await renderApp();

  await pressButton('Log measurement');
  await enterText('Waist', '250');
  await pressButton('Save');

  expect(screen.getByText('Waist must be between 40 and 200 cm.')).toBeOnTheScreen();
  expect(await repo.listRecords('measurements')).toEqual([]);
});

test('all three measures take four taps besides the digits', async () => {
  const { repo } = await renderApp();

  await pressButton('Log measurement');
  await typeOnKeypad('82');
  await pressButton('Next');
  await typeOnKeypad('88');
  await pressButton('Next');
  await typeOnKeypad('16');
  await pressButton('Save');

  expect(await repo.listRecords('measurements')).toMatchObject([
    { weightKg: 82, waistCm: 88, bodyFatPct: 16 },
  ]);
});

test('a number that is still being typed shows no range message', async () => {
  await renderApp();

  await pressButton('Log measurement');
  await typeOnKeypad('8');

  expect(screen.queryByText(/must be between/)).toBeNull();
});

test('Save with no value says what is missing', async () => {
  await renderApp();

  await pressButton('Log measurement');
  await pressButton('Save');

  expect(screen.getByText('Enter a weight, waist or body fat.')).toBeOnTheScreen();
});

test('a future date blocks Save', async () => {
  const { repo } = await renderApp();

  await pressButton('Log measurement');
  await typeOnKeypad('82');
  await chooseEntryDate('2027-01-11');
  await pressButton('Save');

  expect(screen.getByText("The date can't be in the future.")).toBeOnTheScreen();
  expect(await repo.listRecords('measurements')).toEqual([]);
});

test('the keypad is hidden while the note is being edited', async () => {
  await renderApp();

  await pressButton('Log measurement');
  await pressButton('Add note');

  expect(screen.queryByRole('button', { name: 'Backspace' })).toBeNull();
});

test('two quick taps on Save store one record', async () => {
  const { repo } = await renderApp();
  await pressButton('Log measurement');
  await typeOnKeypad('82');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitUntilSettled();

  expect(await repo.listRecords('measurements')).toHaveLength(1);
});

test.each([
  ['93,5', 'kg', '93.5 kg'],
  ['82.45', 'kg', '82.45 kg'],
  ['151', 'lb', '151.0 lb'],
])('%s %s reads "%s" in the Log', async (text, weightUnit, expected) => {
  await renderApp({ settings: { weightUnit } });

  await logWeight(text);
  await openTab('Log');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('180 lb survives an edit that is saved in kilograms', async () => {
  await renderApp({ settings: { weightUnit: 'lb' } });
  await logWeight('180');
  await openTab('Settings');
  await selectChoice('kg');

  await openTab('Log');
  await pressButton(/81.65 kg/);
  await pressButton('Save');

  await openTab('Settings');
  await selectChoice('lb');
  await openTab('Log');
  expect(screen.getByText('180.0 lb')).toBeOnTheScreen();
});

describe('a second measurement on one day', () => {
  const records = { measurements: [buildMeasurement({ weightKg: 82 })] };

  test('Replace with only a waist keeps the weight', async () => {
    const { repo } = await renderApp({ records });

    await pressButton('Log measurement');
    await enterText('Waist', '88');
    await pressButton('Save');
    await pressButton('Replace');

    expect(await repo.listRecords('measurements')).toMatchObject([{ weightKg: 82, waistCm: 88 }]);
  });

  test('Keep both shows the mean of the day on Today', async () => {
    await renderApp({ records });

    await logWeight('83');
    await pressButton('Keep both');

    expect(screen.getByLabelText('Weight 82.5 kg')).toBeOnTheScreen();
  });

  test('Cancel keeps what was typed', async () => {
    await renderApp({ records });

    await logWeight('83');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('83');
  });

  test('a weight jump is confirmed once, before the same-day question', async () => {
    const { repo } = await renderApp({ records });

    await logWeight('92');
    await pressButton('Yes, save');
    await pressButton('Replace');

    expect(await repo.listRecords('measurements')).toMatchObject([{ weightKg: 92 }]);
  });
});

describe('a weight more than 5% from the previous one', () => {
  const records = { measurements: [buildMeasurement({ date: '2027-01-08', weightKg: 82 })] };

  test('asks "Is this correct?" before it is stored', async () => {
    const { repo } = await renderApp({ records });

    await logWeight('92');

    expect(screen.getByText('Is this correct?')).toBeOnTheScreen();
    expect(await repo.listRecords('measurements')).toHaveLength(1);
  });

  test('is stored once confirmed', async () => {
    const { repo } = await renderApp({ records });

    await logWeight('92');
    await pressButton('Yes, save');

    expect(await repo.listRecords('measurements')).toHaveLength(2);
  });

  test('is not compared with a later weight', async () => {
    const { repo } = await renderApp({ records });

    await pressButton('Log measurement');
    await typeOnKeypad('92');
    await chooseEntryDate('2026-06-01');
    await pressButton('Save');

    expect(await repo.listRecords('measurements')).toHaveLength(2);
  });
});
