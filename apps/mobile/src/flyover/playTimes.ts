import { movingSecondsOf, type RideStream } from '@terrain/analytics';
import type { Ruler } from '../plots/trace/ruler';

/** The playback time of each sample. Stops, and stretches that cannot be shown, take none. */
export function playTimesOf(stream: RideStream): Ruler {
  const seconds = movingSecondsOf(stream);
  const isShown = (i: number): boolean => Number.isFinite(stream.lat?.[i]);
  const playTimes = new Float64Array(seconds.length);
  for (let i = 1; i < playTimes.length; i++) {
    playTimes[i] = playTimes[i - 1] + (isShown(i - 1) && isShown(i) ? seconds[i] : 0);
  }
  return playTimes;
}
