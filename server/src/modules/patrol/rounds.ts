import { hasRole, patrollers } from '@watchround/core/roles';
import type { Parsed } from '@watchround/core/route';
import type { Round, roundRoutes } from '@watchround/core/routes/rounds';
import {
  canExcuseRound,
  canStartRound,
  EARLY_START_MS,
  MAX_LATE_START_MS,
  planRounds,
} from '@watchround/core/rules/schedule';
import { DAY, plus, timeOf } from '@watchround/core/time';
import type { Context, MemberContext } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { enqueue, type Job } from '../../platform/jobs';
import { page } from '../../platform/paging';
import { conflict, forbidden, found } from '../../platform/refusal';
import { notify } from '../inbox';
import { supervisorIds } from '../members/directory';
import { listStaffOnShift, postById } from '../posts';
import { comingShiftsOf } from '../shifts';
import { mayExcuseMembers } from './excuses';

/** Phones cache the rounds within this horizon for offline use. */
const PLANNING_HORIZON_MS = 3 * DAY;

export const selectRounds = ({ db }: Context) =>
  db
    .selectFrom('rounds')
    .innerJoin('routes', 'routes.id', 'rounds.routeId')
    .innerJoin('posts', 'posts.id', 'rounds.postId')
    .leftJoin('runs', 'runs.id', 'rounds.runId')
    .leftJoin('members', 'members.id', 'runs.memberId')
    .leftJoin('members as excuser', 'excuser.id', 'rounds.excuserId')
    .selectAll('rounds')
    .select([
      'routes.name as routeName',
      'posts.name as postName',
      'runs.startedAt',
      'members.name as memberName',
      'excuser.name as excuserName',
    ]);

/** Call before changing a route or its rounds. */
export const lockRoute = ({ db }: Context, routeId: string): Promise<void> =>
  takeTurn(db, `route ${routeId}`);

async function listPatrollers(
  ctx: Context,
  round: { postId: string; dueAt: string },
): Promise<{ id: string; name: string }[]> {
  const staff = await listStaffOnShift(ctx, round.postId, round.dueAt);
  return staff.filter((member) => hasRole(member, patrollers));
}

/** Stores the rounds up to the horizon. Returns whether the route has a schedule. */
async function extendPlan({ db, now, company }: Context, routeId: string): Promise<boolean> {
  const { postId, version, schedules, plannedUntil } = await found(
    db.selectFrom('routes').selectAll().where('id', '=', routeId),
  );
  const horizon = plus(now, PLANNING_HORIZON_MS);
  const rounds = planRounds(schedules, plannedUntil ?? now, horizon, company.timeZone);
  const pointCount = db
    .selectFrom('checkpoints')
    .select(db.fn.countAll<number>().as('count'))
    .where('routeId', '=', routeId)
    .where('version', '=', version);
  if (rounds.length > 0)
    await db
      .insertInto('rounds')
      .values(rounds.map((round) => ({ ...round, routeId, postId, pointCount })))
      .onConflict((row) => row.doNothing())
      .execute();
  await db.updateTable('routes').set({ plannedUntil: horizon }).where('id', '=', routeId).execute();
  return schedules.length > 0;
}

/** Sends the reminder or alert that is due for an unstarted round. Returns the time of its next one. */
async function sendRoundNotice(
  ctx: Context,
  round: Round & { postId: string; isReminderSent: boolean },
): Promise<string | null> {
  const remindAt = plus(round.dueAt, -EARLY_START_MS);
  if (ctx.now < remindAt) return remindAt;
  const update = ctx.db.updateTable('rounds').where('id', '=', round.id);
  const params = {
    route: round.routeName,
    post: round.postName,
    time: timeOf(round.dueAt, ctx.company.timeZone),
  };
  if (ctx.now >= round.lateAt) {
    await update.set({ isAlertSent: true }).execute();
    await notify(ctx, await supervisorIds(ctx), {
      text: 'rounds.lateNotice',
      params,
      link: `/rounds/${round.id}`,
    });
    ctx.live.changed('rounds', 'runs');
    return null;
  }
  if (!round.isReminderSent) {
    await update.set({ isReminderSent: true }).execute();
    const guardIds = (await listPatrollers(ctx, round)).map(({ id }) => id);
    await notify(ctx, guardIds, {
      text: 'rounds.reminder',
      params,
      link: '/patrol',
    });
  }
  return round.lateAt;
}

