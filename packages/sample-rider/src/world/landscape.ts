import type { Position } from '@terrain/analytics';
import { createNoise2D } from 'simplex-noise';
import { seededRandom } from '../random.ts';

/** Metres east and north of the landscape's centre. */
export interface Point {
  x: number;
  y: number;
}

// The invented land lies over empty desert, so that no route starts at anybody's door.
const CENTRE: Position = { lat: 42.42, lon: -116.35 };
const METRES_PER_LAT = 111_195;
const METRES_PER_LON = METRES_PER_LAT * Math.cos((CENTRE.lat * Math.PI) / 180);

export const LANDSCAPE_BOUNDS = { minLat: 42.05, maxLat: 42.8, minLon: -116.95, maxLon: -115.75 };
export const LAKE_LEVEL_M = 300;

export const positionOf = ({ x, y }: Point): Position => ({
  lat: CENTRE.lat + y / METRES_PER_LAT,
  lon: CENTRE.lon + x / METRES_PER_LON,
});

export const pointOf = ({ lat, lon }: Position): Point => ({
  x: (lon - CENTRE.lon) * METRES_PER_LON,
  y: (lat - CENTRE.lat) * METRES_PER_LAT,
});

/** Smooth noise from -1 to 1 whose features are about one unit wide. */
export const noise = createNoise2D(seededRandom(7));

/** Sharp crests over round valley floors, from 0 to about 1. High ground is the roughest. */
function ridges(x: number, y: number): number {
  let height = 0;
  let weight = 0.56;
  let roughness = 1;
  for (let scale = 1; scale < 40; scale *= 2.07) {
    const wave = noise(x * scale + scale, y * scale - scale);
    const crest = (1.03 - Math.sqrt(wave * wave + 0.004)) ** 2 * roughness;
    height += crest * weight;
    roughness = Math.min(1, 0.15 + crest * 1.3);
    weight *= 0.42;
  }
  return height;
}

/** Lakes and plains in the west rise through hills to mountains in the east. */
export function heightOf(x: number, y: number): number {
  const bentX = x + 450 * noise(x / 9000 + 40, y / 9000);
  const bentY = y + 450 * noise(x / 9000, y / 9000 + 40);
  const east = Math.min(1, Math.max(0, (bentX + 19_000) / 42_000));
  const plain = 318 + 26 * noise(bentX / 11_000, bentY / 11_000 + 9);
  const swell = (3 + 42 * east) * noise(bentX / 2900 + 17, bentY / 2900);
  const relief = 1500 * east ** 2 * ridges(bentX / 15_000, bentY / 15_000);
  return Math.max(LAKE_LEVEL_M, plain + swell + 260 * east * east + relief);
}

/** The ground's height in metres. */
export function heightAt(position: Position): number {
  const { x, y } = pointOf(position);
  return heightOf(x, y);
}
