import { haversineM } from './geo.ts';
import { STANDSTILL_MS } from './moving.ts';
import { mapChannels } from './stream.ts';
import type { Channel, Position, RideStream } from './types.ts';

export const MAX_POWER_W = 2500;
export const MAX_HR = 255;
export const MAX_CADENCE = 254;

/** A clean sample times its channel's scale is a whole number. Clean times are whole seconds. */
export const CHANNEL_SCALES: Record<Channel, number> = {
  lat: 1e6,
  lon: 1e6,
  altM: 10,
  distanceM: 10,
  speedMs: 100,
  powerW: 1,
  hr: 1,
  cadence: 1,
  tempC: 1,
};

/** A reading outside its range is a sensor's fault or a file's filler, and counts as missing. */
const CHANNEL_RANGES: Record<Channel, [min: number, max: number]> = {
  lat: [-90, 90],
  lon: [-180, 180],
  altM: [-1000, 10_000],
  distanceM: [0, 100_000_000],
  speedMs: [0, 100],
  powerW: [0, MAX_POWER_W],
  hr: [1, MAX_HR],
  cadence: [0, MAX_CADENCE],
  tempC: [-80, 80],
};

/** Devices fill these with zeros when no sensor is paired. */
const ABSENT_WHEN_ALL_ZERO: Channel[] = ['powerW', 'speedMs', 'distanceM', 'cadence'];

const DROPPED = -1;

/** The clean times, and for each raw sample the clean sample that it goes into. */
function assignSeconds(rawT: Float64Array): { t: Float64Array; slots: Int32Array } {
  const t = new Float64Array(rawT.length);
  const slots = new Int32Array(rawT.length).fill(DROPPED);
  let count = 0;
  let latest = -Infinity;
  for (let i = 0; i < rawT.length; i++) {
    const second = Math.floor(rawT[i]) + 0;
    if (!Number.isFinite(second) || second < latest) continue;
    if (second > latest) t[count++] = latest = second;
    slots[i] = count - 1;
  }
  return { t: t.slice(0, count), slots };
}

function gather(
  raw: Float64Array,
  slots: Int32Array,
  count: number,
  [min, max]: [number, number],
): Float64Array {
  const samples = new Float64Array(count).fill(NaN);
  for (let i = 0; i < slots.length; i++) {
    const value = raw[i];
    if (value >= min && value <= max && slots[i] !== DROPPED) samples[slots[i]] = value;
  }
  return samples;
}

/** Rounds in place to the stored step. Null when nothing in the channel is a reading. */
function settle(channel: Channel, samples: Float64Array | null): Float64Array | null {
  if (!samples) return null;
  const scale = CHANNEL_SCALES[channel];
  const isZeroAReading = !ABSENT_WHEN_ALL_ZERO.includes(channel);
  const standstill = channel === 'speedMs' ? STANDSTILL_MS : NaN;
  let hasReading = false;
  for (let i = 0; i < samples.length; i++) {
    let steps = Math.round(samples[i] * scale);
    // Rounding must not turn a crawl into a standstill.
    if (steps === standstill * scale && samples[i] > standstill) steps++;
    // Adding 0 turns -0 into the 0 that storage would give back.
    const value = steps / scale + 0;
    samples[i] = value;
    if (isZeroAReading ? !Number.isNaN(value) : value > 0) hasReading = true;
  }
  return hasReading ? samples : null;
}

/** Half a position is none, and devices write 0° 0° until they have a fix. */
function dropFalsePositions(stream: RideStream): void {
  const { lat, lon } = stream;
  let hasPosition = false;
  for (let i = 0; lat && lon && i < lat.length; i++) {
    if (Number.isNaN(lat[i] + lon[i]) || (lat[i] === 0 && lon[i] === 0)) lat[i] = lon[i] = NaN;
    else hasPosition = true;
  }
  if (!hasPosition) stream.lat = stream.lon = null;
}

function distanceAlong(lat: Float64Array, lon: Float64Array): Float64Array {
  const distanceM = new Float64Array(lat.length).fill(NaN);
  let previous: Position | null = null;
  let totalM = 0;
  for (let i = 0; i < lat.length; i++) {
    if (Number.isNaN(lat[i])) continue;
    const here = { lat: lat[i], lon: lon[i] };
    if (previous) totalM += haversineM(previous, here);
    if (totalM > CHANNEL_RANGES.distanceM[1]) break;
    distanceM[i] = totalM;
    previous = here;
  }
  return distanceM;
}

function countSpikes(powerW: Float64Array | null, slots: Int32Array): number {
  let spikes = 0;
  for (let i = 0; powerW && i < slots.length; i++) {
    if (powerW[i] > MAX_POWER_W && slots[i] !== DROPPED) spikes++;
  }
  return spikes;
}

/**
 * Gives one sample a second at most, in order, rounded as it will be stored. Cleaning a clean
 * stream changes nothing, so the server and the phone analyse identical samples.
 */
export function cleanStream(raw: RideStream): { stream: RideStream; droppedSpikes: number } {
  const { t, slots } = assignSeconds(raw.t);
  const channels = mapChannels((channel) => {
    const samples = raw[channel];
    return settle(channel, samples && gather(samples, slots, t.length, CHANNEL_RANGES[channel]));
  });
  const stream = { t, ...channels };
  dropFalsePositions(stream);
  if (!stream.distanceM && stream.lat && stream.lon) {
    stream.distanceM = settle('distanceM', distanceAlong(stream.lat, stream.lon));
  }
  return { stream, droppedSpikes: countSpikes(raw.powerW, slots) };
}
