import { expect, test } from 'vitest';
import { dayOfIso, fitnessCurves, timeShareWith, weekLoadOf, zoneTotalsOf } from './index.ts';
import { rideOn } from './testRides.ts';

const monday = dayOfIso('2026-01-05');
const daily = Array.from({ length: 42 }, (_, i) => rideOn(monday + i, { tss: 100 }));

test('a steady load reaches 63% of itself in one time constant', () => {
  const { fitness, fatigue, form } = fitnessCurves(daily, { from: monday, to: monday + 41 });
  expect(fatigue[6]).toBeCloseTo(63.21, 2);
  expect(fitness[41]).toBeCloseTo(63.21, 2);
  expect(form[41]).toBeCloseTo(63.21 - 99.75, 1);
});

test('rides before the range still count, and rest days decay', () => {
  const { fitness } = fitnessCurves(daily, { from: monday + 83, to: monday + 83 });
  expect(fitness).toHaveLength(1);
  expect(fitness[0]).toBeCloseTo(63.21 / Math.E, 2);
});

test("a week's usual load leaves out weeks before the first ride", () => {
  expect(weekLoadOf(daily, monday + 16)).toMatchObject({ tss: 700, usualTss: 700 });
  expect(weekLoadOf(daily, monday).usualTss).toBeNull();
  expect(weekLoadOf(daily, monday + 63)).toMatchObject({ tss: 0, usualTss: 350 });
});

test('zone time and the share with power skip rides without a meter', () => {
  const withPower = rideOn(monday, { km: 30, avgPowerW: 200, powerZoneS: [1, 2, 3, 0, 0, 0, 4] });
  const rides = [withPower, withPower, rideOn(monday, { km: 20 })];
  expect(zoneTotalsOf(rides, 'powerZoneS')).toEqual([2, 4, 6, 0, 0, 0, 8]);
  expect(zoneTotalsOf(rides, 'hrZoneS')).toEqual([]);
  expect(timeShareWith(rides, 'avgPowerW')).toBeCloseTo(0.75);
});
