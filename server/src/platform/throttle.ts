import { between, MINUTE, plus } from '@watchround/core/time';
import { sql } from 'kysely';
import { outsideCompany } from './context';
import { Refusal } from './refusal';
import type { Runtime } from './runtime';

/**
 * Counts a try across all server processes, and refuses past the limit. It commits by itself, so
 * that a failed try counts too; call it while holding no transaction.
 */
export async function throttle(runtime: Runtime, name: string, limit: number, perMs: number) {
  const key = runtime.secrets.hash('throttle', name);
  const waitMs = await outsideCompany(runtime, async ({ db, now }) => {
    await db.deleteFrom('throttles').where('resetsAt', '<=', now).execute();
    const { count, resetsAt } = await db
      .insertInto('throttles')
      .values({ key, count: 1, resetsAt: plus(now, perMs) })
      .onConflict((row) => row.column('key').doUpdateSet({ count: sql`throttles.count + 1` }))
      .returning(['count', 'resetsAt'])
      .executeTakeFirstOrThrow();
    return count > limit ? between(now, resetsAt) : 0;
  });
  if (waitMs > 0) throw new Refusal(429, 'error.tooOften', { minutes: Math.ceil(waitMs / MINUTE) });
}
