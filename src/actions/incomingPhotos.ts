import { keysOf } from '../domain/collections';
import { PHOTO_COPIES, photoPath, type PhotoCopy } from '../domain/photo';
import type { LogRecord } from '../domain/records';
import { backupPhotoPath, type BackupFolder } from '../formats/backup/layout';
import type { FilePath } from '../ports/files';
import { discardFiles } from './cleanUp';
import type { Context } from './context';

/**
 * Moves a backup's photos in beside the current ones. It never replaces a file, so the current
 * records stay whole until the moment the restored ones take over.
 */
export class IncomingPhotos {
  private readonly addedPaths: FilePath[] = [];
  private readonly newIds = new Map<string, string>();

  constructor(
    private readonly context: Context,
    private readonly backup: BackupFolder,
  ) {}

  async moveIn(id: string): Promise<void> {
    const { files, device } = this.context;
    const hashOf = (copy: PhotoCopy) => this.backup.manifest.files[backupPhotoPath(id, copy)];
    const copies = keysOf(PHOTO_COPIES).filter(hashOf);

    const absent: PhotoCopy[] = [];
    for (const copy of copies) {
      if ((await files.size(photoPath(id, copy))) === null) {
        absent.push(copy);
      } else if ((await files.sha256(photoPath(id, copy))) !== hashOf(copy)) {
        // The name is taken by other bytes, such as a damaged copy of the same photo.
        const newId = device.newId();
        this.newIds.set(id, newId);
        return this.move(id, newId, copies);
      }
    }
    await this.move(id, id, absent);
  }

  /** The record, naming its photos by the ids that they were stored under. */
  readonly relink = (record: LogRecord): LogRecord => ({
    ...record,
    photos: record.photos.map(photo => ({ ...photo, id: this.newIds.get(photo.id) ?? photo.id })),
  });

  undo(): Promise<void> {
    return discardFiles(this.context, this.addedPaths);
  }

  private async move(fromId: string, toId: string, copies: PhotoCopy[]): Promise<void> {
    for (const copy of copies) {
      const target = photoPath(toId, copy);
      // Noted first, because a move that fails may leave part of the file.
      this.addedPaths.push(target);
      await this.context.files.move(
        `${this.backup.folder}/${backupPhotoPath(fromId, copy)}`,
        target,
      );
    }
  }
}
