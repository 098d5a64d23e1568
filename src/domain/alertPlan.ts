import { dayOf, instantAt, timestampAt } from './clock';
import { formatDay } from './dateFormat';
import { addDays, daysBetween, type Day } from './day';
import { APP_NAME } from './disclaimers';
import { memoize } from './memoize';
import { KINDS, type NamedRecord } from './records';
import type { Preferences } from './settings';
import { joined } from './text';

export interface Alert {
  /** Derived from the record, so that scheduling it again replaces it. */
  id: string;
  /** Milliseconds since the epoch. */
  at: number;
  title: string;
  body: string;
  /** What a tap opens. */
  recordId: string | null;
}

export const CONTRACT_ALERT_DAYS = [60, 30, 7];

/** iOS keeps 64 pending alerts and drops the rest without an error. */
export const MAX_PENDING_ALERTS = 50;

/** A day on which a record is to be announced. */
export interface AlertDay {
  day: Day;
  record: NamedRecord;
}

/** Today, unless today's alert hour has passed. */
export function firstAlertDay(now: number, notifyHour: number, timeZone: string): Day {
  const today = dayOf(timestampAt(now, timeZone));
  return instantAt(today, notifyHour, timeZone) > now ? today : addDays(today, 1);
}

function wording({ day, record }: AlertDay, { dateFormat }: Preferences) {
  const kind = KINDS[record.type];
  if (record.type !== 'contract') {
    return {
      id: `${record.id}:due`,
      title: `${kind.label} due: ${record.pestType}`,
      body: joined([record.propertyName, record.roomNames.join(', ')]),
    };
  }
  const daysLeft = daysBetween(day, record.expiryDate);
  const expiry = `expires ${formatDay(record.expiryDate, dateFormat)}`;
  return {
    id: `${record.id}:${daysLeft}`,
    title: `${kind.title(record)} expires in ${daysLeft} days`,
    body: joined([record.propertyName, record.company, expiry]),
  };
}

/** `soonest` is in order, and holds one more than the maximum if more exist. */
export function planAlerts(soonest: AlertDay[], settings: Preferences, timeZone: string): Alert[] {
  const instantOn = memoize((day: Day) => instantAt(day, settings.notifyHour, timeZone));
  const alerts = soonest.slice(0, MAX_PENDING_ALERTS).map((alertDay): Alert => ({
    ...wording(alertDay, settings),
    at: instantOn(alertDay.day),
    recordId: alertDay.record.id,
  }));
  const last = alerts.at(-1);
  if (last && soonest.length > MAX_PENDING_ALERTS) {
    alerts.push({
      id: 'open-the-app',
      at: last.at + 60_000,
      title: `Open ${APP_NAME}`,
      body: 'More reminders are coming. Open the app so that it can schedule them.',
      recordId: null,
    });
  }
  return alerts;
}
