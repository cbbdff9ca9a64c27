export interface Random {
  /** Uniform from `min` up to, but excluding, `max`. */
  getNumber(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** In the form of a version 4 uuid, so that indexes grow as they do on a phone. */
  createId(): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The Park–Miller generator: the same `seed` gives the same sequence on every engine. */
export function createRandom(seed: number): Random {
  let state = ((seed * MULTIPLIER) % (MODULUS - 1)) + 1;

  function getNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  function createHexDigits(length: number): string {
    return Math.floor(getNumber(0, 16 ** length))
      .toString(16)
      .padStart(length, '0');
  }

  return {
    getNumber,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem: (items) => {
      const item = items[Math.floor(getNumber(0, items.length))];
      if (item === undefined) throw new Error('pickItem requires at least one item');
      return item;
    },
    createId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x{3,4}/g, ({ length }) =>
        createHexDigits(length),
      ),
  };
}
