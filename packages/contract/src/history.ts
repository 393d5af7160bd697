import type { HistoryColumns } from '@terrain/analytics';
import { z } from 'zod';
import { bike } from './bikes.ts';
import { rideKind, tier } from './rides.ts';
import { defineRoutes } from './route.ts';
import { credit } from './sources.ts';

const figures = z.array(z.number().nullable());
const zoneSeconds = z.array(z.array(z.number()).nullable());

const historyColumns = z.object({
  id: z.array(z.string()),
  day: z.array(z.number()),
  kind: z.array(rideKind),
  tier: z.array(tier.nullable()),
  bikeId: z.array(z.string().nullable()),
  distanceM: figures,
  movingS: figures,
  climbM: figures,
  avgPowerW: figures,
  npW: figures,
  avgHr: figures,
  tss: figures,
  ifactor: figures,
  powerZoneS: zoneSeconds,
  hrZoneS: zoneSeconds,
}) satisfies z.ZodType<HistoryColumns>;

export const history = z.object({
  rides: historyColumns,
  bikes: z.array(bike),
  credits: z.array(credit),
  /** Rides whose samples are still being imported, so that their zones are not in yet. */
  pendingRides: z.number(),
});
export type History = z.infer<typeof history>;

export const historyRoutes = defineRoutes({
  getHistory: {
    method: 'GET',
    path: '/progress',
    summary: "Every ride's summary as columns, oldest first; honours If-None-Match",
    access: 'reader',
    reply: history,
  },
});
