import { movingSecondsOf } from '../ride/moving.ts';
import type { RideStream, RideSummary } from '../ride/types.ts';
import { isWithinShare } from './sameRide.ts';

const MIN_SHARED_TIME = 0.8;
const MAX_DISTANCE_SHARE = 0.25;

/** Time spent moving, in seconds since 1970. */
export interface MovingSpan {
  fromS: number;
  toS: number;
}

export interface TimedRide {
  distanceM: number | null;
  spans: MovingSpan[];
}

export function movingSpans(stream: RideStream, startAt: Date): MovingSpan[] {
  const spans: MovingSpan[] = [];
  movingSecondsOf(stream).forEach((seconds, i) => {
    if (seconds === 0) return;
    const toS = startAt.getTime() / 1000 + stream.t[i];
    const last = spans[spans.length - 1];
    if (last?.toS === toS - seconds) last.toS = toS;
    else spans.push({ fromS: toS - seconds, toS });
  });
  return spans;
}

/** Without samples, a ride is taken to have moved throughout, unless it was mostly a pause. */
export function assumedSpans({
  startAt,
  movingS,
  elapsedS,
}: Pick<RideSummary, 'startAt' | 'movingS' | 'elapsedS'>): MovingSpan[] {
  const fromS = startAt.getTime() / 1000;
  const durationS = elapsedS && elapsedS <= 2 * (movingS ?? elapsedS) ? elapsedS : movingS;
  return durationS ? [{ fromS, toS: fromS + durationS }] : [];
}

const totalS = (spans: MovingSpan[]): number =>
  spans.reduce((sum, span) => sum + span.toS - span.fromS, 0);

function sharedS(a: MovingSpan[], b: MovingSpan[]): number {
  let shared = 0;
  for (let i = 0, j = 0; i < a.length && j < b.length;) {
    shared += Math.max(0, Math.min(a[i].toS, b[j].toS) - Math.max(a[i].fromS, b[j].fromS));
    if (a[i].toS < b[j].toS) i++;
    else j++;
  }
  return shared;
}

/** Two rides that are probably one. An unknown distance does not speak against it. */
export function isLikelyPair(a: TimedRide, b: TimedRide): boolean {
  const shorterS = Math.min(totalS(a.spans), totalS(b.spans));
  return (
    shorterS > 0 &&
    sharedS(a.spans, b.spans) >= MIN_SHARED_TIME * shorterS &&
    (!a.distanceM || !b.distanceM || isWithinShare(a.distanceM, b.distanceM, MAX_DISTANCE_SHARE))
  );
}
