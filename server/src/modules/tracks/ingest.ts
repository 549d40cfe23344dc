import type { TrackPoint, trackRoutes } from '@watchround/core/routes/tracks';
import { MINUTE, toInstant } from '@watchround/core/time';
import { sql } from 'kysely';
import { grouped } from '../../platform/grouped';
import type { Handlers } from '../../platform/handlers';
import { unauthorised } from '../../platform/refusal';
import { perRuntime, type Runtime } from '../../platform/runtime';
import { publishFixes } from './livePositions';

// A point from the future would stay its guard's "last" fix until that time came.
export const FURTHEST_AHEAD_MS = 2 * MINUTE;

interface Batch {
  companyId: string;
  memberId: string;
  /** The sending account, which must still be the member's. */
  accountId?: string;
  source: 'app' | 'card';
  points: TrackPoint[];
}

/** Columns as array literals, which PostgreSQL reads much faster than one JSON object a point. */
function toColumns({ memberId, accountId, source, points }: Batch) {
  const column = (value: (point: TrackPoint) => unknown) => `{${points.map(value).join()}}`;
  return {
    member_id: memberId,
    account_id: accountId,
    source,
    earliest: points.reduce((first, { at }) => (at < first ? at : first), 'infinity'),
    ats: column((point) => point.at),
    lats: column((point) => point.lat),
    lngs: column((point) => point.lng),
    accuracies: column((point) => Math.round(point.accuracyM * 10) / 10),
    mocks: column((point) => point.mocked),
  };
}

/** Stores the batches in one commit, and tells of each whether its sender is an active member. */
async function commit(runtime: Runtime, batches: Batch[]): Promise<boolean[]> {
  const companies: Record<string, Batch[]> = {};
  for (const batch of batches) (companies[batch.companyId] ??= []).push(batch);
  const payload = Object.entries(companies).map(([id, own]) => [id, own.map(toColumns)]);
  const rows = await runtime.database.selfScoped<{ sender: string; movedAt: string | null }>(
    sql`store_tracks(${JSON.stringify(Object.fromEntries(payload))})`,
  );

  const movedAt = new Map(rows.map((row) => [row.sender, row.movedAt]));
  for (const [companyId, own] of Object.entries(companies)) {
    const fixes = own.flatMap(({ memberId, points }) => {
      const newest = points.findLast(({ at }) => at === movedAt.get(memberId));
      return newest ? [{ memberId, ...newest }] : [];
    });
    if (fixes.length > 0) publishFixes(runtime, companyId, fixes);
  }
  return batches.map(({ memberId }) => movedAt.has(memberId));
}

const committer = perRuntime((runtime) => grouped((batches: Batch[]) => commit(runtime, batches)));

/** Resolves once the points are committed; to false if the member has left. Call it outside any transaction. */
export function storeTrack(runtime: Runtime, batch: Batch): Promise<boolean> {
  const latest = toInstant(runtime.clock.now() + FURTHEST_AHEAD_MS);
  return committer(runtime)({ ...batch, points: batch.points.filter(({ at }) => at <= latest) });
}

export const trackHandlers: Handlers<typeof trackRoutes> = {
  send: {
    async detached({ runtime, caller }, { points }) {
      if (!caller.claims?.member) throw unauthorised();
      const { sub: accountId, member } = caller.claims;
      const sender = { companyId: member.companyId, memberId: member.id, accountId };
      if (!(await storeTrack(runtime, { ...sender, source: 'app', points }))) throw unauthorised();
    },
  },
};
