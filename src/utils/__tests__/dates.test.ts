import fc from 'fast-check';
import { setTimeZone, TIME_ZONES } from '../../../test/timeZones';
import {
  addDays,
  countDaysBetween,
  fromDayNumber,
  getRangeEndingOn,
  getWeekStart,
  isIsoDate,
  toDayNumber,
} from '../dates';
import { formatDate, formatRelativeDate, formatTime } from '../formatDate';
import { createLocalTimestamp, isTimestamp, toLocalDate } from '../timestamps';

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['the US change to DST', '2026-03-08', '2026-03-09'],
    ['the European change to DST', '2026-03-29', '2026-03-30'],
    ['the New Zealand change from DST', '2026-04-05', '2026-04-06'],
    ['the US change from DST', '2026-11-01', '2026-11-02'],
    ['a new year', '2026-12-31', '2027-01-01'],
    ['a leap day', '2028-02-28', '2028-02-29'],
  ])('addDays crosses %s', (_description, date, expected) => {
    expect(addDays(date, 1)).toBe(expected);
  });

  test('a year has 365 whole days', () => {
    expect(countDaysBetween('2026-02-01', '2027-02-01')).toBe(365);
  });

  test.each([
    ['2026-03-08', '2026-03-02'],
    ['2026-03-09', '2026-03-09'],
    ['2027-01-01', '2026-12-28'],
  ])('the week of %s starts on %s', (date, expected) => {
    expect(getWeekStart(date)).toBe(expected);
  });

  test.each(['00:00', '23:59'])('local time %s belongs to the local day', time => {
    expect(toLocalDate(new Date(`2026-12-31T${time}:00`))).toBe('2026-12-31');
  });

  test('a date is formatted as written', () => {
    expect(formatDate('2026-04-20', 'dayMonthYear')).toBe('20 Apr 2026');
  });

  test('a time is formatted as written', () => {
    expect(formatTime('07:00')).toBe('07:00');
  });
});

test.each([
  ['America/Los_Angeles', '2026-03-07', '2026-03-07T12:00:00-08:00'],
  ['America/Los_Angeles', '2026-03-09', '2026-03-09T12:00:00-07:00'],
  ['Pacific/Auckland', '2026-01-01', '2026-01-01T12:00:00+13:00'],
  ['Asia/Kolkata', '2026-01-01', '2026-01-01T12:00:00+05:30'],
])('a timestamp in %s on %s has the offset of that day', (timeZone, date, expected) => {
  setTimeZone(timeZone);

  expect(createLocalTimestamp(date, '12:00')).toBe(expected);
});

test('a time that DST skipped is kept as entered', () => {
  expect(createLocalTimestamp('2026-03-29', '02:30')).toMatch(/^2026-03-29T02:30/);
});

test('day numbers convert to valid dates and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 40_000 }), dayNumber => {
      const date = fromDayNumber(dayNumber);
      expect([isIsoDate(date), toDayNumber(date)]).toEqual([true, dayNumber]);
    }),
  );
});

test.each(['2026-02-29', '2026-04-31', '2026-13-01', '2026-4-1', ''])(
  '"%s" is not a date',
  text => {
    expect(isIsoDate(text)).toBe(false);
  },
);

test.each(['2026-04-12T07:00:00', '2026-02-30T07:00:00Z', '2026-04-12T24:00:00Z'])(
  '"%s" is not a timestamp',
  text => {
    expect(isTimestamp(text)).toBe(false);
  },
);

test('a range of 28 days includes its last day', () => {
  expect(getRangeEndingOn('2026-03-28', 28)).toEqual({ from: '2026-03-01', to: '2026-03-28' });
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-02', '2 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('on 10 January 2027, %s reads "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-10', 'dayMonth')).toBe(expected);
});
