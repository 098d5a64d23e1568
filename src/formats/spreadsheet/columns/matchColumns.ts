import { groupBy, maxBy } from '../../../domain/collections';
import { withType, type TableChoices } from '../../../domain/importing/choices';
import { FIELDS, type Field, type ImportedType } from '../../../domain/importing/fields';
import { textOf } from '../sheet';
import { resemblesDate } from '../values/dates';
import { hasValue } from '../values/text';
import { readEvidence, readRecordType, readStatus, readYesOrNo } from '../values/words';
import type { Table } from './findTables';
import { guessFields, mostly, resemblesAmount, type Sample } from './guessFields';
import { readHeader, type Header } from './headers';

type Candidate = Header & Sample;

const SAMPLE_ROWS = 500;
const APARTMENT =
  /^(?!m[23]$)\W*(\p{L}?\W?\d+\W?\p{L}?$|[a-fh-k]$|apt|apartment|flat|floor|unit|suite|upper|lower|(up|down)stairs)/iu;
const STREET_ADDRESS = /^\d+ \p{L}/u;
const MEASURE =
  /(^|\d ?)(fl|(fl)?oz|ounce|gal(lon)?|lb|pound|qt|quart|pt|pint|m?l|lit(er|re)|k?g|gram|tube|can|bottle|pack|trap|station|each)s?\b/i;
const SIGHTING_WORDS = /sighting|seen|spotted|observed/i;

/** Names so general that the cells must bear them out: "Paid" may hold Yes, and "Type", Spray. */
const EXPECTED: Partial<Record<Field, (value: string, header: Header) => boolean>> = {
  date: (value, { rank }) => rank === 0 || resemblesDate(value),
  cost: (value, { rank }) => rank === 0 || resemblesAmount(value),
  nextDue: resemblesDate,
  type: value => readRecordType(value).ok,
  status: value => readStatus(value).ok,
  planned: value => readYesOrNo(value).ok,
  evidence: value => readEvidence(value).ok,
};

/** Settles names with two meanings by the cells and by the other columns. */
function meaningOf(column: Candidate, index: number, all: Candidate[]): Field | undefined {
  const { key, field, values } = column;
  const hasOther = (other: Field) => all.some(each => each.field === other && each.key !== key);
  const holds = (pattern: RegExp) => mostly(column, value => pattern.test(value));

  if (field === 'unit' && all[index - 1]?.field !== 'quantity') {
    const hasAmounts = hasOther('quantity') || all.some(each => /^(amount|amt)$/.test(each.key));
    const followsProduct = all.slice(0, index).some(each => each.field === 'product');
    const isMeasure = hasAmounts || followsProduct || holds(MEASURE);
    const isSpare = all.some(
      (each, at) =>
        each.field === 'unit' && each.number === column.number && all[at - 1]?.field === 'quantity',
    );
    return isMeasure && !isSpare && !holds(APARTMENT) ? 'unit' : 'apartment';
  }
  if ((key === 'amount' || key === 'amt') && !hasOther('quantity')) {
    const hasPrice = all.some(each => each.field === 'cost' && each.rank < column.rank);
    const hasUnit = all[index + 1]?.field === 'unit' || holds(MEASURE);
    if (hasPrice || hasUnit) return 'quantity';
  }
  if (['location', 'place', 'where'].includes(key) && !hasOther('property')) {
    if (hasOther('room') || holds(STREET_ADDRESS)) return 'property';
  }
  const fits = field && EXPECTED[field];
  return fits && values.length > 0 && !mostly(column, value => fits(value, column))
    ? undefined
    : field;
}

/** Of columns that mean the same field, the best named one and those that can stand beside it. */
function winners(field: Field, rivals: Candidate[]): Candidate[] {
  const filled = rivals.filter(rival => rival.values.length > 0);
  const best = maxBy(filled.length > 0 ? filled : rivals, rival => -rival.rank);
  return rivals.filter(rival => (FIELDS[field].repeats ? rival.key === best?.key : rival === best));
}

function likelyType(fields: (Field | null)[], names: string[]): ImportedType {
  // A quantity may as well be a count of pests.
  const telling = fields.flatMap(field =>
    field && field !== 'quantity' ? FIELDS[field].only : [],
  );
  if (telling.includes('treatment')) return 'treatment';
  return telling.includes('sighting') || SIGHTING_WORDS.test(names.join())
    ? 'sighting'
    : 'treatment';
}

/** The app's first reading of a table, for the user to correct. */
export function matchColumns(table: Table, fileName: string): TableChoices {
  const sample = table.rows.slice(0, SAMPLE_ROWS);
  const candidates = table.columns
    .map(({ name, index }) => ({
      name,
      ...readHeader(name),
      values: sample.flatMap(({ cells }) =>
        hasValue(cells[index]) ? textOf(cells[index]).trim() : [],
      ),
    }))
    .map((column, index, all): Candidate => ({ ...column, field: meaningOf(column, index, all) }));
  const matched = [...groupBy(candidates, column => column.field)].flatMap(([field, rivals]) =>
    field ? winners(field, rivals) : [],
  );
  const named = candidates.map(column => (matched.includes(column) && column.field) || null);
  const fields = guessFields(candidates, named);
  const titles = table.above.flatMap(row => row.cells.map(textOf));
  const names = [table.name, fileName, ...titles, ...table.columns.map(column => column.name)];
  const type = likelyType(fields, names);
  return withType({ included: true, type, fields, given: {}, fillsDown: false }, type);
}
