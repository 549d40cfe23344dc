import type { HistoryEntry } from '@watchround/core/history';
import type { Insertable } from 'kysely';
import type { Context, MemberContext } from '../platform/context';
import type { Tables } from '../platform/tables';
import { attachmentsOf } from './media/attachments';
import { canOpenLink } from './recordAccess';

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

/** Removes the links that the reader may not open. An entry whose `params` describe such a record is omitted. */
async function redactEntries<Entry extends Pick<HistoryEntry, 'link' | 'params'>>(
  ctx: MemberContext,
  entries: Entry[],
): Promise<Entry[]> {
  const visibleEntries: Entry[] = [];
  for (const entry of entries) {
    if (!entry.link || (await canOpenLink(ctx, entry.link))) visibleEntries.push(entry);
    else if (Object.keys(entry.params).length === 0) visibleEntries.push({ ...entry, link: null });
  }
  return visibleEntries;
}

/** Oldest first. The caller must have checked that the reader may see the record. */
export async function listHistory(ctx: MemberContext, recordId: string): Promise<HistoryEntry[]> {
  const rows = await ctx.db
    .selectFrom('historyEntries')
    .leftJoin('members', 'members.id', 'actorId')
    .selectAll('historyEntries')
    .select('members.name as actorName')
    .where('recordId', '=', recordId)
    .orderBy('historyEntries.at')
    .orderBy('seq')
    .execute();
  const entries = await redactEntries(ctx, rows);
  const attachments = await attachmentsOf(
    ctx,
    entries.flatMap((entry) => entry.mediaIds),
  );
  return entries.map((entry) => ({
    ...entry,
    media: attachments.filter(({ id }) => entry.mediaIds.includes(id)),
  }));
}
