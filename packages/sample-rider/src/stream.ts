import { mapChannels, type Channel, type RideStream } from '@terrain/analytics';
import { FLUTTER, heartRateAt } from './pace.ts';
import { between, drift, scatter, seededRandom } from './random.ts';
import type { SampleRide } from './ride.ts';
import { stepsOf } from './steps.ts';
import { positionOf } from './world/landscape.ts';
import { STEP_M } from './world/roads.ts';

const HEART_LAG_S = 28;
const SPRINT_S = 8;
const COOLING_PER_M = 0.0065;

const rounded = (value: number, perUnit: number): number => Math.round(value * perUnit) / perUnit;

function missingChannels({ summary, outing }: SampleRide): Channel[] {
  const missing: Channel[] = summary.avgPowerW === null ? ['powerW'] : [];
  if (outing.kind === 'indoor') missing.push('lat', 'lon', 'altM', 'tempC');
  if (outing.kind === 'virtual') missing.push('tempC');
  return missing;
}

/** One sample for each moving second, as a device with auto-pause records. */
export function sampleStream(ride: SampleRide): RideStream {
  const { outing, stops } = ride;
  const { points } = outing.route;
  const steps = stepsOf(outing);
  const length = (ride.summary.movingS ?? 0) + 1;
  const t = new Float64Array(length);
  const samples = mapChannels(() => new Float64Array(length));
  const random = seededRandom(outing.seed, 1);
  const spin = drift(random, 12);
  const nerves = drift(random, 60);
  const sprintAtS = Math.floor(length * between(random, 0.2, 0.9));
  const sprintW = outing.kind === 'ebike' ? 0 : outing.ftpW * between(random, 0.8, 2.2);
  let hr = heartRateAt(0, outing);
  let [at, pausedS] = [0, 0];

  for (let second = 0; second < length; second++) {
    while (at + 1 < steps.length && steps[at + 1].startS <= second) at++;
    for (const stop of stops) if (stop.atS === second) pausedS += stop.lengthS;
    const step = steps[at];
    const [from, to] = [points[at], points[at + 1]];
    const share = (second - step.startS) / step.seconds;
    const { lat, lon } = positionOf({
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    });
    const altM = from.altM + (to.altM - from.altM) * share;
    const isSprinting = step.powerW > 0 && second >= sprintAtS && second < sprintAtS + SPRINT_S;
    const powerW = (step.powerW + (isSprinting ? sprintW : 0)) * (1 + FLUTTER * scatter(random));
    hr += (heartRateAt(powerW, outing) - hr) / HEART_LAG_S;
    t[second] = second + pausedS;
    samples.lat[second] = rounded(lat, 1e6);
    samples.lon[second] = rounded(lon, 1e6);
    samples.altM[second] = rounded(altM, 5);
    samples.distanceM[second] = rounded((at + share) * STEP_M, 10);
    samples.speedMs[second] = rounded(step.speedMs, 100);
    samples.powerW[second] = Math.round(powerW);
    samples.hr[second] = Math.round(hr + 1.5 * nerves());
    samples.cadence[second] = step.cadence && Math.round(step.cadence + 3 * spin());
    samples.tempC[second] = Math.round(outing.tempC - (altM - points[0].altM) * COOLING_PER_M);
  }
  const missing = missingChannels(ride);
  return { t, ...mapChannels((channel) => (missing.includes(channel) ? null : samples[channel])) };
}
