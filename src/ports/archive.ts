import type { OnProgress } from '../domain/progress';
import type { CachePath } from './files';

export interface ArchiveEntry {
  /** Exactly as the zip names it. */
  path: string;
  /** Unpacked, in bytes. */
  size: number;
  isFolder: boolean;
}

export interface Archive {
  /** Zips what is inside `folder`, with paths relative to it. */
  zip(folder: CachePath, to: CachePath, onProgress: OnProgress): Promise<void>;
  /** Reads the zip's directory without unpacking. Null if the file is not a whole zip. */
  list(zip: CachePath): Promise<ArchiveEntry[] | null>;
  unzip(zip: CachePath, toFolder: CachePath, onProgress: OnProgress): Promise<void>;
}
