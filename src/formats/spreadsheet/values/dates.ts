import type { Time } from '../../../domain/clock';
import { twoDigits } from '../../../domain/dateFormat';
import { addDays, dayParts, type Day } from '../../../domain/day';
import { readDay } from '../../../domain/fields';
import { parsed, refused, type Parsed } from '../../../domain/parsed';
import { fold } from '../../../domain/text';
import { textOf, type Cell } from '../sheet';
import { inAnyStyle, type Readings } from './readings';

const MONTHS = `january february march april may june july august september october november
  december`.split(/\s+/);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;
// A zone is passed over: a record keeps the day and time that the file shows.
const TIME_AFTER_DATE =
  /(?:t|,? (?:at |@ |- )?)(\d\d?(?::\d\d){1,2}(?:\.\d+)?(?: ?[ap]\.?m\.?)?|\d\d? ?[ap]\.?m\.?)(?: ?(?:z|utc|gmt|[ecmp][sd]t))?(?: ?[-+]\d\d:?\d\d)?$/;
const SERIAL = /^(\d{5})(?:[.,](\d+))?$/;
const SERIAL_ZERO: Day = '1899-12-30';
const MINUTES_PER_DAY = 24 * 60;
const LONGEST_DATE = 60;
const MOST_YEARS_AHEAD = 20;

/** A quick look, for telling records from headers and totals. */
export function resemblesDate(cell: Cell): boolean {
  return /\d[-/.]\d\d?[-/.]\d|^\s*([2-5]\d{4}([.,]\d+)?|(19|20)\d{6})\s*$|(\b|\d)(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\W{0,2}\d/i.test(
    textOf(cell),
  );
}

export function readTime(text: string): Parsed<Time> {
  const clock = /^(\d\d?)(?:[:.h](\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.?m?\.?)?$/;
  const [, hours, minutes, half] = clock.exec(fold(text).trim()) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return (minutes ?? half) && Number(hours) <= (half ? 12 : 23) && Number(minutes ?? 0) < 60
    ? parsed(`${twoDigits(hour)}:${minutes ?? '00'}`)
    : refused('Write a time such as 14:30 or 2:30 PM.');
}

export function splitMoment(text: string): { date: string; time?: string } {
  const plain = fold(text.trim().slice(0, LONGEST_DATE)).replace(/\s+/g, ' ');
  const [, serial, fraction] = SERIAL.exec(plain) ?? [];
  if (serial) {
    const minute = Math.min(
      Math.round(Number(`0.${fraction ?? 0}`) * MINUTES_PER_DAY),
      MINUTES_PER_DAY - 1,
    );
    const time = `${Math.floor(minute / 60)}:${twoDigits(minute % 60)}`;
    return { date: serial, time: minute > 0 ? time : undefined };
  }
  const match = TIME_AFTER_DATE.exec(plain);
  return { date: plain.slice(0, match?.index), time: match?.[1] };
}

/** Midnight is what programs write after a date that has no time. */
export const hasTimeOfDay = (text: string) => /[1-9]/.test(splitMoment(text).time ?? '');

function fullYear(year: string, today: Day): string {
  if (year.length !== 2) return year;
  return `${2000 + Number(year) > dayParts(today).year + MOST_YEARS_AHEAD ? 19 : 20}${year}`;
}

function partsOf(date: string): string[] {
  const compact = /^(\d{4})(\d\d)(\d\d)$/.exec(date);
  if (compact) return compact.slice(1);
  const bare = date.replace(WEEKDAY, '').replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1');
  // A mark such as "?" or "~" says that the date is not sure.
  return /[^\da-z\s,./'–年月日-]/.test(bare) ? [] : (bare.match(/\d+|[a-z]+/g) ?? []);
}

const monthNamed = (word: string) =>
  word.length < 3 ? 0 : MONTHS.findIndex(month => month.startsWith(word)) + 1;

export function dayReadings(text: string, today: Day): Readings {
  const { date } = splitMoment(text);
  if (SERIAL.test(date))
    return inAnyStyle(resemblesDate(date) ? addDays(SERIAL_ZERO, Number(date)) : null);

  const dayFrom = (year: string, month: string | number, dayOfMonth: string) => {
    const day = [
      fullYear(year, today),
      ...[month, dayOfMonth].map(part => `${part}`.padStart(2, '0')),
    ].join('-');
    return readDay(day).ok ? day : null;
  };
  const [first, second, third, extra] = partsOf(date);
  if (!first || !second || !third || extra) return inAnyStyle(null);
  if (monthNamed(first)) return inAnyStyle(dayFrom(third, monthNamed(first), second));
  if (first.length === 4) return inAnyStyle(dayFrom(first, monthNamed(second) || second, third));
  if (monthNamed(second)) return inAnyStyle(dayFrom(third, monthNamed(second), first));
  return { american: dayFrom(third, first, second), european: dayFrom(third, second, first) };
}
