export interface Random {
  /** A number in [0, 1), as `Math.random` returns. */
  getFraction(): number;
  /** An integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  hasChance(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A SplitMix32 generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    hasChance: (probability) => getFraction() < probability,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('pickItem needs at least one item.');
      return item;
    },
  };
}
