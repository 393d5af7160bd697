/** Gives the next number from 0 up to 1. */
export type Random = () => number;

function scramble(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
  return (bits ^ (bits >>> 15)) >>> 0;
}

/** SplitMix32. Neighbouring seeds give unrelated sequences, so a ride's number can be one. */
export function seededRandom(...seeds: number[]): Random {
  let state = seeds.reduce((mixed, seed) => scramble(mixed + seed + 1), 0);
  return () => scramble((state = (state + 0x9e3779b9) | 0)) / 2 ** 32;
}

export const between = (random: Random, low: number, high: number): number =>
  low + (high - low) * random();

export const oneOf = <Item>(random: Random, items: readonly Item[]): Item =>
  items[Math.floor(random() * items.length)];

/** Bell-shaped around 0, with a standard deviation of 1 and no value beyond 3. */
export const scatter = (random: Random): number => (random() + random() + random() - 1.5) * 2;

/** Like `scatter`, but each value stays near the last, and forgets it over `memory` steps. */
export function drift(random: Random, memory: number): () => number {
  const kept = Math.exp(-1 / memory);
  const fresh = Math.sqrt(1 - kept * kept);
  let value = 0;
  return () => (value = value * kept + scatter(random) * fresh);
}

/** Deals every item once, in a random order, and then starts again. */
export function deck<Item>(random: Random, items: readonly Item[]): () => Item {
  let left: Item[] = [];
  return () => {
    if (left.length === 0) left = [...items];
    return left.splice(Math.floor(random() * left.length), 1)[0];
  };
}
