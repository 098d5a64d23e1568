import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Locale } from '../../src/domain/locale';
import type { Device } from '../../src/ports/device';
import type { Services } from '../../src/ports/platform';
import { NEW_QUEUE, notificationQueue } from '../standIns/notificationQueue';
import { zipArchive } from '../standIns/zipArchive';
import { nodeDatabases } from './databases';
import { nodeFiles } from './files';

export const US_LOCALE: Locale = {
  languageTag: 'en-US',
  country: 'US',
  currency: 'USD',
  decimalSeparator: '.',
  timeZone: 'America/New_York',
  uses24HourClock: false,
};

const FONT_FOLDER = path.join(__dirname, '../../assets/fonts');

const needsAPerson = () => Promise.reject(new Error('There is no screen to ask on.'));

/** Runs the app's actions without screens, keeping files under `folder`. */
export function nodeServices(sqlite: Sqlite3Static, folder: string) {
  const files = nodeFiles(folder);
  const device: Device = {
    now: () => Date.now(),
    newId: () => randomUUID(),
    locale: () => US_LOCALE,
    onActiveChange: () => () => {},
    call: needsAPerson,
    openAppSettings: needsAPerson,
    pausesUnusedApps: false,
  };
  return {
    archive: zipArchive(files),
    databases: nodeDatabases(sqlite),
    device,
    documents: { pick: needsAPerson, share: needsAPerson, save: needsAPerson },
    files,
    fonts: { read: name => readFile(path.join(FONT_FOLDER, name)) },
    notifications: notificationQueue({ ...NEW_QUEUE }, device),
    photos: { pick: needsAPerson },
  } satisfies Services;
}
