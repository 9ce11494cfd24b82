import { screen } from '@testing-library/react-native';
import { pairs } from 'd3-array';
import { FakeHealthSource } from '../../dev/services/FakeHealthSource';
import * as paths from '../../src/components/charts/paths';
import * as dailyValues from '../../src/domain/dailyValues';
import { colors } from '../../src/theme';
import { addDays } from '../../src/utils/dates';
import { openTab, pressButton, selectChoice } from '../actions';
import { buildMeal, buildMeasurement, buildMood, buildWorkout, TODAY } from '../builders';
import { CHART_WIDTH, dragOnChart, layOutCharts, listLinePixels, listPaths } from '../charts';
import { advanceTime, renderApp, waitUntilSettled } from '../renderApp';

/** One measurement a day up to today: the waist falls 0.1 cm a day, and weight is constant. */
function buildRecomposition(dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildMeasurement({
      date: addDays(TODAY, index + 1 - dayCount),
      weightKg: 82,
      waistCm: 90 - index * 0.1,
      bodyFatPct: 20,
    }),
  );
}

function buildMealDaysAgo(dayCount, onPlan = true) {
  return buildMeal({ timestamp: `${addDays(TODAY, -dayCount)}T08:00:00+01:00`, onPlan });
}

async function openTrends(range, options = {}) {
  const app = await renderApp(options);
  await openTab('Trends');
  await selectChoice(range);
  return app;
}

describe('the recomposition chart', () => {
  test('acceptance check 7: the waist line descends and the weight line is flat', async () => {
    await openTrends('4w', { records: { measurements: buildRecomposition(28) } });
    layOutCharts();

    const waistPixels = listLinePixels('Recomposition', colors.seriesWaist);
    const weightPixels = listLinePixels('Recomposition', colors.seriesWeight);
    expect([waistPixels.length, weightPixels.length]).toEqual([28, 28]);
    expect(pairs(waistPixels).every(([left, right]) => right.y >= left.y)).toBe(true);
    expect(waistPixels.at(-1).y - waistPixels[0].y).toBeGreaterThan(100);
    expect(new Set(weightPixels.map(pixel => pixel.y)).size).toBe(1);
  });

  test("shows the change, value and rate in the user's units", async () => {
    const records = { measurements: buildRecomposition(40) };
    await openTrends('4w', { records, settings: { lengthUnit: 'in' } });

    ['−1.1', '34.0 in', '−0.28 in/week'].forEach(text => {
      expect(screen.getByText(text)).toBeOnTheScreen();
    });
  });

  test('has a spoken summary', async () => {
    await openTrends('4w', { records: { measurements: buildRecomposition(40) } });

    const name =
      'Recomposition chart. Waist changed by −2.7 cm, to 86.4 cm. Weight changed by 0.0 kg, to 82.0 kg.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('a waist measured once a week draws a dashed line with its legend', async () => {
    const measurements = buildRecomposition(22).filter((_, index) => index % 7 === 0);
    await openTrends('4w', { records: { measurements } });
    layOutCharts();

    expect(listLinePixels('Recomposition', colors.seriesWaist)).toHaveLength(4);
    expect(screen.getAllByText(/^Dashed:/)[0]).toBeOnTheScreen();
  });

  test('a value from over a year ago is dated with its month and year', async () => {
    const measurements = [buildMeasurement({ date: '2025-03-04', weightKg: 82 })];
    await openTrends('All', { records: { measurements } });

    expect(screen.getByText('82.0 kg · Mar 2025')).toBeOnTheScreen();
  });

  test('one measurement shows "Need more data" in place of every chart', async () => {
    await openTrends('4w', { records: { measurements: buildRecomposition(1) } });

    expect(screen.getAllByText('Need more data')).toHaveLength(5);
  });
});

describe('habits', () => {
  test('acceptance check 4: 3 on-plan meals and 1 off-plan meal show 75% adherence', async () => {
    await renderApp();
    for (const choice of ['On plan', 'On plan', 'On plan', 'Off plan']) {
      await pressButton('Log meal');
      await pressButton(choice);
    }

    await openTab('Trends');

    expect(screen.getByText('75%')).toBeOnTheScreen();
  });

  test('a week of 0% has a bar, and a week without meals has a cross', async () => {
    const meals = [buildMealDaysAgo(21), buildMealDaysAgo(14, false), buildMealDaysAgo(0)];
    await openTrends('4w', { records: { meals } });
    layOutCharts();

    const chartPaths = listPaths('Meal adherence');
    expect(chartPaths.find(path => path.fill === colors.seriesMeal).d.match(/M/g)).toHaveLength(3);
    expect(chartPaths.find(path => path.stroke === colors.textTertiary).d.match(/M/g)).toHaveLength(
      1,
    );
  });

  test('one week of mood shows its figure above "Need more data"', async () => {
    await openTrends('4w', { records: { moods: [buildMood({ score: 4 })] } });

    expect(screen.getByText('4.0')).toBeOnTheScreen();
    expect(screen.getByText('A line needs a mood in two different weeks.')).toBeOnTheScreen();
  });

  test('ten years merge into bars that the header explains', async () => {
    await openTrends('All', { records: { meals: [buildMealDaysAgo(3649), buildMealDaysAgo(0)] } });

    expect(screen.getByText('Each bar is the weekly average of 13 weeks.')).toBeOnTheScreen();
  });

  test('the dates of the last merged bar end today, not on the coming Sunday', async () => {
    const records = { meals: [buildMealDaysAgo(3649)] };
    await openTrends('All', { records, now: '2027-01-06T09:00:00' });

    expect(screen.getByText('12 Oct – 6 Jan')).toBeOnTheScreen();
  });
});

