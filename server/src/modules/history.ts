import type { HistoryEntry } from '@watchround/core/history';
import type { Insertable } from 'kysely';
import type { Context } from '../platform/context';
import type { Tables } from '../platform/tables';
import { attachmentsOf } from './media/attachments';

type EntryRow = Insertable<Tables['historyEntries']>;
export type NewHistoryEntry = Pick<EntryRow, 'text'> &
  Partial<Pick<EntryRow, 'id' | 'params' | 'note' | 'mediaIds' | 'link' | 'at' | 'actorId'>>;

/**
 * Appends an entry, by default as the caller and at `ctx.now`. `mediaIds` must have been claimed.
 * Returns false if an entry with the given `id` exists, which identifies a repeated offline write.
 */
export async function addHistoryEntry(
  ctx: Context & { me?: { id: string } },
  recordId: string,
  entry: NewHistoryEntry,
): Promise<boolean> {
  const inserted = await ctx.db
    .insertInto('historyEntries')
    .values({ recordId, actorId: ctx.me?.id, at: ctx.now, receivedAt: ctx.now, ...entry })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** Oldest first. The caller must have checked that the reader may see the record. */
export async function listHistory(ctx: Context, recordId: string): Promise<HistoryEntry[]> {
  const entries = await ctx.db
    .selectFrom('historyEntries')
    .leftJoin('members', 'members.id', 'actorId')
    .selectAll('historyEntries')
    .select('members.name as actorName')
    .where('recordId', '=', recordId)
    .orderBy('historyEntries.at')
    .orderBy('seq')
    .execute();
  const attachments = await attachmentsOf(
    ctx,
    entries.flatMap((entry) => entry.mediaIds),
  );
  return entries.map((entry) => ({
    ...entry,
    media: attachments.filter(({ id }) => entry.mediaIds.includes(id)),
  }));
}
