import type { FastifyInstance } from 'fastify';
import type { HeldRide } from '../rides/heldRide.ts';
import type { Fields } from './client.ts';
import type { QuotaWindow } from './quota.ts';
import type { Refused } from './refused.ts';
import type { StandIn } from './standIn.ts';

export type ProviderEvent =
  | { kind: 'created' | 'updated' | 'deleted'; athleteId: number; ride: HeldRide }
  | { kind: 'revoked'; athleteId: number }
  | { kind: 'scopes'; athleteId: number; scopes: string[] };

export interface ConsentRules {
  path: string;
  required: string[];
  /** What each scope lets the app do, in the consent page's words. */
  scopes: Record<string, string>;
  /** The scopes that an authorization request asks for. */
  asked: (query: Fields) => string[];
  /** What the redirect carries beside `code` and `state`. */
  redirectExtras?: (granted: string[]) => Record<string, string>;
  deniesWithoutState?: true;
}

export interface WebhookRules {
  /** The app's path for this provider. */
  path: string;
  deadlineMs: number;
  attempts: number;
  accepts: (status: number) => boolean;
  /** The bodies that announce these events: none where the provider stays silent. */
  bodies: (events: ProviderEvent[], standIn: StandIn, secret: string) => unknown[];
  /** Which secret proves that a delivery is genuine. */
  secret: string;
  headers?: (body: string, standIn: StandIn, secret: string) => Record<string, string>;
}

/** What is particular to one provider. The kit supplies the rest. */
export interface Provider {
  name: string;
  /** Which of the sample history's rides it holds, counting back from the newest. */
  holds: (position: number) => boolean;
  /** How the provider writes an athlete's or a ride's number, where not as bare digits. */
  athleteIdText?: (athleteId: number) => string;
  rideIdText?: (ride: HeldRide) => string;
  consent: ConsentRules;
  publishedQuota: QuotaWindow[];
  /** `waitS` is above 0 when the call is refused for its rate. */
  quotaHeaders: (standIn: StandIn, waitS: number) => Record<string, string>;
  errorBody: (status: number) => unknown;
  missingScope: (scope: string) => Refused;
  webhook: WebhookRules;
  routes: (app: FastifyInstance, standIn: StandIn) => void;
}
