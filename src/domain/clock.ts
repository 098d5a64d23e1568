import type { Day } from './day';
import { memoize } from './memoize';

/** A wall-clock time as `HH:mm`. */
export type Time = string;

/**
 * An ISO datetime in the local time where it happened, such as `2027-01-09T21:04:00-08:00`. Its day
 * therefore reads the same wherever the phone goes later.
 */
export type Timestamp = string;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const wallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    }),
);

function offsetAt(instant: number, timeZone: string): number {
  const text = wallClockFormat(timeZone).format(instant);
  const [month = 1, day = 1, year = 0, shownHour = 0, minute = 0] =
    text.match(/\d+/g)?.map(Number) ?? [];
  // An iPhone's 12-hour setting can override the format, and some engines write midnight as 24.
  const hour = /[AP]M/.test(text)
    ? (shownHour % 12) + (text.includes('PM') ? 12 : 0)
    : shownHour % 24;
  const wallClock = Date.UTC(year, month - 1, day, hour, minute);
  return wallClock - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function timestampAt(instant: number, timeZone: string): Timestamp {
  const offset = offsetAt(instant, timeZone);
  const wallClock = new Date(instant + offset).toISOString().slice(0, 19);
  const distance = new Date(Math.abs(offset)).toISOString().slice(11, 16);
  return `${wallClock}${offset < 0 ? '-' : '+'}${distance}`;
}

export const dayOf = (timestamp: Timestamp): Day => timestamp.slice(0, 10);
export const timeOf = (timestamp: Timestamp): Time => timestamp.slice(11, 16);

/**
 * When the clocks of a zone show `hour` on `day`. An hour that daylight saving repeats is its first
 * occurrence, and one that it skips moves forward.
 */
export function instantAt(day: Day, hour: number, timeZone: string): number {
  const wallClock = Date.parse(day) + hour * HOUR_MS;
  const before = offsetAt(wallClock - 24 * HOUR_MS, timeZone);
  const after = offsetAt(wallClock - before, timeZone);
  const clocksHaveChanged = after !== before && offsetAt(wallClock - after, timeZone) === after;
  return wallClock - (clocksHaveChanged ? after : before);
}
