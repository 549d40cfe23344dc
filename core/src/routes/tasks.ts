import { z } from 'zod';
import { created, id, instant, optionalText, pageOf, paging, queryFlag, text } from '../fields';
import { historyEntry } from '../history';
import { overseers, roles } from '../roles';
import { nothing, type RouteTable } from '../route';

export const taskStates = ['todo', 'doing', 'done'] as const;

export const task = z.object({
  id,
  title: z.string(),
  state: z.enum(taskStates),
  assigneeId: id,
  assigneeName: z.string(),
  dueAt: z.string(),
  /** A cancelled task is closed, whatever its `state`. */
  cancelledAt: z.string().nullable(),
});
export type Task = z.infer<typeof task>;

export const isTaskOpen = ({ state, cancelledAt }: Task): boolean =>
  state !== 'done' && !cancelledAt;

export const taskDetails = z.object({ title: text(200), assigneeId: id, dueAt: instant });

export const taskRoutes = {
  list: {
    summary: "List open, done or cancelled tasks: a member's own, or everyone's for a supervisor",
    method: 'GET',
    path: '/tasks',
    audience: roles,
    input: z.object({
      ...paging,
      done: queryFlag.default(false),
      cancelled: queryFlag.default(false),
    }),
    output: pageOf(task),
    reads: ['tasks'],
  },
  get: {
    summary: 'Read one task with its history',
    method: 'GET',
    path: '/tasks/:taskId',
    audience: roles,
    input: z.object({ taskId: id }),
    output: task.extend({ sourceLink: z.string().nullable(), history: z.array(historyEntry) }),
    reads: ['tasks'],
  },
  create: {
    summary: 'Assign a task',
    method: 'POST',
    path: '/tasks',
    audience: overseers,
    input: taskDetails,
    output: created,
    changes: ['tasks'],
  },
  update: {
    summary: 'Edit or reassign an open task',
    method: 'PUT',
    path: '/tasks/:taskId',
    audience: overseers,
    input: taskDetails.extend({ taskId: id }),
    output: nothing,
    changes: ['tasks'],
  },
  cancel: {
    summary: 'Cancel an open task. Cancelling it again changes nothing',
    method: 'POST',
    path: '/tasks/:taskId/cancellation',
    audience: overseers,
    input: z.object({ taskId: id, reason: optionalText(1000) }),
    output: nothing,
    changes: ['tasks'],
  },
  advance: {
    summary: 'Move a task forward. A state that it has already reached changes nothing',
    method: 'POST',
    path: '/tasks/:taskId/state',
    audience: roles,
    input: z.object({ taskId: id, state: z.enum(['doing', 'done']), at: instant }),
    output: nothing,
    changes: ['tasks'],
  },
} as const satisfies RouteTable;
