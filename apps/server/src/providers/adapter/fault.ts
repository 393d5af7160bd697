export type FaultKind =
  /** The access token was refused; a refresh may mend it. */
  | 'unauthorized'
  | 'revoked'
  /** The grant lacks the permission to read rides. */
  | 'permission'
  /** This one thing may not be read. */
  | 'forbidden'
  | 'missing'
  /** Our own credentials were refused. */
  | 'service-refused'
  /** The reply is the same for a withdrawn grant as for wrong credentials of ours. */
  | 'revoked-or-refused'
  | 'provider-full'
  | 'too-many-grants'
  | 'unreadable'
  /** A server error, a time-out or a broken connection. */
  | 'failing';

/** A call to a provider went wrong. It never holds the reply's body, which can echo a token. */
export class ProviderFault extends Error {
  readonly kind: FaultKind;
  readonly status: number | undefined;

  constructor(kind: FaultKind, status?: number) {
    super(`Provider call ended as ${kind}${status ? ` (HTTP ${status})` : ''}`);
    this.kind = kind;
    this.status = status;
  }
}

/** A refusal whose text an adapter may read. The text stays out of logs: it is not enumerable. */
export class RefusedCall extends ProviderFault {
  readonly #body: string;

  constructor(kind: FaultKind, status: number, body: string) {
    super(kind, status);
    this.#body = body;
  }

  match(pattern: RegExp): RegExpExecArray | null {
    return pattern.exec(this.#body);
  }
}

/** Nothing is wrong, but the call must be made later. */
export class Wait extends Error {
  readonly until: Date;

  constructor(until: Date) {
    super(`Provider call must wait until ${until.toISOString()}`);
    this.until = until;
  }
}

export const isFault = (error: unknown, ...kinds: FaultKind[]): error is ProviderFault =>
  error instanceof ProviderFault && kinds.includes(error.kind);

/** The call's result, or null if it ends with one of these faults. */
export async function unless<T>(kinds: FaultKind[], call: Promise<T>): Promise<T | null> {
  try {
    return await call;
  } catch (error) {
    if (isFault(error, ...kinds)) return null;
    throw error;
  }
}
