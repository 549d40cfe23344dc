import { issuePostRoutes, type FullIssue, type IssuePost } from '@watchround/core/routes/issues';
import { useEffect, useState } from 'react';
import { Column } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { StatusRow } from '@/components/ui/StatusRow';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { useQueuedPosts } from '@/lib/services/issuePosts';
import { IssuePostCard } from './IssuePostCard';
import { PostComposer } from './PostComposer';

/** Marks the thread as read up to `latestSeq` while it is mounted. */
function useReadPosition(
  { id: issueId, unreadCount }: FullIssue,
  latestSeq: number | undefined,
): void {
  const markRead = useWrite(issuePostRoutes.markRead);
  useEffect(() => {
    // On failure the posts stay unread, which needs no message.
    if (latestSeq && unreadCount > 0) markRead({ issueId, seq: latestSeq }).catch(() => {});
  }, [issueId, latestSeq, unreadCount, markRead]);
}

export function ThreadPane({ issue }: { issue: FullIssue }) {
  const t = useText();
  const query = usePages(issuePostRoutes.list, { issueId: issue.id });
  const queuedPosts = useQueuedPosts(issue.id);
  const [replyTo, setReplyTo] = useState<IssuePost | null>(null);
  useReadPosition(issue, query.data?.[0]?.seq);
  return (
    <Column gap="none" grow>
      <PostComposer issue={issue} replyTo={replyTo} onReplyEnd={() => setReplyTo(null)} />
      <List
        query={query}
        header={queuedPosts.map(({ id, detail, refusal }) => (
          <StatusRow
            key={id}
            icon="cloud-upload"
            isError={!!refusal}
            text={detail || t('issues.queuedPost')}
            detail={refusal ?? t('media.onItsWay')}
          />
        ))}
        empty={{ icon: 'forum', title: t('issues.noPosts'), hint: t('issues.noPostsHint') }}
        renderItem={(post) => (
          <IssuePostCard key={post.id} post={post} onReply={() => setReplyTo(post)} />
        )}
      />
    </Column>
  );
}
