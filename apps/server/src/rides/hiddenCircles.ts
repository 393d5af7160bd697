import { createHash } from 'node:crypto';
import { haversineM, METRES_PER_DEGREE, type Position } from '@terrain/analytics';

const PROMISED_RADIUS_M = 500;
const MAX_SHIFT_M = 250;
/** Covers the rounding of polylines and the flat-earth shift below. */
const MARGIN_M = 20;
const RADIUS_M = PROMISED_RADIUS_M + MAX_SHIFT_M + MARGIN_M;

/**
 * A test for positions that must stay hidden. The circles are off-centre, or their rims would give
 * the centre away; the shift is the same on all of a rider's rides, or averaging would undo it.
 */
export function hiddenCirclesRound(
  ends: Position[],
  secret: string,
): (position: Position) => boolean {
  const random = createHash('sha256').update(secret).digest();
  const angle = (random.readUInt32BE(0) / 2 ** 32) * 2 * Math.PI;
  const shift = (Math.sqrt(random.readUInt32BE(4) / 2 ** 32) * MAX_SHIFT_M) / METRES_PER_DEGREE;
  const centres = ends.map(({ lat, lon }) => ({
    lat: lat + shift * Math.cos(angle),
    lon: lon + (shift * Math.sin(angle)) / Math.cos((lat * Math.PI) / 180),
  }));
  return (position) =>
    centres.some(
      (centre) =>
        Math.abs(centre.lat - position.lat) <= RADIUS_M / METRES_PER_DEGREE &&
        haversineM(centre, position) <= RADIUS_M,
    );
}
