import type { Platform } from '../ports/platform';
import { archive } from './archive';
import { databases } from './databases';
import { DatePicker } from './DatePicker';
import { phoneDevice } from './device';
import { documents } from './documents';
import { files } from './files';
import { fonts } from './fonts';
import { phoneNotifications } from './notifications';
import { photos } from './photos';
import { phoneToasts } from './toasts';

/** Everything but a store and ads, which an entry may add. Call it once, as the entry loads. */
export function phonePlatform(): Platform {
  return {
    archive,
    databases,
    device: phoneDevice(),
    documents,
    files,
    fonts,
    notifications: phoneNotifications(),
    photos,
    DatePicker,
    toasts: phoneToasts(),
  };
}
