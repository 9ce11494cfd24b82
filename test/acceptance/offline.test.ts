import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { generateHistory } from '../../dev/sampleData/generateHistory';
import { openTab, pressButton } from '../actions';
import { TODAY } from '../builders';
import { renderApp } from '../renderApp';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

beforeEach(() => {
  onlineManager.setOnline(false);
  NETWORK_APIS.forEach(name => (globalThis[name] = jest.fn()));
});

test('acceptance check 12: every tab works offline and calls no network API', async () => {
  await renderApp({ records: generateHistory({ lastDate: TODAY, dayCount: 140, seed: 1 }) });

  await pressButton('Log workout');
  await pressButton('Save');
  expect(screen.getByText(/min · effort/)).toBeOnTheScreen();
  await openTab('Log');
  expect(screen.getAllByText(/^(On|Off) plan$/)).not.toHaveLength(0);
  await openTab('Trends');
  expect(screen.getByText('Meal adherence')).toBeOnTheScreen();
  await openTab('Insights');
  expect(screen.getAllByText(/^Weeks with/)).not.toHaveLength(0);
  await openTab('Settings');
  await pressButton(/Export backup/);
  expect(screen.getByText(/last exported today/)).toBeOnTheScreen();

  expect(NETWORK_APIS.filter(name => globalThis[name].mock.calls.length > 0)).toEqual([]);
});
