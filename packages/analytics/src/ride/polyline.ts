import polyline from '@mapbox/polyline';
import type { Position, RideStream } from './types.ts';

const MAX_ROUTE_POINTS = 150;
/** Thinning to this many first bounds the work on a ride of any length. */
const MAX_CANDIDATES = 1500;
/** About 2 m: a bend smaller than this is lost in the polyline's own rounding. */
const MIN_BEND_DEG = 2e-5;

export function encodePolyline(positions: readonly Position[]): string {
  return polyline.encode(positions.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(encoded: string): Position[] {
  return polyline.decode(encoded).map(([lat, lon]) => ({ lat, lon }));
}

function thinnedPositions(lat: Float64Array, lon: Float64Array): Position[] {
  const known: number[] = [];
  for (let i = 0; i < lat.length; i++) if (!Number.isNaN(lat[i] + lon[i])) known.push(i);
  const stride = Math.ceil(known.length / MAX_CANDIDATES);
  return known
    .filter((_, n) => n % stride === 0 || n === known.length - 1)
    .map((i) => ({ lat: lat[i], lon: lon[i] }));
}

interface Span {
  from: number;
  to: number;
  /** The point farthest from the straight line between the ends. */
  bendIdx: number;
  bendSquared: number;
}

function spanOf(points: Position[], from: number, to: number): Span {
  const origin = points[from];
  const shrink = Math.cos((origin.lat * Math.PI) / 180);
  const lineX = (points[to].lon - origin.lon) * shrink;
  const lineY = points[to].lat - origin.lat;
  const lengthSquared = lineX * lineX + lineY * lineY || 1;
  const span = { from, to, bendIdx: from, bendSquared: 0 };
  for (let i = from + 1; i < to; i++) {
    const x = (points[i].lon - origin.lon) * shrink;
    const y = points[i].lat - origin.lat;
    const along = Math.max(0, Math.min(1, (x * lineX + y * lineY) / lengthSquared));
    const offSquared = (x - along * lineX) ** 2 + (y - along * lineY) ** 2;
    if (offSquared <= span.bendSquared) continue;
    span.bendIdx = i;
    span.bendSquared = offSquared;
  }
  return span;
}

/** Douglas-Peucker, largest bend first, stopped at a number of points. */
function simplify(points: Position[]): Position[] {
  const spans = [spanOf(points, 0, points.length - 1)];
  while (spans.length < MAX_ROUTE_POINTS - 1) {
    const widest = spans.reduce((a, b) => (b.bendSquared > a.bendSquared ? b : a));
    if (widest.bendSquared < MIN_BEND_DEG ** 2) break;
    const { from, bendIdx, to } = widest;
    const halves = [spanOf(points, from, bendIdx), spanOf(points, bendIdx, to)];
    spans.splice(spans.indexOf(widest), 1, ...halves);
  }
  return [points[0], ...spans.map((span) => points[span.to])];
}

/** The route's outline, for thumbnails. Null with under two positions. */
export function routePolyline({ lat, lon }: Pick<RideStream, 'lat' | 'lon'>): string | null {
  const points = lat && lon ? thinnedPositions(lat, lon) : [];
  return points.length < 2 ? null : encodePolyline(simplify(points));
}
