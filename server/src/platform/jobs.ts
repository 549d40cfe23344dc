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

/** A job is retried when it throws and may run twice after a crash, so it first checks its record. */
export interface Job<Payload extends object = never> {
  /** Stored with queued jobs, so a released name must keep working. */
  name: string;
  /** Slow work has its own workers, so that it never delays an alarm. */
  heavy?: boolean;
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

/** The job commits or rolls back with the transaction. */
export async function enqueue<Payload extends object>(
  ctx: Context,
  job: Pick<Job<Payload>, 'name'> & Partial<Job<Payload>>,
  payload: Payload,
  { at = ctx.now, key }: Timing = {},
): Promise<void> {
  const queued: QueuedJob = { companyId: ctx.company.id, dueAt: at, payload };
  const jobKey = key === undefined ? null : `${ctx.company.id}:${job.name}:${key}`;
  await sql`select enqueue_job(${job.name}, ${JSON.stringify(queued)},
    ${between(ctx.now, at)}, ${jobKey})`.execute(ctx.db);
}
