import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

/** Define a test for one system only. */
export const iosTest = isIos ? test : () => {};
export const androidTest = isIos ? () => {} : test;

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'pest-log-phone-'));

/** The app's sandbox, laid out as each system does. */
export const folders = {
  root,
  documents: path.join(root, isIos ? 'Documents' : 'files'),
  cache: path.join(root, isIos ? 'Library/Caches' : 'cache'),
  temporary: path.join(root, isIos ? 'tmp' : 'cache'),
};

/** The system's state and the user's next answers, which tests set and the fakes act on. */
export const phone = {};

export function resetPhone() {
  erasePhone();
  Object.values(folders).forEach(folder => fs.mkdirSync(folder, { recursive: true }));
  Object.assign(phone, {
    region: { languageTag: 'en-US', country: 'US', currency: 'USD', decimalSeparator: '.' },
    timeZone: 'America/New_York',
    diskIsFull: false,
    excludedFromBackup: [],
    toasts: [],

    allowsNotifications: true,
    wasAskedForNotifications: false,
    channels: new Map(),
    triggers: new Map(),
    delivered: new Map(),
    lastTap: null,

    /** iOS: `granted`, `blocked` or `unavailable`. */
    cameraPermission: 'granted',
    hasCamera: true,
    pickerCanResize: true,
    /** The bytes of the images that the user picks. None is a cancel. */
    images: [],
    /** `{ name, content }` of the file that the user picks. Null is a cancel. */
    document: null,
    cancelsSending: false,
    /** `{ name, content }` of each file shared or saved. */
    sent: [],
    /** Given what a date or time picker shows, gives the choice. Null is a cancel. */
    answerDialog: () => null,
  });
}

export const erasePhone = () => fs.rmSync(root, { recursive: true, force: true });

/** The path of every file in the sandbox. */
export function allFiles() {
  return fs
    .readdirSync(root, { recursive: true })
    .map(name => path.join(root, name))
    .filter(file => fs.statSync(file).isFile());
}

export function putFile(file, content) {
  if (phone.diskIsFull) throw new Error('write failed: ENOSPC (No space left on device)');
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, content);
  return file;
}

export const nativeError = (code, message) => Object.assign(new Error(message), { code });

/** iOS 15 and 16 make no URL from a string with a character that should have been escaped. */
export function pathOfUri(uri) {
  if (/[^!-~]/.test(uri)) throw new Error(`Not a valid URL: ${uri}`);
  return fileURLToPath(uri);
}
