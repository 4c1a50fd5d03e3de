import { createHash } from 'node:crypto';

export interface Random {
  /** Returns an integer from 0 to `bound`, exclusive. */
  getInteger(bound: number): number;
  isChosen(probability: number): boolean;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
  /** Returns one to `maxCount` distinct items, or none when `items` is empty. */
  pickItems<Item>(items: readonly Item[], maxCount: number): Item[];
  createId(): string;
}

/** Returns a generator whose whole output follows from `seed`. */
export function createRandom(seed: number): Random {
  let counter = 0;
  const createDigest = (): Buffer => createHash('sha256').update(`${seed}:${counter++}`).digest();
  const getFraction = (): number => createDigest().readUInt32BE() / 2 ** 32;
  const getInteger = (bound: number): number => Math.floor(getFraction() * bound);
  return {
    getInteger,
    isChosen: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(items.length)] ?? items[0],
    pickItems(items, maxCount) {
      const remaining = [...items];
      return Array.from({ length: 1 + getInteger(maxCount) }).flatMap(() =>
        remaining.splice(getInteger(remaining.length), 1),
      );
    },
    createId: () => createDigest().toString('hex', 0, 6),
  };
}
