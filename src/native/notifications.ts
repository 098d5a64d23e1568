import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { Alert } from '../domain/alertPlan';
import type { NotificationPermission, Notifications } from '../ports/notifications';

const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** On Android the library reads titles and bodies as HTML. */
function literal(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function toNotification(alert: Alert, channelId: string): Notification {
  return {
    id: alert.id,
    title: literal(alert.title),
    body: literal(alert.body),
    data: { alert: JSON.stringify(alert) },
    ios: { sound: 'default' },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: '#1B5E43',
      // Android 7 has no channels.
      sound: CHANNEL.sound,
      style: { type: AndroidStyle.BIGTEXT, text: literal(alert.body) },
    },
  };
}

function alertsIn(notification?: Notification): Alert[] {
  const json = notification?.data?.alert;
  return typeof json === 'string' ? [JSON.parse(json) as Alert] : [];
}

async function permissionIn(settings: NotificationSettings): Promise<NotificationPermission> {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (settings.authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
}

/**
 * A tap arrives as the initial notification, a foreground event or a background event, often as two
 * of them, and sometimes before the app has rendered.
 */
function watchTaps(): Notifications['onOpened'] {
  const seen = new Set<string>();
  const unheard: Alert[] = [];
  let listener: Parameters<Notifications['onOpened']>[0] | undefined;

  function report(notification?: Notification) {
    for (const alert of alertsIn(notification)) {
      // An id comes back when its record's date changes, but with another time.
      const key = `${alert.id}@${alert.at}`;
      if (!seen.has(key)) unheard.push(alert);
      seen.add(key);
    }
    if (listener) for (const alert of unheard.splice(0)) listener(alert.recordId);
  }

  const onEvent = ({ type, detail }: Event) => {
    if (type === EventType.PRESS) report(detail.notification);
  };
  notifee.onBackgroundEvent(async event => onEvent(event));
  notifee.onForegroundEvent(onEvent);

  return newListener => {
    listener = newListener;
    void notifee.getInitialNotification().then(initial => report(initial?.notification));
    return () => {
      if (listener === newListener) listener = undefined;
    };
  };
}

/** Call it once, as the entry loads: the library wants its background handler set by then. */
export function phoneNotifications(): Notifications {
  // One at a time, or a full queue would start a thread for each alert on Android.
  const inTurn = pLimit(1);
  let channelId: string | undefined;

  return {
    permission: async () => permissionIn(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      permissionIn(await notifee.requestPermission({ badge: false, carPlay: false })),

    async pending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification }) => alertsIn(notification));
    },

    schedule: alert =>
      inTurn(async () => {
        channelId ??= await notifee.createChannel(CHANNEL);
        await notifee.createTriggerNotification(toNotification(alert, channelId), {
          type: TriggerType.TIMESTAMP,
          timestamp: alert.at,
          // Fires in Doze too, and needs no exact-alarm permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }),

    cancel: ids => notifee.cancelTriggerNotifications(ids),
    clearDelivered: () => notifee.cancelDisplayedNotifications(),
    onOpened: watchTaps(),

    // The library's call does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
  };
}
