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
