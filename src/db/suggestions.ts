import { sql } from 'kysely';
import type { Product } from '../domain/records/product';
import { fold } from '../domain/text';
import type { Db } from './schema';

export type SuggestedField = 'company' | 'technician' | 'inspector' | 'recipient';

const MAX_SUGGESTIONS = 5;
// This runs on each keystroke, so it reads only the newest records, however many there are.
const RECORDS_READ = 3000;

/** Values that contain `typed`, newest first. */
async function suggest<Item>(
  db: Db,
  field: SuggestedField | 'products',
  typed: string,
  textOf: (item: Item) => string | null,
): Promise<Item[]> {
  const term = fold(typed.trim());
  const json = sql<string>`details -> ${`$.${field}`}`;
  const rows = await db
    .selectFrom('entry')
    .select(json.as('json'))
    .distinct()
    .where('seq', '>', sql<number>`(select max(seq) from entry) - ${RECORDS_READ}`)
    .where(sql<boolean>`instr(searchText, ${term})`)
    .where(json, 'not in', ['null', '[]'])
    .orderBy('seq', 'desc')
    .limit(40)
    .execute();

  const newest = new Map<string, Item>();
  for (const item of rows.flatMap(row => JSON.parse(row.json) as Item | Item[])) {
    const key = fold(textOf(item) ?? '');
    if (key && key.includes(term) && !newest.has(key)) newest.set(key, item);
  }
  return [...newest.values()].slice(0, MAX_SUGGESTIONS);
}

export async function suggestNames(db: Db, field: SuggestedField, typed: string) {
  const names = await suggest<string>(db, field, typed, name => name);
  return names.filter(name => name !== typed);
}

/** Includes a product typed in full, since picking it brings its brand and number. */
export function suggestProducts(db: Db, typed: string): Promise<Product[]> {
  return suggest<Product>(db, 'products', typed, ({ product }) => product);
}
