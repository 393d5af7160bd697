import type { ProviderId } from '@terrain/contract';
import type { Adapter, ReadSetting } from './adapter/types.ts';
import { garmin } from './garmin/adapter.ts';
import { hammerhead } from './hammerhead/adapter.ts';
import { intervals } from './intervals/adapter.ts';
import { rideWithGps } from './ridewithgps/adapter.ts';
import { strava } from './strava/adapter.ts';
import { wahoo } from './wahoo/adapter.ts';

export const ADAPTERS: Record<ProviderId, (setting: ReadSetting) => Adapter> = {
  strava,
  garmin,
  wahoo,
  ridewithgps: rideWithGps,
  hammerhead,
  intervals,
};
