import { unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Archive, ArchiveEntry } from '../../src/ports/archive';
import type { CachePath, Files } from '../../src/ports/files';

async function filesUnder(files: Files, folder: CachePath): Promise<CachePath[]> {
  const paths: CachePath[] = [];
  for (const name of await files.list(folder)) {
    const path = `${folder}/${name}` as const;
    const isFile = (await files.size(path)) !== null;
    paths.push(...(isFile ? [path] : await filesUnder(files, path)));
  }
  return paths;
}

/** Zips in JavaScript, which is fast enough everywhere but on a phone. */
export function zipArchive(files: Files): Archive {
  return {
    async zip(folder, to, onProgress) {
      const parts: Uint8Array<ArrayBuffer>[] = [];
      const zip = new Zip((error, part) => {
        if (error) throw error;
        parts.push(part);
      });
      const paths = await filesUnder(files, folder);
      for (const [index, path] of paths.entries()) {
        const name = path.slice(folder.length + 1);
        const entry = name.endsWith('.jpg')
          ? new ZipPassThrough(name)
          : new ZipDeflate(name, { level: 1 });
        zip.add(entry);
        entry.push(await files.readBytes(path), true);
        onProgress((index + 1) / paths.length);
      }
      zip.end();
      await files.write(to, new Uint8Array(await new Blob(parts).arrayBuffer()));
    },

    async list(zip) {
      const bytes = await files.readBytes(zip);
      const entries: ArchiveEntry[] = [];
      try {
        unzipSync(bytes, {
          filter({ name, originalSize }) {
            entries.push({ path: name, size: originalSize, isFolder: name.endsWith('/') });
            return false;
          },
        });
      } catch {
        return null;
      }
      return entries;
    },

    async unzip(zip, toFolder, onProgress) {
      const entries = Object.entries(unzipSync(await files.readBytes(zip)));
      for (const [index, [name, bytes]] of entries.entries()) {
        if (!name.endsWith('/')) await files.write(`${toFolder}/${name}`, bytes);
        onProgress((index + 1) / entries.length);
      }
    },
  };
}
