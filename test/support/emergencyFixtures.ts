import { emergencyRoutes } from '@watchround/core/routes/emergencies';
import { planRoutes } from '@watchround/core/routes/plans';
import { raiseSos, startEmergency } from '../../dev/actions/emergency';
import { test as serverTest } from './serverTest';
import { createShift } from './testServer';

export const planDetails = {
  title: 'Evacuation',
  categoryIds: [],
  contacts: [{ name: 'Police', phone: '112' }],
  steps: ['Open the gate', 'Call the client'].map((text) => ({
    text,
    role: 'guard',
    limitMinutes: 5,
  })),
};

export const test = serverTest.extend({
  /** Commanded by the supervisor, at the post where the guard has a shift. */
  async emergencyId({ company }, provide) {
    await createShift(company);
    const plan = await company.supervisor.call(planRoutes.create, planDetails);
    await provide(
      await startEmergency(company.supervisor, await raiseSos(company.guard, company.post), {
        planId: plan.id,
      }),
    );
  },
  getView: ({ company, emergencyId }, provide) =>
    provide(() => company.admin.call(emergencyRoutes.get, { emergencyId })),
});
