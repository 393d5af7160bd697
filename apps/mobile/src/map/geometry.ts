import {
  haversineM,
  interpolate,
  type Position,
  type RideStream,
  type Stretch,
} from '@terrain/analytics';

/** Longitude first, as GeoJSON has it. */
export type LonLat = [number, number];
export type Line = LonLat[];
export type Bounds = [southWest: LonLat, northEast: LonLat];
export type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;
export type MappedStream = Pick<RideStream, 'lat' | 'lon' | 'altM'>;

/** Everything that a renderer draws, but the cursor. */
export interface Scene {
  route: Line[];
  bounds: Bounds;
  /** The pixels to keep clear around the bounds. */
  padding: Padding;
  highlights: Line[];
  start: LonLat | null;
  finish: LonLat | null;
  routeColor: string;
  highlightColor: string;
}

/** Across missing positions that span more than this, the line is not guessed. */
const MAX_BRIDGE_M = 100;

export const toLonLat = ({ lat, lon }: Position): LonLat => [lon, lat];
export const toPosition = ([lon, lat]: LonLat): Position => ({ lat, lon });

/** Null where the index, which may be fractional, has no position. */
export function placeAt({ lat, lon }: MappedStream, idx: number): LonLat | null {
  if (!lat || !lon) return null;
  const place: LonLat = [interpolate(lon, idx), interpolate(lat, idx)];
  return Number.isFinite(place[0] + place[1]) ? place : null;
}

export function linesOf(stream: MappedStream, stretch?: Stretch): Line[] {
  const { startIdx, endIdx } = stretch ?? { startIdx: 0, endIdx: (stream.lat?.length ?? 0) - 1 };
  const lines: Line[] = [];
  let last: LonLat | null = null;
  let wasMissing = false;
  for (let i = startIdx; i <= endIdx; i++) {
    const place = placeAt(stream, i);
    if (place) {
      if (!last || (wasMissing && haversineM(toPosition(last), toPosition(place)) > MAX_BRIDGE_M)) {
        lines.push([]);
      }
      lines[lines.length - 1].push(place);
      last = place;
    }
    wasMissing = !place;
  }
  return lines.filter((line) => line.length > 1);
}

export function boundsOf(lines: Line[]): Bounds {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const line of lines) {
    for (const place of line) {
      west = Math.min(west, place[0]);
      east = Math.max(east, place[0]);
      south = Math.min(south, place[1]);
      north = Math.max(north, place[1]);
    }
  }
  return [
    [west, south],
    [east, north],
  ];
}

export const linesShape = (lines: Line[]): GeoJSON.MultiLineString => ({
  type: 'MultiLineString',
  coordinates: lines,
});
