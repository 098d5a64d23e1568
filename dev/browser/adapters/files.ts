import { delMany, get, keys, set } from 'idb-keyval';
import type { FilePath, Files } from '../../../src/ports/files';

const blobOf = (...parts: (Blob | Uint8Array | string)[]) => new Blob(parts as BlobPart[]);
const asFolder = (path: FilePath) => path.replace(/\/?$/, '/');

/** `data/` lives in IndexedDB, and `cache/` in memory. */
export function browserFiles(): Files {
  const cache = new Map<string, Blob>();
  const imageUris = new Map<string, string>();
  const isCached = (path: FilePath) => path.startsWith('cache/');

  const find = async (path: FilePath) => (isCached(path) ? cache.get(path) : get<Blob>(path));
  const read = async (path: FilePath) =>
    (await find(path)) ?? Promise.reject(new Error(`No such file: ${path}`));
  const store = async (path: FilePath, blob: Blob) => {
    imageUris.delete(path);
    if (isCached(path)) cache.set(path, blob);
    else await set(path, blob);
  };
  const pathsUnder = async (folder: FilePath) =>
    (isCached(folder) ? [...cache.keys()] : await keys<string>()).filter(path =>
      path.startsWith(asFolder(folder)),
    );

  const files: Files = {
    readBytes: async path => new Uint8Array(await (await read(path)).arrayBuffer()),
    readText: async path => (await read(path)).text(),
    write: (path, content) => store(path, blobOf(content)),
    append: async (path, content) => store(path, blobOf(await read(path), content)),
    copy: async (from, to) => store(to, await read(from)),
    async move(from, to) {
      await files.copy(from, to);
      await files.remove(from);
    },
    async remove(path) {
      const paths = (await find(path)) ? [path] : await pathsUnder(path);
      if (isCached(path)) paths.forEach(each => cache.delete(each));
      else await delMany(paths);
    },
    async list(folder) {
      const inner = (await pathsUnder(folder)).map(path => path.slice(asFolder(folder).length));
      return [...new Set(inner.map(path => path.replace(/\/.*/, '')))];
    },
    size: async path => (await find(path))?.size ?? null,
    async sha256(path) {
      const digest = await crypto.subtle.digest('SHA-256', await (await read(path)).arrayBuffer());
      return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
    async imageUri(path) {
      const blob = await find(path);
      if (!blob) return null;
      const uri = imageUris.get(path) ?? URL.createObjectURL(blob);
      imageUris.set(path, uri);
      return uri;
    },
  };
  return files;
}
