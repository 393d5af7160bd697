import { LAKE_LEVEL_M, noise } from '../world/landscape.ts';

export type Rgb = [number, number, number];

/** What the ground is like at one place. */
export interface Spot {
  east: number;
  north: number;
  heightM: number;
  slope: number;
  /** Above 0 where trees grow. */
  woods: number;
  /** Small-scale noise from -1 to 1, which roughens every edge. */
  grain: number;
  /** From 1 close up towards 0 far off, where fields and woods fade so that a route stands out. */
  nearness: number;
}

const MEADOW: Rgb = [190, 212, 154];
const MOOR: Rgb = [196, 194, 146];
const FOREST: Rgb = [104, 152, 104];
const ROCK: Rgb = [168, 160, 152];
const SNOW: Rgb = [250, 252, 255];
const WATER: Rgb = [132, 188, 222];
const CROPS: Rgb[] = [MEADOW, [204, 217, 152], [164, 197, 128], [222, 216, 160], [190, 212, 146]];
const FIELD_M = 330;

const rise = (value: number, from: number, to: number): number =>
  Math.max(0, Math.min(1, (value - from) / (to - from)));

export function blend(color: Rgb, other: Rgb, share: number): void {
  if (share <= 0) return;
  for (let i = 0; i < 3; i++) color[i] += (other[i] - color[i]) * share;
}

export const woodsAt = (east: number, north: number, heightM: number, slope: number): number =>
  0.55 * noise(east / 2600, north / 2600 + 300) +
  0.25 * noise(east / 600, north / 600 + 200) +
  Math.min(0.65, slope * 3.2) -
  0.42 -
  1.3 * rise(heightM, 950, 1350);

function cropAt(east: number, north: number): Rgb {
  const along = (east * 0.94 + north * 0.34) / FIELD_M;
  const across = (north * 0.94 - east * 0.34) / FIELD_M;
  const strip = Math.floor(across + 0.5 * Math.sin(along / 3));
  const field = Math.floor(along / (1.3 + 0.4 * Math.sin(strip * 7)) + strip * 0.37);
  const hash = Math.imul(Math.imul(strip, 0x9e3779b1) ^ field, 0x85ebca6b) >>> 12;
  return CROPS[hash % CROPS.length];
}

/** Sets `color` to the unlit ground: fields on the plain, woods on the slopes, rock and snow above. */
export function paintCover(color: Rgb, spot: Spot): void {
  const { east, north, heightM, slope, woods, grain, nearness } = spot;
  blend(color, MEADOW, 1);
  const farmed = 1 - rise(heightM + slope * 900, 420, 620);
  if (farmed > 0) blend(color, cropAt(east, north), farmed * nearness);
  blend(color, MOOR, rise(heightM, 700, 1150));
  blend(
    color,
    FOREST,
    rise(woods + grain * 0.07, 0, 0.04) * (0.35 + 0.5 * nearness + 0.15 * grain),
  );
  blend(color, ROCK, rise(heightM + slope * 800 + grain * 40, 1350, 1650));
  blend(color, SNOW, rise(heightM - slope * 200 + grain * 35, 1420, 1500));
  blend(color, WATER, 1 - rise(heightM, LAKE_LEVEL_M + 0.02, LAKE_LEVEL_M + 0.25));
}
