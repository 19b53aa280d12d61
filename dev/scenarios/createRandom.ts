/** Returns an integer from `min` to `max`. */
export type GetRandomInteger = (min: number, max: number) => number;

/** A Park–Miller generator, so that a scenario holds the same records on every run. */
export function createRandom(seed: number): GetRandomInteger {
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state % (max - min + 1));
  };
}
