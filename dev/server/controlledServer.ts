import { toInstant } from '@watchround/core/time';
import pg from 'pg';
import { runJob } from '../../server/src/platform/jobRunner';
import type { QueuedJob } from '../../server/src/platform/jobs';
import type { Runtime, Services } from '../../server/src/platform/runtime';
import { jobs } from '../../server/src/registry';
import { createServer } from '../../server/src/server';
import { createDevServices, type DevServicesOptions, type SentMessage } from './services';

export interface ControlledServerOptions extends DevServicesOptions {
  /** The clock is frozen at this instant until it is moved. Without it, the clock runs. */
  startTime?: string;
  overrides?: Partial<Services>;
  webAppDirectory?: string;
}

// The queue compares `run_at` with the database's clock, so jobs due by ours are locked directly.
const LOCK_DUE_JOB = `
  update graphile_worker._private_jobs job set locked_at = now(), locked_by = 'controlled', attempts = attempts + 1
  where id = (select id from graphile_worker._private_jobs where locked_at is null and attempts < max_attempts and payload->>'dueAt' <= $1
    order by payload->>'dueAt', id limit 1 for update skip locked)
  returning id, payload, attempts, (select identifier from graphile_worker._private_tasks where id = job.task_id) as name`;

/** Runs each due job once, in due order. Failed jobs stay queued, and the first error is thrown. */
async function drainDueJobs(runtime: Runtime, pool: pg.Pool): Promise<void> {
  const errors: unknown[] = [];
  for (;;) {
    const {
      rows: [row],
    } = await pool.query<{ id: string; name: string; payload: QueuedJob; attempts: number }>(
      LOCK_DUE_JOB,
      [toInstant(runtime.clock.now())],
    );
    if (!row) break;
    const job = jobs.find(({ name }) => name === row.name);
    if (!job) throw new Error(`Job ${row.name} is not in the registry`);
    await runJob(runtime, job, row.payload, row.attempts).then(
      () => pool.query('delete from graphile_worker._private_jobs where id = $1', [row.id]),
      (error) => errors.push(error),
    );
  }
  await pool.query(`select graphile_worker.force_unlock_workers('{controlled}')`);
  if (errors.length > 0) throw errors[0];
}

/** The real server with a movable clock and recorded messages, for sample data and tests. */
export async function createControlledServer(options: ControlledServerOptions) {
  const { startTime } = options;
  const readBaseTime = startTime ? () => Date.parse(startTime) : Date.now;
  let offsetMs = 0;
  const clock = { now: () => readBaseTime() + offsetMs };
  const messages: SentMessage[] = [];
  const services = createDevServices(options, (message) => messages.push(message));
  const server = await createServer(
    { ...services, clock, ...options.overrides },
    options.webAppDirectory,
  );
  const pool = new pg.Pool({ connectionString: options.databaseUrl, max: 2 }).on('error', () => {});
  const runDueJobs = () => drainDueJobs(server.runtime, pool);

  return {
    ...server,
    options,
    messages,
    runDueJobs,
    getTime: (): string => toInstant(clock.now()),
    /** Moves the clock without running jobs. */
    setTime(instant: string): void {
      offsetMs = Date.parse(instant) - readBaseTime();
    },
    /** Moves the clock forward and runs the jobs that are then due. */
    async advanceTime(durationMs: number): Promise<void> {
      offsetMs += durationMs;
      await runDueJobs();
    },
    /** Runs SQL as the database owner, so row-level security does not apply. */
    querySql: async <Row = Record<string, unknown>>(
      text: string,
      values?: unknown[],
    ): Promise<Row[]> => (await pool.query(text, values)).rows,
    async stop(): Promise<void> {
      await server.stop();
      await pool.end();
    },
  };
}

export type ControlledServer = Awaited<ReturnType<typeof createControlledServer>>;
