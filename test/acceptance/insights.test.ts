import { screen } from '@testing-library/react-native';
import { FakeHealthSource } from '../../dev/services/FakeHealthSource';
import { getRecordDate } from '../../src/domain/records';
import { enterText, openTab, pressButton, selectChoice } from '../actions';
import { buildHealthDay, buildPhase } from '../builders';
import { createSqlRepo } from '../database';
import { buildCorrelatedWeeks, buildWeeklyRecords, getMondayBefore } from '../insightRecords';
import { REFERENCE_RECORDS, REFERENCE_RESULTS } from '../reference';
import { advanceTime, renderApp, waitUntilSettled } from '../renderApp';

const EMPTY_MESSAGE = 'Insights appear after 8 weeks with data.';
const SMALLER_WAIST = 'Weeks with higher adherence had smaller waist change the same week.';
const LARGER_WAIST = 'Weeks with higher adherence had larger waist change the same week.';
const REFERENCE_OPTIONS = {
  records: REFERENCE_RECORDS,
  now: `${REFERENCE_RESULTS.today}T09:00:00`,
};

async function renderInsights(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Insights');
  return app;
}

function buildCorrelatedRecords(weekCount: number) {
  return buildWeeklyRecords(buildCorrelatedWeeks(weekCount));
}

test('acceptance check 8: 7 weeks show the empty state, and an 8th shows a card', async () => {
  const { measurements, meals } = buildCorrelatedRecords(8);
  const isBeforeThisWeek = record => getRecordDate(record) < getMondayBefore(0);
  await renderInsights({
    records: {
      measurements: measurements.filter(isBeforeThisWeek),
      meals: meals.filter(isBeforeThisWeek),
    },
  });
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('7 of 8 weeks')).toBeOnTheScreen();

  await openTab('Today');
  await pressButton('Log meal');
  await pressButton('On plan');
  await pressButton('Log measurement');
  await enterText('Waist', '89.6');
  await pressButton('Save');
  await openTab('Insights');

  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  expect(screen.getByText(SMALLER_WAIST)).toBeOnTheScreen();
  expect(screen.getByText('r = −0.94 · n = 8 weeks · same week')).toBeOnTheScreen();
});

describe('empty states', () => {
  test('an empty log shows no progress and the footer', async () => {
    await renderInsights();

    expect(screen.getByText('0 of 8 weeks')).toBeOnTheScreen();
    expect(screen.getByText('Associations, not causes.')).toBeOnTheScreen();
  });

  test('enough weeks without a finding say that no habit lines up', async () => {
    await renderInsights({ records: buildWeeklyRecords(buildCorrelatedWeeks(9, 0)) });

    expect(
      screen.getByText('No habit lines up with a body change in these 9 weeks.'),
    ).toBeOnTheScreen();
  });

  test('the current week joins when its Sunday begins', async () => {
    await renderInsights({ records: buildCorrelatedRecords(8), now: '2027-01-09T23:59:00' });
    expect(screen.getByText('7 of 8 weeks')).toBeOnTheScreen();

    await advanceTime(60_000);
    await waitUntilSettled();

    expect(screen.getByText(SMALLER_WAIST)).toBeOnTheScreen();
  });
});

