import { factsOf } from './facts.ts';
import { loadOf, type Load } from './load.ts';
import { sliceStream } from './stream.ts';
import type { RideFacts, RideStream } from './types.ts';
import { hrZoneSeconds, powerZoneSeconds } from './zones.ts';

export interface ZoneTimes {
  powerZoneS: number[] | null;
  hrZoneS: number[] | null;
  coastingS: number | null;
}

export type StretchFigures = RideFacts & Load & ZoneTimes & { isWhole: boolean };

interface WholeRide {
  ftp: { value: number } | null;
  maxHr: { value: number } | null;
  distanceM: number | null;
  climbM: number | null;
}

/** A part of a ride, by the same rules as the whole. */
export function figuresOfStretch(
  ride: WholeRide,
  stream: RideStream,
  { startIdx, endIdx }: { startIdx: number; endIdx: number },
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
