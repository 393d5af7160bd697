import { haversineM } from './geo.ts';
import { MAX_SAMPLE_GAP_S } from './moving.ts';
import type { Position, RideStream } from './types.ts';

/** Faster than any ride sets off or arrives, so the receiver was correcting itself. */
const MAX_SPEED_MS = 25;
/** Further than a position drifts during a pause. */
const MAX_DRIFT_M = 100;
/** After this much unbroken riding, the track is under way. */
const UNDER_WAY_M = 500;
/** A sparse track is all leaps, and must not be all ends. */
const MAX_LANDINGS = 5;
/** A longer stop is a night or a day at work, and so ends one ride and starts another. */
const MAX_STOP_S = 3 * 3600;
/** Every position that a viewer gets is tested against every end. */
const MAX_ENDS = 200;

/**
 * Where a track may truly begin, reading its fixes from `fromIdx` towards `toIdx`. A receiver's
 * first fixes can be stale or far astray, so each place that it then leaps to counts as well.
 */
function beginningsOf(
  t: Float64Array,
  positionAt: (i: number) => Position | null,
  fromIdx: number,
  toIdx: number,
): Position[] {
  const direction = toIdx < fromIdx ? -1 : 1;
  const found: Position[] = [];
  let last: { at: Position; t: number } | undefined;
  let landing: Position | null = null;
  let riddenM = 0;
  for (let i = fromIdx; i !== toIdx + direction; i += direction) {
    const at = positionAt(i);
    if (!at) continue;
    if (last) {
      const stepM = haversineM(last.at, at);
      const gapS = Math.abs(t[i] - last.t);
      const isTooFast = stepM > MAX_SPEED_MS * gapS;
      const isLeap = isTooFast || (gapS > MAX_SAMPLE_GAP_S && stepM > MAX_DRIFT_M);
      if (landing && !isTooFast) found.push(landing);
      landing = isLeap ? at : null;
      riddenM = isLeap ? 0 : riddenM + stepM;
    } else {
      found.push(at);
    }
    if (riddenM > UNDER_WAY_M || found.length > MAX_LANDINGS) break;
    last = { at, t: t[i] };
  }
  return landing ? [...found, landing] : found;
}

/** Every place where a clean stream starts or ends, or may: the places that are kept private. */
export function endsOfTrack({ t, lat, lon }: RideStream): Position[] {
  if (!lat || !lon) return [];
  const positionAt = (i: number): Position | null =>
    Number.isNaN(lat[i]) ? null : { lat: lat[i], lon: lon[i] };
  const ends: Position[] = [];
  let firstIdx = 0;
  for (let i = 0; i < t.length; i++) {
    const isStop = t[i + 1] - t[i] > MAX_STOP_S && ends.length < MAX_ENDS;
    if (!isStop && i < t.length - 1) continue;
    ends.push(...beginningsOf(t, positionAt, firstIdx, i));
    ends.push(...beginningsOf(t, positionAt, i, firstIdx));
    firstIdx = i + 1;
  }
  return ends;
}
