import type { MemberContext } from '../../platform/context';
import { addHistoryEntry, type NewHistoryEntry } from '../history';
import { canOpenLink } from '../recordAccess';

/** Adds `entry` to the history of the record from which the caller created another. */
export async function addSourceEntry(
  ctx: MemberContext,
  sourceId: string,
  entry: NewHistoryEntry,
): Promise<void> {
  await addHistoryEntry(ctx, sourceId, entry);
  ctx.live.changed('incidents', 'emergencies', 'issues');
}

/** Returns null unless the caller may open `sourceLink`. */
export async function redactSourceLink(
  ctx: MemberContext,
  sourceLink: string | null,
): Promise<string | null> {
  return sourceLink && (await canOpenLink(ctx, sourceLink)) ? sourceLink : null;
}
