import type { ProviderId } from '@terrain/contract';
import type { Announcements, Job, SendOptions } from '../../platform/jobTypes.ts';
import type { Services } from '../../platform/services.ts';
import type { Link } from '../tables.ts';

/** History goes in one lane, and what a rider is waiting for right now in the other. */
export type Lane = 'history' | 'live';

export interface LinkJob {
  userId: string;
  linkId: string;
}

const keyOf = ({ linkId }: LinkJob): string => linkId;

/** Each provider has its own workers, so one that hangs holds up no other. */
export const historyJob = (provider: ProviderId): Job<LinkJob> => ({
  name: `import-${provider}`,
  keyOf,
  concurrency: 2,
});

export const liveJob = (provider: ProviderId): Job<LinkJob> => ({
  name: `follow-${provider}`,
  keyOf,
  concurrency: 3,
});

export const hurryJob: Job<Announcements['stream-wanted']> = {
  name: 'hurry-stream',
  on: 'stream-wanted',
  keyOf: ({ rideId }) => rideId,
  concurrency: 2,
};

export const upkeepJob: Job<object> = { name: 'provider-upkeep', cron: '*/5 * * * *' };

/**
 * Queues the link's next step. A step makes a few calls and queues the next behind everybody
 * else's, which is what shares a provider's quota evenly among riders.
 */
export const wake = (
  { jobs }: Services,
  link: Pick<Link, 'id' | 'userId' | 'provider'>,
  lane: Lane,
  options?: SendOptions,
): Promise<void> =>
  jobs.send(
    (lane === 'live' ? liveJob : historyJob)(link.provider),
    { userId: link.userId, linkId: link.id },
    options,
  );
