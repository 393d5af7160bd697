import { endAppleGrant } from '../apple/grants.ts';
import type { Services } from '../platform/services.ts';
import { deleteAllRides } from '../rides/copies.ts';
import { inRiderTransaction } from '../rides/riderLock.ts';

export function deleteRideData(services: Services, userId: string): Promise<void> {
  return inRiderTransaction(services.db, userId, async (trx) => {
    await deleteAllRides(services, trx, userId);
  });
}

/** Every table of a rider's data hangs on `users` or `rides`, and goes with them. */
export function deleteAccount(services: Services, userId: string): Promise<void> {
  return inRiderTransaction(services.db, userId, async (trx) => {
    const user = await trx
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning('appleSub')
      .executeTakeFirst();
    if (user) await endAppleGrant(services, trx, user.appleSub);
    await services.jobs.removeAllOf(userId, trx);
  });
}
