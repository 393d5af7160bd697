import type { Generated } from 'kysely';

export interface SharingTables {
  shareLinks: {
    id: Generated<string>;
    userId: string;
    tokenHash: Buffer;
    /** Kept so that the rider can copy the link again. */
    sealedToken: string;
    label: string | null;
    includesAllRoutes: boolean;
    createdAt: Date;
    revokedAt: Date | null;
  };
}
