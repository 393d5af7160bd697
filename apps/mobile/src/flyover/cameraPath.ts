import {
  bearingDeg,
  indexReaching,
  interpolate,
  positionAlong,
  trackOf,
  type RideStream,
} from '@terrain/analytics';
import type { CameraPose } from '../map/rendererProps';

const STATION_M = 25;
/** Half the distances over which the camera evens out its place and its heading. */
const GLIDE_M = 50;
const TURN_M = 350;
const PITCH = 72;
const ZOOM = 13.9;

/** Two centred means in a row, so that no change starts or stops with a jolt. */
function eased(values: number[], reachM: number): number[] {
  const reach = reachM / STATION_M;
  const pass = (input: number[]): number[] =>
    input.map((_, i) => {
      let sum = 0;
      for (let near = i - reach; near <= i + reach; near++) {
        sum += input[Math.max(0, Math.min(input.length - 1, near))];
      }
      return sum / (2 * reach + 1);
    });
  return pass(pass(values));
}

/** Lets angles run past a full turn, so that the mean of 359° and 1° is north. */
function unwound(degrees: number[]): number[] {
  let last = degrees[0];
  return degrees.map((angle) => (last += ((((angle - last) % 360) + 540) % 360) - 180));
}

/** The camera at any sample index, fractional ones too: behind the rider, facing the way ahead. */
export function cameraPathOf(stream: RideStream): (idx: number) => CameraPose {
  const track = trackOf(stream);
  const lengthM = track.alongM[track.alongM.length - 1];
  const stations = Array.from({ length: Math.floor(lengthM / STATION_M) + 2 }, (_, i) =>
    positionAlong(track, i * STATION_M),
  );
  const headings = stations.map((_, i) =>
    bearingDeg(stations[Math.max(0, i - 2)], stations[Math.min(stations.length - 1, i + 6)]),
  );
  const bearings = eased(unwound(headings), TURN_M);
  const lats = eased(
    stations.map(({ lat }) => lat),
    GLIDE_M,
  );
  const lons = eased(unwound(stations.map(({ lon }) => lon)), GLIDE_M);

  return (idx) => {
    const station = interpolate(track.alongM, indexReaching(track.sampleIdx, idx)) / STATION_M;
    return {
      center: [interpolate(lons, station), interpolate(lats, station)],
      bearing: ((interpolate(bearings, station) % 360) + 360) % 360,
      pitch: PITCH,
      zoom: ZOOM,
    };
  };
}
