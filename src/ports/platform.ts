import type { AdSlot } from './adSlot';
import type { Archive } from './archive';
import type { Databases } from './databases';
import type { DatePicker } from './datePicker';
import type { Device } from './device';
import type { Documents } from './documents';
import type { Files } from './files';
import type { Fonts } from './fonts';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { PurchaseService } from './purchaseService';
import type { Toasts } from './toasts';

/** What actions need from the outside world. */
export interface Services {
  archive: Archive;
  databases: Databases;
  device: Device;
  documents: Documents;
  files: Files;
  fonts: Fonts;
  notifications: Notifications;
  photos: Photos;
  purchases?: PurchaseService;
}

/** What an entry point hands to `<App>`. */
export interface Platform extends Services {
  DatePicker: DatePicker;
  toasts: Toasts;
  AdSlot?: AdSlot;
}
