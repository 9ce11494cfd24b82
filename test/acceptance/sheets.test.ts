import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, ScrollView, TextInput } from 'react-native';
import { enterText, logWeight, pressButton } from '../actions';
import { buildMeasurement } from '../builders';
import { advanceTime, renderApp, waitUntilSettled } from '../renderApp';

const TAP_INTERVAL_MS = 100;

/** Presses the second button as soon as a finger could after the first. */
async function pressInQuickSuccession(firstName: string, secondName: string) {
  fireEvent.press(screen.getByRole('button', { name: firstName }));
  await advanceTime(TAP_INTERVAL_MS);
  await pressButton(secondName);
}

describe('the second tap of a double tap', () => {
  test('does not dismiss the sheet that the first tap opened', async () => {
    await renderApp();

    await pressInQuickSuccession('Log meal', 'Dismiss');

    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });

  test('does not save from the sheet that the first tap opened', async () => {
    const { repo } = await renderApp();

    await pressInQuickSuccession('Log meal', 'Off plan');

    expect(await repo.listRecords('meals')).toEqual([]);
  });

  test('does not answer the next question', async () => {
    const { repo } = await renderApp({ records: { measurements: [buildMeasurement()] } });
    await logWeight('120');

    await pressInQuickSuccession('Yes, save', 'Keep both');

    expect(await repo.listRecords('measurements')).toHaveLength(1);
  });

  test('does not save from the form that Keep editing brought back', async () => {
    const { repo } = await renderApp();
    await pressButton('Log meal');
    await enterText('Note', 'Steak');
    await pressButton('Dismiss');

    await pressInQuickSuccession('Keep editing', 'On plan');

    expect(await repo.listRecords('meals')).toEqual([]);
  });
});

describe('dismissing a sheet', () => {
  test('closes it when nothing was typed', async () => {
    await renderApp();

    await pressButton('Log meal');
    await pressButton('Dismiss');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test.each([
    ['accessibilityTap', 'Dismiss'],
    ['accessibilityEscape', 'On plan'],
  ])("works through VoiceOver's %s", async (eventName, focusedButton) => {
    await renderApp();
    await pressButton('Log meal');

    fireEvent(screen.getByRole('button', { name: focusedButton }), eventName);
    await waitUntilSettled();

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('disables its buttons while it closes', async () => {
    const { repo } = await renderApp();
    await pressButton('Log meal');

    await pressInQuickSuccession('Dismiss', 'On plan');

    expect(await repo.listRecords('meals')).toEqual([]);
  });

  test.each([
    ['Weight', 'Log measurement'],
    ['Duration', 'Log workout'],
    ['Note', 'Log mood'],
  ])('asks first when %s was typed', async (label, openButton) => {
    await renderApp();
    await pressButton(openButton);
    await enterText(label, '75');

    await pressButton('Dismiss');

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  test.each(['Keep editing', 'Dismiss'])(
    'returns to the typed note when the question is answered with %s',
    async answer => {
      await renderApp();
      await pressButton('Log meal');
      await enterText('Note', 'Steak');
      await pressButton('Dismiss');

      await pressButton(answer);

      expect(screen.getByLabelText('Note')).toHaveDisplayValue('Steak');
    },
  );
});

test('a sheet scrolls to the focused input once the keyboard has appeared', async () => {
  await renderApp();
  await pressButton('Log workout');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300, 350, 48),
  });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
});

test('opening the date panel closes the keyboard', async () => {
  await renderApp();
  await pressButton('Log meal');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton(/change date/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
