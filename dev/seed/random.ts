export interface Random {
  /** From 0 up to, but not including, 1. */
  getFraction: () => number;
  /** Between `-spread` and `spread`, and most often near 0. */
  getNoise: (spread: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** The Park–Miller generator, so that every seed has the same people and marks. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  const getFraction = (): number => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
  return {
    getFraction,
    getNoise: (spread) => (getFraction() - getFraction()) * spread,
    pickItem: (items) => getCyclicItem(items, Math.floor(getFraction() * items.length)),
  };
}

/** `index` wraps around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`index=${index} is not in ${items.length} items`);
  return item;
}
