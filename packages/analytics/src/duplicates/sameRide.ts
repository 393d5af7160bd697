export const SAME_RIDE_START_S = 60;
const SAME_RIDE_DISTANCE_SHARE = 0.02;

interface StartAndDistance {
  startAt: Date;
  distanceM: number | null;
}

export const isWithinShare = (a: number, b: number, share: number): boolean =>
  Math.abs(a - b) <= share * Math.max(a, b);

/** Whether two records are of one ride. Two with no distance go by their start alone. */
export function isSameRide(a: StartAndDistance, b: StartAndDistance): boolean {
  return (
    Math.abs(a.startAt.getTime() - b.startAt.getTime()) <= SAME_RIDE_START_S * 1000 &&
    isWithinShare(a.distanceM ?? 0, b.distanceM ?? 0, SAME_RIDE_DISTANCE_SHARE)
  );
}
