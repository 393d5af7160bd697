export interface QuotaWindow {
  limit: number;
  windowS: number;
}

export interface WindowUsage {
  limit: number;
  used: number;
  remaining: number;
}

/** What the headers advertise for a window that is not enforced. */
const UNLIMITED: WindowUsage = { limit: 1_000_000, used: 0, remaining: 1_000_000 };

/** One app's calls, counted across athletes in windows that start on clock boundaries. */
export class Quota {
  private counters: (QuotaWindow & { endsAt: number; used: number })[] = [];

  constructor(private readonly now: () => number) {}

  enforce(windows: readonly QuotaWindow[]): void {
    this.counters = windows
      .map((window) => ({ ...window, endsAt: 0, used: 0 }))
      .sort((a, b) => a.windowS - b.windowS);
  }

  /** Counts one call, unless a window is full. */
  admit(): boolean {
    if (this.waitS() > 0) return false;
    for (const counter of this.counters) counter.used += 1;
    return true;
  }

  /** Seconds until a call would be admitted. */
  waitS(): number {
    const full = this.current().filter(({ used, limit }) => used >= limit);
    return Math.max(0, ...full.map(({ endsAt }) => Math.ceil((endsAt - this.now()) / 1000)));
  }

  /** The `count` longest windows, shortest first, as a provider's headers list them. */
  usage(count: number): WindowUsage[] {
    const enforced = this.current()
      .slice(-count)
      .map(({ limit, used }) => ({ limit, used, remaining: limit - used }));
    return Array.from({ length: count }, (_, index) => enforced[index] ?? UNLIMITED);
  }

  private current(): typeof this.counters {
    const now = this.now();
    for (const counter of this.counters) {
      if (now < counter.endsAt) continue;
      const lengthMs = counter.windowS * 1000;
      counter.endsAt = (Math.floor(now / lengthMs) + 1) * lengthMs;
      counter.used = 0;
    }
    return this.counters;
  }
}
