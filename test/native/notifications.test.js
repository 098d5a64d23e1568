import fs from 'node:fs';
import { Linking, NativeModules } from 'react-native';
import { AlarmType } from 'react-native-notify-kit';
import { phoneNotifications } from '../../src/native/notifications';
import { alertFor, notificationsSuite, settle } from '../ports/notifications';
import { deliver, tap } from './fakes/notifee';
import { androidTest, iosTest, isIos, phone } from './fakes/phone';

const { NotifeeApiModule } = NativeModules;
const alert = alertFor('a');

let notifications;
beforeEach(() => void (notifications = phoneNotifications()));

function tapAlert({ id }, appIs) {
  deliver(id);
  tap(id, appIs);
}

notificationsSuite(() => ({
  notifications,
  refuse: () => (phone.allowsNotifications = false),
  tapAlert,
}));

describe('with an alert', () => {
  let opened;
  beforeEach(async () => {
    opened = jest.fn();
    await notifications.schedule(alert);
  });

  test.each(['in front', 'behind'])(
    'a tap while the app is %s is reported once, even if it listens anew',
    async appIs => {
      const stop = notifications.onOpened(opened);
      await settle();
      tapAlert(alert, appIs);
      await settle();
      expect(opened.mock.calls).toEqual([['a']]);
      stop();
      notifications.onOpened(opened);
      await settle();
      expect(opened).toHaveBeenCalledTimes(1);
    },
  );

  test('a tap that arrives twice before the app has rendered is reported once', async () => {
    tapAlert(alert, 'behind');
    notifications.onOpened(opened);
    await settle();
    expect(opened.mock.calls).toEqual([['a']]);
  });

  test('the same record can be tapped again once its date has moved', async () => {
    notifications.onOpened(opened);
    tapAlert(alert, 'in front');
    await notifications.schedule({ ...alert, at: alert.at + 1000 });
    tapAlert(alert, 'in front');
    expect(opened.mock.calls).toEqual([['a'], ['a']]);
  });

  test('showing it opens nothing, and it can be cleared', async () => {
    notifications.onOpened(opened);
    deliver(alert.id);
    expect(phone.delivered.size).toBe(1);
    await notifications.clearDelivered();
    expect(phone.delivered.size).toBe(0);
    expect(opened).not.toHaveBeenCalled();
  });

  iosTest('it has a sound, and its text as given', () => {
    const { notification } = phone.triggers.get(alert.id);
    expect(notification).toMatchObject({ body: alert.body, ios: { sound: 'default' } });
  });

  androidTest('it has a sound and an icon, opens the app, and its text is not read as HTML', () => {
    const { android, body } = phone.triggers.get(alert.id).notification;
    expect(phone.channels.get(android.channelId).sound).toBe('default');
    expect(fs.readdirSync('android/app/src/main/res/drawable-xxhdpi')).toContain(
      `${android.smallIcon}.png`,
    );
    expect(android.pressAction.launchActivity).toBe('default');
    expect(body).toBe('B&amp;B &lt;north> · Kitchen');
  });

  androidTest('it needs no exact alarm', () => {
    const { alarmManager } = phone.triggers.get(alert.id).trigger;
    expect(alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  androidTest('its channel is created once, and switching that off is a refusal', async () => {
    await notifications.schedule(alertFor('b'));
    expect(NotifeeApiModule.createChannel).toHaveBeenCalledTimes(1);
    expect(await notifications.requestPermission()).toBe('granted');
    phone.channels.forEach(channel => (channel.blocked = true));
    expect(await notifications.permission()).toBe('denied');
  });
});

test("opens the system's settings", async () => {
  await notifications.openSettings();
  expect(
    isIos ? Linking.openSettings : NotifeeApiModule.openNotificationSettings,
  ).toHaveBeenCalled();
});
