import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { folders, isIos, nativeError, pathOfUri, phone, putFile } from './phone';

const ASSETS = path.join(__dirname, '../../../assets');

/** These methods report through a callback, with the error as a string. */
const withCallback =
  work =>
  (...args) => {
    const callback = args.pop();
    try {
      callback(null, work(...args));
    } catch (error) {
      callback(error.message);
    }
  };

const transfer = move =>
  withCallback((from, to) => {
    if (isIos && fs.existsSync(to)) throw new Error('An item with the same name already exists.');
    move(from, to);
  });

export const ReactNativeBlobUtil = {
  getConstants: () => ({
    DocumentDir: folders.documents,
    CacheDir: folders.cache,
    MainBundleDir: isIos ? ASSETS : folders.root,
  }),
  addListener() {},
  removeListeners() {},
  fetchBlob() {},
  fetchBlobForm() {},

  async readFile(file, encoding) {
    const bytes = fs.readFileSync(
      isIos ? file : file.replace('bundle-assets:/', `${ASSETS}/fonts`),
    );
    return isIos && encoding === 'utf8' && !isUtf8(bytes) ? undefined : bytes.toString(encoding);
  },
  async writeFile(file, encoding, data, _transform, append) {
    const before = append && fs.existsSync(file) ? [fs.readFileSync(file)] : [];
    putFile(file, Buffer.concat([...before, Buffer.from(data, encoding)]));
  },
  async mkdir(folder) {
    if (fs.existsSync(folder)) throw nativeError('EEXIST', `Folder '${folder}' already exists`);
    fs.mkdirSync(folder, { recursive: true });
  },
  ls: async folder => fs.readdirSync(folder),
  hash: async (file, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(file)).digest('hex'),
  exists(file, callback) {
    const stats = fs.statSync(file, { throwIfNoEntry: false });
    callback(Boolean(stats), Boolean(stats?.isDirectory()));
  },
  stat: withCallback(file => {
    const stats = fs.statSync(file);
    return { size: String(stats.size), type: stats.isDirectory() ? 'directory' : 'file' };
  }),
  cp: transfer(fs.copyFileSync),
  mv: transfer(fs.renameSync),
  unlink: withCallback(file => fs.rmSync(file, { recursive: true, force: isIos })),

  // Android has the method too, but never answers.
  excludeFromBackupKey: uri =>
    new Promise(resolve => {
      if (!isIos) return;
      fs.accessSync(pathOfUri(uri));
      phone.excludedFromBackup.push(pathOfUri(uri));
      resolve();
    }),
};
