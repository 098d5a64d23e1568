import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { isIos, phone } from './phone';

const EVENT = 'app.notifee.notification-event';
const IOS_CAPACITY = 64;

async function getNotificationSettings() {
  const unasked = isIos ? -1 : 0;
  const answer = phone.allowsNotifications ? 1 : 0;
  return { authorizationStatus: phone.wasAskedForNotifications ? answer : unasked };
}

const cancelTriggers = async ids => ids.forEach(id => phone.triggers.delete(id));

export const NotifeeApiModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: isIos ? 0 : 35 }),
  addListener() {},
  removeListeners() {},

  getNotificationSettings,
  requestPermission() {
    phone.wasAskedForNotifications = true;
    return getNotificationSettings();
  },
  openNotificationSettings: jest.fn(async () => {}),

  createChannel: jest.fn(async channel => {
    await new Promise(setImmediate);
    if (!phone.channels.has(channel.id)) phone.channels.set(channel.id, channel);
  }),
  isChannelBlocked: async id => phone.channels.get(id)?.blocked === true,

  async createTriggerNotification(notification, trigger) {
    phone.triggers.delete(notification.id);
    if (isIos && phone.triggers.size >= IOS_CAPACITY) return;
    phone.triggers.set(notification.id, { notification, trigger });
  },
  getTriggerNotifications: async () => [...phone.triggers.values()],
  [isIos ? 'cancelTriggerNotificationsWithIds' : 'cancelAllNotificationsWithIds']: cancelTriggers,
  cancelDisplayedNotifications: async () => phone.delivered.clear(),

  async getInitialNotification() {
    const { lastTap } = phone;
    phone.lastTap = null;
    return lastTap;
  },
};

function emit(event, appIs) {
  if (appIs === 'in front') DeviceEventEmitter.emit(EVENT, event);
  else if (isIos) DeviceEventEmitter.emit(`${EVENT}-background`, event);
  else AppRegistry.startHeadlessTask(1, EVENT, event);
}

/** Shows a pending alert, as its time coming would. Android drops one that has no channel. */
export function deliver(id) {
  const { notification } = phone.triggers.get(id);
  phone.triggers.delete(id);
  if (!isIos && !phone.channels.has(notification.android.channelId)) return;
  phone.delivered.set(id, notification);
  emit({ type: 3, detail: { notification } }, 'in front');
}

/**
 * `appIs` is `in front`, `behind` or `closed`. Every tap also becomes the initial notification,
 * which is all that is sure to reach an app that was closed.
 */
export function tap(id, appIs) {
  phone.lastTap = { notification: phone.delivered.get(id), pressAction: { id: 'default' } };
  phone.delivered.delete(id);
  if (appIs !== 'closed') emit({ type: 1, detail: phone.lastTap }, appIs);
}
