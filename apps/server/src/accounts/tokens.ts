import { hash, randomBytes } from 'node:crypto';

/** 32 characters, safe in an address. */
export const randomToken = (): string => randomBytes(24).toString('base64url');

/** Tokens are looked up by hash, so that a copy of the database opens no account. */
export const hashOfToken = (token: string): Buffer => hash('sha256', token, 'buffer');
