import {
  movedAlong,
  nearestSample,
  shapeOf,
  stretchBetween,
  trackOf,
  type Position,
  type RideStream,
  type SegmentShape,
  type Stretch,
} from '@terrain/analytics';
import { useMemo, useState } from 'react';

const NUDGE_M = 50;

export interface Drawing {
  ends: Partial<Stretch>;
  /** Both are set once the two ends make a segment. */
  stretch: Stretch | null;
  shape: SegmentShape | null;
  problem: 'missed' | 'too-short' | null;
  tap: (place: Position, reachM: number) => void;
  nudge: (end: keyof Stretch, direction: -1 | 1) => void;
  clear: () => void;
}

/**
 * The first tap on the track sets the start, and each later one the end. The map does not show
 * the direction ridden, so two taps against it change places.
 */
export function useDrawing(stream: RideStream): Drawing {
  const track = useMemo(() => trackOf(stream), [stream]);
  const [ends, setEnds] = useState<Partial<Stretch>>({});
  const [problem, setProblem] = useState<Drawing['problem']>(null);
  const { startIdx, endIdx } = ends;
  const stretch = useMemo(
    () => (startIdx === undefined || endIdx === undefined ? null : { startIdx, endIdx }),
    [startIdx, endIdx],
  );

  function take(next: Partial<Stretch>): void {
    setEnds(next);
    setProblem(null);
  }
  function takeIfSegment(next: Stretch | null): void {
    if (next && shapeOf(stream, next)) take(next);
    else setProblem('too-short');
  }

  return {
    ends,
    stretch,
    shape: useMemo(() => stretch && shapeOf(stream, stretch), [stream, stretch]),
    problem,
    tap(place, reachM) {
      const idx = nearestSample(track, place, reachM);
      if (idx === null) setProblem('missed');
      else if (startIdx === undefined) take({ startIdx: idx });
      else
        takeIfSegment(stretchBetween(track, startIdx, idx) ?? stretchBetween(track, idx, startIdx));
    },
    nudge(end, direction) {
      if (stretch)
        takeIfSegment({ ...stretch, [end]: movedAlong(track, stretch[end], direction * NUDGE_M) });
    },
    clear: () => take({}),
  };
}
