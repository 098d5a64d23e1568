import type { Timestamp } from '../../domain/clock';
import { chunks, keysOf } from '../../domain/collections';
import { PHOTO_COPIES, photoPath } from '../../domain/photo';
import { partOf, throwIfCancelled, type Job } from '../../domain/progress';
import type { Preferences } from '../../domain/settings';
import type { CachePath } from '../../ports/files';
import type { Services } from '../../ports/platform';
import { checkContents, type BackupSummary } from './checkContents';
import { checkEntries, checkFileList } from './checkEntries';
import {
  backupPhotoPath,
  FORMAT,
  FORMAT_VERSION,
  ITEMS_PER_PART,
  MANIFEST_FILE,
  partPath,
  SETTINGS_FILE,
  type ListName,
  type Lists,
  type Manifest,
} from './layout';

/** Gathers a backup in `folder`, then zips it. */
export class BackupWriter {
  private readonly hashes: Manifest['files'] = {};
  private readonly partCounts: Record<ListName, number> = { properties: 0, rooms: 0, records: 0 };

  constructor(
    private readonly services: Pick<Services, 'archive' | 'files'>,
    private readonly folder: CachePath,
  ) {}

  addSettings(preferences: Preferences): Promise<void> {
    return this.addText(SETTINGS_FILE, JSON.stringify(preferences, null, 2));
  }

  /** Adds to the end of a list, one item to a line. */
  async add<List extends ListName>(list: List, items: Lists[List][]): Promise<void> {
    for (const part of chunks(items, ITEMS_PER_PART)) {
      const lines = part.map(item => JSON.stringify(item)).join(',\n');
      await this.addText(partPath(list, ++this.partCounts[list]), `[\n${lines}\n]\n`);
    }
  }

  /** Leaves out a copy whose file is gone. */
  async addPhoto(id: string): Promise<void> {
    const { files } = this.services;
    for (const copy of keysOf(PHOTO_COPIES)) {
      if ((await files.size(photoPath(id, copy))) === null) continue;
      const path = backupPhotoPath(id, copy);
      await files.copy(photoPath(id, copy), `${this.folder}/${path}`);
      await this.noteHash(path);
    }
  }

  /** Applies a restore's checks too, so that no file is handed out that would later be refused. */
  async finish(zip: CachePath, createdAt: Timestamp, job: Job): Promise<BackupSummary> {
    const { folder, hashes } = this;
    const { archive, files } = this.services;
    const manifest: Manifest = {
      format: FORMAT,
      version: FORMAT_VERSION,
      createdAt,
      files: hashes,
    };
    await files.write(`${folder}/${MANIFEST_FILE}`, JSON.stringify(manifest, null, 2));
    const { summary } = await checkContents(files, { folder, manifest }, partOf(job, 0, 0.5));

    await archive.zip(folder, zip, partOf(job, 0.5, 1).onProgress);
    throwIfCancelled(job);
    const entries = await archive.list(zip);
    if (!entries) throw new Error('The zip file came out incomplete. Storage may be full.');
    checkFileList(manifest, checkEntries(entries).paths);
    return summary;
  }

  private async addText(path: string, text: string): Promise<void> {
    await this.services.files.write(`${this.folder}/${path}`, text);
    await this.noteHash(path);
  }

  private async noteHash(path: string): Promise<void> {
    this.hashes[path] = await this.services.files.sha256(`${this.folder}/${path}`);
  }
}
