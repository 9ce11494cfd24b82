import { screen } from '@testing-library/react-native';
import { logWeight, openTab, pressButton, selectChoice } from '../actions';
import { renderApp } from '../renderApp';

const FRESH_INSTALL = { settings: { onboarded: false } };

test('acceptance check 1: first launch leads to the empty state of Today', async () => {
  await renderApp(FRESH_INSTALL);

  await pressButton('Get started');

  expect(screen.getByText('No entries yet. Log your first measurement.')).toBeOnTheScreen();
});

test('first launch states that nothing leaves the device', async () => {
  await renderApp(FRESH_INSTALL);

  expect(screen.getByText('Nothing leaves this device')).toBeOnTheScreen();
});

test('the units chosen at first launch apply to the first entry', async () => {
  await renderApp(FRESH_INSTALL);

  await selectChoice('lb');
  await pressButton('Get started');
  await logWeight('180');

  expect(screen.getByLabelText('Weight 180.0 lb')).toBeOnTheScreen();
});

test('first launch does not request health access', async () => {
  const { health } = await renderApp(FRESH_INSTALL);
  const requestAccess = jest.spyOn(health, 'requestAccess');

  await pressButton('Get started');

  expect(requestAccess).not.toHaveBeenCalled();
});

test('About states that the app makes no network requests', async () => {
  await renderApp();

  await openTab('Settings');
  await pressButton('About');

  expect(screen.getByText(/makes no network requests/)).toBeOnTheScreen();
});
