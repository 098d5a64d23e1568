/** A calendar day as `YYYY-MM-DD`. It has no time zone, and days compare as strings. */
export type Day = string;

export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2199-12-31';

const DAY_MS = 86_400_000;

// Arithmetic runs in UTC, where every day exists and lasts 24 hours.
const fromUtc = (milliseconds: number): Day => new Date(milliseconds).toISOString().slice(0, 10);

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const milliseconds = Date.parse(text);
  return !Number.isNaN(milliseconds) && fromUtc(milliseconds) === text;
}

/** `month` counts from 1. */
export function dayParts(day: Day) {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)),
  };
}

export function addDays(day: Day, days: number): Day {
  return fromUtc(Date.parse(day) + days * DAY_MS);
}

/** A day past the end of the target month becomes that month's last day. */
export function addMonths(day: Day, months: number): Day {
  const { year, month, dayOfMonth } = dayParts(day);
  const sameDay = Date.UTC(year, month - 1 + months, dayOfMonth);
  const lastDay = Date.UTC(year, month + months, 0);
  return fromUtc(Math.min(sameDay, lastDay));
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b);

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;
