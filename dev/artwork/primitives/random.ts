import { createHash } from 'node:crypto';

/** Returns the next value in [min, max), by default [0, 1). */
export type Random = (min?: number, max?: number) => number;

/** Seeded Lehmer generator, so that every render produces identical files. */
export function createRandom(seed: string): Random {
  const modulus = 2 ** 31 - 1;
  let state = createHash('sha256').update(seed).digest().readUInt32BE() % modulus;
  return (min = 0, max = 1) => {
    state = (state * 48271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

export function interpolate(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}
