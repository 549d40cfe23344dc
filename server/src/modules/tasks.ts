import type { Parsed } from '@watchround/core/route';
import { taskStates, type Task, type taskRoutes } from '@watchround/core/routes/tasks';
import { sql } from 'kysely';
import { correctedTime, oversees, type Context, type MemberContext } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { page } from '../platform/paging';
import { conflict, found } from '../platform/refusal';
import { addHistoryEntry, listHistory, type NewHistoryEntry } from './history';
import { notify } from './inbox';
import { activeMember, memberById, supervisorIds } from './members/directory';

type NewTask = Pick<Task, 'title' | 'assigneeId' | 'dueAt'> & {
  sourceId?: string;
  sourceLink?: string;
};

const selectTasks = ({ db }: Context) =>
  db
    .selectFrom('tasks')
    .innerJoin('members', 'members.id', 'assigneeId')
    .selectAll('tasks')
    .select('members.name as assigneeName');

export const openTaskCondition = sql<boolean>`tasks.state in ('todo', 'doing') and tasks.cancelled_at is null`;

function selectVisibleTask(ctx: MemberContext, taskId: string) {
  const query = selectTasks(ctx).where('tasks.id', '=', taskId);
  return oversees(ctx)
    ? query
    : query.where((eb) => eb.or({ assigneeId: ctx.me.id, creatorId: ctx.me.id }));
}

/** Adds `entry` to the history of the task and of its source record. */
async function recordTaskStep(
  ctx: Context,
  task: { id: string; sourceId: string | null },
  entry: NewHistoryEntry,
): Promise<void> {
  await addHistoryEntry(ctx, task.id, entry);
  ctx.live.changed('tasks');
  if (!task.sourceId) return;
  await addHistoryEntry(ctx, task.sourceId, entry);
  const contributors = await ctx.db
    .selectFrom('historyEntries')
    .select('actorId')
    .where('recordId', '=', task.sourceId)
    .execute();
  ctx.live.involve(...contributors.flatMap(({ actorId }) => actorId ?? []));
}

async function announceAssignment(
  ctx: Context,
  task: Omit<Task, 'assigneeName'> & { sourceId: string | null },
): Promise<void> {
  const params = { title: task.title, name: (await memberById(ctx, task.assigneeId)).name };
  await recordTaskStep(ctx, task, { text: 'tasks.step.assigned', params });
  await notify(ctx, [task.assigneeId], {
    text: 'tasks.assignedNotice',
    params,
    link: `/tasks/${task.id}`,
  });
}

export async function createTask(ctx: MemberContext, details: NewTask): Promise<{ id: string }> {
  await activeMember(ctx, details.assigneeId);
  const task = await found(
    ctx.db
      .insertInto('tasks')
      .values({ ...details, creatorId: ctx.me.id, createdAt: ctx.now })
      .returningAll(),
  );
  await announceAssignment(ctx, task);
  return task;
}

async function updateTask(
  ctx: MemberContext,
  { taskId, ...details }: Parsed<typeof taskRoutes.update>,
): Promise<void> {
  const previous = await found(selectVisibleTask(ctx, taskId).forUpdate('tasks'));
  if (previous.cancelledAt) throw conflict('tasks.alreadyCancelled');
  if (previous.state === 'done') throw conflict('tasks.alreadyDone');
  await activeMember(ctx, details.assigneeId);
  const isReassigned = details.assigneeId !== previous.assigneeId;
  const task = await found(
    ctx.db
      .updateTable('tasks')
      .set({ ...details, state: isReassigned ? 'todo' : previous.state })
      .where('id', '=', taskId)
      .returningAll(),
  );
  if (isReassigned) {
    await announceAssignment(ctx, task);
    const params = { title: previous.title };
    await notify(ctx, [previous.assigneeId], {
      text: 'tasks.reassignedNotice',
      params,
      link: '/tasks',
    });
    return;
  }
  const message = { text: 'tasks.step.changed', params: { title: task.title } } as const;
  await recordTaskStep(ctx, task, message);
  await notify(ctx, [task.assigneeId], { ...message, link: `/tasks/${taskId}` });
}

async function cancelTask(
  ctx: MemberContext,
  { taskId, reason }: Parsed<typeof taskRoutes.cancel>,
): Promise<void> {
  const task = await found(selectVisibleTask(ctx, taskId).forUpdate('tasks'));
  if (task.cancelledAt) return;
  if (task.state === 'done') throw conflict('tasks.alreadyDone');
  await ctx.db
    .updateTable('tasks')
    .set({ cancelledAt: ctx.now })
    .where('id', '=', taskId)
    .execute();
  const message = { text: 'tasks.step.cancelled', params: { title: task.title } } as const;
  await recordTaskStep(ctx, task, { ...message, note: reason });
  await notify(ctx, [task.assigneeId], { ...message, link: `/tasks/${taskId}` });
}

function selectListedTasks(ctx: Context, { done, cancelled }: Parsed<typeof taskRoutes.list>) {
  const tasks = selectTasks(ctx);
  if (cancelled) return tasks.where('cancelledAt', 'is not', null);
  if (done) return tasks.where('state', '=', 'done').where('cancelledAt', 'is', null);
  return tasks.where(openTaskCondition);
}

export async function listTasksOfSources(ctx: Context, sourceIds: string[]) {
  return sourceIds.length > 0
    ? selectTasks(ctx).where('sourceId', 'in', sourceIds).orderBy('dueAt').execute()
    : [];
}

export const countOpenTasks = ({ db }: Context) =>
  found(
    db
      .selectFrom('tasks')
      .select(db.fn.countAll<number>().as('openTasks'))
      .where(openTaskCondition),
  );

/** Passes a leaver's open tasks to a supervisor. */
export async function reassignOpenTasks(ctx: Context, leaverId: string): Promise<void> {
  const [assigneeId] = await supervisorIds(ctx);
  const tasks = await ctx.db
    .updateTable('tasks')
    .set({ assigneeId })
    .where('assigneeId', '=', leaverId)
    .where(openTaskCondition)
    .returningAll()
    .execute();
  for (const task of tasks) await announceAssignment(ctx, task);
}

export const taskHandlers: Handlers<typeof taskRoutes> = {
  create: createTask,
  update: updateTask,
  cancel: cancelTask,

  list(ctx, input) {
    const inState = selectListedTasks(ctx, input);
    return page(
      oversees(ctx) ? inState : inState.where('assigneeId', '=', ctx.me.id),
      ['tasks.dueAt', input.done || input.cancelled ? 'desc' : 'asc'],
      input,
    );
  },

  get: async (ctx, { taskId }) => ({
    ...(await found(selectVisibleTask(ctx, taskId))),
    history: await listHistory(ctx, taskId),
  }),

  // Progress that syncs after a cancellation is recorded, and the task stays cancelled.
  async advance(ctx, { taskId, state, at }) {
    const task = await found(selectVisibleTask(ctx, taskId).forUpdate('tasks'));
    if (taskStates.indexOf(state) <= taskStates.indexOf(task.state)) return;
    await ctx.db.updateTable('tasks').set({ state }).where('id', '=', taskId).execute();
    const message = {
      text: `tasks.step.${state}`,
      params: { title: task.title, name: ctx.me.name },
    } as const;
    await recordTaskStep(ctx, task, { ...message, at: correctedTime(ctx, at) });
    ctx.live.involve(task.assigneeId, task.creatorId);
    if (state === 'done' && task.creatorId !== ctx.me.id)
      await notify(ctx, [task.creatorId], { ...message, link: `/tasks/${taskId}` });
  },
};
