import { randomUUID } from 'node:crypto';
import type { Saved } from './saved.ts';

export interface Consent {
  athleteId: number;
  scopes: string[];
  consentedAt: number;
}

interface Code extends Consent {
  redirectUri: string;
  codeChallenge: string | undefined;
}

export interface TokenPair extends Consent {
  access: string;
  refresh: string;
  issuedAt: number;
  /** Null for a token that lasts until it is revoked. */
  expiresAt: number | null;
  /** The refresh token that this pair was traded for. */
  parent: string | null;
}

/** Authorization codes and tokens. When one stops working is each provider's own rule. */
export class Grants {
  private readonly codes = new Map<string, Code>();

  constructor(
    private readonly pairs: Saved<TokenPair[]>,
    private readonly now: () => number,
  ) {}

  issueCode(code: Code): string {
    const text = randomUUID();
    this.codes.set(text, code);
    return text;
  }

  /** A code works once. */
  redeemCode(text = '', lifetimeS = 600): Code | undefined {
    const code = this.codes.get(text);
    this.codes.delete(text);
    return code && this.now() - code.consentedAt <= lifetimeS * 1000 ? code : undefined;
  }

  issue(from: Consent | TokenPair, lifetimeS: number | null): TokenPair {
    const pair: TokenPair = {
      athleteId: from.athleteId,
      scopes: from.scopes,
      consentedAt: from.consentedAt,
      access: `access-${randomUUID()}`,
      refresh: `refresh-${randomUUID()}`,
      issuedAt: this.now(),
      expiresAt: lifetimeS === null ? null : this.now() + lifetimeS * 1000,
      parent: 'refresh' in from ? from.refresh : null,
    };
    this.pairs.value.push(pair);
    this.pairs.save();
    return pair;
  }

  /** Issues a new pair and ends the old one at once. */
  rotate(old: TokenPair, lifetimeS: number): TokenPair {
    const pair = this.issue(old, lifetimeS);
    this.drop((each) => each === old);
    return pair;
  }

  live(access: string | undefined): TokenPair | undefined {
    return this.pairs.value.find(
      (pair) => pair.access === access && (pair.expiresAt ?? Infinity) > this.now(),
    );
  }

  byRefresh(refresh: string | undefined): TokenPair | undefined {
    return this.pairs.value.find((pair) => pair.refresh === refresh);
  }

  byEither(token: string | undefined): TokenPair | undefined {
    return this.pairs.value.find((pair) => pair.access === token || pair.refresh === token);
  }

  of(athleteId: number): TokenPair[] {
    return this.pairs.value.filter((pair) => pair.athleteId === athleteId);
  }

  allows(athleteId: number, scope?: string): boolean {
    return this.of(athleteId).some((pair) => !scope || pair.scopes.includes(scope));
  }

  drop(isGone: (pair: TokenPair) => boolean): void {
    if (!this.pairs.value.some(isGone)) return;
    this.pairs.value = this.pairs.value.filter((pair) => !isGone(pair));
    this.pairs.save();
  }

  revoke(athleteId: number): void {
    this.drop((pair) => pair.athleteId === athleteId);
  }

  expire(athleteId: number): void {
    for (const pair of this.of(athleteId)) pair.expiresAt &&= this.now();
    this.pairs.save();
  }

  changeScopes(athleteId: number, scopes: string[]): void {
    for (const pair of this.of(athleteId)) pair.scopes = scopes;
    this.pairs.save();
  }
}
