import { dayOf, type Timestamp } from './clock';
import { defaultDateFormat, type DateFormat } from './dateFormat';
import { daysBetween, type Day } from './day';
import type { Formatter } from './formatter';
import type { Locale } from './locale';

/** The user's choices. They are the only settings that travel in a backup. */
export interface Preferences {
  /** From 0 to 23. */
  notifyHour: number;
  /** The default for new costs. Each record keeps its own. */
  currency: string;
  dateFormat: DateFormat;
}

export interface Settings extends Preferences {
  disclaimerAccepted: boolean;
  isPremium: boolean;
  askedForNotifications: boolean;
  unusedAppCardDismissed: boolean;
  lastBackupAt: Timestamp | null;
  /** The day of the oldest change that is in no backup. */
  changedSince: Day | null;
  /** Rises with every change. It tells whether a backup that was built earlier is still whole. */
  changeCount: number;
  backupNudgeDismissedOn: Day | null;
}

export function defaultSettings(locale: Locale): Settings {
  return {
    notifyHour: 9,
    currency: locale.currency,
    dateFormat: defaultDateFormat(locale.country),
    disclaimerAccepted: false,
    isPremium: false,
    askedForNotifications: false,
    unusedAppCardDismissed: false,
    lastBackupAt: null,
    changedSince: null,
    changeCount: 0,
    backupNudgeDismissedOn: null,
  };
}

export function preferencesOf({ notifyHour, currency, dateFormat }: Settings): Preferences {
  return { notifyHour, currency, dateFormat };
}

/** What belongs to this phone, and so outlives a restore and "Delete all data". */
export function deviceSettings(settings: Settings): Partial<Settings> {
  const { disclaimerAccepted, isPremium, askedForNotifications, unusedAppCardDismissed } = settings;
  return { disclaimerAccepted, isPremium, askedForNotifications, unusedAppCardDismissed };
}

const BACKUP_NUDGE_DAYS = 30;

export function needsBackupNudge(settings: Settings, today: Day): boolean {
  const isLongAgo = (day: Day) => daysBetween(day, today) > BACKUP_NUDGE_DAYS;
  const { changedSince, backupNudgeDismissedOn: dismissedOn } = settings;
  return (
    changedSince !== null && isLongAgo(changedSince) && (!dismissedOn || isLongAgo(dismissedOn))
  );
}

export function describeLastBackup({ lastBackupAt }: Settings, format: Formatter): string {
  return lastBackupAt ? `Last backup ${format.day(dayOf(lastBackupAt))}` : 'No backup yet';
}
