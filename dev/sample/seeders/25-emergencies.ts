import { emergencyRoutes } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes as commandRoutes } from '@watchround/core/routes/emergencyCommand';
import { emergencyResponseRoutes } from '@watchround/core/routes/emergencyResponse';
import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { planRoutes, type PlanStep } from '@watchround/core/routes/plans';
import { DAY, MINUTE, plus, SECOND } from '@watchround/core/time';
import { createPosition } from '../../actions/duty';
import { raiseSos, reportResponderState, startEmergency } from '../../actions/emergency';
import { reportIncident } from '../../actions/patrol';
import type { ApiClient } from '../../server/apiClient';
import type { SampleCompany } from '../company';

const fireSteps: PlanStep[] = [
  { text: 'Call the fire brigade', role: 'supervisor', limitMinutes: 2 },
  { text: 'Open the emergency exits', role: 'guard', limitMinutes: 5 },
  { text: 'Keep the fire lane clear', role: 'gate', limitMinutes: 30 },
];
const assaultSteps: PlanStep[] = [
  { text: 'Reach the guard and report back', role: 'guard', limitMinutes: 6 },
  { text: 'Call the police', role: 'supervisor', limitMinutes: 10 },
];

async function createPlan(
  supervisor: ApiClient,
  title: string,
  categoryKey: string,
  steps: PlanStep[],
) {
  const categoryId = (await supervisor.call(incidentCategoryRoutes.list, {})).find(
    ({ key }) => key === categoryKey,
  )!.id;
  const pdf = await supervisor.server.runtime.documentEngine.renderReport({
    companyName: 'Aurora Security',
    title,
    content: { ol: steps.map(({ text }) => text) },
  });
  const fileId = await supervisor.uploadFile(pdf, 'pdf');
  const { id: planId } = await supervisor.call(planRoutes.create, {
    title,
    fileId,
    categoryIds: [categoryId],
    steps,
    contacts: [{ name: 'Emergency centre', phone: '112' }],
  });
  return { planId, categoryId };
}

async function seedResolvedSos({
  server,
  now,
  supervisor,
  guards,
  posts,
}: SampleCompany): Promise<void> {
  const skipSeconds = (seconds: number) => server.setTime(plus(server.getTime(), seconds * SECOND));
  const { planId } = await createPlan(supervisor, 'Guard in danger', 'sos', assaultSteps);
  const responder = guards[0]!;
  server.setTime(plus(now, 90 * MINUTE - DAY));
  const incidentId = await raiseSos(guards[3]!, posts[0]);
  skipSeconds(18);
  const emergencyId = await startEmergency(supervisor, incidentId, { planId, level: 2 });
  await supervisor.call(commandRoutes.callResponder, { emergencyId, memberId: responder.id });
  for (const state of ['accepted', 'en_route', 'on_scene'] as const) {
    skipSeconds(state === 'on_scene' ? 170 : 20);
    await reportResponderState(responder, emergencyId, state);
  }
  const { steps, rollCall } = await supervisor.call(emergencyRoutes.get, { emergencyId });
  for (const { id } of steps)
    await supervisor.call(emergencyResponseRoutes.completeStep, {
      emergencyStepId: id,
      at: server.getTime(),
    });
  skipSeconds(900);
  for (const { id } of rollCall)
    await supervisor.call(commandRoutes.markRollCall, {
      emergencyId,
      personId: id,
      isAccounted: true,
    });
  const summary = 'Police removed an aggressive customer. Nobody was hurt.';
  await supervisor.call(commandRoutes.resolve, { emergencyId, summary });
  await supervisor.call(incidentRoutes.move, {
    incidentId,
    from: 'handling',
    to: 'closed',
    note: summary,
  });
}

async function seedActiveDrill({
  server,
  now,
  supervisor,
  guards,
  posts,
}: SampleCompany): Promise<void> {
  server.setTime(plus(now, -8 * MINUTE));
  const { planId, categoryId } = await createPlan(
    supervisor,
    'Fire and evacuation',
    'fire',
    fireSteps,
  );
  const incidentId = await reportIncident(guards[2]!, {
    categoryId,
    note: 'Drill: smoke in the glasshouse.',
    position: createPosition(posts[2]!),
  });
  const emergencyId = await startEmergency(supervisor, incidentId, {
    planId,
    level: 4,
    isDrill: true,
  });
  for (const [responder, state] of [
    [guards[2]!, 'on_scene'],
    [guards[5]!, 'en_route'],
  ] as const) {
    await supervisor.call(commandRoutes.callResponder, { emergencyId, memberId: responder.id });
    await reportResponderState(responder, emergencyId, state);
  }
  await supervisor.call(commandRoutes.issueOrder, {
    emergencyId,
    text: 'Lead all visitors to the ticket office.',
  });
}

export async function seedRecords(company: SampleCompany): Promise<void> {
  await seedResolvedSos(company);
  await seedActiveDrill(company);
}
