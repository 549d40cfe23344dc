import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { memberRoutes } from '@watchround/core/routes/members';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { waitingRoutes } from '@watchround/core/routes/waiting';
import { expect } from 'vitest';
import { reportIncident } from '../../../dev/actions/patrol';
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

const cancelTask = ({ supervisor }, taskId) =>
  supervisor.call(taskRoutes.cancel, { taskId, reason: 'Already repaired' });

async function countListedTasks(member) {
  const countTasks = async (filter) => (await member.call(taskRoutes.list, filter)).items.length;
  return {
    open: await countTasks({}),
    done: await countTasks({ done: true }),
    cancelled: await countTasks({ cancelled: true }),
  };
}

test('a cancelled task moves from the open list to the cancelled list', async ({
  company,
  taskId,
}) => {
  await cancelTask(company, taskId);
  expect(await countListedTasks(company.guard)).toEqual({ open: 0, done: 0, cancelled: 1 });
});

test("a cancelled task leaves the dashboard's count", async ({ company, taskId }) => {
  await cancelTask(company, taskId);
  expect(
    await company.supervisor.call(dispatchRoutes.dashboard, { day: '2027-02-01' }),
  ).toMatchObject({ openTasks: 0 });
});

test("a cancelled task leaves its assignee's waiting list", async ({ company, taskId }) => {
  await cancelTask(company, taskId);
  expect(await company.guard.call(waitingRoutes.list, {})).toEqual([]);
});

test('cancelling a task twice notifies its assignee once', async ({ company, taskId }) => {
  await cancelTask(company, taskId);
  await cancelTask(company, taskId);
  expect(await listNoticesByText(company.guard, 'tasks.step.cancelled')).toHaveLength(1);
});

test("a cancellation appears in the history of the task's incident", async ({ company }) => {
  const { supervisor, guard } = company;
  const incidentId = await reportIncident(guard);
  const { id } = await supervisor.call(incidentRoutes.assignTask, {
    incidentId,
    title: 'Check the gate',
    assigneeId: guard.id,
    dueAt: START_TIME,
  });
  await cancelTask(company, id);
  expect((await guard.call(incidentRoutes.get, { incidentId })).history.at(-1)).toMatchObject({
    text: 'tasks.step.cancelled',
    actorName: 'Sam Supervisor',
    note: 'Already repaired',
  });
});

test.for(['doing', 'done'])(
  'a late "%s" does not reopen a cancelled task',
  async (state, { company, taskId }) => {
    await cancelTask(company, taskId);
    await company.guard.call(taskRoutes.advance, { taskId, state, at: START_TIME });
    expect(await countListedTasks(company.guard)).toEqual({ open: 0, done: 0, cancelled: 1 });
  },
);

test('a done task cannot be cancelled', async ({ company, taskId }) => {
  await company.guard.call(taskRoutes.advance, { taskId, state: 'done', at: START_TIME });
  await expect(cancelTask(company, taskId)).rejects.toThrow('tasks.alreadyDone');
});

test('a cancelled task cannot be edited', async ({ company, taskId }) => {
  await cancelTask(company, taskId);
  expect((await updateTask(company, taskId, company.secondGuard)).statusCode).toBe(409);
});

test("a leaver's cancelled task is not reassigned", async ({ company, taskId }) => {
  const { admin, guard } = company;
  await cancelTask(company, taskId);
  await admin.call(memberRoutes.remove, { memberId: guard.id });
  expect(await admin.call(taskRoutes.get, { taskId })).toMatchObject({ assigneeId: guard.id });
});
