import { listAlertDays, listReminders } from '../db/reminders';
import { writeSettings } from '../db/settings';
import type { Storage } from '../db/storage';
import { firstAlertDay, MAX_PENDING_ALERTS, planAlerts, type Alert } from '../domain/alertPlan';
import type { Settings } from '../domain/settings';
import { Signal } from '../domain/signal';
import type { Services } from '../ports/platform';
import { currentDay, currentSettings } from './current';

/** Whether the user can count on being alerted. */
export type AlertHealth = 'working' | 'notPermitted' | 'failed';

const isSame = (a: Alert, b?: Alert) => a.at === b?.at && a.title === b.title && a.body === b.body;

/**
 * Makes the phone's queue of alerts match the database. Nothing else schedules or cancels one. It
 * works in the background, so its failure never fails a save.
 */
export class AlertScheduler {
  readonly synced = new Signal<AlertHealth>();
  private lastRun = Promise.resolve();
  private hasWaitingRun = false;
  /** After a force-stop Android still lists alarms that are dead, so the first run redoes all. */
  private trustsPendingList = false;

  constructor(
    private readonly services: Pick<Services, 'device' | 'notifications'>,
    private readonly storage: Storage,
  ) {}

  sync(): void {
    // A run that is still waiting will see this change too.
    if (this.hasWaitingRun) return;
    this.hasWaitingRun = true;
    this.lastRun = this.lastRun.then(async () => {
      this.hasWaitingRun = false;
      this.synced.emit(await this.run().catch(() => 'failed' as const));
    });
  }

  /** Resolves once every sync asked for so far has run. */
  settled(): Promise<void> {
    return this.lastRun;
  }

  private async run(): Promise<AlertHealth> {
    const { device, notifications } = this.services;
    const settings = await currentSettings(this.storage.db, device);
    const hasAsked = settings.askedForNotifications || (await this.askOnFirstReminder());
    const isRefused = hasAsked && (await notifications.permission()) !== 'granted';
    try {
      // Alerts are queued even when refused: the user may allow them without reopening the app.
      await this.match(await this.wanted(settings));
    } catch (error) {
      if (!isRefused) throw error;
    }
    return isRefused ? 'notPermitted' : 'working';
  }

  private async askOnFirstReminder(): Promise<boolean> {
    const { device, notifications } = this.services;
    const [reminder] = await listReminders(this.storage.db, currentDay(device), {}, 1);
    if (!reminder) return false;
    await notifications.requestPermission();
    await writeSettings(this.storage.db, { askedForNotifications: true });
    return true;
  }

  private async wanted(settings: Settings): Promise<Alert[]> {
    const { device } = this.services;
    const { timeZone } = device.locale();
    const from = firstAlertDay(device.now(), settings.notifyHour, timeZone);
    const soonest = await listAlertDays(this.storage.db, from, MAX_PENDING_ALERTS + 1);
    return planAlerts(soonest, settings, timeZone);
  }

  private async match(wanted: Alert[]): Promise<void> {
    const { notifications } = this.services;
    const pending = new Map((await notifications.pending()).map(alert => [alert.id, alert]));
    const wantedIds = new Set(wanted.map(alert => alert.id));
    const unwantedIds = [...pending.keys()].filter(id => !wantedIds.has(id));
    if (unwantedIds.length > 0) await notifications.cancel(unwantedIds);

    const missing = wanted.filter(
      alert => !this.trustsPendingList || !isSame(alert, pending.get(alert.id)),
    );
    // One alert that fails must not keep the others from being scheduled.
    const results = await Promise.allSettled(missing.map(alert => notifications.schedule(alert)));
    const failure = results.find(result => result.status === 'rejected');
    if (failure) throw failure.reason;
    this.trustsPendingList = true;
  }
}
