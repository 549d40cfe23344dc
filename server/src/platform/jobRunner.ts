import { SECOND } from '@watchround/core/time';
import { Logger, run, type RunnerOptions, type Task, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type pg from 'pg';
import { inCompany } from './context';
import { openPool } from './database';
import { loggable } from './errorReplies';
import type { Job, JobRun, QueuedJob } from './jobs';
import type { Runtime } from './runtime';

const PULSE_MS = 3 * SECOND;

export function runJob(runtime: Runtime, job: Job, queued: QueuedJob, attempt: number) {
  const { companyId, dueAt, payload } = queued;
  // The queue goes by the database's clock. Ours may be behind, and must not find it too early.
  const transact: JobRun['transact'] = (work) =>
    inCompany(runtime, companyId, (ctx) =>
      work({ ...ctx, now: ctx.now < dueAt ? dueAt : ctx.now }),
    );
  return job.run({ runtime, companyId, attempt, transact }, payload as never);
}

/** Says that these runners live, and frees the jobs of dead ones, which the queue holds for 4 hours. */
async function pulse(pool: pg.Pool, runnerIds: string[]): Promise<void> {
  await pool.query(
    `with alive as (
       insert into job_runners select unnest($1::text[]), now()
       on conflict (id) do update set seen_at = now()
     ), dead as (
       delete from job_runners where seen_at < now() - interval '15 s' and id <> all($1) returning id
     )
     select graphile_worker.force_unlock_workers(array_agg(id)) from dead having count(*) > 0`,
    [runnerIds],
  );
}

function taskList(runtime: Runtime, jobs: Job[]): RunnerOptions['taskList'] {
  const task =
    (job: Job): Task =>
    async (queued, helpers) => {
      await runJob(runtime, job, queued as QueuedJob, helpers.job.attempts);
    };
  return Object.fromEntries(jobs.map((job) => [job.name, task(job)]));
}

/** Works off the queue until the returned function is called. */
export async function startJobs(runtime: Runtime, jobs: Job[]): Promise<() => Promise<void>> {
  const { log, settings } = runtime;
  const pgPool = openPool(settings.DATABASE_URL, 8, log);
  const runnerIds: string[] = [];
  const beat = () =>
    pulse(pgPool, runnerIds).catch((error) => log.warn(loggable(error), 'job pulse failed'));
  const logger = new Logger(
    () => (level, text) => (level === 'error' ? log.error(text) : log.debug(text)),
  );

  const start = (lane: Job[], concurrency: number) => {
    const events = new EventEmitter() as WorkerEvents;
    events.on('pool:create', ({ workerPool }) => {
      runnerIds.push(workerPool.id);
      void beat();
    });
    const common = {
      pgPool,
      logger,
      events,
      noHandleSignals: true,
      pollInterval: SECOND,
      crontab: '',
      // Unbatched, a job's result is written by an unawaited promise whose rejection ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
    return run({ ...common, concurrency, taskList: taskList(runtime, lane) });
  };
  const runners = [
    await start(
      jobs.filter((job) => !job.heavy),
      6,
    ),
    await start(
      jobs.filter((job) => job.heavy),
      2,
    ),
  ];
  const timer = setInterval(beat, PULSE_MS);

  return async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
    clearInterval(timer);
    await pgPool.end();
  };
}
