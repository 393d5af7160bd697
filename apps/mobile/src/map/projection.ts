import { METRES_PER_DEGREE } from '@terrain/analytics';
import type { Bounds, Line, LonLat, Padding } from './geometry';

/** About 100 m, so that a ride on the spot is not blown up to fill the view. */
const MIN_SPAN_DEG = 0.001;

/** Pixels are `x0 + lon × xScale` and `y0 + lat × yScale`: plain numbers, for worklets too. */
export interface Projection {
  x0: number;
  xScale: number;
  y0: number;
  yScale: number;
}

/** Centres the bounds in a box, north up and true to shape. */
export function fitInto(
  [[west, south], [east, north]]: Bounds,
  { width, height }: { width: number; height: number },
  { top, right, bottom, left }: Padding,
): Projection {
  const [midLon, midLat] = [(west + east) / 2, (south + north) / 2];
  const shrink = Math.cos((midLat * Math.PI) / 180);
  const scale = Math.min(
    Math.max(1, width - left - right) / Math.max(MIN_SPAN_DEG, (east - west) * shrink),
    Math.max(1, height - top - bottom) / Math.max(MIN_SPAN_DEG, north - south),
  );
  const xScale = scale * shrink;
  return {
    x0: (width + left - right) / 2 - midLon * xScale,
    xScale,
    y0: (height + top - bottom) / 2 + midLat * scale,
    yScale: -scale,
  };
}

export const project = (
  { x0, xScale, y0, yScale }: Projection,
  place: LonLat,
): [number, number] => [x0 + place[0] * xScale, y0 + place[1] * yScale];

export const unproject = ({ x0, xScale, y0, yScale }: Projection, x: number, y: number): LonLat => [
  (x - x0) / xScale,
  (y - y0) / yScale,
];

export const metresPerPixel = ({ yScale }: Projection): number => METRES_PER_DEGREE / -yScale;

/** An SVG path. Points within a pixel of the last are left out, so a long ride stays cheap. */
export function pathOf(projection: Projection, lines: Line[]): string {
  let path = '';
  for (const line of lines) {
    let [lastX, lastY] = [Infinity, Infinity];
    line.forEach((place, i) => {
      const [x, y] = project(projection, place);
      if (Math.abs(x - lastX) + Math.abs(y - lastY) < 1 && i < line.length - 1) return;
      path += `${i ? 'L' : 'M'}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
      [lastX, lastY] = [x, y];
    });
  }
  return path;
}

/** At a map renderer's zoom, where the world is 512 pixels wide at 0. */
export const metresPerPixelAt = (lat: number, zoom: number): number =>
  (360 * METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)) / (512 * 2 ** zoom);
