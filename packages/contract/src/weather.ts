import { z } from 'zod';
import { defineRoutes, idParams } from './route.ts';

const figure = z.number().nullable();

export const rideWeather = z.object({
  rideId: z.uuid(),
  /**
   * Why there is no wind, unless `ready`: it is still being fetched; the service has none for that
   * day; this server has no weather service; the ride has no route; or it was not outdoors.
   */
  state: z.enum(['ready', 'pending', 'missing', 'no-service', 'no-route', 'indoors']),
  /** With `device`, only the temperature is known. */
  source: z.enum(['open-meteo', 'sample', 'device']).nullable(),
  fetchedAt: z.iso.datetime().nullable(),
  tempC: figure,
  windMs: figure,
  /** Where the wind came from, clockwise from north. */
  windDirDeg: figure,
  /** `t` is as in the ride's stream. Empty for a viewer who may not see the route. */
  hourlyWind: z.array(z.object({ t: z.number(), windMs: z.number(), windDirDeg: z.number() })),
  /** Seconds lost, or gained when negative. For subscribers only. */
  costS: figure,
  costBasis: z
    .object({ massKg: z.number(), isMassAssumed: z.boolean(), isPowerEstimated: z.boolean() })
    .nullable(),
});
export type RideWeather = z.infer<typeof rideWeather>;

export const NO_WEATHER: Omit<RideWeather, 'rideId' | 'state'> = {
  source: null,
  fetchedAt: null,
  tempC: null,
  windMs: null,
  windDirDeg: null,
  hourlyWind: [],
  costS: null,
  costBasis: null,
};

export const weatherRoutes = defineRoutes({
  getWeather: {
    method: 'GET',
    path: '/rides/:id/weather',
    summary: "A ride's wind and temperature and, for subscribers, what they cost",
    access: 'reader',
    params: idParams,
    reply: rideWeather,
  },
});
