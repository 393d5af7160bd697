import type { ProviderRecord } from '../tables.ts';
import type { Ready, ReadyRide } from './decoding.ts';
import { NO_RETRY } from './records.ts';

/** How an entry came: in a listing, asked for by its id, or pushed by the provider. */
export type Origin = 'listed' | 'fetched' | 'pushed';

export interface Verdict {
  record: ProviderRecord;
  /** The copy to save, or `gone` when the stored one is no longer a ride. */
  copy?: ReadyRide | 'gone';
}

const askById = (known: ProviderRecord): Verdict => ({
  record: { ...known, needsFetch: true, ...(known.status === 'ride' && NO_RETRY) },
});

function reconcileRide(known: ProviderRecord, ride: ReadyRide, origin: Origin): Verdict {
  const bringsNothing =
    known.revision === ride.revision &&
    (origin === 'listed' || (origin === 'pushed' && ride.stream === 'pending'));
  if (bringsNothing) return { record: known };
  if (ride.isAbridged && known.status === 'ride') return askById(known);

  // Pushed samples cannot be fetched again, so an edited summary must leave the stored ones.
  const keepsSamples = origin === 'pushed' && known.status === 'ride' && ride.stream === 'pending';
  return {
    copy: keepsSamples ? { ...ride, stream: 'none' } : ride,
    record: {
      ...known,
      ...NO_RETRY,
      status: 'ride',
      skipCause: null,
      name: ride.summary.name,
      startAt: ride.summary.startAt,
      revision: ride.revision,
      hints: ride.hints ?? {},
      needsFetch: origin === 'listed' && known.needsFetch,
      needsEfforts: ride.efforts === 'later',
    },
  };
}

/** Decides what an entry changes. A listing alone never removes a ride: it only raises the question. */
export function reconcile(known: ProviderRecord, entry: Ready, origin: Origin): Verdict {
  switch (entry.kind) {
    case 'ride':
      return reconcileRide(known, entry, origin);
    case 'file':
      if (known.revision === entry.revision || known.status === 'skipped') return { record: known };
      return askById({ ...known, name: entry.name, startAt: known.startAt ?? entry.createdAt });
    case 'skipped':
      if (known.status === 'ride' && origin === 'listed') return askById(known);
      return {
        copy: known.status === 'ride' ? 'gone' : undefined,
        record: { ...asSkipped(known), revision: null, skipCause: entry.cause },
      };
    case 'unreadable':
      if (known.status !== 'unread') return { record: known };
      return origin === 'listed' ? askById(known) : { record: { ...known, failure: 'unreadable' } };
  }
}

/** Nothing is kept of an activity that is not imported, but its id. */
export const asSkipped = (known: ProviderRecord): ProviderRecord => ({
  ...known,
  ...NO_RETRY,
  status: 'skipped',
  name: null,
  startAt: null,
  hints: {},
  needsFetch: false,
  needsEfforts: false,
});
