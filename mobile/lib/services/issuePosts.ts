import { toRequest } from '@watchround/core/route';
import { issuePostRoutes, type PostContent } from '@watchround/core/routes/issues';
import { deviceNow } from '@/lib/utils/clock';
import { newId } from '@/lib/utils/ids';
import { filesOf, type OutboxItem } from './outbox/item';
import { enqueueWrite, useOutboxItems } from './outbox/queue';

export function queueIssuePost(issueId: string, content: PostContent): Promise<void> {
  const id = newId();
  const files = [
    ...filesOf('photo', content.photoIds),
    ...filesOf('voice', content.clipIds),
    ...filesOf('video', content.videoIds),
  ];
  return enqueueWrite(
    issuePostRoutes.create,
    { ...content, id, issueId, at: deviceNow() },
    { id, label: 'issues.queuedPost', detail: content.text, files },
  );
}

/** The issue's posts that are still in the outbox, newest first. */
export function useQueuedPosts(issueId: string): OutboxItem[] {
  const { url } = toRequest(issuePostRoutes.list, { issueId });
  return useOutboxItems()
    .filter((item) => item.request?.url === url)
    .reverse();
}