async function advanceSchedule(ctx: Context, routeId: string): Promise<void> {
  await lockRoute(ctx, routeId);
  const deadlines = (await extendPlan(ctx, routeId)) ? [plus(ctx.now, DAY)] : [];
  const unstarted = await selectRounds(ctx)
    .where('rounds.routeId', '=', routeId)
    .where('runId', 'is', null)
    .where('isAlertSent', '=', false)
    .orderBy('dueAt')
    .execute();
  for (const round of unstarted) {
    const deadline = await sendRoundNotice(ctx, round);
    if (deadline) deadlines.push(deadline);
  }
  const [earliest] = deadlines.sort();
  if (earliest) await enqueue(ctx, scheduleJob, { routeId }, { at: earliest, key: routeId });
}

export const scheduleJob: Job<{ routeId: string }> = {
  name: 'patrol.advanceSchedule',
  run: ({ transact }, { routeId }) => transact((ctx) => advanceSchedule(ctx, routeId)),
};

/** Replaces a route's future rounds after an edit. Past and started rounds are kept. */
export async function replanRounds(ctx: Context, routeId: string): Promise<void> {
  const deletedRounds = await ctx.db
    .deleteFrom('rounds')
    .where('routeId', '=', routeId)
    .where('dueAt', '>', ctx.now)
    .where('runId', 'is', null)
    .returning(['postId', 'dueAt', 'isReminderSent'])
    .execute();
  await ctx.db
    .updateTable('routes')
    .set({ plannedUntil: ctx.now })
    .where('id', '=', routeId)
    .execute();
  await extendPlan(ctx, routeId);
  // A round that keeps its post and time must not send its reminder again.
  for (const { postId, dueAt } of deletedRounds.filter((round) => round.isReminderSent))
    await ctx.db
      .updateTable('rounds')
      .set({ isReminderSent: true })
      .where((eb) => eb.and({ routeId, postId, dueAt }))
      .execute();
  await advanceSchedule(ctx, routeId);
}

/** The earliest unstarted round that a run beginning at `startedAt` satisfies. Locks the route. */
export async function findStartableRound(ctx: Context, routeId: string, startedAt: string) {
  await lockRoute(ctx, routeId);
  const candidates = await selectRounds(ctx)
    .where('rounds.routeId', '=', routeId)
    .where('dueAt', '>=', plus(startedAt, -MAX_LATE_START_MS))
    .where('dueAt', '<=', plus(startedAt, EARLY_START_MS))
    .orderBy('dueAt')
    .execute();
  return candidates.find((round) => canStartRound(round, startedAt));
}

export async function satisfyRound(ctx: Context, roundId: string, runId: string): Promise<void> {
  const round = await found(
    ctx.db.updateTable('rounds').set({ runId }).where('id', '=', roundId).returningAll(),
  );
  ctx.live.changed('rounds');
  ctx.live.involve(...(await listPatrollers(ctx, round)).map(({ id }) => id));
}

async function excuseRound(
  ctx: MemberContext,
  { roundId, reason }: Parsed<typeof roundRoutes.excuse>,
): Promise<void> {
  const round = await found(selectRounds(ctx).where('rounds.id', '=', roundId).forUpdate('rounds'));
  const guardIds = (await listPatrollers(ctx, round)).map(({ id }) => id);
  if (!(await mayExcuseMembers(ctx, guardIds))) throw forbidden('rounds.ownExcuse');
  if (!canExcuseRound(round, ctx.now)) throw conflict('rounds.cannotExcuse');
  await ctx.db
    .updateTable('rounds')
    .set({
      excusedAt: ctx.now,
      excuserId: ctx.me.id,
      excuseReason: reason,
      isSelfExcused: guardIds.includes(ctx.me.id),
    })
    .where('id', '=', roundId)
    .execute();
  ctx.live.involve(...guardIds);
}

export const roundHandlers: Handlers<typeof roundRoutes> = {
  excuse: excuseRound,

  async listMine(ctx) {
    const shifts = await comingShiftsOf(ctx, ctx.me.id);
    return selectRounds(ctx)
      .where((eb) =>
        eb.or(
          shifts.map(({ postId, startsAt, endsAt }) =>
            eb.and([eb('rounds.postId', '=', postId), eb.between('dueAt', startsAt, endsAt)]),
          ),
        ),
      )
      .orderBy('dueAt')
      .execute();
  },

  async get(ctx, { roundId }) {
    const round = await found(selectRounds(ctx).where('rounds.id', '=', roundId));
    return { ...round, guards: await listPatrollers(ctx, round) };
  },

  async list(ctx, input) {
    let query = selectRounds(ctx).where('rounds.day', '=', input.day);
    if (input.postId)
      query = query.where('rounds.postId', '=', (await postById(ctx, input.postId)).id);
    return page(query, ['rounds.dueAt', 'asc'], input);
  },
};
