import { heartRateAt, meanOf } from './pace.ts';
import type { SampleRide } from './ride.ts';
import { stepsOf } from './steps.ts';
import type { SampleSegment } from './world/segments.ts';

export interface SampleEffort {
  segment: SampleSegment;
  /** Both point into the ride's stream. */
  startIdx: number;
  endIdx: number;
  startAt: Date;
  elapsedS: number;
  movingS: number;
  avgPowerW: number | null;
  avgHr: number;
}

/** The ride's efforts on the named segments, in order, without making its stream. */
export function sampleEfforts({ outing, stops, summary }: SampleRide): SampleEffort[] {
  if (outing.kind !== 'outdoor') return [];
  const steps = stepsOf(outing);
  const timeAt = (idx: number): number =>
    stops.reduce((t, { atS, lengthS }) => (atS <= idx ? t + lengthS : t), idx);
  return outing.route.segments.map(({ segment, firstStep, steps: count }) => {
    const startIdx = Math.round(steps[firstStep].startS);
    const endIdx = Math.round(steps[firstStep + count].startS);
    const powerW = meanOf(steps.slice(firstStep, firstStep + count), (step) => step.powerW);
    return {
      segment,
      startIdx,
      endIdx,
      startAt: new Date(summary.startAt.getTime() + timeAt(startIdx) * 1000),
      elapsedS: timeAt(endIdx) - timeAt(startIdx),
      movingS: endIdx - startIdx,
      avgPowerW: summary.avgPowerW === null ? null : Math.round(powerW),
      avgHr: Math.round(heartRateAt(powerW, outing)),
    };
  });
}
