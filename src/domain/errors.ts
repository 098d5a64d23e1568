export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** What to tell the user about a fault. */
export function explainFault(error: unknown): string {
  const message = messageOf(error);
  return /disk is full|ENOSPC|no space left|(enough|out of) space|quota/i.test(message)
    ? 'Storage is full. Free some space and try again.'
    : message;
}
