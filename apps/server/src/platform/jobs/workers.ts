import type { PgBoss } from 'pg-boss';
import type { Job } from '../jobTypes.ts';
import type { Log } from '../log.ts';
import type { Db } from '../schema.ts';
import { queuesWithReadyJobs } from './queueTable.ts';

const WATCH_MS = 250;
const BACKSTOP_POLL_SECONDS = 120;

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
  readonly #db: Db;
  readonly #log: Log;
  readonly #idleByQueue = new Map<string, Set<string>>();
  #watch: NodeJS.Timeout | undefined;

  constructor(boss: PgBoss, db: Db, log: Log) {
    this.#boss = boss;
    this.#db = db;
    this.#log = log;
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
  }

  stopWatching(): void {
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
          await run(data ?? {});
        } catch (err) {
          this.#log.error({ err, job: job.name, jobId: id, retryCount }, 'A job failed');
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

  async #wakeReadyQueues(): Promise<void> {
    try {
      const ready = await queuesWithReadyJobs(this.#db, [...this.#idleByQueue.keys()]);
      for (const queue of ready) this.wake(queue);
    } catch (err) {
      this.#log.debug({ err }, 'Could not look for jobs');
    }
    this.#watch?.refresh();
  }
}
