import { garmin } from './garmin/garmin.ts';
import { hammerhead } from './hammerhead/hammerhead.ts';
import { intervals } from './intervals/intervals.ts';
import { rideWithGps } from './rideWithGps/rideWithGps.ts';
import { strava } from './strava/strava.ts';
import { wahoo } from './wahoo/wahoo.ts';

export const PROVIDERS = { strava, garmin, wahoo, ridewithgps: rideWithGps, hammerhead, intervals };

export type StandInId = keyof typeof PROVIDERS;

export function forEachProvider<Value>(make: (id: StandInId) => Value): Record<StandInId, Value> {
  const ids = Object.keys(PROVIDERS) as StandInId[];
  return Object.fromEntries(ids.map((id) => [id, make(id)])) as Record<StandInId, Value>;
}
