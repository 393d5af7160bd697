import { effortsOn, trackOf, type Course, type MatchedEffort } from '@terrain/analytics';
import { unpackStream } from '@terrain/ride-files';

export interface MatchTask {
  courses: (Course & { segmentId: string })[];
  streams: { id: string; bytes: Uint8Array }[];
}

export type FoundEffort = MatchedEffort & { segmentId: string; streamId: string };

export default function match({ courses, streams }: MatchTask): FoundEffort[] {
  return streams.flatMap(({ id: streamId, bytes }) => {
    const stream = unpackStream(bytes);
    const track = trackOf(stream);
    return courses.flatMap(({ segmentId, ...course }) =>
      effortsOn(course, stream, track).map((effort) => ({ ...effort, segmentId, streamId })),
    );
  });
}
