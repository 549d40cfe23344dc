import { inboxRoutes } from '@watchround/core/routes/inbox';
import { issuePostRoutes, issueRoutes } from '@watchround/core/routes/issues';
import { createHash, randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { openIssue, writePost } from '../../../../dev/actions/issues';
import { drawScenePhoto } from '../../../../dev/actions/photos';
import { START_TIME, test as serverTest } from '../../../../test/support/serverTest';

const photo = await drawScenePhoto();
const test = serverTest.extend({
  issueId: async ({ company: { supervisor, guard, secondGuard } }, provide) =>
    provide(await openIssue(supervisor, guard, { memberIds: [secondGuard.id] })),
});

const listPosts = async (member, issueId) =>
  (await member.call(issuePostRoutes.list, { issueId })).items;
const getUnreadCount = async (member, issueId) =>
  (await member.call(issueRoutes.get, { issueId })).unreadCount;
const writePhotoPost = async (author, issueId) =>
  writePost(author, issueId, { photoIds: [await author.uploadFile(photo)] });

test('a repeated post is stored once', async ({ company: { guard }, issueId }) => {
  const post = { id: randomUUID(), photoIds: [randomUUID()] };
  await Promise.all([writePost(guard, issueId, post), writePost(guard, issueId, post)]);
  expect(await listPosts(guard, issueId)).toHaveLength(1);
});

test("the unread count covers others' posts after the read position", async ({
  company: { guard, secondGuard },
  issueId,
}) => {
  for (const author of [guard, secondGuard, guard]) await writePost(author, issueId);
  expect(await getUnreadCount(secondGuard, issueId)).toBe(2);
  await secondGuard.call(issuePostRoutes.markRead, { issueId, seq: 1 });
  expect(await getUnreadCount(secondGuard, issueId)).toBe(1);
});

test('a reply and a mention notify their recipients', async ({
  company: { supervisor, guard, secondGuard },
  issueId,
}) => {
  await writePost(supervisor, issueId, {
    replyToId: await writePost(guard, issueId),
    mentionIds: [secondGuard.id],
  });
  for (const member of [guard, secondGuard])
    expect((await member.call(inboxRoutes.list, {})).items.map(({ text }) => text)).toContain(
      'issues.notice.mentioned',
    );
});

test('only its author can hide a post', async ({ company: { admin, guard }, issueId }) => {
  expect(
    (await admin.send(issuePostRoutes.hide, { issuePostId: await writePost(guard, issueId) }))
      .statusCode,
  ).toBe(403);
});

test.for([
  ['secondGuard', '', 0],
  ['supervisor', '', 0],
  ['guard', 'Seen it', 1],
  ['admin', 'Seen it', 1],
])(
  'of a hidden post, %s reads "%s" and %i photos',
  async ([reader, text, photoCount], { company, issueId }) => {
    await company.guard.call(issuePostRoutes.hide, {
      issuePostId: await writePhotoPost(company.guard, issueId),
    });
    const [post] = await listPosts(company[reader], issueId);
    expect(post).toMatchObject({ isHidden: true, text });
    expect(post.media).toHaveLength(photoCount);
  },
);

test('a reply does not quote a hidden post', async ({
  company: { guard, secondGuard },
  issueId,
}) => {
  const issuePostId = await writePost(guard, issueId);
  await writePost(secondGuard, issueId, { replyToId: issuePostId });
  await guard.call(issuePostRoutes.hide, { issuePostId });
  expect((await listPosts(secondGuard, issueId))[0].replyTo).toEqual({
    authorName: 'Gia Guard',
    text: null,
  });
});

test('a file keeps its uploader, time and SHA-256', async ({ company: { guard }, issueId }) => {
  await writePhotoPost(guard, issueId);
  const sha256 = createHash('sha256').update(photo).digest('hex');
  expect((await listPosts(guard, issueId))[0].media).toMatchObject([
    { uploaderName: 'Gia Guard', storedAt: START_TIME, sha256 },
  ]);
});

test.for([
  ['delete from media', 'violates foreign key constraint'],
  ['delete from issue_media', 'cannot be changed'],
  ["update media set sha256 = 'other'", 'cannot be changed'],
  ["update issue_posts set text = ''", 'cannot be changed'],
])('the database refuses "%s"', async ([statement, message], { server, company, issueId }) => {
  await writePhotoPost(company.guard, issueId);
  await expect(server.querySql(statement)).rejects.toThrow(message);
});
