import { z } from 'zod';
import {
  because,
  created,
  day,
  id,
  instant,
  optionalText,
  pageOf,
  paging,
  period,
  queryFlag,
  reason,
  searching,
  text,
} from '../fields';
import { historyEntry } from '../history';
import { overseers, roles } from '../roles';
import { nothing, type RouteTable } from '../route';
import { sourceFields } from '../source';
import { attachment } from './media';

export const issueStates = ['open', 'in_progress', 'resolved'] as const;
export const issuePriorities = ['low', 'normal', 'high', 'urgent'] as const;
export const MAX_POST_FILES = { photo: 9, voice: 3, video: 2 };

const issue = z.object({
  id,
  title: z.string(),
  priority: z.enum(issuePriorities),
  state: z.enum(issueStates),
  progress: z.number(),
  dueOn: day,
  ownerId: id,
  ownerName: z.string(),
  postId: id.nullable(),
  postName: z.string().nullable(),
  unreadCount: z.number(),
});
export type Issue = z.infer<typeof issue>;

const fullIssue = issue.extend({
  description: z.string(),
  result: z.string(),
  /** Null unless the reader may open it. */
  sourceLink: z.string().nullable(),
  members: z.array(z.object({ id, name: z.string() })),
  history: z.array(historyEntry),
  canManage: z.boolean(),
});
export type FullIssue = z.infer<typeof fullIssue>;

export const issueDetails = z.object({
  title: text(200),
  description: optionalText(4000),
  priority: z.enum(issuePriorities).default('normal'),
  postId: id.nullable().default(null),
  ownerId: id,
  dueOn: day,
  /** The group. The responsible person and the creator always belong to it. */
  memberIds: z.array(id).max(200).default([]),
});
export type IssueDetails = z.infer<typeof issueDetails>;

const issueKey = z.object({ issueId: id });
const issueCounts = z.object({
  opened: z.number(),
  resolved: z.number(),
  overdue: z.number(),
  meanResolutionMs: z.number().nullable(),
});
const namedIssueCounts = z.array(issueCounts.extend({ id, name: z.string() }));

export const issueRoutes = {
  list: {
    summary: "List the issues in one state: those of my groups, or everyone's for a supervisor",
    method: 'GET',
    path: '/issues',
    audience: roles,
    input: z.object({
      ...paging,
      ...searching,
      state: z.enum(issueStates),
      priority: z.enum(issuePriorities).optional(),
      postId: id.optional(),
      mine: queryFlag.default(false),
      overdue: queryFlag.default(false),
    }),
    output: pageOf(issue),
    reads: ['issues', 'issueReads'],
  },
  get: {
    summary: 'Read one issue with its group and history',
    method: 'GET',
    path: '/issues/:issueId',
    audience: roles,
    input: issueKey,
    output: fullIssue,
    reads: ['issues', 'issueReads'],
  },
  create: {
    summary: 'Open an issue. Only a supervisor or admin may name a source',
    method: 'POST',
    path: '/issues',
    audience: roles,
    input: issueDetails.extend(sourceFields),
    output: created,
    changes: ['issues'],
  },
  update: {
    summary: 'Edit an issue and its group',
    method: 'PUT',
    path: '/issues/:issueId',
    audience: roles,
    input: issueDetails.extend(issueKey.shape),
    output: nothing,
    changes: ['issues'],
  },
  setProgress: {
    summary: 'Report progress in percent, which puts the issue in progress',
    method: 'PUT',
    path: '/issues/:issueId/progress',
    audience: roles,
    input: issueKey.extend({ progress: z.int().min(0).max(99) }),
    output: nothing,
    changes: ['issues'],
  },
  resolve: {
    summary: 'Resolve an issue with its result',
    method: 'POST',
    path: '/issues/:issueId/resolution',
    audience: roles,
    input: issueKey.extend({ result: reason }),
    output: nothing,
    changes: ['issues'],
  },
  reopen: {
    summary: 'Reopen a resolved issue',
    method: 'POST',
    path: '/issues/:issueId/reopening',
    audience: roles,
    input: issueKey.extend({ reason }),
    output: nothing,
    changes: ['issues'],
  },
  getStatistics: {
    summary: 'Count the issues opened and resolved in a period, and those overdue today',
    method: 'GET',
    path: '/issue-statistics',
    audience: overseers,
    input: period,
    output: issueCounts.extend({
      days: z.array(z.object({ day, opened: z.number(), resolved: z.number() })),
      owners: namedIssueCounts,
      posts: namedIssueCounts,
    }),
    reads: ['issues'],
  },
} as const satisfies RouteTable;

const issuePost = z.object({
  id,
  seq: z.number(),
  authorId: id,
  authorName: z.string(),
  at: z.string(),
  /** The content of a hidden post is empty, except for its author and admins. */
  isHidden: z.boolean(),
  text: z.string(),
  mentionNames: z.array(z.string()),
  /** `text` is null if that post is hidden. */
  replyTo: z.object({ authorName: z.string(), text: z.string().nullable() }).nullable(),
  media: z.array(
    attachment.extend({
      uploaderName: z.string(),
      storedAt: z.string().nullable(),
      sha256: z.string().nullable(),
    }),
  ),
});
export type IssuePost = z.infer<typeof issuePost>;

export const postContent = z
  .object({
    text: optionalText(4000).unwrap(),
    photoIds: z.array(id).max(MAX_POST_FILES.photo).default([]),
    clipIds: z.array(id).max(MAX_POST_FILES.voice).default([]),
    videoIds: z.array(id).max(MAX_POST_FILES.video).default([]),
    mentionIds: z.array(id).max(200).default([]),
    replyToId: id.nullable().default(null),
  })
  .refine(
    (post) => post.text !== '' || [post.photoIds, post.clipIds, post.videoIds].flat().length > 0,
    because('issues.emptyPost', 'text'),
  );
export type PostContent = z.infer<typeof postContent>;

export const issuePostRoutes = {
  list: {
    summary: "List an issue's posts, newest first",
    method: 'GET',
    path: '/issues/:issueId/posts',
    audience: roles,
    input: issueKey.extend(paging),
    output: pageOf(issuePost),
    reads: ['issues'],
  },
  create: {
    summary: 'Add a post. Sending the same id again changes nothing',
    method: 'POST',
    path: '/issues/:issueId/posts',
    audience: roles,
    input: postContent.safeExtend({ id, issueId: id, at: instant }),
    output: nothing,
    changes: ['issues'],
  },
  hide: {
    summary: 'Hide a post of mine, which leaves a marker',
    method: 'POST',
    path: '/issue-posts/:issuePostId/hiding',
    audience: roles,
    input: z.object({ issuePostId: id }),
    output: nothing,
    changes: ['issues'],
  },
  markRead: {
    summary: 'Mark the posts up to `seq` as read',
    method: 'PUT',
    path: '/issues/:issueId/read-position',
    audience: roles,
    input: issueKey.extend({ seq: z.int32().min(0) }),
    output: nothing,
  },
} as const satisfies RouteTable;
