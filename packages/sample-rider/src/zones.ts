import { hrZoneSeconds, powerZoneSeconds } from '@terrain/analytics';
import { FLUTTER, heartRateAt, meanOf, pacesOf, SURGE } from './pace.ts';
import type { SampleRide } from './ride.ts';
import { SAMPLE_RIDER } from './rider.ts';

/** Seven equally likely values of a bell curve. */
const SPREAD = [-1.58, -0.8, -0.37, 0, 0.37, 0.8, 1.58];
/** The heart follows only this share of a change in power before the next one comes. */
const HEART_RESPONSE = 0.85;

/** Close to what the ride's stream gives, at a hundredth of the cost. */
export function sampleZones(
  { outing, summary }: SampleRide,
  ftpW: number,
): { powerZoneS: number[] | null; hrZoneS: number[] } {
  const paces = pacesOf(outing);
  const meanW = meanOf(paces, ({ powerW }) => powerW);
  const secondsAtWatt = new Float64Array(Math.ceil(outing.ftpW * 1.6));
  const secondsAtHr = new Float64Array(SAMPLE_RIDER.maxHr + 20);
  const stray = Math.hypot(SURGE, FLUTTER);
  for (const { powerW, seconds } of paces) {
    for (const deviation of SPREAD) {
      const watts = powerW * (1 + stray * deviation);
      const hr = heartRateAt(meanW + (watts - meanW) * HEART_RESPONSE, outing);
      secondsAtWatt[Math.round(watts)] += seconds / SPREAD.length;
      secondsAtHr[Math.round(hr)] += seconds / SPREAD.length;
    }
  }
  return {
    powerZoneS:
      summary.avgPowerW === null ? null : powerZoneSeconds(secondsAtWatt, ftpW).map(Math.round),
    hrZoneS: hrZoneSeconds(secondsAtHr, SAMPLE_RIDER.maxHr).map(Math.round),
  };
}
