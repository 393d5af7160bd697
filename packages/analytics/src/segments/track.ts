import { EARTH_RADIUS_M } from '../ride/geo.ts';
import type { Position, RideStream } from '../ride/types.ts';

export const MATCH_RADIUS_M = 25;
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** Length is measured in strides this long, so that a fix wandering at a stop adds none. */
const STRIDE_M = 10;
/** Approaches whose distances differ by less than this are equally close, as GPS goes. */
const GPS_SLACK_M = 5;

/** The samples of a ride that have a position. A fractional index lies between two of them. */
export interface Track {
  sampleIdx: Uint32Array;
  lat: Float64Array;
  lon: Float64Array;
  /** Measured from the positions, since two devices' odometers can disagree. */
  alongM: Float64Array;
}

/** One visit to a place. The two differ when the rider waited or turned round there. */
export interface Pass {
  arrival: number;
  departure: number;
  missM: number;
}

const eastScaleAt = (lat: number): number => METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

/** The short way round, also across the 180th meridian. */
const lonChange = (from: number, to: number): number =>
  to - from + (to - from > 180 ? -360 : to - from < -180 ? 360 : 0);

export function trackOf(stream: Pick<RideStream, 'lat' | 'lon'>): Track {
  const capacity = stream.lat && stream.lon ? stream.lat.length : 0;
  const sampleIdx = new Uint32Array(capacity);
  const [lat, lon, alongM] = [0, 0, 0].map(() => new Float64Array(capacity));
  let count = 0;
  let anchor = 0;
  let eastScale = 0;
  for (let i = 0; stream.lat && stream.lon && i < capacity; i++) {
    if (Number.isNaN(stream.lat[i] + stream.lon[i])) continue;
    sampleIdx[count] = i;
    lat[count] = stream.lat[i];
    lon[count] = stream.lon[i];
    if (count % 256 === 0) eastScale = eastScaleAt(lat[count]);
    const north = (lat[count] - lat[anchor]) * METRES_PER_DEGREE;
    const east = lonChange(lon[anchor], lon[count]) * eastScale;
    const strideM = Math.sqrt(north * north + east * east);
    alongM[count] = Math.max(alongM[anchor] + strideM, count ? alongM[count - 1] : 0);
    if (strideM >= STRIDE_M) anchor = count;
    count++;
  }
  return {
    sampleIdx: sampleIdx.subarray(0, count),
    lat: lat.subarray(0, count),
    lon: lon.subarray(0, count),
    alongM: alongM.subarray(0, count),
  };
}

/** The value at a fractional index. */
export function interpolate(values: ArrayLike<number>, at: number): number {
  const before = Math.floor(at);
  const share = at - before;
  return share ? values[before] + (values[before + 1] - values[before]) * share : values[before];
}

/** The fractional index at which values that never fall first reach the target. */
export function indexReaching(values: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = values.length - 1;
  if (target <= values[low]) return low;
  if (target > values[high]) return high;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (values[middle] < target) low = middle;
    else high = middle;
  }
  return low + (target - values[low]) / (values[high] - values[low]);
}

export function positionAlong(track: Track, alongM: number): Position {
  const at = indexReaching(track.alongM, alongM);
  return { lat: interpolate(track.lat, at), lon: interpolate(track.lon, at) };
}

function passOf(approaches: { at: number; missM: number }[]): Pass {
  const missM = approaches.reduce((least, near) => Math.min(least, near.missM), Infinity);
  const closest = approaches.filter(
    (near, i) =>
      near.missM <= missM + GPS_SLACK_M &&
      !(approaches[i - 1]?.missM < near.missM) &&
      !(approaches[i + 1]?.missM < near.missM),
  );
  return { arrival: closest[0].at, departure: closest[closest.length - 1].at, missM };
}

/** Each time that the line between the samples comes within the radius of a place, in order. */
export function passesOf(track: Track, place: Position, radiusM = MATCH_RADIUS_M): Pass[] {
  const { lat, lon } = track;
  const eastScale = eastScaleAt(place.lat);
  const passes: Pass[] = [];
  let approaches: Parameters<typeof passOf>[0] = [];
  for (let i = 0; i + 1 < lat.length; i++) {
    const y = (lat[i] - place.lat) * METRES_PER_DEGREE;
    const dy = (lat[i + 1] - lat[i]) * METRES_PER_DEGREE;
    if (Math.abs(y) - Math.abs(dy) <= radiusM) {
      const x = lonChange(place.lon, lon[i]) * eastScale;
      const dx = lonChange(lon[i], lon[i + 1]) * eastScale;
      const share = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
      const missM = Math.sqrt((x + dx * share) ** 2 + (y + dy * share) ** 2);
      if (missM <= radiusM) {
        approaches.push({ at: i + share, missM });
        // One long line between sparse samples can leave the circle before the next returns.
        if (Math.hypot(x + dx, y + dy) <= radiusM) continue;
      }
    }
    if (approaches.length === 0) continue;
    passes.push(passOf(approaches));
    approaches = [];
  }
  if (approaches.length > 0) passes.push(passOf(approaches));
  return passes;
}
