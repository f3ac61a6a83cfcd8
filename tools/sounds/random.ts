/** Returns a uniformly distributed number in [min, max). */
export type Random = (min: number, max: number) => number;

/** A seeded xorshift generator, so that a render is reproducible. `seed` must not be 0. */
export function createRandom(seed: number): Random {
  let state = seed;
  return (min, max) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return min + ((state >>> 0) / 2 ** 32) * (max - min);
  };
}
