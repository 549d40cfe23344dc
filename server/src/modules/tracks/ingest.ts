import type { TrackPoint, trackRoutes } from '@watchround/core/routes/tracks';
import { MINUTE, toInstant } from '@watchround/core/time';
import { sql } from 'kysely';
import pg from 'pg';
import { grouped } from '../../platform/grouped';
import type { Handlers } from '../../platform/handlers';
import { unauthorised } from '../../platform/refusal';
import { perRuntime, type Runtime } from '../../platform/runtime';
import { publishFix } from './livePositions';

// A point from the future would stay its guard's "last" fix until that time came.
export const FURTHEST_AHEAD_MS = 2 * MINUTE;
const UNIQUE_VIOLATION = '23505';

interface Batch {
  companyId: string;
  memberId: string;
  /** The sending account, which must still be the member's. */
  accountId?: string;
  source: 'app' | 'card';
  points: TrackPoint[];
}

/** Columns as array literals, which PostgreSQL reads much faster than one JSON object a point. */
function toColumns({ companyId, memberId, accountId, source, points }: Batch) {
  const toArrayLiteral = (getValue: (point: TrackPoint) => unknown) =>
    `{${points.map(getValue).join()}}`;
  return {
    company_id: companyId,
    member_id: memberId,
    account_id: accountId,
    source,
    earliest: points.reduce((first, { at }) => (at < first ? at : first), 'infinity'),
    ats: toArrayLiteral((point) => point.at),
    lats: toArrayLiteral((point) => point.lat),
    lngs: toArrayLiteral((point) => point.lng),
    accuracies: toArrayLiteral((point) => Math.round(point.accuracyM * 10) / 10),
    mocks: toArrayLiteral((point) => point.mocked),
  };
}

/** Stores `batches` in one commit, and returns for each whether its sender is an active member. */
async function commitBatches(runtime: Runtime, batches: Batch[]): Promise<boolean[]> {
  const latestAt = toInstant(runtime.clock.now() + FURTHEST_AHEAD_MS);
  const rows = await runtime.database.selfScoped<{ batchIndex: number; fixIndex: number | null }>(
    sql`store_tracks(${JSON.stringify(batches.map(toColumns))}, ${latestAt})`,
  );

  const isSenderActive = batches.map(() => false);
  for (const { batchIndex, fixIndex } of rows) {
    const { companyId, memberId, points } = batches[batchIndex]!;
    isSenderActive[batchIndex] = true;
    if (fixIndex !== null) publishFix(runtime, companyId, { memberId, ...points[fixIndex]! });
  }
  return isSenderActive;
}

const getCommitter = perRuntime((runtime) =>
  grouped((batches: Batch[]) => commitBatches(runtime, batches)),
);

function removeRepeatedTimes(points: TrackPoint[]): TrackPoint[] {
  return [...new Map(points.map((point) => [point.at, point])).values()];
}

/** Resolves once the points are committed; to false if the member has left. Call it outside any transaction. */
export async function storeTrack(runtime: Runtime, batch: Batch): Promise<boolean> {
  const commit = getCommitter(runtime);
  const uniqueBatch = { ...batch, points: removeRepeatedTimes(batch.points) };
  try {
    return await commit(uniqueBatch);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION)) throw error;
    // A concurrent copy of this request has committed, so its points are now visible and skipped.
    return commit(uniqueBatch);
  }
}

export const trackHandlers: Handlers<typeof trackRoutes> = {
  send: {
    async detached({ runtime, caller: { claims } }, { points }) {
      if (!claims?.member) throw unauthorised();
      const isActive = await storeTrack(runtime, {
        companyId: claims.member.companyId,
        memberId: claims.member.id,
        accountId: claims.sub,
        source: 'app',
        points,
      });
      if (!isActive) throw unauthorised();
    },
  },
};
