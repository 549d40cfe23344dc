import { between } from '@watchround/core/time';
import { sql } from 'kysely';
import type { Context } from './context';
import type { Runtime } from './runtime';

/** What a running job has: like a detached route, it opens transactions as it needs them. */
export interface JobRun {
  runtime: Runtime;
  companyId: string;
  /** 1 on the first try. */
  attempt: number;
  transact<T>(work: (ctx: Context) => Promise<T>): Promise<T>;
}

/** Each lane has its own workers, so that slow work or an unresponsive service delays no other lane. */
export type JobLane = 'default' | 'heavy' | 'push' | 'email' | 'phone';

/** A job is retried when it throws and may run twice after a crash, so it first checks its record. */
export interface Job<Payload extends object = never> {
  /** Stored with queued jobs, so a released name must keep working. */
  name: string;
  lane?: JobLane;
  run(job: JobRun, payload: Payload): Promise<unknown>;
}

export interface QueuedJob {
  companyId: string;
  dueAt: string;
  payload: object;
}

interface Timing {
  at?: string;
  /** A later job of the same name and key replaces one that is still waiting. */
  key?: string;
}

type JobName<Payload extends object> = Pick<Job<Payload>, 'name'> & Partial<Job<Payload>>;

/** Adds one job per payload in a single query. They commit or roll back with the transaction. */
export async function enqueueAll<Payload extends object>(
  ctx: Context,
  job: JobName<Payload>,
  payloads: Payload[],
  { at = ctx.now, key }: Timing = {},
): Promise<void> {
  if (payloads.length === 0) return;
  const queuedJobs = payloads.map((payload): QueuedJob => ({
    companyId: ctx.company.id,
    dueAt: at,
    payload,
  }));
  const jobKey = key === undefined ? null : `${ctx.company.id}:${job.name}:${key}`;
  const query = sql`select enqueue_jobs(${job.name}, ${JSON.stringify(queuedJobs)}, ${between(ctx.now, at)}, ${jobKey})`;
  await query.execute(ctx.db);
}

export const enqueue = <Payload extends object>(
  ctx: Context,
  job: JobName<Payload>,
  payload: Payload,
  timing?: Timing,
): Promise<void> => enqueueAll(ctx, job, [payload], timing);
