import type { Units, Visibility } from '@terrain/contract';
import type { Generated } from 'kysely';

export interface AccountsTables {
  users: {
    id: Generated<string>;
    appleSub: string;
    displayName: string;
    units: Generated<Units>;
    restHr: number | null;
    defaultVisibility: Generated<Visibility>;
    proExpiresAt: Date | null;
    /** Shifts the centre of the circles hidden round a ride's ends. Never leaves the server. */
    privacySecret: Generated<string>;
    /** Rises with every change to the rider's rides; the history's ETag. */
    historyVersion: Generated<number>;
    isSample: Generated<boolean>;
    createdAt: Date;
  };
  sessions: { id: Generated<string>; userId: string; tokenHash: Buffer; createdAt: Date };
}
