import {
  cleanStream,
  endsOfTrack,
  factsOf,
  routePolyline,
  type Position,
  type RideFacts,
  type RideStream,
} from '@terrain/analytics';
import { packStream } from './packing.ts';

export interface Bounds {
  minLat: number;
  maxLat: number;
  minLon: number;
  maxLon: number;
}

interface Extent {
  start: Position | null;
  bounds: Bounds | null;
}

/** A stream that is cleaned, analysed and packed for storage. It can cross threads. */
export interface PreparedStream extends Extent {
  bytes: Uint8Array;
  facts: RideFacts;
  droppedSpikes: number;
  polyline: string | null;
  ends: Position[];
}

function extentOf({ lat, lon }: RideStream): Extent {
  const bounds = { minLat: 90, maxLat: -90, minLon: 180, maxLon: -180 };
  let first = -1;
  for (let i = 0; lat && lon && i < lat.length; i++) {
    if (Number.isNaN(lat[i] + lon[i])) continue;
    if (first < 0) first = i;
    bounds.minLat = Math.min(bounds.minLat, lat[i]);
    bounds.maxLat = Math.max(bounds.maxLat, lat[i]);
    bounds.minLon = Math.min(bounds.minLon, lon[i]);
    bounds.maxLon = Math.max(bounds.maxLon, lon[i]);
  }
  if (!lat || !lon || first < 0) return { start: null, bounds: null };
  return {
    start: { lat: lat[first], lon: lon[first] },
    bounds,
  };
}

export function prepareStream(raw: RideStream): PreparedStream {
  const { stream, droppedSpikes } = cleanStream(raw);
  return {
    bytes: packStream(stream),
    facts: factsOf(stream),
    droppedSpikes,
    polyline: routePolyline(stream),
    ends: endsOfTrack(stream),
    ...extentOf(stream),
  };
}
