// What is where in a backup. docs/data-formats.md describes the same for people.
import type { Timestamp } from '../../domain/clock';
import { photoFileName, type PhotoCopy } from '../../domain/photo';
import type { Property } from '../../domain/property';
import type { LogRecord } from '../../domain/records';
import type { Room } from '../../domain/room';
import type { CachePath } from '../../ports/files';

export const FORMAT = 'pest-treatment-log-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_FILE = 'manifest.json';
export const SETTINGS_FILE = 'settings.json';

/** Matches the path of every file but the manifest. None of them can lead out of the folder. */
export const CONTENT_PATH =
  /^(settings\.json|(properties|rooms|records)\/\d{6}\.json|photos\/[0-9a-z-]+(\.small)?\.jpg)$/;

export interface Manifest {
  format: typeof FORMAT;
  version: number;
  createdAt: Timestamp;
  /** The SHA-256 of every other file, by its path. */
  files: Record<string, string>;
}

/** Each list is a folder of numbered parts, so that no reader has to hold all of it. */
export interface Lists {
  properties: Property;
  rooms: Room;
  records: LogRecord;
}
export type ListName = keyof Lists;

/** Each list refers only to itself and to those before it. */
export const LISTS: ListName[] = ['properties', 'rooms', 'records'];

export const ITEMS_PER_PART = 500;

export function partPath(list: ListName, number: number): string {
  return `${list}/${String(number).padStart(6, '0')}.json`;
}

export function backupPhotoPath(id: string, copy: PhotoCopy): string {
  return `photos/${photoFileName(id, copy)}`;
}

/** A backup outside its zip. */
export interface BackupFolder {
  folder: CachePath;
  manifest: Manifest;
}
