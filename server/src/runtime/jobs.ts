import type { FastifyBaseLogger } from 'fastify';

interface Job {
  /** Runs soon, or once more after the run under way. Resolves when that run has ended. */
  wake(): Promise<void>;
}

export interface Jobs {
  /** Every server runs every job, so the work must claim its rows. Long work stops at `stopping`. */
  every(name: string, intervalMs: number, work: (stopping: AbortSignal) => Promise<void>): Job;
  start(): void;
  /** One run of each job, in the order they were added. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobs(log: FastifyBaseLogger): Jobs {
  const stopping = new AbortController();
  const jobs: (Job & { intervalMs: number })[] = [];
  const timers: NodeJS.Timeout[] = [];

  return {
    every(name, intervalMs, work) {
      let latest = Promise.resolve();
      let queued = false;
      const run = async (): Promise<void> => {
        queued = false;
        if (stopping.signal.aborted) return;
        await work(stopping.signal).catch((err: unknown) => log.error({ err, job: name }, 'job failed'));
      };
      const wake = (): Promise<void> => {
        if (!queued) latest = latest.then(run);
        queued = true;
        return latest;
      };
      jobs.push({ wake, intervalMs });
      return { wake };
    },
    start() {
      for (const { wake, intervalMs } of jobs) {
        timers.push(setInterval(() => void wake(), intervalMs));
        void wake();
      }
    },
    async runAll() {
      for (const job of jobs) await job.wake();
    },
    async stop() {
      stopping.abort();
      timers.forEach(clearInterval);
      await Promise.all(jobs.map((job) => job.wake()));
    },
  };
}
