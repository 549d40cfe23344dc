import { taskRoutes } from '@watchround/core/routes/tasks';
import { HOUR, plus } from '@watchround/core/time';
import type { SampleCompany } from '../company';

export async function seedRecords({ now, supervisor, guards }: SampleCompany): Promise<void> {
  const titles = ['Let the lift technician in at the loading bay', 'Count the master keys'];
  for (const [index, title] of titles.entries())
    await supervisor.call(taskRoutes.create, {
      title,
      assigneeId: guards[index]!.id,
      dueAt: plus(now, (index + 2) * HOUR),
    });
}
