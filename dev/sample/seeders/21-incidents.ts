import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { moved } from '@watchround/core/rules/geo';
import { DAY, HOUR, MINUTE, plus } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { createPosition } from '../../actions/duty';
import { reportIncident } from '../../actions/patrol';
import { drawScenePhoto } from '../../actions/photos';
import type { SampleCompany } from '../company';

const reports = [
  {
    ageMs: DAY,
    category: 'damage',
    severity: 'medium',
    locationNote: 'Loading bay',
    note: 'The lock of the loading bay door is bent and the door does not close. Secured it with a chain.',
  },
  {
    ageMs: 40 * MINUTE,
    category: 'intrusion',
    severity: 'high',
    locationNote: 'Courtyard',
    note: 'Side door to the courtyard found open. Nobody inside on the ground floor.',
  },
  {
    ageMs: 15 * MINUTE,
    category: 'hazard',
    severity: 'low',
    locationNote: '温室',
    note: '温室门口路面结冰，已放置警示牌。',
  },
] as const;

async function seedReports({ server, now, guards, posts }: SampleCompany): Promise<string[]> {
  const incidentIds: string[] = [];
  for (const [index, { ageMs, ...details }] of reports.entries()) {
    server.setTime(plus(now, -ageMs));
    const guard = guards[index]!;
    const photoIds = [await guard.uploadFile(await drawScenePhoto(index))];
    incidentIds.push(
      await reportIncident(guard, {
        ...details,
        photoIds,
        position: createPosition(moved(posts[index]!, -40, -110)),
      }),
    );
  }
  return incidentIds;
}

async function resolveDamage(
  { server, now, supervisor, guards }: SampleCompany,
  incidentId: string,
): Promise<void> {
  server.setTime(plus(now, 3 * MINUTE - DAY));
  await supervisor.call(incidentRoutes.move, { incidentId, from: 'open', to: 'handling' });
  server.setTime(plus(now, 2 * HOUR - DAY));
  await guards[0]!.call(incidentRoutes.addNote, {
    id: randomUUID(),
    incidentId,
    at: server.getTime(),
    note: 'The locksmith is on site.',
  });
  server.setTime(plus(now, 3 * HOUR - DAY));
  await supervisor.call(incidentRoutes.move, {
    incidentId,
    from: 'handling',
    to: 'closed',
    note: 'Lock replaced. Nothing was taken.',
  });
}

export async function seedRecords(company: SampleCompany): Promise<void> {
  const { server, now, supervisor, guards } = company;
  await supervisor.call(incidentCategoryRoutes.create, { name: 'Parking' });
  const [damageId, intrusionId] = await seedReports(company);
  await resolveDamage(company, damageId!);
  server.setTime(plus(now, -36 * MINUTE));
  await supervisor.call(incidentRoutes.assignTask, {
    incidentId: intrusionId!,
    assigneeId: guards[4]!.id,
    title: 'Search the upper floors',
    dueAt: plus(now, 20 * MINUTE),
  });
}
