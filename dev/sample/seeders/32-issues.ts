import { issuePostRoutes, issueRoutes } from '@watchround/core/routes/issues';
import { DAY, HOUR, plus, plusDays } from '@watchround/core/time';
import { openIssue, writePost } from '../../actions/issues';
import { drawScenePhoto } from '../../actions/photos';
import type { ApiClient } from '../../server/apiClient';
import type { SampleCompany } from '../company';

export async function seedRecords({
  server,
  now,
  admin,
  supervisor,
  guards,
  posts,
}: SampleCompany): Promise<void> {
  const [guard, colleague] = guards as [ApiClient, ApiClient];

  server.setTime(plus(now, -2 * DAY));
  const issueId = await openIssue(supervisor, guard, {
    title: 'The loading bay door does not latch',
    description: 'Found open twice this week. Check it on every round until it is repaired.',
    priority: 'high',
    postId: posts[0]!.id,
    dueOn: plusDays(now, 2),
    memberIds: [admin.id, colleague.id],
  });
  await guard.call(issueRoutes.setProgress, { issueId, progress: 50 });
  const replyToId = await writePost(guard, issueId, {
    text: 'The strike plate is bent. It opens with a light push.',
    photoIds: [await guard.uploadFile(await drawScenePhoto(12))],
  });
  server.setTime(plus(now, -5 * HOUR));
  await colleague.call(issuePostRoutes.hide, {
    issuePostId: await writePost(colleague, issueId, { text: 'Wrong thread, sorry' }),
  });
  await writePost(supervisor, issueId, {
    text: 'The locksmith comes tomorrow at 09:00. Please let him in.',
    replyToId,
    mentionIds: [guard.id],
  });

  server.setTime(plus(now, -12 * DAY));
  await openIssue(guard, supervisor, {
    title: 'Radio has no coverage in the car park',
    postId: posts[1]!.id,
    dueOn: plusDays(now, -1),
  });
  const resolvedId = await openIssue(guard, admin, {
    title: 'Winter jackets for the night shift',
    priority: 'low',
    dueOn: plusDays(now, -3),
  });
  server.setTime(plus(now, -6 * DAY));
  await admin.call(issueRoutes.resolve, {
    issueId: resolvedId,
    result: 'Six jackets delivered to the office.',
  });
}
