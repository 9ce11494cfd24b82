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
