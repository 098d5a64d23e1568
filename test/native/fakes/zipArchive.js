import { unzipSync, zipSync } from 'fflate';
import fs from 'node:fs';
import path from 'node:path';
import { DeviceEventEmitter } from 'react-native';
import { isIos, nativeError, putFile } from './phone';

const report = progress => DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });

function read(zip) {
  try {
    return unzipSync(fs.readFileSync(zip));
  } catch {
    throw isIos
      ? nativeError('ERR_FILE_NOT_FOUND', 'failed to open zip file')
      : nativeError('ERR_CORRUPT_ARCHIVE', 'Zip headers not found. Probably not a zip file');
  }
}

export const RNZipArchive = {
  addListener() {},
  removeListeners() {},

  async zipFolder(folder, zip) {
    report(0);
    // Android adds to an existing zip, and gives folders entries of their own.
    const entries = !isIos && fs.existsSync(zip) ? read(zip) : {};
    for (const name of fs.readdirSync(folder, { recursive: true })) {
      const file = path.join(folder, name);
      if (fs.statSync(file).isFile()) entries[name] = fs.readFileSync(file);
      else if (!isIos) entries[`${name}/`] = new Uint8Array();
    }
    fs.writeFileSync(zip, zipSync(entries));
    return zip;
  },

  listContents: async zip =>
    Object.entries(read(zip)).map(([name, bytes]) => ({
      path: name,
      size: bytes.length,
      isDirectory: name.endsWith('/'),
      isEncrypted: false,
    })),

  async unzip(zip, folder) {
    report(0);
    for (const [name, bytes] of Object.entries(read(zip))) {
      if (!name.endsWith('/')) putFile(path.join(folder, name), bytes);
    }
    return folder;
  },
};
