import type { Air, Position, RideStream } from '@terrain/analytics';
import { seasonOn } from './calendar.ts';
import { heightAt, LANDSCAPE_BOUNDS, noise } from './world/landscape.ts';

const DAY_S = 86_400;
const WARMEST_HOUR_UTC = 22;
const LOWLAND_M = 320;
const COOLING_PER_M = 0.0065;
const PRESSURE_SCALE_M = 8400;
/** Roads are cut and banked, so they do not follow the ground exactly. */
const ROAD_TOLERANCE_M = 80;

/** The generated landscape's weather at a Unix time: seasons, days, and fronts that pass. */
export function sampleAir(timeS: number, altM = LOWLAND_M): Air {
  const day = timeS / DAY_S;
  const afternoon = Math.cos(2 * Math.PI * (day - WARMEST_HOUR_UTC / 24));
  const front = noise(day / 3, 100);
  const lowlandC = 13 + 10 * seasonOn(day) + 4 * afternoon + 3 * front;
  return {
    tempC: lowlandC - (altM - LOWLAND_M) * COOLING_PER_M,
    windMs: 4.2 + 0.8 * afternoon + 3.2 * noise(day * 1.5, 200),
    windDirDeg: (630 + 170 * noise(day, 300)) % 360,
    pressureHpa: (1013 + 9 * front) * Math.exp(-altM / PRESSURE_SCALE_M),
  };
}

export function isInLandscape({ lat, lon }: Position): boolean {
  const { minLat, maxLat, minLon, maxLon } = LANDSCAPE_BOUNDS;
  return lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
}

/** The landscape lies over a real place, where a real ride is told by its real heights. */
export function isSampleStream({ lat, lon, altM }: RideStream): boolean {
  if (!lat || !lon || !altM) return false;
  return [0, 0.25, 0.5, 0.75].every((share) => {
    const i = Math.floor(share * lat.length);
    const position = { lat: lat[i], lon: lon[i] };
    return isInLandscape(position) && Math.abs(altM[i] - heightAt(position)) < ROAD_TOLERANCE_M;
  });
}
