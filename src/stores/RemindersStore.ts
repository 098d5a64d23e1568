import { action, makeObservable, observable } from 'mobx';
import type { AlertHealth } from '../actions/alertScheduler';
import { listPlanned } from '../db/records';
import { countReminders, listReminders } from '../db/reminders';
import type { Db } from '../db/schema';
import type { Storage } from '../db/storage';
import type { Day } from '../domain/day';
import type { ClockStore } from './ClockStore';
import { LiveQuery } from './LiveQuery';
import type { PropertiesStore } from './PropertiesStore';

const ROWS_PER_SECTION = 4;

const dashboardQuery = (today: Day, propertyId: string | undefined) => async (db: Db) => ({
  counts: await countReminders(db, today, propertyId),
  planned: await listPlanned(db, propertyId, ROWS_PER_SECTION),
  contracts: await listReminders(db, today, { propertyId, group: 'expiring' }, ROWS_PER_SECTION),
  visits: await listReminders(db, today, { propertyId, group: 'visits' }, ROWS_PER_SECTION),
});

export class RemindersStore {
  readonly dashboard;
  alertHealth: AlertHealth = 'working';

  constructor(storage: Storage, clock: ClockStore, properties: PropertiesStore) {
    this.dashboard = new LiveQuery(storage, () => dashboardQuery(clock.today, properties.filterId));
    makeObservable(this, { alertHealth: observable, noteAlertHealth: action });
  }

  noteAlertHealth(health: AlertHealth): void {
    this.alertHealth = health;
  }
}