describe('cards', () => {
  test('the reference backup shows its findings, strongest first', async () => {
    await renderInsights(REFERENCE_OPTIONS);

    expect(screen.getAllByText(/^r = /).map(text => text.props.children)).toEqual([
      'r = −0.76 · n = 15 weeks · lag 1 week',
      'r = 0.56 · n = 11 weeks · lag 1 week',
      'r = 0.52 · n = 16 weeks · same week',
      'r = 0.45 · n = 12 weeks · lag 1 week',
      'r = −0.44 · n = 14 weeks · same week',
      'r = −0.42 · n = 13 weeks · lag 1 week',
    ]);
  });

  test('only a significant finding "Stands out"', async () => {
    await renderInsights(REFERENCE_OPTIONS);

    const [first, ...others] = screen.getAllByRole('button', { name: /Weeks with/ });

    expect(first).toHaveTextContent(/Stands out/);
    others.forEach(card => expect(card).toHaveTextContent(/Could be chance/));
  });

  test.each([
    ['cm', 'Lower weeks +0.02 · higher weeks −0.57 cm'],
    ['in', 'Lower weeks +0.01 · higher weeks −0.22 in'],
  ] as const)('the group means follow the length unit (%s)', async (lengthUnit, expectedText) => {
    await renderInsights({ ...REFERENCE_OPTIONS, settings: { lengthUnit } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the sheet of a finding', () => {
  beforeEach(async () => {
    await renderInsights({ records: buildCorrelatedRecords(8) });
    await pressButton(/Weeks with higher adherence/);
  });

  test('has a scatter with titled axes and a spoken summary', () => {
    expect(
      screen.getByRole('img', { name: `Scatter of 8 weeks. ${SMALLER_WAIST}` }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Meal adherence')).toBeOnTheScreen();
    expect(screen.getByText('Waist change the same week (cm)')).toBeOnTheScreen();
  });

  test('says which weeks each group holds', () => {
    expect(screen.getByText('4 weeks under 80%')).toBeOnTheScreen();
    expect(screen.getByText('4 weeks from 80%')).toBeOnTheScreen();
  });

  test('"Show the weeks" lists every pair, newest first', async () => {
    await pressButton('Show the weeks');

    const rows = screen.getAllByRole('listitem');
    expect(rows).toHaveLength(8);
    expect(rows[0]).toHaveAccessibleName(
      'Week of 4 Jan 2027 · adherence 80%. Waist the same week: −0.20 cm',
    );
  });
});

describe('filters', () => {
  const records = {
    ...buildWeeklyRecords([...buildCorrelatedWeeks(8, -0.2), ...buildCorrelatedWeeks(8, 0.2)]),
    phases: [
      buildPhase({ kind: 'cut', startDate: getMondayBefore(15) }),
      buildPhase({ kind: 'bulk', startDate: getMondayBefore(7) }),
    ],
  };

  test('a period limits the weeks', async () => {
    await renderInsights({ records: buildCorrelatedRecords(30) });

    await selectChoice('12w');

    expect(screen.getByText('r = −1.00 · n = 12 weeks · same week')).toBeOnTheScreen();
  });

  test('the phase filter is hidden without phases', async () => {
    await renderInsights({ records: buildCorrelatedRecords(8) });

    expect(screen.queryByRole('radio', { name: 'Any phase' })).toBeNull();
  });

  test.each([
    ['Cut', SMALLER_WAIST],
    ['Bulk', LARGER_WAIST],
  ])('an effect that is opposite on cuts and bulks appears under %s', async (phase, sentence) => {
    await renderInsights({ records });
    expect(screen.getByText(/^No habit lines up/)).toBeOnTheScreen();

    await selectChoice(phase);

    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });

  test('a selection with too few weeks shows its progress and keeps the filters', async () => {
    await renderInsights({ records });

    await selectChoice('12w');
    await selectChoice('Cut');

    expect(screen.getByText('4 of 8 weeks in this selection')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Any phase' })).toBeOnTheScreen();
  });

  test('changing a filter reads no records', async () => {
    const { repo } = await renderInsights({ records });
    const listRecords = jest.spyOn(repo, 'listRecords');

    await selectChoice('26w');
    await selectChoice('Bulk');

    expect(listRecords).not.toHaveBeenCalled();
  });
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with healthOverlay %s, exercise minutes give %d findings',
  async (healthOverlay, expectedCount) => {
    const weeks = buildCorrelatedWeeks(8);
    const healthDays = weeks.map((week, index) =>
      buildHealthDay({ date: getMondayBefore(7 - index), exerciseMin: week.adherencePct }),
    );
    const repo = await createSqlRepo();
    await repo.putHealthDays(healthDays);
    const health = new FakeHealthSource();
    health.readDaily = async (from, to) =>
      healthDays.filter(({ date }) => date >= from && date <= to);

    await renderInsights({
      repo,
      records: buildWeeklyRecords(weeks),
      settings: { healthOverlay },
      services: { health },
    });

    expect(screen.queryAllByText(/^Weeks with more exercise minutes/)).toHaveLength(expectedCount);
  },
);
