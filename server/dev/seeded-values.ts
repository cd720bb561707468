import { hash } from 'node:crypto';

/** Returns 64 hexadecimal digits that depend only on `seed`. */
export function hashSeed(seed: string): string {
  return hash('sha256', seed);
}

/** Returns an integer from `min` to `max`, inclusive, that depends only on `seed`. */
export function getSeededInteger(seed: string, min: number, max: number): number {
  return min + (hash('sha256', seed, 'buffer').readUInt32BE() % (max - min + 1));
}
