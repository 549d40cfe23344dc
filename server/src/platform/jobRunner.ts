import { SECOND } from '@watchround/core/time';
import { Logger, run, type Task, type WorkerEvents, type WorkerPool } from 'graphile-worker';
import { EventEmitter, once } from 'node:events';
import { setTimeout as waitMs } from 'node:timers/promises';
import type pg from 'pg';
import { inCompany } from './context';
import { openPool } from './database';
import { loggable } from './errorReplies';
import type { Job, JobLane, JobRun, QueuedJob } from './jobs';
import type { Runtime } from './runtime';

const HEARTBEAT_INTERVAL_MS = 3 * SECOND;
const RESTART_DELAY_MS = SECOND;
// Each lane holds one of these connections to listen for new jobs.
const POOL_SIZE = 10;

const concurrencyByLane: Record<JobLane, number> = {
  default: 4,
  heavy: 2,
  push: 10,
  email: 5,
  phone: 5,
};

export function runJob(runtime: Runtime, job: Job, queued: QueuedJob, attempt: number) {
  const { companyId, dueAt, payload } = queued;
  // The queue goes by the database's clock. Ours may be behind, and must not find it too early.
  const transact: JobRun['transact'] = (work) =>
    inCompany(runtime, companyId, (ctx) =>
      work({ ...ctx, now: ctx.now < dueAt ? dueAt : ctx.now }),
    );
  return job.run({ runtime, companyId, attempt, transact }, payload as never);
}

/**
 * Marks `liveIds` as alive, and unlocks the jobs of runners that have stopped or been silent for 15 s.
 * The queue itself would keep those locked for 4 hours.
 */
async function sendHeartbeat(
  pool: pg.Pool,
  liveIds: string[],
  stoppedIds: string[],
): Promise<void> {
  await pool.query(
    `with alive as (
       insert into job_runners select unnest($1::text[]), now()
       on conflict (id) do update set seen_at = now()
     ), dead as (
       delete from job_runners where seen_at < now() - interval '15 s' and id <> all($1) returning id
     )
     select graphile_worker.force_unlock_workers(array_agg(id))
     from (select id from dead union select unnest($2::text[])) ended having count(*) > 0`,
    [liveIds, stoppedIds],
  );
}

function createTaskList(runtime: Runtime, jobs: Job[]): Record<string, Task> {
  const createTask =
    (job: Job): Task =>
    async (queued, helpers) => {
      await runJob(runtime, job, queued as QueuedJob, helpers.job.attempts);
    };
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(job)]));
}

/** Keeps job runners running. A runner stops for good on a database error, so it is replaced. */
class RunnerSupervisor {
  private readonly pool: pg.Pool;
  private readonly liveIds = new Set<string>();
  private readonly stoppedIds = new Set<string>();
  private readonly shutdown = new AbortController();
  private readonly loops: Promise<void>[] = [];
  private readonly timer = setInterval(() => this.reportRunners(), HEARTBEAT_INTERVAL_MS);

  constructor(private readonly runtime: Runtime) {
    this.pool = openPool(runtime.settings.DATABASE_URL, POOL_SIZE, runtime.log);
  }

  startRunner(jobs: Job[], concurrency: number): void {
    this.loops.push(this.runUntilShutdown(jobs, concurrency));
  }

  async stop(): Promise<void> {
    this.shutdown.abort();
    await Promise.all(this.loops);
    clearInterval(this.timer);
    await this.pool.end();
  }

  private async runUntilShutdown(jobs: Job[], concurrency: number): Promise<void> {
    const { signal } = this.shutdown;
    while (!signal.aborted) {
      await this.runUntilFailure(jobs, concurrency).catch((error) =>
        this.runtime.log.warn(loggable(error), 'job runner failed'),
      );
      if (!signal.aborted) await waitMs(RESTART_DELAY_MS);
    }
  }

  private async runUntilFailure(jobs: Job[], concurrency: number): Promise<void> {
    const { log } = this.runtime;
    const events = new EventEmitter() as WorkerEvents;
    events.on('pool:create', ({ workerPool }) => this.trackRunner(workerPool));
    // If only the reply to a fetch was lost, a job is now locked by a runner that does not know of it.
    const fetchErrorOrShutdown = once(events, 'worker:getJob:error', {
      signal: this.shutdown.signal,
    }).catch(() => {});
    const runner = await run({
      pgPool: this.pool,
      events,
      concurrency,
      taskList: createTaskList(this.runtime, jobs),
      logger: new Logger(
        () => (level, text) => (level === 'error' ? log.error(text) : log.debug(text)),
      ),
      noHandleSignals: true,
      pollInterval: SECOND,
      crontab: '',
      // Unbatched, a job's result is written by an unawaited promise whose rejection ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    await Promise.race([runner.promise, fetchErrorOrShutdown.then(() => runner.stop())]);
  }

  private async trackRunner({ id, promise }: WorkerPool): Promise<void> {
    this.liveIds.add(id);
    await Promise.allSettled([promise, this.reportRunners()]);
    this.liveIds.delete(id);
    this.stoppedIds.add(id);
  }

  private async reportRunners(): Promise<void> {
    const stoppedIds = [...this.stoppedIds];
    try {
      await sendHeartbeat(this.pool, [...this.liveIds], stoppedIds);
      for (const id of stoppedIds) this.stoppedIds.delete(id);
    } catch (error) {
      this.runtime.log.warn(loggable(error), 'job heartbeat failed');
    }
  }
}

/** Runs queued jobs until the returned function is called. */
export function startJobs(runtime: Runtime, jobs: Job[]): () => Promise<void> {
  const supervisor = new RunnerSupervisor(runtime);
  for (const [lane, concurrency] of Object.entries(concurrencyByLane))
    supervisor.startRunner(
      jobs.filter((job) => (job.lane ?? 'default') === lane),
      concurrency,
    );
  return () => supervisor.stop();
}
