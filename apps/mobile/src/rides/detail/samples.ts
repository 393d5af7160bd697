import { factsOf, type RideFacts, type RideStream } from '@terrain/analytics';
import { movingTimeRuler, type Ruler } from '../../plots/trace/ruler';

/** A ride's stream with what the page measures from it once. */
export interface Samples {
  stream: RideStream;
  time: Ruler;
  facts: RideFacts;
  /** A privacy circle may hide every position of a short ride. */
  hasRoute: boolean;
}

export const samplesOf = (stream: RideStream): Samples => ({
  stream,
  time: movingTimeRuler(stream),
  facts: factsOf(stream),
  hasRoute: stream.lat?.some(Number.isFinite) ?? false,
});
