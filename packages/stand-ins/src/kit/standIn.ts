import type { HeldRide, Recorded } from '../rides/heldRide.ts';
import { Library } from '../rides/library.ts';
import { Faults } from './faults.ts';
import { Grants } from './grants.ts';
import { hashOf } from './hash.ts';
import { Outbox } from './outbox.ts';
import type { Provider } from './provider.ts';
import { Quota } from './quota.ts';
import { Refused } from './refused.ts';
import type { OpenSaved } from './saved.ts';
import { DEFAULT_SETTINGS, type Settings } from './settings.ts';

export const DAY_MS = 86_400_000;

export interface LoggedCall {
  method: string;
  /** The provider's own path, without the stand-in's prefix. */
  path: string;
  query: Record<string, unknown>;
  /** Null while unanswered. */
  status: number | null;
  athleteId: string | null;
}

export interface Violation {
  kind: 'write' | 'quota' | 'leakedToken';
  call: string;
}

export interface Surroundings {
  now: () => number;
  open: OpenSaved;
  realQuotas: boolean;
  /** Known once the servers listen. */
  origins: { api: string; files: string };
}

/** One provider's running state. */
export class StandIn {
  settings: Settings = { ...DEFAULT_SETTINGS };
  calls: LoggedCall[] = [];
  violations: Violation[] = [];
  readonly now: () => number;
  readonly faults = new Faults();
  readonly outbox = new Outbox(this);
  readonly grants: Grants;
  readonly library: Library;
  readonly quota: Quota;

  constructor(
    readonly id: string,
    readonly provider: Provider,
    sample: Recorded[],
    readonly surroundings: Surroundings,
  ) {
    this.now = surroundings.now;
    this.grants = new Grants(surroundings.open(`${id}-tokens`, []), this.now);
    this.library = new Library(sample, surroundings.open(`${id}-rides`, {}), this.now);
    this.quota = new Quota(this.now);
    this.reset();
  }

  /** Forgets a test's faults, settings and logs. Links and rides stay. */
  reset(): void {
    this.settings = { ...DEFAULT_SETTINGS };
    this.calls = [];
    this.violations = [];
    this.faults.clear();
    this.outbox.clear();
    this.quota.enforce(this.surroundings.realQuotas ? this.provider.publishedQuota : []);
  }

  /** The same rider is the same athlete at every link. */
  athleteOf(rider: string): number {
    return 1 + hashOf(`${this.id}:${rider}`);
  }

  athleteIdText(athleteId: number): string {
    return this.provider.athleteIdText?.(athleteId) ?? String(athleteId);
  }

  rideIdText(ride: HeldRide): string {
    return this.provider.rideIdText?.(ride) ?? String(ride.id);
  }

  /** What the provider lists for an athlete, newest first. */
  listed(athleteId: number): HeldRide[] {
    const oldest = this.now() - (this.settings.reachDays ?? Infinity) * DAY_MS;
    return this.library
      .ridesOf(athleteId)
      .filter((ride) => ride.summary.startAt.getTime() >= oldest)
      .flatMap((ride) => (ride.quirks.includes('listedTwice') ? [ride, ride] : [ride]));
  }

  /** The athlete's ride of that id, or the provider's 404. */
  ride(athleteId: number, idText: string | undefined): HeldRide {
    const ride = this.library.ridesOf(athleteId).find((each) => this.rideIdText(each) === idText);
    if (!ride) throw this.refusal(404);
    return ride;
  }

  refusal(status: number): Refused {
    return new Refused(status, this.provider.errorBody(status));
  }
}
