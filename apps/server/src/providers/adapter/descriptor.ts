import type { Credit, ProviderId } from '@terrain/contract';

export interface QuotaWindow {
  seconds: number;
  limit: number;
}

/** What a reply's headers say of one window. */
export interface WindowReading extends QuotaWindow {
  used: number;
}

export interface Quota {
  /** The limits of a new app. Replies' headers replace them once the provider raises them. */
  windows: QuotaWindow[];
  /** Windows turn over on the UTC clock; otherwise they may start at any time. */
  onTheClock: boolean;
  read?: (headers: Headers) => WindowReading[];
  /** The header of a 429 that gives the seconds to wait, if it is not Retry-After. */
  waitHeader?: string;
}

export interface Addresses {
  authorize: string;
  token: string;
  deauthorize: string;
  api: string;
  /** The only origin from which files are downloaded. */
  files?: string;
  subscriptions?: string;
}

/** The facts about a provider that the engine and the screens go by. */
export interface Descriptor {
  id: ProviderId;
  label: string;
  addresses: Addresses;
  /**
   * `newest-first` listings let a routine check read one page. With `pushed`, a page only asks
   * for its rides, which then come by webhook.
   */
  history: 'newest-first' | 'unordered' | 'pushed' | 'none';
  quota: Quota;
  /** The page where riders ask for their export archive, if it helps with this provider. */
  exportUrl?: string;
  suppliesBikes?: true;
  suppliesSegments?: true;
  /** The terms show a ride to its owner only, and forbid keeping it after the link ends. */
  ownerOnly?: boolean;
  credit?: (deviceName: string | null) => Credit;
  /** Rides from these devices carry this provider's credit, whichever source brings them. */
  creditsDevices?: RegExp;
  linkTo?: (externalId: string) => Credit;
}

/** Reads headers that list one number a window, such as `100,1000`. */
export function readWindows(
  windowSeconds: number[],
  headers: { limit: string | null } & ({ used: string | null } | { remaining: string | null }),
): WindowReading[] {
  const numbersOf = (header: string | null): number[] => header?.split(',').map(Number) ?? [];
  const limits = numbersOf(headers.limit);
  const counts = numbersOf('used' in headers ? headers.used : headers.remaining);
  return windowSeconds.flatMap((seconds, index) => {
    const limit = limits[index] ?? NaN;
    const count = counts[index] ?? NaN;
    const used = 'used' in headers ? count : limit - count;
    return limit > 0 && Number.isInteger(limit) && Number.isInteger(used)
      ? [{ seconds, limit, used }]
      : [];
  });
}
