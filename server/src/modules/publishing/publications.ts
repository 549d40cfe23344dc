import type { Publication, TargetState } from '@watchround/core/routes/publications';
import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../../platform/context';
import { forbidden, found, notFound } from '../../platform/refusal';

type PublicationTable = 'tenders' | 'articles';

export const publicationColumns = ['id', 'state', 'title', 'publisherName', 'publishedAt'] as const;

/** Row-level security already hides the unpublished rows of other companies. */
export function buildStateFilter(
  { me }: MemberContext,
  isUnpublished: boolean,
): RawBuilder<boolean> {
  if (isUnpublished && me.role !== 'editor') throw forbidden();
  return isUnpublished ? sql`state <> 'published'` : sql`state = 'published'`;
}

/** Returns `row` with `canEdit`. Throws a 404 if it is unpublished and the caller cannot edit it. */
export function authorizeRead<Row extends Publication & { companyId: string }>(
  { me, company }: MemberContext,
  row: Row,
): Row & { canEdit: boolean } {
  const canEdit = me.role === 'editor' && row.companyId === company.id;
  if (row.state !== 'published' && !canEdit) throw notFound();
  return { ...row, canEdit };
}

export async function setPublicationState(
  ctx: MemberContext,
  table: PublicationTable,
  id: string,
  state: TargetState,
): Promise<void> {
  const publishedAt =
    state === 'published' ? sql<string>`coalesce(published_at, ${ctx.now})` : undefined;
  await found(
    ctx.db
      .updateTable(table)
      .set({ state, publishedAt, publisherName: ctx.company.name })
      .where('id', '=', id)
      .returning('id'),
  );
  ctx.live.involveEveryone();
}

/** A published row must be withdrawn first, and gives a 404. */
export async function deletePublication(
  { db }: MemberContext,
  table: PublicationTable,
  id: string,
): Promise<void> {
  await found(
    db.deleteFrom(table).where('id', '=', id).where('state', '!=', 'published').returning('id'),
  );
}
