import { removeDraft, writeDraft } from '../db/drafts';
import { findRecord } from '../db/records';
import { photoIdsMissingFrom, type Photo } from '../domain/photo';
import type { Draft } from '../domain/records/draft';
import { removePhotoFiles } from './cleanUp';
import type { Context } from './context';

/** Stores an open form, so that the next launch can show it again if the app is killed. */
export function keepDraft({ storage }: Context, draft: Draft): Promise<void> {
  return writeDraft(storage.db, draft);
}

/** Forgets a form that was saved or left, and those of its photos that no record took. */
export async function closeDraft(context: Context, id: string, photosEverHeld: Photo[]) {
  await removeDraft(context.storage.db, id);
  const saved = await findRecord(context.storage.db, id);
  await removePhotoFiles(context, photoIdsMissingFrom(saved?.photos ?? [], photosEverHeld));
}
