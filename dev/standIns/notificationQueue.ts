import type { Alert } from '../../src/domain/alertPlan';
import type { Device } from '../../src/ports/device';
import type { Notifications } from '../../src/ports/notifications';

export interface QueueState {
  /** The user's answer to the system's prompt, or their later choice in its settings. */
  allowsNotifications: boolean;
  wasAskedForNotifications: boolean;
  pendingAlerts: Alert[];
}

export const NEW_QUEUE: QueueState = {
  allowsNotifications: true,
  wasAskedForNotifications: false,
  pendingAlerts: [],
};

const IOS_CAPACITY = 64;

export interface NotificationQueue extends Notifications {
  /** Before the app listens, this is the tap that launched it. */
  tap(recordId: string | null): void;
}

/** Holds alerts in `state` by a phone's rules, and never fires them. */
export function notificationQueue(state: QueueState, device: Device): NotificationQueue {
  const pending = () => state.pendingAlerts.filter(alert => alert.at > device.now());
  const unheardTaps: (string | null)[] = [];
  const keepTap = (recordId: string | null) => void unheardTaps.push(recordId);
  let report: (recordId: string | null) => void = keepTap;

  const permission: Notifications['permission'] = async () => {
    if (!state.wasAskedForNotifications) return 'undetermined';
    return state.allowsNotifications ? 'granted' : 'denied';
  };

  return {
    permission,
    requestPermission() {
      state.wasAskedForNotifications = true;
      return permission();
    },
    pending: async () => pending(),
    async schedule(alert) {
      if (alert.at <= device.now()) throw new Error('An alert must be in the future.');
      state.pendingAlerts = [...pending().filter(({ id }) => id !== alert.id), alert]
        .sort((a, b) => a.at - b.at)
        .slice(0, IOS_CAPACITY);
    },
    async cancel(ids) {
      state.pendingAlerts = pending().filter(({ id }) => !ids.includes(id));
    },
    async clearDelivered() {
      state.pendingAlerts = pending();
    },
    onOpened(listener) {
      report = listener;
      unheardTaps.splice(0).forEach(recordId => listener(recordId));
      return () => void (report = keepTap);
    },
    tap: recordId => report(recordId),
    // Stands for a user who switches notifications on there.
    async openSettings() {
      state.allowsNotifications = true;
    },
  };
}
