import { setTimeout as sleep } from 'node:timers/promises';
import type { PgBoss } from 'pg-boss';
import { isDiskFull } from '../disk.ts';
import type { Job } from '../jobTypes.ts';
import type { Services } from '../services.ts';
import { queueDepths, queuesWithReadyJobs } from './queueTable.ts';

const WATCH_MS = 250;
const DEPTH_LOG_MS = 60_000;
const DISK_CHECK_MS = 5000;
const BACKSTOP_POLL_SECONDS = 120;

export type QueueNeeds = Pick<Services, 'config' | 'db' | 'pool' | 'clock' | 'log'>;

export interface Registration {
  job: Job<object>;
  run: (data: object) => Promise<void>;
}

/**
 * This process's workers. They sleep, and one cheap query for all queues wakes them, which covers
 * jobs from other processes, deferred jobs and retries alike.
 */
export class Workers {
  readonly #boss: PgBoss;
  readonly #needs: QueueNeeds;
  readonly #idleByQueue = new Map<string, Set<string>>();
  #watch: NodeJS.Timeout | undefined;
  #depthLog: NodeJS.Timeout | undefined;

  constructor(boss: PgBoss, needs: QueueNeeds) {
    this.#boss = boss;
    this.#needs = needs;
  }

  async start(registrations: Registration[]): Promise<void> {
    for (const registration of registrations) {
      const idle = new Set<string>();
      this.#idleByQueue.set(registration.job.name, idle);
      for (let i = 0; i < (registration.job.concurrency ?? 1); i++) {
        await this.#addWorker(registration, idle);
      }
    }
    this.#watch = setTimeout(() => void this.#wakeReadyQueues(), WATCH_MS);
    this.#depthLog = setInterval(() => void this.#logDepths(), DEPTH_LOG_MS);
    await this.#logDepths();
  }

  stopWatching(): void {
    clearInterval(this.#depthLog);
    clearTimeout(this.#watch);
    this.#watch = undefined;
  }

  /** Wakes one idle worker, which wakes the next if it finds a job. */
  wake(queue: string): void {
    const [workerId] = this.#idleByQueue.get(queue) ?? [];
    if (workerId) this.#boss.notifyWorker(workerId);
  }

  async #addWorker({ job, run }: Registration, idle: Set<string>): Promise<void> {
    const options = {
      pollingIntervalSeconds: BACKSTOP_POLL_SECONDS,
      groupConcurrency: job.riderConcurrency ?? 1,
      heartbeatRefreshSeconds: 4,
    };
    const started: Promise<string> = this.#boss.work<object | null>(
      job.name,
      options,
      async ([{ id, data, retryCount }]) => {
        const workerId = await started;
        idle.delete(workerId);
        this.wake(job.name);
        try {
          await this.#waitForRoom();
          await run(data ?? {});
        } catch (err) {
          this.#needs.log.error({ err, job: job.name, jobId: id, retryCount }, 'A job failed');
          throw err;
        } finally {
          idle.add(workerId);
          // Without this, pg-boss sleeps between jobs.
          this.#boss.notifyWorker(workerId);
        }
      },
    );
    idle.add(await started);
  }

  async #waitForRoom(): Promise<void> {
    const { config, log } = this.#needs;
    if (!isDiskFull(config.dataDir)) return;
    log.error({ folder: config.dataDir }, 'The disk is full: jobs wait until there is room');
    while (isDiskFull(config.dataDir)) await sleep(DISK_CHECK_MS, null, { ref: false });
  }

  async #logDepths(): Promise<void> {
    const { db, log } = this.#needs;
    if (!log.isLevelEnabled('info')) return;
    await queueDepths(db).then(
      (queues) => log.info({ queues }, 'Queue depth'),
      (err: unknown) => log.warn({ err }, 'Could not count the queues'),
    );
  }

  async #wakeReadyQueues(): Promise<void> {
    try {
      const ready = await queuesWithReadyJobs(this.#needs.db, [...this.#idleByQueue.keys()]);
      for (const queue of ready) this.wake(queue);
    } catch (err) {
      this.#needs.log.debug({ err }, 'Could not look for jobs');
    }
    this.#watch?.refresh();
  }
}
