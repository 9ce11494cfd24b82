import { importCsv } from '../../../../test/csv';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZones';
import { parseDateCell } from '../dateCells';
import { inferDateOrder } from '../dateOrder';

describe('parseDateCell', () => {
  test.each([
    '2026-03-04',
    '2026/3/4',
    '2026.03.04',
    '20260304',
    '2026年3月4日',
    '4.3.2026',
    '04/03/26',
    'Wed 04-03-2026',
    '4 Mar 2026',
    '4-MAR-26',
    'March 4th, 2026',
    'Wednesday, 4 March 2026',
    '4. März 2026',
    '4 de marzo de 2026',
    '4 марта 2026 г.',
    '46085',
  ])('reads %s as 4 March 2026', cell => {
    expect(parseDateCell(cell, 'dayFirst')).toEqual({ date: '2026-03-04', time: null });
  });

  test.each([
    ['2026-03-04T07:10:11.974', '07:10'],
    ['2026-03-04 6:04 Uhr', '06:04'],
    ['March 4, 2026 9:15:02\u202fPM', '21:15'],
    ['4 Mar 2026, 12:05 a.m.', '00:05'],
    ['4 Mar 2026, 12:05 pm', '12:05'],
    ['46085,75', '18:00'],
  ])('reads the time of %s', (cell, time) => {
    expect(parseDateCell(cell, 'dayFirst')).toEqual({ date: '2026-03-04', time });
  });

  test.each(['March 4', '4/3', 'Mar 2026', '2026-02-30', '2026-03-04 25:00', '82.4', '07:10', ''])(
    'rejects "%s"',
    cell => {
      expect(parseDateCell(cell, 'dayFirst')).toBeNull();
    },
  );

  test('does not read the French abbreviation of Tuesday as March', () => {
    expect(parseDateCell('mar. 3 févr. 2026', 'dayFirst')?.date).toBe('2026-02-03');
  });

  test.each(['2026-01-01T02:00:00.000Z', '2026-01-01 02:00:00 +0000', '1767232800'])(
    'converts the UTC time %s to the time zone of the device',
    cell => {
      setTimeZone('America/Los_Angeles');

      expect(parseDateCell(cell, 'dayFirst')).toEqual({ date: '2025-12-31', time: '18:00' });
    },
  );

  test.each(TIME_ZONES)('keeps the day and time written with a local offset in %s', timeZone => {
    setTimeZone(timeZone);

    expect(parseDateCell('2026-03-04 23:30:00 -0800', 'dayFirst')).toEqual({
      date: '2026-03-04',
      time: '23:30',
    });
  });
});

describe('inferDateOrder', () => {
  test.each([
    ['dayFirst', 'a day over 12 in first position', ['02/03/2026', '13/03/2026']],
    ['monthFirst', 'a day over 12 in second position', ['03/02/26', '03/13/26']],
    [null, 'no day over 12', ['02/03/2026', '04/03/2026']],
    [null, 'contradicting dates', ['13/03/2026', '03/14/2026']],
    [null, 'dates that may start with the year', ['26/03/13', '26/03/14']],
  ])('settles on %s given %s', async (settledOrder, _, cells) => {
    expect(await inferDateOrder(cells)).toMatchObject({ settledOrder });
  });

  test('returns null when the order makes no difference', async () => {
    expect(await inferDateOrder(['2026-03-04', '03/03/2026'])).toBeNull();
  });
});

test('the answer "Year first" applies to two-digit years', async () => {
  const { measurements } = await importCsv('Date,Weight (kg)\n26/03/13,82\n26/03/14,83', {
    answers: ['Year first'],
  });

  expect(measurements).toMatchObject([{ date: '2026-03-13' }, { date: '2026-03-14' }]);
});

test.each(TIME_ZONES)('a workout keeps its written time across DST in %s', async timeZone => {
  setTimeZone(timeZone);
  const starts = ['2026-03-08T02:30', '2026-03-29T02:30', '2026-09-27T02:30', '2026-12-31T23:30'];
  const text = ['Date,Exercise,Reps', ...starts.map(start => `${start},Squat,5`)].join('\n');

  const { workouts } = await importCsv(text);

  expect(workouts.map(workout => workout.timestamp.slice(0, 16))).toEqual(starts);
});
