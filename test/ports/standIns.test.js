// Each port's suite also runs on its phone adapter, in test/native.
import { nodeServices } from '../../dev/node/services';
import { testPhone } from '../support/testPhone';
import { archiveSuite } from './archive';
import { databasesSuite } from './databases';
import { deviceSuite } from './device';
import { filesSuite } from './files';
import { fontsSuite } from './fonts';
import { notificationsSuite } from './notifications';

archiveSuite(() => testPhone().services);
databasesSuite(() => testPhone().services.databases);
deviceSuite(() => nodeServices(globalThis.sqlite, '').device);
filesSuite(() => testPhone().services.files);
fontsSuite(() => testPhone().services.fonts);

notificationsSuite(() => {
  const phone = Object.defineProperty(testPhone(), 'now', { get: Date.now });
  const { notifications } = phone.services;
  return {
    notifications,
    refuse: () => (phone.allowsNotifications = false),
    tapAlert: alert => notifications.tap(alert.recordId),
  };
});
