const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: equal seeds give equal sequences. `seed` is a non-negative integer. */
export function createRandom(seed: number) {
  let state = (seed % (MODULUS - 1)) + 1;

  /** Both bounds are inclusive. */
  function pickInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }

  function pickItem<Item>(items: ArrayLike<Item>): Item {
    return items[pickInteger(0, items.length - 1)] as Item;
  }

  /** Replaces each `A` with a letter, each `9` with a digit and each `x` with a hex digit. */
  function fillPattern(pattern: string): string {
    return pattern
      .replace(/9/g, () => pickItem('0123456789'))
      .replace(/A/g, () => pickItem('ABCDEFGHJKLMNPRSTUVWXYZ'))
      .replace(/x/g, () => pickItem('0123456789abcdef'));
  }

  return {
    fillPattern,
    pickInteger,
    pickItem,
    createId: () => fillPattern('xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'),
    /** Returns `value` with a probability of `percentage`, otherwise `null`. */
    pickOptional: <Value>(percentage: number, value: Value) =>
      pickInteger(1, 100) <= percentage ? value : null,
  };
}

export type Random = ReturnType<typeof createRandom>;
