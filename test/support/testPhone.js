import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { nodeServices, US_LOCALE } from '../../dev/node/services';
import { NEW_QUEUE, notificationQueue } from '../../dev/standIns/notificationQueue';
import { instantAt } from '../../src/domain/clock';
import { mockPurchases } from './mockPurchases';

const folders = [];
afterAll(() => folders.forEach(folder => fs.rmSync(folder, { recursive: true, force: true })));

/** A phone whose clock and user a test controls. Its storage outlasts any app started on it. */
export function testPhone({ today = '2027-03-27', hour = 8, locale } = {}) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pest-log-'));
  folders.push(folder);
  const base = nodeServices(globalThis.sqlite, folder);

  const phone = {
    ...NEW_QUEUE,
    locale: { ...US_LOCALE, ...locale },
    now: 0,
    setClock(day, atHour = 8) {
      phone.now = instantAt(day, atHour, phone.locale.timeZone);
    },
    /** The contents of the images that the user picks next. Null is an unreadable one. */
    gallery: [],
    /** `{ name, content }` of the file that the user picks next. */
    document: null,
    /** `{ name, mimeType, bytes }` of each file shared or saved. */
    sent: [],
  };
  phone.setClock(today, hour);

  const device = { ...base.device, now: () => phone.now, locale: () => phone.locale };
  const pickedImage = content => ({
    async saveJpeg(to) {
      if (content === null) return null;
      await phone.services.files.write(to, content);
      return { width: 1600, height: 1200 };
    },
    release: async () => {},
  });
  const send = async file => {
    const bytes = await base.files.readBytes(file.path);
    phone.sent.push({ name: path.basename(file.path), mimeType: file.mimeType, bytes });
    return true;
  };
  phone.services = {
    ...base,
    device,
    notifications: notificationQueue(phone, device),
    purchases: mockPurchases(),
    photos: { pick: async () => ({ status: 'picked', images: phone.gallery.map(pickedImage) }) },
    documents: {
      async pick(_, to) {
        if (phone.document) await phone.services.files.write(to, phone.document.content);
        return phone.document?.name ?? null;
      },
      share: send,
      save: send,
    },
  };
  return phone;
}
