import type { Time } from './clock';
import { dayParts, type Day } from './day';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** `month` counts from 1. */
export const monthName = (month: number): string => MONTHS[month - 1] ?? '';

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

const WRITERS = {
  'MMM d, yyyy': (year, month, day) => `${monthName(month)} ${day}, ${year}`,
  'd MMM yyyy': (year, month, day) => `${day} ${monthName(month)} ${year}`,
  'MM/dd/yyyy': (year, month, day) => `${twoDigits(month)}/${twoDigits(day)}/${year}`,
  'dd/MM/yyyy': (year, month, day) => `${twoDigits(day)}/${twoDigits(month)}/${year}`,
  'dd.MM.yyyy': (year, month, day) => `${twoDigits(day)}.${twoDigits(month)}.${year}`,
  'yyyy-MM-dd': (year, month, day) => `${year}-${twoDigits(month)}-${twoDigits(day)}`,
} satisfies Record<string, (year: number, month: number, day: number) => string>;

export type DateFormat = keyof typeof WRITERS;
export const DATE_FORMATS = Object.keys(WRITERS) as DateFormat[];

const MONTH_FIRST_COUNTRIES = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP'];
const YEAR_FIRST_COUNTRIES = ['CN', 'JP', 'KR', 'TW', 'HU', 'LT', 'SE', 'MN'];

/** The defaults spell the month or lead with the year, so no reader of a report can misread them. */
export function defaultDateFormat(country: string): DateFormat {
  if (MONTH_FIRST_COUNTRIES.includes(country)) return 'MMM d, yyyy';
  return YEAR_FIRST_COUNTRIES.includes(country) ? 'yyyy-MM-dd' : 'd MMM yyyy';
}

export function formatDay(day: Day, format: DateFormat): string {
  const { year, month, dayOfMonth } = dayParts(day);
  return WRITERS[format](year, month, dayOfMonth);
}

export function formatMonth(day: Day): string {
  const { year, month } = dayParts(day);
  return `${monthName(month)} ${year}`;
}

export function formatTime(time: Time, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
