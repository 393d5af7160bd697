import { expect, test } from 'vitest';
import { endsOfTrack, mapChannels, METRES_PER_DEGREE } from '../index.ts';

/** Fixes are [second, metres north]; gives the ends in metres north. */
function endsOf(fixes) {
  const t = Float64Array.from(fixes, ([second]) => second);
  const lat = Float64Array.from(fixes, ([, northM]) => 45 + northM / METRES_PER_DEGREE);
  const ends = endsOfTrack({ ...mapChannels(() => null), t, lat, lon: t.map(() => 6) });
  return ends.map((end) => Math.round((end.lat - 45) * METRES_PER_DEGREE));
}

/** 3 km north at 5 m/s. */
const riding = (fromS, fromM) => Array.from({ length: 601 }, (_, i) => [fromS + i, fromM + 5 * i]);

test.each([
  ['a clean track has two ends', riding(0, 0), [0, 3000]],
  ['samples before the first fix do not count', [[0, NaN], ...riding(1, 0)], [0, 3000]],
  ['a stale first fix', [[0, -9000], [1, -9000], ...riding(2, 0)], [-9000, 0, 3000]],
  ['a stale fix long before the true one', [[0, -900], ...riding(300, 0)], [-900, 0, 3000]],
  [
    'fixes that close in over many seconds',
    [...Array.from({ length: 20 }, (_, i) => [i, -2000 + 100 * i]), ...riding(20, 0)],
    [-2000, 0, 3000],
  ],
  ['a ride saved somewhere else', [...riding(0, 0), [4000, 20_000]], [0, 20_000, 3000]],
  ['a coffee stop is no end', [...riding(0, 0), ...riding(3000, 3000)], [0, 6000]],
  ['a night is', [...riding(0, 0), ...riding(40_000, 3000)], [0, 3000, 3000, 6000]],
  ['a tunnel on the way is not', [...riding(0, 0), ...riding(800, 4000)], [0, 7000]],
])('%s', (_, fixes, expected) => {
  expect(endsOf(fixes)).toEqual(expected);
});

test('a track of one fix a minute has few ends', () => {
  const sparse = Array.from({ length: 200 }, (_, i) => [60 * i, 400 * i]);
  expect(endsOf(sparse).filter((northM) => northM > 3000 && northM < 76_000)).toEqual([]);
});
