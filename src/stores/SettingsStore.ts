import { computed, computedStruct, makeObservable } from 'mobx';
import { storedSettings } from '../db/settings';
import type { Storage } from '../db/storage';
import { createFormatter, type Formatter } from '../domain/formatter';
import { defaultSettings, type Settings } from '../domain/settings';
import type { ClockStore } from './ClockStore';
import { LiveQuery } from './LiveQuery';

export class SettingsStore {
  readonly query;

  constructor(
    storage: Storage,
    private readonly clock: ClockStore,
  ) {
    this.query = new LiveQuery(storage, () => storedSettings);
    makeObservable(this, { values: computedStruct, format: computed });
  }

  get values(): Settings {
    return { ...defaultSettings(this.clock.locale), ...this.query.value };
  }

  get format(): Formatter {
    return createFormatter(this.values.dateFormat, this.clock.locale);
  }
}
