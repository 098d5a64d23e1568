import { action, makeObservable, observable, observableStruct } from 'mobx';
import { currentDay } from '../actions/current';
import type { Day } from '../domain/day';
import type { Locale } from '../domain/locale';
import type { Device } from '../ports/device';

// Phones announce neither midnight nor a new time zone.
const CHECK_EVERY_MS = 10_000;

export class ClockStore {
  today: Day;
  locale: Locale;

  constructor(private readonly device: Device) {
    this.today = currentDay(device);
    this.locale = device.locale();
    makeObservable(this, { today: observable, locale: observableStruct, refresh: action });
  }

  refresh(): void {
    this.today = currentDay(this.device);
    this.locale = this.device.locale();
  }

  start(): () => void {
    const timer = setInterval(() => this.refresh(), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }
}
