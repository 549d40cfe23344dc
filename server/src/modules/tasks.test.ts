import { memberRoutes } from '@watchround/core/routes/members';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { expect } from 'vitest';
import { listNoticesByText } from '../../../test/support/patrolFixtures';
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

const updateTask = ({ supervisor }, taskId, assignee) =>
  supervisor.send(taskRoutes.update, {
    taskId,
    title: 'Lock the gate',
    assigneeId: assignee.id,
    dueAt: START_TIME,
  });

test('an edited task keeps its state and notifies its assignee', async ({ company, taskId }) => {
  await company.guard.call(taskRoutes.advance, { taskId, state: 'doing', at: START_TIME });
  await updateTask(company, taskId, company.guard);
  expect(await company.guard.call(taskRoutes.get, { taskId })).toMatchObject({
    title: 'Lock the gate',
    state: 'doing',
  });
  expect(await listNoticesByText(company.guard, 'tasks.step.changed')).toHaveLength(1);
});

test('a reassigned task starts again and notifies both members', async ({ company, taskId }) => {
  const { guard, secondGuard } = company;
  await guard.call(taskRoutes.advance, { taskId, state: 'doing', at: START_TIME });
  await updateTask(company, taskId, secondGuard);
  expect(await secondGuard.call(taskRoutes.get, { taskId })).toMatchObject({ state: 'todo' });
  expect(await listNoticesByText(secondGuard, 'tasks.assignedNotice')).toHaveLength(1);
  expect(await listNoticesByText(guard, 'tasks.reassignedNotice')).toHaveLength(1);
});

test('a done task cannot be edited', async ({ company, taskId }) => {
  await company.guard.call(taskRoutes.advance, { taskId, state: 'done', at: START_TIME });
  expect((await updateTask(company, taskId, company.secondGuard)).statusCode).toBe(409);
});
