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
  /** Present where the system stops the alarms of apps that go unused. Opens that setting. */
  openUnusedAppSettings?: () => Promise<void>;
}
