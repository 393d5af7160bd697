import { MIN_TREND_RIDES } from './trends.ts';

/** A straight line that reaches no further than the points behind it. */
export interface TrendLine {
  x: [number, number];
  y: [number, number];
  slope: number;
}

/** Least squares. Null for too few points, or for points that share one x. */
export function trendLineOf(xs: readonly number[], ys: readonly number[]): TrendLine | null {
  if (xs.length < MIN_TREND_RIDES) return null;
  const meanOf = (values: readonly number[]) => values.reduce((a, b) => a + b) / values.length;
  const meanX = meanOf(xs);
  const meanY = meanOf(ys);
  let spread = 0;
  let covariance = 0;
  let low = Infinity;
  let high = -Infinity;
  xs.forEach((x, i) => {
    spread += (x - meanX) ** 2;
    covariance += (x - meanX) * (ys[i] - meanY);
    low = Math.min(low, x);
    high = Math.max(high, x);
  });
  if (low === high) return null;
  const slope = covariance / spread;
  const yAt = (x: number) => meanY + slope * (x - meanX);
  return { x: [low, high], y: [yAt(low), yAt(high)], slope };
}
