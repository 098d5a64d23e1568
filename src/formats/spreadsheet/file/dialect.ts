import Papa from 'papaparse';
import { maxBy } from '../../../domain/collections';
import { countKnownHeaders } from '../columns/headers';

const SEPARATORS = [',', '\t', ';', '|'];
const SAMPLE = { characters: 20_000, rows: 50 };

/** The header is the surest sign, since titles and decimal commas mislead a count of separators. */
function trySeparator(text: string, separator: string) {
  const { data: rows } = Papa.parse<string[]>(text.slice(0, SAMPLE.characters), {
    delimiter: separator,
    newline: '\n',
    preview: SAMPLE.rows,
  });
  const splitRows = rows.filter(cells => cells.length > 1);
  const header = maxBy(splitRows, countKnownHeaders) ?? [];
  const score = countKnownHeaders(header) * SAMPLE.characters + splitRows.flat().length;
  const isSpaced = header.length > 1 && header.slice(1).every(cell => cell.startsWith(' '));
  return { separator, score, isSpaced };
}

/** papaparse sees no quoted cell in `a, "b, c"`. Quoted cells are matched so as to be passed over. */
function withoutSpaceAfter(separator: string, text: string): string {
  return text.replace(new RegExp(`(?:([${separator}]) ?|^(?="))((?:"[^"]*")*)`, 'gm'), '$1$2');
}

/** Finds the separator, and evens out the text around the cells. Every line keeps its number. */
export function findDialect(fileText: string): { text: string; separator: string } {
  // Files that were joined end to end have several kinds of line end, and several byte order marks.
  const even = fileText.replace(/\r\n?/g, '\n').replace(/^\ufeff+/gm, '');
  const [excelHint = '', declared] = /^"?sep=([,;|:\t])"?[,;\t]*(?=\n)/i.exec(even) ?? [];
  const text = even.slice(excelHint.length);
  const trials = (declared ? [declared] : SEPARATORS).map(each => trySeparator(text, each));
  const { separator = ',', isSpaced } = maxBy(trials, trial => trial.score) ?? {};
  return { text: isSpaced ? withoutSpaceAfter(separator, text) : text, separator };
}
