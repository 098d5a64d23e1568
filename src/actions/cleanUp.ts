import { listDrafts } from '../db/drafts';
import { listPhotoIds } from '../db/photos';
import { keysOf } from '../domain/collections';
import { PHOTO_COPIES, PHOTO_FOLDER, photoIdOfFile, photoPath } from '../domain/photo';
import type { CachePath, FilePath } from '../ports/files';
import type { Context } from './context';

// Cleaning up follows work whose outcome is already settled, so it never throws. Whatever cannot be
// removed now is tried again at the next launch.

/** For files and folders that nothing needs any more. */
export async function discardFiles({ files }: Context, paths: FilePath[]): Promise<void> {
  for (const path of paths) await files.remove(path).catch(() => {});
}

/** For photos whose rows are gone, or were never written. */
export function removePhotoFiles(context: Context, photoIds: string[]): Promise<void> {
  const paths = photoIds.flatMap(id => keysOf(PHOTO_COPIES).map(copy => photoPath(id, copy)));
  return discardFiles(context, paths);
}

/** Lends `work` a folder of its own, and removes it afterward. */
export async function withWorkFolder<Result>(
  context: Context,
  work: (folder: CachePath) => Promise<Result>,
): Promise<Result> {
  const folder = `cache/work/${context.device.newId()}` as const;
  try {
    return await work(folder);
  } finally {
    await discardFiles(context, [folder]);
  }
}

async function sweepOrphanPhotos({ files, storage }: Context): Promise<void> {
  // A photo is first a file, then in a draft, then in a record. Reading in that order cannot miss
  // one that moves along meanwhile.
  const fileNames = await files.list(PHOTO_FOLDER);
  const drafts = await listDrafts(storage.db);
  const inUse = new Set([
    ...drafts.flatMap(draft => draft.form.photos.map(photo => photo.id)),
    ...(await listPhotoIds(storage.db)),
  ]);
  for (const name of fileNames) {
    if (!inUse.has(photoIdOfFile(name))) await files.remove(`${PHOTO_FOLDER}/${name}`);
  }
}

/** Removes replaced databases, cached exports and orphan photos. False if something stayed. */
export async function removeLeftovers(context: Context): Promise<boolean> {
  const results = await Promise.allSettled([
    context.storage.removeReplacedFiles(),
    context.files.remove('cache/'),
    sweepOrphanPhotos(context),
  ]);
  return results.every(result => result.status === 'fulfilled');
}
