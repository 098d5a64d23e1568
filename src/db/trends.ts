import { sql } from 'kysely';
import { addMonths, type Day } from '../domain/day';
import type { Money } from '../domain/money';
import { matching, type RecordFilter } from './records';
import type { Db } from './schema';

export type TrendFilter = Pick<RecordFilter, 'propertyId' | 'pestType'>;

export const MONTHS_PER_CHART = 12;

/** A planned treatment has not happened and has cost nothing. */
const done = (db: Db, filter: TrendFilter) =>
  matching(db, filter).where('planned', '=', sql.lit(0));

const doneInMonthsFrom = (db: Db, filter: TrendFilter, firstMonth: Day) =>
  done(db, filter)
    .where('date', '>=', firstMonth)
    .where('date', '<', addMonths(firstMonth, MONTHS_PER_CHART));

export interface MonthActivity {
  /** Its first day. */
  month: Day;
  sightings: number;
  treatments: number;
}

/** Includes the months in which nothing happened. */
export async function activityByMonth(db: Db, filter: TrendFilter, firstMonth: Day) {
  const rows = await doneInMonthsFrom(db, filter, firstMonth)
    .where('type', 'in', ['sighting', 'treatment'])
    .select(({ fn }) => [
      sql<Day>`substr(date, 1, 7) || '-01'`.as('month'),
      fn.countAll<number>().filterWhere('type', '=', 'sighting').as('sightings'),
      fn.countAll<number>().filterWhere('type', '=', 'treatment').as('treatments'),
    ])
    .groupBy('month')
    .execute();
  return Array.from({ length: MONTHS_PER_CHART }, (_, index): MonthActivity => {
    const month = addMonths(firstMonth, index);
    return rows.find(row => row.month === month) ?? { month, sightings: 0, treatments: 0 };
  });
}

/** Most first. Across properties, rooms of one name count together. */
export function sightingsByRoom(db: Db, filter: TrendFilter, firstMonth: Day) {
  const sightings = doneInMonthsFrom(db, filter, firstMonth).where('type', '=', 'sighting');
  return db
    .selectFrom('entryRoom')
    .innerJoin('room', 'room.id', 'entryRoom.roomId')
    .where('entryId', 'in', sightings.select('id'))
    .select(eb => ['room.name', eb.fn.countAll<number>().as('count')])
    .groupBy('room.name')
    .orderBy('count', 'desc')
    .orderBy('room.name')
    .execute();
}

const YEAR = sql<string>`substr(date, 1, 4)`;

const GROUPS = {
  year: sql<string>`year`,
  property: sql<string>`propertyId`,
  pest: sql<string>`coalesce(pestType, '') collate nocase`,
};

export interface Spending extends Money {
  /** A year, a property's id, or a pest; empty for records that name none. */
  key: string;
}

/** One total per group and currency. Years come newest first, and other groups largest first. */
export function spendingBy(
  db: Db,
  group: keyof typeof GROUPS,
  filter: TrendFilter & { year?: string },
): Promise<Spending[]> {
  let costs = done(db, filter).where('costCents', 'is not', null);
  if (filter.year) costs = costs.where(YEAR, '=', filter.year);
  // Subtotals come in the order of an index, which leaves far fewer rows to sort.
  const subtotals = costs
    .select(eb => [
      'propertyId',
      'pestType',
      YEAR.as('year'),
      'currency',
      eb.fn.sum('costCents').as('subtotal'),
    ])
    .groupBy(['propertyId', 'pestType', 'year', 'currency']);
  return db
    .selectFrom(subtotals.as('subtotals'))
    .select(eb => [
      GROUPS[group].as('key'),
      eb.ref('currency').$notNull().as('currency'),
      eb.fn.sum<number>('subtotal').as('cents'),
    ])
    .groupBy(['key', 'currency'])
    .orderBy(group === 'year' ? 'key' : 'cents', 'desc')
    .execute();
}
