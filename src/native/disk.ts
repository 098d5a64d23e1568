// What the adapters share of the phone's file system. blob-util takes plain, decoded paths: given a
// `file://` URI on iOS it deletes nothing and reports success.
import { toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import type { FilePath } from '../ports/files';

export const { fs } = BlobUtil;

/** Inside the documents folder. It holds `data/` and the databases, and stays out of backups. */
export const PRIVATE_FOLDER = 'private';

export const inDocuments = (path: string) => `${fs.dirs.DocumentDir}/${path}`;

/** `cache/` lies inside the system's cache folder, the only place Android can share from. */
export function absolutePath(path: FilePath): string {
  return path.startsWith('cache/')
    ? `${fs.dirs.CacheDir}/${path}`
    : inDocuments(`${PRIVATE_FOLDER}/${path}`);
}

export const uriOf = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;
export const pathOf = (uri: string) => decodeURIComponent(uri.replace('file://', ''));

export const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/'));
export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export async function namesIn(folder: string): Promise<string[]> {
  return (await fs.exists(folder)) ? fs.ls(folder) : [];
}

export async function makeFolder(folder: string): Promise<void> {
  try {
    await fs.mkdir(folder);
  } catch (error) {
    if (!(await fs.isDir(folder))) throw error;
  }
}

export async function remove(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) throw error;
  }
}

/** Native copies, moves and zips neither create the target's folder nor all replace the target. */
export async function makeWayFor(target: string): Promise<void> {
  await makeFolder(folderOf(target));
  await remove(target);
}

export async function transfer(how: 'cp' | 'mv', from: string, to: string): Promise<void> {
  // A missing source must fail before the target is removed.
  await fs.stat(from);
  await makeWayFor(to);
  await fs[how](from, to);
}

export async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray((await fs.readFile(path, 'base64')) as string);
}