test('the body chart switches to lean mass', async () => {
  await openTrends('4w', { records: { measurements: buildRecomposition(28) } });

  await selectChoice('Lean mass');

  expect(screen.getByRole('img', { name: /^Lean mass chart.*to 65\.6 kg/ })).toBeOnTheScreen();
});

describe('the range', () => {
  test('the left arrow shows the 4 weeks before', async () => {
    await openTrends('4w', { records: { measurements: buildRecomposition(40) } });

    await pressButton('Earlier range');

    expect(screen.getByText('16 Nov – 13 Dec')).toBeOnTheScreen();
  });

  test('moves on at midnight', async () => {
    await openTrends('4w', { now: `${TODAY}T23:59:00` });

    await advanceTime(60_000);
    await waitUntilSettled();

    expect(screen.getByText('15 Dec – 11 Jan')).toBeOnTheScreen();
  });
});

describe('the cursor', () => {
  const records = {
    measurements: buildRecomposition(40),
    meals: [buildMealDaysAgo(27), buildMealDaysAgo(27, false), buildMealDaysAgo(0)],
  };

  beforeEach(async () => {
    await openTrends('4w', { records });
    layOutCharts();
  });

  afterEach(() => jest.restoreAllMocks());

  test('a drag on one chart shows that day in every header', () => {
    dragOnChart(CHART_WIDTH / 2, 0);

    expect(screen.getAllByText('Mon 14 Dec')).toHaveLength(2);
    ['89.1 cm', 'Week of 14 Dec', '50%'].forEach(text => {
      expect(screen.getByText(text)).toBeOnTheScreen();
    });
  });

  test('a drag recomputes no series and rebuilds no path', async () => {
    const spies = [jest.spyOn(dailyValues, 'visitDailyMeans'), jest.spyOn(paths, 'projectLine')];
    await selectChoice('12w');
    spies.forEach(spy => expect(spy).toHaveBeenCalled());
    spies.forEach(spy => spy.mockClear());

    [40, 120, 200].forEach(x => dragOnChart(x, x + 10));

    expect(screen.getAllByRole('button', { name: /clear selection/ })).toHaveLength(3);
    spies.forEach(spy => expect(spy).not.toHaveBeenCalled());
  });

  test('the date in a header clears it', async () => {
    dragOnChart(CHART_WIDTH / 2, 0);

    await pressButton('Week of 14 Dec, clear selection');

    expect(screen.getByText('This week')).toBeOnTheScreen();
  });
});

describe('the health overlay', () => {
  const options = {
    records: { measurements: buildRecomposition(28) },
    settings: { healthOverlay: true },
  };

  test.each(['Recomposition', 'Body fat'])('draws a bar a week behind the %s chart', async name => {
    await openTrends('4w', options);
    layOutCharts();

    expect(
      listPaths(name)
        .find(path => path.fill === colors.seriesHealth)
        .d.match(/M/g),
    ).toHaveLength(4);
  });

  test('both headers switch to active energy', async () => {
    await openTrends('4w', options);

    await selectChoice('Active energy');

    expect(screen.getAllByText(/^[\d,]+ kcal this week$/)).toHaveLength(2);
  });

  describe('with only active energy, from this week', () => {
    beforeEach(() => {
      const health = new FakeHealthSource();
      health.readDaily = async () => [{ date: TODAY, exerciseMin: null, activeEnergyKcal: 500 }];
      return openTrends('4w', { ...options, services: { health } });
    });

    test('does not say that nothing was recorded', () => {
      expect(screen.queryByText('Nothing recorded in this range')).toBeNull();
    });

    test('explains the crosses of the earlier weeks under both charts', async () => {
      await selectChoice('Active energy');

      expect(screen.getAllByText(/× means no data/)).toHaveLength(2);
    });
  });
});

describe('Week by week', () => {
  test('a week after a week without data has no change', async () => {
    const measurements = [
      buildMeasurement({ date: addDays(TODAY, -14), weightKg: 82 }),
      buildMeasurement({ date: TODAY, weightKg: 81 }),
    ];
    await openTrends('4w', { records: { measurements } });

    await pressButton(/^Week by week/);

    expect(
      screen.getByLabelText(/^Week of 4 Jan 2027:.*Weight 81\.0, Weight change no data/),
    ).toBeOnTheScreen();
  });

  test('Habits lists the workouts and their minutes', async () => {
    await openTrends('4w', { records: { workouts: [buildWorkout(), buildWorkout()] } });

    await pressButton(/^Week by week/);
    await selectChoice('Habits');

    expect(
      screen.getByLabelText(/^Week of 4 Jan 2027:.*Workouts 2, Workout minutes 120/),
    ).toBeOnTheScreen();
  });

  test('ten years mount only the first rows', async () => {
    await openTrends('All', { records: { meals: [buildMealDaysAgo(3649)] } });

    await pressButton(/^Week by week/);

    expect(screen.getAllByLabelText(/^Week of .*:/).length).toBeLessThan(50);
  });
});
