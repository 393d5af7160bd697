import { LANDSCAPE_BOUNDS, pointOf } from '../world/landscape.ts';

export const TILE_SIZE = 256;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Where a tile lies in the landscape. Pixels may be fractional, or beyond its edges. */
export interface TileFrame {
  eastAt: (column: number) => number;
  northAt: (row: number) => number;
  metresPerPixel: number;
}

const lonOf = (x: number, z: number): number => (x / 2 ** z) * 360 - 180;
const latOf = (y: number, z: number): number =>
  (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) * 180) / Math.PI;

export function frameOf({ z, x, y }: TileAddress): TileFrame {
  const eastAt = (column: number): number =>
    pointOf({ lat: 0, lon: lonOf(x + column / TILE_SIZE, z) }).x;
  const northAt = (row: number): number =>
    pointOf({ lat: latOf(y + row / TILE_SIZE, z), lon: 0 }).y;
  return { eastAt, northAt, metresPerPixel: eastAt(1) - eastAt(0) };
}

export function showsLandscape({ z, x, y }: TileAddress): boolean {
  const { minLat, maxLat, minLon, maxLon } = LANDSCAPE_BOUNDS;
  return (
    lonOf(x, z) < maxLon &&
    lonOf(x + 1, z) > minLon &&
    latOf(y + 1, z) < maxLat &&
    latOf(y, z) > minLat
  );
}
