import { movingSecondsOf, type RideStream } from '@terrain/analytics';
import type { Ruler } from '../plots/trace/ruler';

/** The playback time of each sample. Stops, and stretches that cannot be shown, take none. */
export function timelineOf(stream: RideStream): Ruler {
  const seconds = movingSecondsOf(stream);
  const isShown = (i: number): boolean => Number.isFinite(stream.lat?.[i]);
  const timeline = new Float64Array(seconds.length);
  for (let i = 1; i < timeline.length; i++) {
    timeline[i] = timeline[i - 1] + (isShown(i - 1) && isShown(i) ? seconds[i] : 0);
  }
  return timeline;
}
