import { z } from 'zod';
import { rideKind } from './rides.ts';
import { defineRoutes, idParams, pageQuery, riderText } from './route.ts';
import { credit } from './sources.ts';

const figure = z.number().nullable();
const sampleIndex = z.number().int().min(0);

export const segment = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  source: z.enum(['provider', 'custom']),
  externalId: z.string().nullable(),
  name: z.string(),
  /** Null for a provider's segment until one of its rides has samples. */
  polyline: z.string().nullable(),
  lengthM: z.number(),
  avgGradePct: figure,
  starred: z.boolean(),
  effortCount: z.number(),
  bestS: figure,
});
export type Segment = z.infer<typeof segment>;

export const effort = z.object({
  id: z.uuid(),
  segmentId: z.uuid(),
  rideId: z.uuid(),
  userId: z.uuid(),
  /** Both point into the ride's stream; null while it has no samples of the effort. */
  startIdx: figure,
  endIdx: figure,
  elapsedS: z.number(),
  avgPowerW: figure,
  avgHr: figure,
  /** 1 for the fastest. Null for other viewers, and for an e-bike or virtual ride among real ones. */
  rank: figure,
});

export const attempt = effort.extend({ localDate: z.iso.date(), kind: rideKind });
export type Attempt = z.infer<typeof attempt>;

const segmentDetail = segment.extend({
  /** Fastest first. */
  efforts: z.array(attempt),
  credits: z.array(credit),
});
export type SegmentDetail = z.infer<typeof segmentDetail>;

const rideEffort = effort.extend({
  name: z.string(),
  lengthM: z.number(),
  avgGradePct: figure,
});
export type RideEffort = z.infer<typeof rideEffort>;

export const segmentName = riderText(80);
export const newSegment = z.object({
  name: segmentName,
  rideId: z.uuid(),
  startIdx: sampleIndex,
  endIdx: sampleIndex,
});
export type NewSegment = z.infer<typeof newSegment>;

export const segmentRoutes = defineRoutes({
  listSegments: {
    method: 'GET',
    path: '/segments',
    summary: "The rider's segments: drawn ones first, then the most ridden",
    access: 'rider',
    query: pageQuery.extend({ filter: z.enum(['all', 'starred']).default('all') }),
    reply: z.object({ segments: z.array(segment), nextCursor: z.string().nullable() }),
  },
  getSegment: {
    method: 'GET',
    path: '/segments/:id',
    summary: 'One segment with every attempt',
    access: 'rider',
    params: idParams,
    reply: segmentDetail,
  },
  createSegment: {
    method: 'POST',
    path: '/segments',
    summary: 'Draw a segment on a ride; the reply comes once the whole history is matched',
    access: 'subscriber',
    body: newSegment,
    reply: segment,
  },
  deleteSegment: {
    method: 'DELETE',
    path: '/segments/:id',
    summary: 'Delete a drawn segment and its attempts',
    access: 'rider',
    params: idParams,
  },
  starSegment: {
    method: 'PUT',
    path: '/segments/:id/star',
    summary: 'Star a segment, or take its star away',
    access: 'rider',
    params: idParams,
    body: z.object({ starred: z.boolean() }),
  },
  listRideEfforts: {
    method: 'GET',
    path: '/rides/:id/efforts',
    summary: "A ride's segment efforts, in the order ridden",
    access: 'reader',
    params: idParams,
    reply: z.object({ efforts: z.array(rideEffort) }),
  },
});
