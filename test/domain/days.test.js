import fc from 'fast-check';
import { dayOf, instantAt, timestampAt } from '../../src/domain/clock';
import {
  DATE_FORMATS,
  defaultDateFormat,
  formatDay,
  formatTime,
} from '../../src/domain/dateFormat';
import { addDays, addMonths, daysBetween, isDay } from '../../src/domain/day';

const anyDay = fc.integer({ min: 0, max: 60_000 }).map(days => addDays('1950-01-01', days));

// The expected values in these two tables were computed with java.time.
test.each([
  ['2025-05-17', 15, '2026-08-17'],
  ['2009-02-27', 43, '2012-09-27'],
  ['2039-11-28', 183, '2055-02-28'],
  ['2035-10-31', 195, '2052-01-31'],
  ['2032-01-31', 12, '2033-01-31'],
  ['2024-01-31', 3, '2024-04-30'],
  ['2027-05-31', 40, '2030-09-30'],
  ['2027-05-31', 186, '2042-11-30'],
  ['2029-01-29', 13, '2030-02-28'],
  ['2029-11-29', 3, '2030-02-28'],
  ['2020-10-31', 1, '2020-11-30'],
  ['2001-01-30', 1, '2001-02-28'],
  ['2037-01-31', 181, '2052-02-29'],
])('%s plus %i months is %s', (day, months, due) => {
  expect(addMonths(day, months)).toBe(due);
});

test.each([
  ['America/New_York', '2030-01-16', 23, '2030-01-17T04:00:00Z'],
  ['America/New_York', '2030-03-10', 0, '2030-03-10T05:00:00Z'],
  ['America/New_York', '2030-03-10', 2, '2030-03-10T07:00:00Z'],
  ['America/New_York', '2030-03-10', 9, '2030-03-10T13:00:00Z'],
  ['America/New_York', '2030-11-03', 2, '2030-11-03T07:00:00Z'],
  ['Europe/Berlin', '2030-03-31', 2, '2030-03-31T01:00:00Z'],
  ['Europe/Berlin', '2030-10-27', 2, '2030-10-27T00:00:00Z'],
  ['Pacific/Honolulu', '2030-10-27', 2, '2030-10-27T12:00:00Z'],
])('in %s, %s at hour %i is %s', (zone, day, hour, instant) => {
  expect(instantAt(day, hour, zone)).toBe(Date.parse(instant));
});

test('adding months keeps the day, or gives the last day of a shorter month', () => {
  const property = fc.property(anyDay, fc.integer({ min: 1, max: 240 }), (day, months) => {
    const [year, month, dayOfMonth] = day.split('-').map(Number);
    const due = addMonths(day, months);
    const [dueYear, dueMonth, dueDay] = due.split('-').map(Number);
    expect((dueYear - year) * 12 + dueMonth - month).toBe(months);
    const isClamped = dueDay < dayOfMonth && addDays(due, 1).endsWith('-01');
    expect(dueDay === dayOfMonth || isClamped).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a timestamp names its instant, and a count of days undoes adding them', () => {
  const zones = [
    'America/Los_Angeles',
    'Pacific/Auckland',
    'Asia/Kathmandu',
    'America/St_Johns',
    'UTC',
  ];
  const seconds = fc.integer({ min: 1e9, max: 2.1e9 });
  const property = fc.property(
    seconds,
    fc.constantFrom(...zones),
    fc.nat(9999),
    (second, zone, days) => {
      const timestamp = timestampAt(second * 1000, zone);
      expect(Date.parse(timestamp)).toBe(second * 1000);
      expect(daysBetween(dayOf(timestamp), addDays(dayOf(timestamp), days))).toBe(days);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('today depends on the time zone', () => {
  const instant = Date.parse('2027-01-02T07:30:00Z');
  expect(timestampAt(instant, 'America/Los_Angeles')).toBe('2027-01-01T23:30:00-08:00');
  expect(timestampAt(instant, 'America/Denver')).toBe('2027-01-02T00:30:00-07:00');
});

test('only real days are days', () => {
  const texts = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-2', '', 'soon'];
  expect(texts.filter(isDay)).toEqual(['2028-02-29']);
});

test('writes days and times as each reader expects', () => {
  expect(DATE_FORMATS.map(format => formatDay('2027-01-02', format))).toEqual([
    'Jan 2, 2027',
    '2 Jan 2027',
    '01/02/2027',
    '02/01/2027',
    '02.01.2027',
    '2027-01-02',
  ]);
  expect(['US', 'NZ', 'JP'].map(defaultDateFormat)).toEqual([
    'MMM d, yyyy',
    'd MMM yyyy',
    'yyyy-MM-dd',
  ]);
  expect(['00:05', '12:00', '23:59'].map(time => formatTime(time, false))).toEqual([
    '12:05 AM',
    '12:00 PM',
    '11:59 PM',
  ]);
});
