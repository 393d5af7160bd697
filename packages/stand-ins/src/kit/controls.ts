import type { HeldRide } from '../rides/heldRide.ts';
import type { RidePlan } from '../rides/plan.ts';
import type { Chaos, Fault } from './faults.ts';
import type { Delivery, WebhookFate } from './outbox.ts';
import type { QuotaWindow } from './quota.ts';
import type { Settings } from './settings.ts';
import type { LoggedCall, StandIn, Violation } from './standIn.ts';

/**
 * What a test can make a provider do. `rider` is the `sample_rider` of the authorization address,
 * and ids are as the provider writes them. Everything is JSON, so it also works over HTTP.
 */
export interface Controls {
  athleteId(rider: string): Promise<string>;
  /** Newest first. */
  rideIds(rider: string): Promise<string[]>;
  /** Replaces the athlete's history, silently. Ids are in the order of `plans`. */
  setRides(rider: string, plans: RidePlan[]): Promise<string[]>;
  addRide(rider: string, plan: RidePlan, webhook?: WebhookFate): Promise<string>;
  editRide(
    rider: string,
    id: string,
    edit: Partial<RidePlan>,
    webhook?: WebhookFate,
  ): Promise<void>;
  deleteRide(rider: string, id: string, webhook?: WebhookFate): Promise<void>;
  /** The rider removes the app on the provider's site. */
  revoke(rider: string, webhook?: WebhookFate): Promise<void>;
  changeScopes(rider: string, scopes: string[], webhook?: WebhookFate): Promise<void>;
  expireTokens(rider: string): Promise<void>;
  isAuthorized(rider: string): Promise<boolean>;
  sendWebhooksTo(serverUrl: string): Promise<void>;
  releaseWebhooks(order?: 'inOrder' | 'reversed'): Promise<void>;
  /** Sends a body of the test's own, signed as the provider signs. */
  postWebhook(body: unknown): Promise<boolean>;
  fail(fault: Fault): Promise<void>;
  chaos(chaos: Chaos | null): Promise<void>;
  setQuota(windows: QuotaWindow[] | 'real' | null): Promise<void>;
  configure(settings: Partial<Settings>): Promise<void>;
  calls(): Promise<LoggedCall[]>;
  deliveries(): Promise<Delivery[]>;
  /** Attempts to write, calls past the quota, and tokens sent to a file host. */
  violations(): Promise<Violation[]>;
  /** Forgets faults, quotas, settings and logs. Links and rides stay. */
  reset(): Promise<void>;
}

export function controlsOf(standIn: StandIn): Controls {
  const { library, grants, outbox, provider } = standIn;
  const athlete = (rider: string): number => standIn.athleteOf(rider);
  const idOf = (ride: HeldRide): string => standIn.rideIdText(ride);

  async function announce(
    kind: 'created' | 'updated' | 'deleted',
    ride: HeldRide,
    fate: WebhookFate | undefined,
  ): Promise<void> {
    const { athleteId } = ride;
    if (grants.allows(athleteId)) await outbox.announce({ kind, athleteId, ride }, fate);
  }

  return {
    athleteId: async (rider) => standIn.athleteIdText(athlete(rider)),
    rideIds: async (rider) => library.ridesOf(athlete(rider)).map(idOf),
    setRides: async (rider, plans) => library.replace(athlete(rider), plans).map(idOf),
    async addRide(rider, plan, webhook) {
      const ride = library.add(athlete(rider), plan);
      await announce('created', ride, webhook);
      return idOf(ride);
    },
    editRide: async (rider, id, edit, webhook) =>
      announce('updated', library.edit(standIn.ride(athlete(rider), id), edit), webhook),
    deleteRide: async (rider, id, webhook) =>
      announce('deleted', library.remove(standIn.ride(athlete(rider), id)), webhook),
    async revoke(rider, webhook) {
      grants.revoke(athlete(rider));
      await outbox.announce({ kind: 'revoked', athleteId: athlete(rider) }, webhook);
    },
    async changeScopes(rider, scopes, webhook) {
      grants.changeScopes(athlete(rider), scopes);
      await outbox.announce({ kind: 'scopes', athleteId: athlete(rider), scopes }, webhook);
    },
    expireTokens: async (rider) => grants.expire(athlete(rider)),
    isAuthorized: async (rider) => grants.allows(athlete(rider)),
    sendWebhooksTo: async (serverUrl) => void (outbox.url = serverUrl + provider.webhook.path),
    releaseWebhooks: (order) => outbox.release(order ?? 'inOrder'),
    postWebhook: (body) => outbox.post(body),
    fail: async (fault) => standIn.faults.plan(fault),
    chaos: async (chaos) => standIn.faults.setChaos(chaos),
    setQuota: async (windows) =>
      standIn.quota.enforce(windows === 'real' ? provider.publishedQuota : (windows ?? [])),
    configure: async (settings) => void Object.assign(standIn.settings, settings),
    calls: async () => [...standIn.calls],
    deliveries: async () => [...outbox.deliveries],
    violations: async () => [...standIn.violations],
    reset: async () => standIn.reset(),
  };
}
