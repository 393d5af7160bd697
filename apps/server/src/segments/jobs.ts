import type { Job } from '../platform/jobTypes.ts';

type RiderJob = Job<{ userId: string }>;

export const updateEffortsJob: RiderJob = {
  name: 'update-efforts',
  keyOf: ({ userId }) => userId,
  on: 'rides-changed',
};

/** Queued with every drawn segment, in case the request that matches it never ends. */
export const finishMatchingJob: RiderJob = { name: 'finish-matching' };
