import { keysOf } from './collections';

export const PREMIUM_PRODUCT_ID = 'premium_unlock';

export const FREE_LIMITS = { properties: 1, treatments: 25, reminders: 3 };
export type Limit = keyof typeof FREE_LIMITS;
export type Usage = Record<Limit, number>;

/** Only growth is refused, so someone already past a limit can still correct and delete. */
export function limitBroken(before: Usage, after: Usage): Limit | undefined {
  return keysOf(FREE_LIMITS).find(
    limit => after[limit] > FREE_LIMITS[limit] && after[limit] > before[limit],
  );
}
