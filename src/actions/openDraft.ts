import { removeDraft, writeDraft } from '../db/drafts';
import { findRecord } from '../db/records';
import { photoIdsMissingFrom, type Photo } from '../domain/photo';
import type { RecordForm } from '../domain/records';
import type { Draft } from '../domain/records/draft';
import { removePhotoFiles } from './cleanUp';
import type { Context } from './context';

/** A form while it is open. It can outlive the app being killed, and leaves no file behind. */
export class OpenDraft {
  private readonly photosEverHeld = new Map<string, Photo>();
  private addingPhotos: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: Context,
    private readonly draft: Draft,
    private readonly currentForm: () => RecordForm,
  ) {
    this.hold(draft.form.photos);
  }

  /** Stores the form as it is now, for the next launch to show again. */
  keep(): Promise<void> {
    const form = this.currentForm();
    this.hold(form.photos);
    return writeDraft(this.context.storage.db, { ...this.draft, form });
  }

  /** Android may kill the app while the camera is open, so the form is stored before and after. */
  readonly whileAddingPhotos = (add: () => Promise<void>): Promise<void> => {
    const work = this.keep()
      .then(add)
      .then(() => this.keep());
    this.addingPhotos = Promise.allSettled([work]);
    return work;
  };

  /** The form, once any photos that are still being copied have joined it. */
  async finishedForm(): Promise<RecordForm> {
    await this.addingPhotos;
    return this.currentForm();
  }

  /** For a form that was saved or left. Forgets it, and those of its photos that no record took. */
  async close(): Promise<void> {
    await this.addingPhotos;
    const { db } = this.context.storage;
    await removeDraft(db, this.draft.id);
    const saved = await findRecord(db, this.draft.id);
    const unused = photoIdsMissingFrom(saved?.photos ?? [], [...this.photosEverHeld.values()]);
    await removePhotoFiles(this.context, unused);
  }

  private hold(photos: Photo[]): void {
    photos.forEach(photo => this.photosEverHeld.set(photo.id, photo));
  }
}
