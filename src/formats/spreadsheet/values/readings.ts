import type { Style } from '../../../domain/importing/choices';

/** What a date or number means in each style. Null where it makes no sense in that style. */
export type Readings = Record<Style, string | null>;

export const inAnyStyle = (meaning: string | null): Readings => ({
  american: meaning,
  european: meaning,
});

/** The style that a value gives away, as `25/02/2025` and `12,5` do. */
export function styleShownBy({ american, european }: Readings): Style | undefined {
  if (american && !european) return 'american';
  return european && !american ? 'european' : undefined;
}
