import {
  EFFORT_CHANNELS,
  effortFiguresOf,
  effortsOn,
  trackOf,
  type Course,
  type EffortFigures,
  type MatchedEffort,
} from '@terrain/analytics';
import { openStream } from '@terrain/ride-files';

export interface MatchTask {
  courses: (Course & { segmentId: string })[];
  streams: { id: string; bytes: Uint8Array }[];
}

export type FoundEffort = MatchedEffort & EffortFigures & { segmentId: string; streamId: string };

export default function match({ courses, streams }: MatchTask): FoundEffort[] {
  return streams.flatMap(({ id: streamId, bytes }) => {
    const read = openStream(bytes);
    const route = read(['lat', 'lon']);
    const track = trackOf(route);
    const efforts = courses.flatMap(({ segmentId, ...course }) =>
      effortsOn(course, route, track).map((effort) => ({ ...effort, segmentId, streamId })),
    );
    if (efforts.length === 0) return [];
    const lastIdx = efforts.reduce((last, { endIdx }) => Math.max(last, endIdx), 0);
    const sensors = read(EFFORT_CHANNELS, lastIdx + 1);
    return efforts.map((effort) => ({
      ...effort,
      ...effortFiguresOf(sensors, effort.startIdx, effort.endIdx),
    }));
  });
}
