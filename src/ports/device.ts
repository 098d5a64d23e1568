import type { Locale } from '../domain/locale';

export interface Device {
  /** Milliseconds since the epoch. */
  now(): number;
  /** A random UUID. */
  newId(): string;
  /** Read afresh on each call, because the time zone changes while traveling. */
  locale(): Locale;
  /** Reports the app coming to the front (true) and leaving it (false). Returns how to stop. */
  onActiveChange(listener: (active: boolean) => void): () => void;
  call(phoneNumber: string): Promise<void>;
  /** Opens this app's page of the system settings. */
  openAppSettings(): Promise<void>;
  /** Whether the system stops the alarms of apps that go unused, unless the user exempts them. */
  readonly pausesUnusedApps: boolean;
}
