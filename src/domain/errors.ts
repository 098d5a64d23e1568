export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** As SQLite, the phones, their zip library and browsers put it. */
const FULL_STORAGE =
  /disk is full|ENOSPC|no space left|(enough|out of) space|failed to write extracted|quota/i;

export function showsFullStorage(error: unknown): boolean {
  return FULL_STORAGE.test(messageOf(error));
}

/** What to tell the user about a fault. */
export function explainFault(error: unknown): string {
  return showsFullStorage(error)
    ? 'Storage is full. Free some space and try again.'
    : messageOf(error);
}
