import { haversineM } from '../ride/geo.ts';
import { routePolyline } from '../ride/polyline.ts';
import { sliceStream } from '../ride/stream.ts';
import type { Position, RideStream } from '../ride/types.ts';
import { indexReaching, passesOf, trackOf, type Track } from './track.ts';

/** Any shorter, and the two ends' circles would decide more than the riding between them. */
export const MIN_SEGMENT_LENGTH_M = 100;

/** Both ends are samples of a stream, and both are included. */
export interface Stretch {
  startIdx: number;
  endIdx: number;
}

export interface SegmentShape {
  polyline: string;
  lengthM: number;
  avgGradePct: number | null;
}

/** Null when the stretch has too little track to be a segment. */
export function shapeOf(stream: RideStream, { startIdx, endIdx }: Stretch): SegmentShape | null {
  const stretch = sliceStream(stream, startIdx, endIdx);
  const { alongM } = trackOf(stretch);
  const lengthM = alongM[alongM.length - 1];
  const polyline = routePolyline(stretch);
  if (!polyline || lengthM < MIN_SEGMENT_LENGTH_M) return null;
  const heights = stretch.altM?.filter((altM) => !Number.isNaN(altM)) ?? [];
  const avgGradePct =
    heights.length > 1 ? ((heights[heights.length - 1] - heights[0]) / lengthM) * 100 : null;
  return { polyline, lengthM, avgGradePct };
}

const positionOf = ({ lat, lon }: Track, i: number): Position => ({ lat: lat[i], lon: lon[i] });

/** The sample nearest to a place, if one lies within reach. */
export function nearestSample(track: Track, place: Position, reachM: number): number | null {
  const [closest] = passesOf(track, place, reachM).sort((a, b) => a.missM - b.missM);
  if (!closest) return null;
  const nearer = [closest.arrival, closest.departure]
    .map(Math.round)
    .sort(
      (a, b) => haversineM(positionOf(track, a), place) - haversineM(positionOf(track, b), place),
    );
  return track.sampleIdx[nearer[0]];
}

/**
 * The shortest way that the ride goes from one sample's place to another's. A tap cannot tell the
 * way out from the way back, nor one lap from the next, but the order of two taps can.
 */
export function stretchBetween(track: Track, fromIdx: number, toIdx: number): Stretch | null {
  const [starts, ends] = [fromIdx, toIdx].map((idx) =>
    passesOf(track, positionOf(track, track.sampleIdx.indexOf(idx))),
  );
  let shortest: Stretch | null = null;
  let shortestM = Infinity;
  for (const start of starts) {
    for (const end of ends) {
      const [from, to] = [Math.round(start.departure), Math.round(end.arrival)];
      const lengthM = track.alongM[to] - track.alongM[from];
      if (lengthM < MIN_SEGMENT_LENGTH_M || lengthM >= shortestM) continue;
      shortest = { startIdx: track.sampleIdx[from], endIdx: track.sampleIdx[to] };
      shortestM = lengthM;
    }
  }
  return shortest;
}

/** The sample about so many metres on, or back; always another one, unless the track ends. */
export function movedAlong({ sampleIdx, alongM }: Track, idx: number, metres: number): number {
  const at = indexReaching(alongM, alongM[sampleIdx.indexOf(idx)] + metres);
  return sampleIdx[metres > 0 ? Math.ceil(at) : Math.floor(at)];
}
