export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function showsFullStorage(error: unknown): boolean {
  return /disk is full|ENOSPC|no space left|(enough|out of) space|quota/i.test(messageOf(error));
}

/** What to tell the user about a fault. */
export function explainFault(error: unknown): string {
  return showsFullStorage(error)
    ? 'Storage is full. Free some space and try again.'
    : messageOf(error);
}
