import { checklistRoutes } from '@watchround/core/routes/checklists';
import { drawRoutes } from '@watchround/core/routes/draws';
import { inspectionRoutes } from '@watchround/core/routes/inspections';
import { DAY, dayOf, plus, plusDays } from '@watchround/core/time';
import { completeInspection } from '../../actions/inspections';
import { drawScenePhoto } from '../../actions/photos';
import type { SampleCompany } from '../company';

export async function seedRecords({
  server,
  now,
  admin,
  supervisor,
  secondSupervisor,
  guards,
  posts,
}: SampleCompany): Promise<void> {
  const today = dayOf(now, 'Europe/Helsinki');
  const checklist = await admin.call(checklistRoutes.create, {
    name: 'Night check',
    items: [
      { title: 'The guard is awake and at the post', weight: 5, isCritical: true },
      { title: 'Outer doors are locked', weight: 4, isCritical: true },
      { title: 'Outdoor lighting works', weight: 2, isCritical: false },
    ],
  });

  server.setTime(plus(now, -DAY));
  const { id } = await admin.call(inspectionRoutes.create, {
    inspectorId: secondSupervisor.id,
    postId: posts[0]!.id,
    plannedOn: plusDays(today, -1),
  });
  const photoIds = [await secondSupervisor.uploadFile(await drawScenePhoto(13))];
  await completeInspection(secondSupervisor, id, {
    3: { result: 'fail', finding: 'The spare radio does not hold its charge.', photoIds },
    5: { result: 'not_applicable' },
  });

  server.setTime(now);
  await admin.call(inspectionRoutes.create, {
    inspectorId: guards[0]!.id,
    postId: posts.at(-1)!.id,
    plannedOn: plusDays(today, 1),
    checklistId: checklist.id,
  });
  await admin.call(drawRoutes.create, {
    inspectorIds: [supervisor.id, secondSupervisor.id],
    postIds: posts.map((post) => post.id),
    count: 2,
    plannedOn: plusDays(today, 2),
  });
}
