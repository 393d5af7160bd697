import {
  factsOf,
  hrZoneSeconds,
  loadOf,
  powerZoneSeconds,
  sliceStream,
  type Load,
  type RideFacts,
  type RideStream,
  type Stretch,
} from '@terrain/analytics';
import type { RideDetail } from '@terrain/contract';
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

export type ZoneTimes = Pick<RideDetail, 'powerZoneS' | 'hrZoneS' | 'coastingS'>;

export type StretchFigures = RideFacts & Load & ZoneTimes & { isWhole: boolean };

/** A part of a ride, by the rules that the server applies to the whole. */
export function figuresOfStretch(
  ride: Pick<RideDetail, 'ftp' | 'maxHr' | 'distanceM' | 'climbM'>,
  stream: RideStream,
  { startIdx, endIdx }: Stretch,
): StretchFigures {
  const facts = factsOf(sliceStream(stream, startIdx, endIdx));
  const { secondsAtWatt, secondsAtHr } = facts;
  const isWhole = startIdx === 0 && endIdx === stream.t.length - 1;
  return {
    ...facts,
    isWhole,
    // The device's own totals exist only for the whole ride.
    ...(isWhole && { distanceM: ride.distanceM, climbM: ride.climbM }),
    ...loadOf(facts, ride.ftp?.value ?? null),
    powerZoneS: secondsAtWatt && ride.ftp && powerZoneSeconds(secondsAtWatt, ride.ftp.value),
    hrZoneS: secondsAtHr && ride.maxHr && hrZoneSeconds(secondsAtHr, ride.maxHr.value),
    coastingS: secondsAtWatt?.[0] ?? null,
  };
}
