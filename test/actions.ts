/** What a user does in the rendered app. Each action resolves once the app has settled. */
import { fireEvent, screen } from '@testing-library/react-native';
import { waitUntilSettled } from './renderApp';

export async function pressElement(element) {
  fireEvent.press(element);
  await waitUntilSettled();
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

/** Selects a segment, chip or face. */
export function selectChoice(name: string | RegExp) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function openTab(name: 'Today' | 'Log' | 'Trends' | 'Insights' | 'Settings') {
  return pressElement(screen.getByLabelText(name));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilSettled();
}

/** Taps the measurement sheet's keypad, one key for each character of `text`. */
export async function typeOnKeypad(text: string) {
  for (const character of text) {
    const name = character === '.' ? 'Decimal point' : character;
    fireEvent.press(screen.getByRole('button', { name }));
  }
  await waitUntilSettled();
}

/** Opens the date panel of an entry sheet and sets the day. */
export async function chooseEntryDate(date: string) {
  await pressButton(/change date/);
  await enterText('Date', date);
}

export async function logWeight(text: string) {
  await pressButton('Log measurement');
  await enterText('Weight', text);
  await pressButton('Save');
}
