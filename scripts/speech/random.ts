import seedrandom from 'seedrandom';

export interface Random {
  /** Returns an integer from 0 up to but not including `count`. */
  pickIndex(count: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns a number from -1 to 1. */
  pickSignedFraction(): number;
}

export function createRandom(seed: string): Random {
  const getFraction = seedrandom(seed);
  const pickIndex = (count: number) => Math.floor(getFraction() * count);
  return {
    pickIndex,
    pickItem: (items) => {
      const item = items[pickIndex(items.length)];
      if (item === undefined) throw new Error('items must not be empty.');
      return item;
    },
    pickSignedFraction: () => 2 * getFraction() - 1,
  };
}
