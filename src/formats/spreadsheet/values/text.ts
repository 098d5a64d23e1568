import type { Cell } from '../sheet';

const NOTHING = /^\s*(?:(?:[-–—]+|n\/a|n\.a\.?|na)\s*)?$/i;

/** False for an empty cell, and for "N/A" and "-". */
export const hasValue = (cell: Cell | undefined): cell is Cell =>
  typeof cell === 'string' ? !NOTHING.test(cell) : cell !== undefined;

export const isDitto = (text: string) => /^\s*(["”〃]|ditto|same|same as above)\s*$/i.test(text);

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';

/** What a spreadsheet would run or rewrite on opening a CSV file. */
const MISREAD = new RegExp(
  [
    '^[=+\\-@＝＋－＠]',
    // 00123, 1.50, 1E5, 12:30, (5), 5%, $5, and more digits than it shows.
    '^(0\\d+|\\d{12,}|\\d*[.,:][\\d.,:]*\\d|[\\d.]+e[-+]?\\d+|\\([\\d.,]+\\)|[\\d.,]+%|[$€£][\\d.,]+)$',
    // 10-12, 3-2020, 1/2/3 and 2724-11 become dates.
    '^\\d\\d?[-/](\\d\\d?([-/]\\d{1,4})?|\\d{4})$',
    '^\\d{4}[-/](0?[1-9]|1[0-2])$',
    '^\\d{3,4}[-/](0?[1-9]|1[0-2])[-/]\\d\\d?$',
    `^(\\d\\d?[- ]${MONTH}|${MONTH}[- ]\\d+|true|false)$`,
  ].join('|'),
  'i',
);

// Looking past apostrophes makes the guard reversible for text that itself starts with one.
function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  const trimmed = bare.trim();
  if (trimmed === '') return false;
  return /^[\t\r\n]/.test(bare) || MISREAD.test(trimmed) || !hasValue(trimmed) || isDitto(trimmed);
}

/** A leading apostrophe makes a spreadsheet, and the import, take the rest as it is. */
export const guardText = (text: string) => (needsGuard(text) ? `'${text}` : text);

/** Undoes `guardText`, and the `="00123"` that other programs write for the same purpose. */
export function unguardText(text: string): string {
  if (text.startsWith("'")) return needsGuard(text) ? text.slice(1) : text;
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}
