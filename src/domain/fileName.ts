// File systems allow 255 bytes, and a character takes up to four.
const MAX_PART_CHARACTERS = 40;

/** Joins `parts`, which may be users' text, into a name that every system and share target takes. */
export function safeFileName(parts: string[], extension: string): string {
  const safeParts = parts.map(part =>
    [...part.normalize('NFC')]
      .slice(0, MAX_PART_CHARACTERS)
      .join('')
      .replace(/['’]/g, '')
      .split(/[^\p{L}\p{M}\p{N}]+/u),
  );
  return `${safeParts.flat().filter(Boolean).join('-')}.${extension}`;
}
