import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { onPostRoutes } from '@watchround/core/routes/onPost';
import { postRoutes } from '@watchround/core/routes/posts';
import type { SampleCompany } from '../company';

const orders = [
  '1. Check the keys and the radio when you take over.',
  '2. Contractors sign in and wear a visitor badge.',
  '3. On a fire alarm, open the service gate and meet the fire brigade there.',
].join('\n');

export async function seedRecords({ supervisor, guards, posts }: SampleCompany): Promise<void> {
  for (const post of posts)
    await supervisor.call(postRoutes.update, { ...post, postId: post.id, place: post, orders });
  const colleague = guards[posts.length]!;
  const { records } = await colleague.call(attendanceRoutes.mine, {});
  await colleague.call(onPostRoutes.addHandoverNote, {
    attendanceId: records.find(({ type }) => type === 'out')!.id,
    note: 'The loading bay has a new lock. Its key is number 14 in the cabinet.',
  });
}
