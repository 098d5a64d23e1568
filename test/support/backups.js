import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { createBackup } from '../../src/actions/backup';
import { restoreBackup } from '../../src/actions/restore';

export const QUIET_JOB = { onProgress: () => {} };

/** The bytes of a new backup. */
export async function backUp(app) {
  const { file } = await createBackup(app, QUIET_JOB);
  return app.files.readBytes(file.path);
}

/** Picks a file with this content, and agrees to restore it unless `confirm` says otherwise. */
export function restore(app, content, options = {}) {
  const { name = 'backup.zip', job = QUIET_JOB, confirm = async () => true } = options;
  app.phone.document = { name, content };
  return restoreBackup(app, job, confirm);
}

/** A zip's files by path: parsed where they are JSON, and otherwise as text. */
export function unpack(zip) {
  return Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([path, bytes]) => [
      path,
      path.endsWith('.json') ? JSON.parse(strFromU8(bytes)) : strFromU8(bytes),
    ]),
  );
}

function toBytes(content) {
  if (ArrayBuffer.isView(content)) return content;
  return strToU8(typeof content === 'string' ? content : JSON.stringify(content));
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

export const pack = files => zipSync(mapValues(files, toBytes));

/** Lets `change` edit the unpacked files, and gives a zip whose hashes are all right. */
export function rehashed(zip, change) {
  const { 'manifest.json': manifest, ...files } = unpack(zip);
  change(files);
  const hashOf = content => createHash('sha256').update(toBytes(content)).digest('hex');
  return pack({ ...files, 'manifest.json': { ...manifest, files: mapValues(files, hashOf) } });
}
