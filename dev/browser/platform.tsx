import { observer } from 'mobx-react-lite';
import type { AdSlot } from '../../src/ports/adSlot';
import type { Fonts } from '../../src/ports/fonts';
import type { Platform } from '../../src/ports/platform';
import { inAppToasts } from '../../src/ui/inAppToasts';
import { HouseBanner } from '../premium/HouseBanner';
import { withLocalPurchases } from '../premium/localPurchases';
import { notificationQueue } from '../standIns/notificationQueue';
import { zipArchive } from '../standIns/zipArchive';
import { BrowserDatePicker } from './adapters/DatePicker';
import { browserDatabases } from './adapters/databases';
import { browserDevice } from './adapters/device';
import { browserDocuments } from './adapters/documents';
import { browserFiles } from './adapters/files';
import { browserPhotos } from './adapters/photos';
import { controlledStore } from './adapters/store';
import { controls } from './controls';

const fonts: Fonts = {
  read: async name => new Uint8Array(await (await fetch(`/fonts/${name}`)).arrayBuffer()),
};

const ControlledBanner: AdSlot = observer(props => {
  if (controls.adFails) throw new Error('The dev panel made this banner fail.');
  return <HouseBanner {...props} />;
});

export function browserPlatform() {
  const files = browserFiles();
  const services = withLocalPurchases({
    archive: zipArchive(files),
    databases: browserDatabases(),
    device: browserDevice,
    documents: browserDocuments(files),
    files,
    fonts,
    notifications: notificationQueue(controls, browserDevice),
    photos: browserPhotos(files),
  });
  return {
    ...services,
    purchases: controlledStore(services.purchases),
    DatePicker: BrowserDatePicker,
    toasts: inAppToasts(),
    AdSlot: ControlledBanner,
  } satisfies Platform;
}

export type BrowserPlatform = ReturnType<typeof browserPlatform>;
