import type { Alert } from '../domain/alertPlan';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  /** Android cannot tell `undetermined` from `denied` and reports the latter. */
  permission(): Promise<NotificationPermission>;
  /** Shows the system's prompt where it still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  pending(): Promise<Alert[]>;
  /** Replaces a pending alert with the same id. Throws if its time is not in the future. */
  schedule(alert: Alert): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Removes alerts that have been shown and still sit in the notification center. */
  clearDelivered(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns how to stop. */
  onOpened(listener: (recordId: string | null) => void): () => void;
  openSettings(): Promise<void>;
}
