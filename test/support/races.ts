import { vi } from 'vitest';
import { inCompany } from '../../server/src/platform/context';

export const countBlockedQueries = async (server) =>
  (
    await server.querySql(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    )
  ).length;

/** Runs `first`, and commits it only once `second` is waiting for one of its locks. */
export async function interleaveTransactions({ server, companyId }, first, second) {
  let secondTransaction;
  await inCompany(server.runtime, companyId, async (ctx) => {
    await first(ctx);
    secondTransaction = inCompany(server.runtime, companyId, second);
    await vi.waitUntil(() => countBlockedQueries(server), 10_000);
  });
  await secondTransaction;
}
