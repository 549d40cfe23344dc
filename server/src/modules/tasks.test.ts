import { memberRoutes } from '@watchround/core/routes/members';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { expect } from 'vitest';
import { START_TIME, test as serverTest } from '../../../test/support/serverTest';

const test = serverTest.extend({
  async taskId({ company: { supervisor, guard } }, provide) {
    await provide(
      (
        await supervisor.call(taskRoutes.create, {
          title: 'Check the gate',
          assigneeId: guard.id,
          dueAt: START_TIME,
        })
      ).id,
    );
  },
});

test('a late "doing" does not reopen a done task', async ({ company: { guard }, taskId }) => {
  await guard.call(taskRoutes.advance, { taskId, state: 'done', at: START_TIME });
  await guard.call(taskRoutes.advance, { taskId, state: 'doing', at: START_TIME });
  expect(await guard.call(taskRoutes.get, { taskId })).toMatchObject({
    state: 'done',
    history: [{ text: 'tasks.step.assigned' }, { text: 'tasks.step.done' }],
  });
});

test("a guard cannot read a colleague's task", async ({ company: { secondGuard }, taskId }) => {
  expect((await secondGuard.send(taskRoutes.get, { taskId })).statusCode).toBe(404);
});

test("a leaver's open task passes to a supervisor", async ({
  company: { admin, supervisor, guard },
  taskId,
}) => {
  await admin.call(memberRoutes.remove, { memberId: guard.id });
  expect(await admin.call(taskRoutes.get, { taskId })).toMatchObject({ assigneeId: supervisor.id });
});
