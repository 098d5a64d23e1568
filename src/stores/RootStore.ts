import { action, computed, makeObservable, observableRef, reaction } from 'mobx';
import { createContext, type Context } from '../actions/context';
import { launch } from '../actions/launch';
import type { Platform } from '../ports/platform';
import { ClockStore } from './ClockStore';
import { PropertiesStore } from './PropertiesStore';
import { RemindersStore } from './RemindersStore';
import { SettingsStore } from './SettingsStore';

export interface DatabaseProblem {
  status: 'problem';
  problem: 'newer' | 'damaged' | 'failed';
  error?: unknown;
}

type DatabaseState = { status: 'opening' } | { status: 'open' } | DatabaseProblem;

/** One run of the app on one platform: its database, its stores and what keeps them current. */
export class RootStore {
  readonly context: Context;
  readonly clock: ClockStore;
  readonly settings: SettingsStore;
  readonly properties: PropertiesStore;
  readonly reminders: RemindersStore;
  database: DatabaseState = { status: 'opening' };
  private stoppers: (() => void)[] = [];

  constructor(readonly platform: Platform) {
    this.context = createContext(platform);
    const { storage, alerts } = this.context;
    this.clock = new ClockStore(platform.device);
    this.settings = new SettingsStore(storage, this.clock);
    this.properties = new PropertiesStore(storage);
    this.reminders = new RemindersStore(storage, this.clock, this.properties);
    makeObservable<this, 'setDatabase'>(this, {
      database: observableRef,
      isLoaded: computed,
      setDatabase: action,
    });
    alerts.synced.listen(health => this.reminders.noteAlertHealth(health));
    storage.damageFound.listen(() => {
      this.setDatabase({ status: 'problem', problem: 'damaged' });
      // A store whose query has failed throws when it is read, also by the screen that restores.
      this.stopStores();
    });
  }

  get isLoaded(): boolean {
    return this.settings.query.value !== undefined && this.properties.query.value !== undefined;
  }

  /** Also starts over, after a failure or a restore. */
  async start(): Promise<void> {
    this.stopStores();
    this.setDatabase({ status: 'opening' });
    try {
      const opening = await launch(this.context);
      if (opening === 'newer' || opening === 'damaged') {
        return this.setDatabase({ status: 'problem', problem: opening });
      }
      this.startStores();
      this.setDatabase({ status: 'open' });
    } catch (error) {
      this.setDatabase({ status: 'problem', problem: 'failed', error });
    }
  }

  /** Android can rebuild the app while JavaScript lives on, so the database must be let go. */
  async stop(): Promise<void> {
    this.stopStores();
    await this.context.storage.close();
  }

  /** For when a query has failed and nothing has been written since. */
  readonly runQueriesAgain = (): void => this.context.storage.changed.emit();

  private startStores(): void {
    const { device, alerts } = this.context;
    this.stoppers = [
      this.clock.start(),
      this.settings.query.start(),
      this.properties.query.start(),
      this.reminders.dashboard.start(),
      reaction(
        () => `${this.clock.today} ${this.clock.locale.timeZone}`,
        () => alerts.sync(),
      ),
      device.onActiveChange(active => {
        if (!active) return;
        this.clock.refresh();
        alerts.sync();
      }),
    ];
  }

  private stopStores(): void {
    this.stoppers.splice(0).forEach(stop => stop());
  }

  private setDatabase(state: DatabaseState): void {
    this.database = state;
  }
}
