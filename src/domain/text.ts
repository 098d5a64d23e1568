/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  // Phone keyboards type curly quotes.
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDABLE = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]|[\\u0300-\\u036f]`, 'g');

/** Drops case and accents, for searching and for telling whether two names are the same. */
export function fold(text: string): string {
  if (!/[^\n -~]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDABLE, character => PLAIN_LETTERS[character] ?? '');
}

/** East Asian keyboards type digits and signs in their full-width forms. */
export function halfWidth(text: string): string {
  return text.replace(/[\uff01-\uff5e]+/g, wide => wide.normalize('NFKC'));
}

/** Sorts as people expect: blind to case and accents, and with "Unit 2" before "Unit 10". */
export function naturalSortKey(text: string): string {
  return fold(text).replace(/\d+/g, digits => digits.padStart(10, '0'));
}

/** For sorting days and folded text. `localeCompare` is far slower, above all on a phone. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatSize(bytes: number): string {
  return bytes < 1e6
    ? `${Math.ceil(bytes / 1e3)} KB`
    : `${formatCount(Math.round(bytes / 1e6))} MB`;
}

/** `1 day`, `2 days`, `1,200 properties`. */
export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present. */
export function joined(parts: readonly (string | null | undefined | false)[], separator = ' · ') {
  return parts.filter(Boolean).join(separator);
}
