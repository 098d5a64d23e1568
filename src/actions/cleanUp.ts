import { listDrafts } from '../db/drafts';
import { listPhotoIds } from '../db/photos';
import { keysOf } from '../domain/collections';
import { PHOTO_COPIES, PHOTO_FOLDER, photoIdOfFile, photoPath } from '../domain/photo';
import type { Context } from './context';

// Cleaning up follows a change that has already succeeded, so nothing here throws. Whatever cannot
// be removed now is tried again at the next launch.

/** For photos whose rows are gone, or were never written. */
export async function removePhotoFiles({ files }: Context, photoIds: string[]): Promise<void> {
  for (const id of photoIds) {
    await Promise.allSettled(keysOf(PHOTO_COPIES).map(copy => files.remove(photoPath(id, copy))));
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
