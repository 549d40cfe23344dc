import type { IssuePost, issuePostRoutes, PostContent } from '@watchround/core/routes/issues';
import { sql } from 'kysely';
import { correctedTime, type Context, type MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import type { Job } from '../../platform/jobs';
import { page } from '../../platform/paging';
import { forbidden, found } from '../../platform/refusal';
import { attachmentsOf, claimMedia, whenStored } from '../media/attachments';
import { addToGroup, announceToGroup, getVisibleIssue, lockIssue, notifyOfIssue } from './group';

type NewPost = Partial<PostContent> & Pick<IssuePost, 'id' | 'text' | 'at'>;

const hiddenContent = { text: '', mentionNames: [], replyTo: null, media: [] };

const mentionNames = sql<string[]>`array(
  select name from members mentioned where mentioned.id = any(issue_posts.mention_ids) order by name)`;

const repliedPost = sql<IssuePost['replyTo']>`(
  select jsonb_build_object('authorName', author.name,
    'text', case when hiding.hidden_at is null then left(parent.text, 200) end)
  from issue_posts parent
    join members author on author.id = parent.author_id
    left join hidden_issue_posts hiding on hiding.issue_post_id = parent.id
  where parent.id = issue_posts.reply_to_id)`;

/** Shows the group a file that arrived after its post. */
export const issueMediaJob: Job<{ issueId: string }> = {
  name: 'issues.mediaStored',
  run: (job, { issueId }) => job.transact((ctx) => announceToGroup(ctx, issueId)),
};

const selectPost = ({ db }: Context, id: string) =>
  db.selectFrom('issuePosts').select(['issueId', 'authorId']).where('id', '=', id);

async function attachMedia(
  ctx: MemberContext,
  issueId: string,
  { id, photoIds = [], clipIds = [], videoIds = [] }: NewPost,
): Promise<void> {
  await claimMedia(ctx, 'photo', photoIds);
  await claimMedia(ctx, 'voice', clipIds);
  await claimMedia(ctx, 'video', videoIds);
  const mediaIds = [...new Set([...photoIds, ...clipIds, ...videoIds])];
  for (const [seq, mediaId] of mediaIds.entries()) {
    await ctx.db.insertInto('issueMedia').values({ mediaId, issuePostId: id, seq }).execute();
    await whenStored(ctx, mediaId, issueMediaJob, { issueId });
  }
}

/** Adds the caller to the group. Does nothing if a post with this `id` exists. */
export async function addIssuePost(
  ctx: MemberContext,
  issueId: string,
  post: NewPost,
): Promise<void> {
  const { id, text, at, replyToId } = post;
  const issue = await lockIssue(ctx, issueId);
  if (await selectPost(ctx, id).executeTakeFirst()) return;
  const parent = replyToId
    ? await found(selectPost(ctx, replyToId).where('issueId', '=', issueId))
    : null;
  await addToGroup(ctx, issueId, [ctx.me.id]);
  const groupIds = await announceToGroup(ctx, issueId);
  const mentionIds = groupIds.filter((memberId) => post.mentionIds?.includes(memberId));
  const seq = issue.postCount + 1;
  await ctx.db.updateTable('issues').set({ postCount: seq }).where('id', '=', issueId).execute();
  await ctx.db
    .insertInto('issuePosts')
    .values({ id, issueId, seq, authorId: ctx.me.id, text, replyToId, mentionIds, at })
    .execute();
  await attachMedia(ctx, issueId, post);
  const recipientIds = groupIds.filter(
    (memberId) => mentionIds.includes(memberId) || memberId === parent?.authorId,
  );
  await notifyOfIssue(
    ctx,
    issue,
    recipientIds,
    'issues.notice.mentioned',
    `/issues/${issueId}/discussion`,
  );
}

async function listPostMedia(ctx: Context, postIds: string[]) {
  if (postIds.length === 0) return [];
  const rows = await ctx.db
    .selectFrom('issueMedia')
    .innerJoin('media', 'media.id', 'mediaId')
    .innerJoin('members', 'members.id', 'uploaderId')
    .select(['mediaId', 'issuePostId', 'sha256', 'storedAt', 'members.name as uploaderName'])
    .where('issuePostId', 'in', postIds)
    .orderBy('seq')
    .execute();
  const attachments = await attachmentsOf(
    ctx,
    rows.map(({ mediaId }) => mediaId),
  );
  return rows.map((row, index) => ({ ...row, ...attachments[index]! }));
}

export const issuePostHandlers: Handlers<typeof issuePostRoutes> = {
  async list(ctx, input) {
    await getVisibleIssue(ctx, input.issueId);
    const { items, next } = await page(
      ctx.db
        .selectFrom('issuePosts')
        .innerJoin('members', 'members.id', 'authorId')
        .leftJoin('hiddenIssuePosts', 'issuePostId', 'issuePosts.id')
        .select([
          'issuePosts.id',
          'seq',
          'authorId',
          'members.name as authorName',
          'text',
          'at',
          'hiddenAt',
        ])
        .select([mentionNames.as('mentionNames'), repliedPost.as('replyTo')])
        .where('issueId', '=', input.issueId),
      ['issuePosts.seq', 'desc'],
      input,
    );
    const files = await listPostMedia(
      ctx,
      items.map(({ id }) => id),
    );
    const posts = items.map((post) => {
      const isHidden = post.hiddenAt !== null;
      const canRead = !isHidden || post.authorId === ctx.me.id || ctx.me.role === 'admin';
      const media = files.filter((file) => file.issuePostId === post.id);
      return { ...post, isHidden, ...(canRead ? { media } : hiddenContent) };
    });
    return { items: posts, next };
  },

  async create(ctx, { issueId, ...post }) {
    await getVisibleIssue(ctx, issueId);
    await addIssuePost(ctx, issueId, { ...post, at: correctedTime(ctx, post.at) });
  },

  async hide(ctx, { issuePostId }) {
    const { issueId, authorId } = await found(selectPost(ctx, issuePostId));
    await getVisibleIssue(ctx, issueId);
    if (authorId !== ctx.me.id) throw forbidden();
    await ctx.db
      .insertInto('hiddenIssuePosts')
      .values({ issuePostId, hiddenAt: ctx.now })
      .onConflict((row) => row.doNothing())
      .execute();
    await announceToGroup(ctx, issueId);
  },

  async markRead(ctx, { issueId, seq }) {
    const readSeq = Math.min(seq, (await getVisibleIssue(ctx, issueId)).postCount);
    await ctx.db
      .updateTable('issueMembers')
      .set({ readSeq })
      .where('issueId', '=', issueId)
      .where('memberId', '=', ctx.me.id)
      .where('readSeq', '<', readSeq)
      .execute();
    ctx.live.send({ memberIds: [ctx.me.id] }, { type: 'changed', topics: ['issueReads'] });
  },
};
