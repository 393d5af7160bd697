import { z } from 'zod';
import { tier } from './rides.ts';
import { defineRoutes } from './route.ts';

export const tierComparison = z.object({
  tier,
  /** The rider's own rides that count, and their speed. */
  rideCount: z.number(),
  speedMs: z.number().nullable(),
  /** Other riders with enough rides in the tier, and how many of them are labelled samples. */
  riderCount: z.number(),
  sampleRiderCount: z.number(),
  /** Null with too few other riders. */
  medianSpeedMs: z.number().nullable(),
  /** The share of those riders who are slower, 0 to 100; null with too few riders or rides. */
  percentile: z.number().nullable(),
});
export type TierComparison = z.infer<typeof tierComparison>;

export const comparisonRoutes = defineRoutes({
  getComparison: {
    method: 'GET',
    path: '/comparison',
    summary: "The rider's speed over 12 months among this service's other riders, tier by tier",
    access: 'subscriber',
    reply: z.object({ tiers: z.array(tierComparison) }),
  },
});
