import { screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { enterText, openTab, pressButton, selectChoice } from '../actions';
import { buildMeasurement, buildPhase } from '../builders';
import { layOutCharts } from '../charts';
import { renderApp } from '../renderApp';

const cut = buildPhase({ kind: 'cut', startDate: '2026-10-05' });
const bulk = buildPhase({ kind: 'bulk', startDate: '2026-12-07' });

async function openPhases(phases) {
  const app = await renderApp({ records: { phases } });
  await openTab('Trends');
  await pressButton('Phases');
  return app;
}

test('a new phase is stored with its kind and start date', async () => {
  const { repo } = await openPhases([]);

  await pressButton('Add phase');
  await selectChoice('Maintenance');
  await enterText('Start date', '2026-11-02');
  await pressButton('Save');

  expect(await repo.listRecords('phases')).toMatchObject([
    { kind: 'maintain', startDate: '2026-11-02' },
  ]);
});

test.each([
  [cut.startDate, 'A cut phase already starts on that day.'],
  ['2027-01-11', "The date can't be in the future."],
])('a new phase on %s is refused with "%s"', async (startDate, message) => {
  const { repo } = await openPhases([cut]);

  await pressButton('Add phase');
  await enterText('Start date', startDate);
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await repo.listRecords('phases')).toEqual([cut]);
});

test('an edit changes the same record', async () => {
  const { repo } = await openPhases([cut]);

  await pressButton(/^Edit Cut/);
  await selectChoice('Bulk');
  await pressButton('Save');

  expect(await repo.listRecords('phases')).toMatchObject([{ id: cut.id, kind: 'bulk' }]);
});

test('a failed save keeps the sheet open with its input', async () => {
  const { repo } = await openPhases([]);
  jest.spyOn(repo, 'write').mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Add phase');
  await selectChoice('Bulk');
  await pressButton('Save');

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Bulk' })).toBeChecked();
});

test('Undo restores a deleted phase', async () => {
  const { repo } = await openPhases([cut]);
  await pressButton(/^Edit Cut/);
  await pressButton('Delete');
  expect(await repo.listRecords('phases')).toEqual([]);

  await pressButton('Undo');

  expect(await repo.listRecords('phases')).toEqual([cut]);
});

test.each(['5 Oct – 6 Dec · 9 weeks', 'Since 7 Dec · 5 weeks'])(
  'the list gives the dates and duration "%s"',
  async text => {
    await openPhases([cut, bulk]);

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('choosing a phase sets the range to its dates', async () => {
  await openPhases([cut, bulk]);

  await pressButton(/^Cut/);

  expect(screen.getByText('5 Oct – 6 Dec')).toBeOnTheScreen();
});

test('phases are labelled bands on the recomposition chart', async () => {
  const measurements = [buildMeasurement({ date: '2026-11-01' }), buildMeasurement()];
  await renderApp({ records: { phases: [cut, bulk], measurements } });

  await openTab('Trends');
  layOutCharts();

  const labels = screen.UNSAFE_getAllByType(SvgText).map(text => text.props.children);
  expect(labels).toEqual(expect.arrayContaining(['Cut', 'Bulk']));
});
