import type { CachePath } from './files';

/** The last part of `path` is the name that the recipient sees. */
export interface OutgoingFile {
  path: CachePath;
  mimeType: string;
}

/** Files that leave or enter the app, always by the user's own choice. */
export interface Documents {
  /** Copies the chosen file to `to` and gives its name, or null if the user cancels. */
  pick(kind: 'backup' | 'spreadsheet', to: CachePath): Promise<string | null>;
  /**
   * Opens the share sheet. The file must outlive the call. False if the user cancels, and null if
   * the system cannot tell.
   */
  share(file: OutgoingFile): Promise<boolean | null>;
  /** Saves a copy where the user chooses. False if the user cancels. */
  save(file: OutgoingFile): Promise<boolean>;
}
