import { screen } from '@testing-library/react-native';
import { openTab, pressButton, selectChoice } from '../actions';
import { renderApp } from '../renderApp';

const FRESH_INSTALL = { settings: { onboarded: false } };

test('first launch stores the chosen units', async () => {
  const { repo } = await renderApp(FRESH_INSTALL);

  await selectChoice('lb');
  await selectChoice('in');
  await pressButton('Get started');

  expect(await repo.getSettings()).toMatchObject({ weightUnit: 'lb', lengthUnit: 'in' });
});

test('About states that the app makes no network requests', async () => {
  await renderApp();

  await openTab('Settings');
  await pressButton('About');

  expect(screen.getByText(/makes no network requests/)).toBeOnTheScreen();
});
