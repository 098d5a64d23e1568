// The model's own date arithmetic. It is plain on purpose, and shares nothing with src/.

const QUARTER_HOUR_MS = 15 * 60_000;
const EARLIEST_ZONE_MS = 14 * 60 * 60_000;

export function daysAfter(day, count) {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + count);
  return date.toISOString().slice(0, 10);
}

/** Clamped to the last day of the month. */
export function monthsAfter(day, count) {
  const first = new Date(`${day.slice(0, 7)}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  const month = first.toISOString().slice(0, 7);
  let result = daysAfter(`${month}-01`, Number(day.slice(8)) - 1);
  while (!result.startsWith(month)) result = daysAfter(result, -1);
  return result;
}

function remembered(compute) {
  const results = {};
  return (...args) => (results[args] ??= compute(...args));
}

const formatIn = remembered(
  timeZone =>
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

/** `YYYY-MM-DD HH:mm`, which is how Sweden writes it. */
export const wallClock = remembered((instant, timeZone) => formatIn(timeZone).format(instant));

/** The first instant at which the clocks of the zone have reached that hour of that day. */
export const whenClocksReach = remembered((day, hour, timeZone) => {
  const time = `${String(hour).padStart(2, '0')}:00`;
  let instant = Date.parse(`${day}T${time}Z`) - EARLIEST_ZONE_MS;
  while (wallClock(instant, timeZone) < `${day} ${time}`) instant += QUARTER_HOUR_MS;
  return instant;
});
