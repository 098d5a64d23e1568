import { action, computed, computedStruct, makeObservable, observable, when } from 'mobx';
import { listProperties } from '../db/properties';
import type { Storage } from '../db/storage';
import type { Property } from '../domain/property';
import { LiveQuery } from './LiveQuery';

export class PropertiesStore {
  readonly query;
  private readonly chosenId = observable.box<string | undefined>();

  constructor(storage: Storage) {
    this.query = new LiveQuery(storage, () => listProperties);
    makeObservable(this, { all: computedStruct, filterId: computed, filterBy: action });
  }

  get all(): Property[] {
    return this.query.value ?? [];
  }

  /** For choosing one from a list. */
  get options() {
    return this.all.map(({ id, name }) => ({ value: id, label: name }));
  }

  find(id: string | undefined): Property | undefined {
    return this.all.find(property => property.id === id);
  }

  /** The property that the Dashboard and Reminders are narrowed to, while it exists. */
  get filterId(): string | undefined {
    return this.find(this.chosenId.get())?.id;
  }

  filterBy(id: string | undefined): void {
    this.chosenId.set(id);
    // A restore brings the same ids back, and must not bring back the filter with them.
    when(
      () => this.filterId !== id || !id,
      () => this.chosenId.set(this.filterId),
    );
  }
}
