import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as uuid } from 'uuid';

export type Random = ReturnType<typeof seededRandom>;

export function seededRandom(seed: number) {
  const generator = mersenne(seed);
  const between = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    between,
    chance: (probability: number) => between(0, 999) < probability * 1000,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
    /** `count` different items. */
    some<Item>(items: readonly Item[], count: number): Item[] {
      const left = [...items];
      return Array.from({ length: count }).flatMap(() =>
        left.splice(between(0, left.length - 1), 1),
      );
    },
    id: () => uuid({ random: Uint8Array.from({ length: 16 }, () => between(0, 255)) }),
  };
}
