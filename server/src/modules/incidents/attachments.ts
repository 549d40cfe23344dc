import type { MemberContext } from '../../platform/context';
import { claimMedia } from '../media/attachments';

export async function claimAttachments(
  ctx: MemberContext,
  { photoIds, clipIds }: { photoIds: string[]; clipIds: string[] },
): Promise<void> {
  await claimMedia(ctx, 'photo', photoIds);
  await claimMedia(ctx, 'voice', clipIds);
}
