import type { Activity } from './recording.ts';

const HOUR_S = 3600;
const ZONE_STEP_S = 900;
const MAX_CLOCK_DRIFT_S = 60;
/** No zone is further than this from the sun's time. */
const MAX_HOURS_FROM_SUN = 4;

/**
 * The offset that a file claims, if a real zone could have it where the ride was. Devices with no
 * zone set write UTC as their local time, so an outdoor 0 is left for the start position to settle.
 */
export function credibleOffsetS({ summary, stream, sport }: Activity): number | null {
  const claimedS = summary.utcOffsetS;
  if (claimedS === null) return null;
  const offsetS = Math.round(claimedS / ZONE_STEP_S) * ZONE_STEP_S + 0;
  const isZone = offsetS >= -12 * HOUR_S && offsetS <= 14 * HOUR_S;
  if (!isZone || Math.abs(claimedS - offsetS) > MAX_CLOCK_DRIFT_S) return null;

  const lon = stream.lon?.find((degrees) => Math.abs(degrees) > 0);
  if (lon === undefined || sport === 'virtual') return offsetS;
  const hoursFromSun = Math.abs(offsetS / HOUR_S - lon / 15);
  const fitsPlace = Math.min(hoursFromSun, Math.abs(24 - hoursFromSun)) <= MAX_HOURS_FROM_SUN;
  return offsetS !== 0 && fitsPlace ? offsetS : null;
}

/** Until it has found the time, a device counts from 1970, 1980 or 1989. */
const FIRST_TIME_S = Date.UTC(1999, 0) / 1000;
const LAST_TIME_S = Date.UTC(2100, 0) / 1000;
/** Devices are left paused for weeks, but not for longer than this. */
const LONGEST_RIDE_S = 366 * 24 * HOUR_S;

export const isRealTime = (timeS: number): boolean => timeS >= FIRST_TIME_S && timeS < LAST_TIME_S;

/** Blanks each time that leaps far ahead, as every sample after it would seem to go back in time. */
export function blankClockGlitches(t: Float64Array): void {
  for (let i = 0; i < t.length; i++) {
    const isLoneLeap = t[i] - t[i + 1] > HOUR_S && t[i + 1] >= t[i - 1];
    if (isLoneLeap || Math.abs(t[i]) > LONGEST_RIDE_S) t[i] = NaN;
  }
}
