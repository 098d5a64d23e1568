import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { OnProgress } from '../domain/progress';
import type { Archive } from '../ports/archive';
import { absolutePath, makeWayFor } from './disk';

async function withProgress(onProgress: OnProgress, job: () => Promise<unknown>) {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await job();
    // The last event can arrive after the result.
    onProgress(1);
  } finally {
    subscription.remove();
  }
}

export const archive: Archive = {
  async zip(folder, to, onProgress) {
    await makeWayFor(absolutePath(to));
    // Nearly all the bytes are JPEG, which no level makes smaller.
    await withProgress(onProgress, () => zip(absolutePath(folder), absolutePath(to), BEST_SPEED));
  },

  async list(file) {
    // The error's code does not single out a bad zip: iOS calls one "not found".
    const entries = await listContents(absolutePath(file)).catch(() => null);
    return (
      entries &&
      entries.map(({ path, size, isDirectory }) => ({ path, size, isFolder: isDirectory }))
    );
  },

  unzip: (file, toFolder, onProgress) =>
    withProgress(onProgress, () => unzip(absolutePath(file), absolutePath(toFolder))),
};
