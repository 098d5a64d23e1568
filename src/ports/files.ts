/**
 * `data/` is private, lasting and kept out of cloud backups. `cache/` may be emptied at any launch.
 * Paths are relative because iOS moves the app's folder on every update.
 */
export type FilePath = `data/${string}` | CachePath;
export type CachePath = `cache/${string}`;

/** Whatever writes a file creates its missing folders. Text is UTF-8. */
export interface Files {
  readBytes(path: FilePath): Promise<Uint8Array>;
  readText(path: FilePath): Promise<string>;
  /** Replaces an existing file. */
  write(path: FilePath, content: Uint8Array | string): Promise<void>;
  /** Adds to the end of an existing file. */
  append(path: FilePath, content: Uint8Array | string): Promise<void>;
  /** Replaces an existing target. */
  copy(from: FilePath, to: FilePath): Promise<void>;
  /** Replaces an existing target. */
  move(from: FilePath, to: FilePath): Promise<void>;
  /** Deletes a file or a whole folder. A missing one is no error. */
  remove(path: FilePath): Promise<void>;
  /** The names directly inside a folder; none if it is missing. */
  list(folder: FilePath): Promise<string[]>;
  /** In bytes, or null if the file is missing. */
  size(path: FilePath): Promise<number | null>;
  /** In lowercase hexadecimal. */
  sha256(path: FilePath): Promise<string>;
  /** A source for `<Image>`, or null if the file is missing. */
  imageUri(path: FilePath): Promise<string | null>;
}
