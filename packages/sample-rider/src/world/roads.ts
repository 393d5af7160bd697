import { decodePolyline } from '@terrain/analytics';
import { heightOf, pointOf, type Point } from './landscape.ts';
import { SURVEYED_ROADS } from './surveyedRoads.ts';

/** The distance between two points of a road. */
export const STEP_M = 25;

export interface RoadPoint extends Point {
  altM: number;
}

function evenlySpaced(line: Point[]): Point[] {
  const spaced = [line[0]];
  let ahead = STEP_M;
  for (let i = 1; i < line.length; i++) {
    const [dx, dy] = [line[i].x - line[i - 1].x, line[i].y - line[i - 1].y];
    const length = Math.hypot(dx, dy);
    for (; ahead <= length; ahead += STEP_M) {
      const share = ahead / length;
      spaced.push({ x: line[i - 1].x + dx * share, y: line[i - 1].y + dy * share });
    }
    ahead -= length;
  }
  return spaced;
}

/** A centred mean that narrows towards the ends, so that roads still meet in the villages. */
function smoothed(values: number[], reach: number): number[] {
  const sums = [0];
  values.forEach((value, i) => sums.push(sums[i] + value));
  return values.map((_, i) => {
    const side = Math.min(reach, i, values.length - 1 - i);
    return (sums[i + side + 1] - sums[i - side]) / (2 * side + 1);
  });
}

function build(polyline: string): RoadPoint[] {
  const corners = evenlySpaced(decodePolyline(polyline).map(pointOf));
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)].map((values) =>
    smoothed(smoothed(values, 3), 2),
  );
  const line = evenlySpaced(xs.map((x, i) => ({ x, y: ys[i] })));
  const ground = line.map(({ x, y }) => heightOf(x, y));
  return smoothed(ground, 6).map((altM, i) => ({ x: line[i].x, y: line[i].y, altM }));
}

let network: { from: string; to: string; points: RoadPoint[] }[] | undefined;

export function roadNetwork(): NonNullable<typeof network> {
  return (network ??= SURVEYED_ROADS.map(({ from, to, polyline }) => ({
    from,
    to,
    points: build(polyline),
  })));
}

export function roadBetween(start: string, end: string): RoadPoint[] {
  for (const { from, to, points } of roadNetwork()) {
    if (from === start && to === end) return points;
    if (from === end && to === start) return [...points].reverse();
  }
  throw new Error(`No road leads from ${start} to ${end}`);
}
