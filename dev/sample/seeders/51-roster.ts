import { WEEK_LENGTH } from '@watchround/core/calendar';
import { rosterRoutes } from '@watchround/core/routes/roster';
import { plusDays } from '@watchround/core/time';
import type { SampleCompany } from '../company';

/** Next week's roster at the first post. The other posts are left for a developer to copy. */
export async function seedRecords({ now, supervisor, posts }: SampleCompany): Promise<void> {
  await supervisor.call(rosterRoutes.copyLastWeek, {
    postId: posts[0]!.id,
    day: plusDays(now, WEEK_LENGTH),
  });
}
