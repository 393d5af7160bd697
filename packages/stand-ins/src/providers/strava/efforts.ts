import { routePolyline, sliceStream, type RideStream } from '@terrain/analytics';
import { rounded, startS, utcTime } from '../../rides/figures.ts';
import type { HeldRide, SegmentPass } from '../../rides/heldRide.ts';
import { latLngAt } from './activities.ts';

const FIRST_EFFORT_ID = 3_400_000_000_000_000_001n;

const changeOver = (channel: Float64Array | null, { startIdx, endIdx }: SegmentPass): number =>
  channel ? channel[endIdx] - channel[startIdx] : 0;

export function segmentOf(stream: RideStream, pass: SegmentPass): object {
  const distance = changeOver(stream.distanceM, pass);
  return {
    id: pass.segmentId,
    name: pass.name,
    activity_type: 'Ride',
    distance: rounded(distance, 1),
    average_grade: rounded((changeOver(stream.altM, pass) / distance) * 100, 1),
    start_latlng: latLngAt(stream, pass.startIdx),
    end_latlng: latLngAt(stream, pass.endIdx),
    private: false,
    starred: pass.starred ?? false,
  };
}

export const segmentPolyline = (stream: RideStream, pass: SegmentPass): string | null =>
  routePolyline(sliceStream(stream, pass.startIdx, pass.endIdx));

export function effortsOf(ride: HeldRide): object[] {
  if (!ride.passes) return [];
  const stream = ride.stream();
  return ride.passes(stream).map((pass, index) => ({
    id: FIRST_EFFORT_ID + BigInt(ride.id) * 100n + BigInt(index),
    name: pass.name,
    elapsed_time: changeOver(stream.t, pass),
    moving_time: changeOver(stream.t, pass),
    distance: rounded(changeOver(stream.distanceM, pass), 1),
    start_date: utcTime(startS(ride) + stream.t[pass.startIdx]),
    start_index: pass.startIdx,
    end_index: pass.endIdx,
    device_watts: stream.powerW !== null,
    hidden: false,
    segment: segmentOf(stream, pass),
  }));
}

/** Effort ids are past 2^53, and Strava writes them as bare numbers. */
export const jsonWithLongIds = (value: unknown): string =>
  JSON.stringify(value, (_key, each: unknown) =>
    typeof each === 'bigint' ? { long: String(each) } : each,
  ).replace(/\{"long":"(\d+)"\}/g, '$1');
