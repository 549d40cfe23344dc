import type { Input } from '@watchround/core/route';
import { issuePostRoutes, issueRoutes } from '@watchround/core/routes/issues';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../server/apiClient';

/** Returns the id of a new issue, which by default is due today. */
export async function openIssue(
  creator: ApiClient,
  owner: ApiClient,
  details: Partial<Input<typeof issueRoutes.create>> = {},
): Promise<string> {
  const defaults = {
    title: 'Broken fence',
    ownerId: owner.id,
    dueOn: creator.server.getTime().slice(0, 10),
  };
  return (await creator.call(issueRoutes.create, { ...defaults, ...details })).id;
}

/** Returns the post's id. */
export async function writePost(
  author: ApiClient,
  issueId: string,
  content: Partial<Input<typeof issuePostRoutes.create>> = {},
): Promise<string> {
  const post = {
    id: randomUUID(),
    issueId,
    text: 'Seen it',
    at: author.server.getTime(),
    ...content,
  };
  await author.call(issuePostRoutes.create, post);
  return post.id;
}
