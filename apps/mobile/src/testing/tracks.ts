import { mapChannels, METRES_PER_DEGREE, streamToJson, type RideStream } from '@terrain/analytics';
import type { Stream } from '@terrain/contract';

/** A ride on the equator through points given in metres east and north, one a second. */
export function aTrack(
  points: ([number, number] | null)[],
  changes: Partial<RideStream> = {},
): RideStream {
  const degrees = (axis: number): Float64Array =>
    new Float64Array(points.map((point) => (point ? point[axis] / METRES_PER_DEGREE : NaN)));
  const t = new Float64Array(points.keys());
  return { ...mapChannels(() => null), t, lon: degrees(0), lat: degrees(1), ...changes };
}

/** Due north at 10 m/s. */
export const northward = (seconds: number): [number, number][] =>
  Array.from({ length: seconds + 1 }, (_, second) => [0, second * 10]);

export const asReply = (stream: RideStream): Stream => ({
  rideId: 'ride',
  ...streamToJson(stream),
});
