import type { ErrorCode } from '@terrain/contract';

/** An error meant for the caller: the HTTP layer sends its code and message. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export const notFound = (what: string): Refusal => new Refusal('not-found', `No such ${what}`);

export const storageFull = (): Refusal =>
  new Refusal('storage-full', "The server's disk is full, so this was not saved");
