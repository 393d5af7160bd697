import { PERIOD_UNITS } from '@terrain/analytics';
import fc from 'fast-check';
import { snugAxis } from './axes';
import { dayAxis } from './dayAxis';
import { LABEL_HEIGHT, labelWidth } from './labels';
import { layOutPlot } from './layout';
import { linePath } from './paths';
import { fencedExtentOf } from './scatter';

test('for any dates, values and width, labels stay inside the frame and apart', () => {
  const property = fc.property(
    fc.integer({ min: 7000, max: 21_000 }),
    fc.oneof(fc.integer({ min: 0, max: 40 }), fc.integer({ min: 0, max: 15_000 })),
    fc.constantFrom(undefined, ...PERIOD_UNITS),
    fc.double({ min: 0, max: 7, noNaN: true }),
    fc.integer({ min: 200, max: 700 }),
    (from, days, barUnit, magnitude, width) => {
      const x = dayAxis({ from, to: from + days }, { barUnit });
      const { area, xTicks, yTicks } = layOutPlot({
        width,
        height: 180,
        x,
        y: snugAxis(0, 10 ** magnitude - 1),
      });
      let reached = 0;
      for (const { at, label } of xTicks) {
        expect(at - labelWidth(label) / 2).toBeGreaterThanOrEqual(reached);
        reached = at + labelWidth(label) / 2;
      }
      expect(reached).toBeLessThanOrEqual(width);
      expect(yTicks.length).toBeGreaterThan(0);
      yTicks.forEach(({ at, label }, i) => {
        expect(labelWidth(label)).toBeLessThan(area.left);
        if (i > 0) expect(yTicks[i - 1].at - at).toBeGreaterThanOrEqual(LABEL_HEIGHT);
      });
    },
  );
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test('a long line is thinned to the pixels, keeps its peak, and breaks at gaps', () => {
  const xs = Array.from({ length: 20_000 }, (_, i) => i);
  const ys = xs.map((i) => (i === 777 ? 100 : i > 9000 && i < 9500 ? NaN : i % 7));
  const { area } = layOutPlot({
    width: 300,
    height: 100,
    x: snugAxis(0, 20_000),
    y: snugAxis(0, 100),
  });
  const path = linePath(xs, ys, area);
  expect(path.split('L').length).toBeLessThan(2 * area.width);
  expect(path.match(/M/g)).toHaveLength(2);
  expect(path).toContain(` ${Math.round(area.y(100) * 10) / 10}L`);
});

test('a drive recorded as a ride does not squash the scatter', () => {
  const speeds = Array.from({ length: 40 }, (_, i) => 24 + (i % 5));
  expect(fencedExtentOf(speeds)).toEqual([24, 28]);
  expect(fencedExtentOf([...speeds, 95])).toEqual([24, 35]);
});
