import type { Db } from '../../platform/schema.ts';
import { nameBikes } from '../../rides/bikes/bikeNames.ts';
import { isFault, ProviderFault, unless } from '../adapter/fault.ts';
import type { Page } from '../adapter/types.ts';
import { changeLink, seesAllRides, type LinkChanges } from '../links/queries.ts';
import type { Link, Listing } from '../tables.ts';
import { decodeEntry } from './decoding.ts';
import { doubtUnlisted, forgetUnlistedSkips, readRecords } from './records.ts';
import { saveEntries } from './saving.ts';
import { commit, type Step } from './step.ts';

export const beginListing = (link: Link, listing: Omit<Listing, 'cursor'>): LinkChanges => ({
  listing: { ...listing, cursor: null },
  listingCount: link.listingCount + 1,
});

async function importBikes(step: Step): Promise<void> {
  const { engine, link, provider } = step;
  if (!provider.fetchBikes || link.missingPermissions.includes('bikes')) return;
  const bikes = await unless(
    ['forbidden', 'missing', 'unreadable'],
    provider.fetchBikes(step.api('listing')),
  );
  if (bikes) await commit(step, (trx) => nameBikes(engine, trx, link.userId, link.provider, bikes));
}

async function fetchPage(step: Step, { cursor }: Listing): Promise<Page> {
  const { engine, link, provider } = step;
  // Going over a known history again must not hold up a newcomer's first listing.
  const purpose = link.lastFullListingAt ? 'recent' : 'listing';
  try {
    const page = await provider.listPage?.(step.api(purpose), cursor, engine.clock.now());
    return page ?? { entries: [], next: null };
  } catch (error) {
    throw isFault(error, 'forbidden') ? new ProviderFault('permission', error.status) : error;
  }
}

function oldestStartOn({ entries }: Page): Date {
  const startsMs = entries.flatMap((entry) =>
    entry.kind === 'ride' ? [entry.summary.startAt.getTime()] : [],
  );
  return new Date(Math.min(Date.UTC(9999, 0), ...startsMs));
}

async function finish(step: Step, trx: Db, listing: Listing, page: Page): Promise<LinkChanges> {
  const { engine, link, provider } = step;
  if (listing.hasShifted && !listing.isRepeat)
    return beginListing(link, { isFull: true, isRepeat: true });
  const now = engine.clock.now();
  const { reachedBackTo } = page;
  const isWhole = page.next === null;
  if (provider.fetchRide && seesAllRides(link)) {
    await doubtUnlisted(trx, link, isWhole ? null : oldestStartOn(page));
    if (isWhole) await forgetUnlistedSkips(trx, link);
  }
  return {
    listing: null,
    lastSyncAt: now,
    ...(isWhole && { lastFullListingAt: now }),
    ...(reachedBackTo && reachedBackTo <= (link.reachedBackTo ?? now) && { reachedBackTo }),
  };
}

/** Reads one page of history. Its rides and the checkpoint after it are saved together. */
export async function listNextPage(step: Step, listing: Listing): Promise<void> {
  const { engine, link, provider } = step;
  if (listing.isFull && listing.cursor === null) await importBikes(step);
  const page = await fetchPage(step, listing);
  const entries = await Promise.all(
    page.entries.map((entry) => decodeEntry(engine.decoder, entry)),
  );

  await commit(step, async (trx) => {
    const externalIds = entries.map((entry) => entry.externalId);
    const records = await readRecords(trx, link, externalIds);
    await saveEntries(step, trx, records, entries, 'listed');

    const repeatsRow = [...records.values()].some(({ listedIn }) => listedIn === link.listingCount);
    const hasShifted =
      listing.hasShifted ||
      (listing.total !== undefined && (repeatsRow || listing.total !== page.total));
    const checkpoint = { ...listing, cursor: page.next, total: page.total, hasShifted };
    await changeLink(trx, link, {
      ...(provider.descriptor.history === 'pushed' && { lastPushAt: engine.clock.now() }),
      ...(listing.isFull && page.next !== null
        ? { listing: checkpoint }
        : await finish(step, trx, checkpoint, page)),
    });
  });
}
