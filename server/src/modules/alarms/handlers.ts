import { overseers } from '@watchround/core/roles';
import type { alarmRoutes } from '@watchround/core/routes/alarms';
import { HOUR, plus } from '@watchround/core/time';
import { sql } from 'kysely';
import { correctedTime, type MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { audit } from '../audit';
import { addHistoryEntry } from '../history';
import { notify } from '../inbox';
import { acknowledgeIncident } from '../incidents/handling';
import { openIncident } from '../incidents/open';
import { supervisorIds } from '../members/directory';
import { listAlertAttempts } from './alerts';
import { getCheckCallDueAt, restartCheckCall, setCheckCall } from './checkCalls';
import { findRecentPosition } from './positions';
import { selectAlarms } from './queries';
import { getEscalationSeconds, raiseAlarm } from './ringing';

const OWN_ALARM_VISIBLE_MS = 12 * HOUR;
const MAX_CONTACTS = 3;

/** Supervisors before admins, and within each those on duty first. */
const listPhoneContacts = ({ db, me, now }: MemberContext) =>
  db
    .selectFrom('members')
    .select(['name', 'phone'])
    .where('role', 'in', overseers)
    .where('status', '=', 'active')
    .where('id', '!=', me.id)
    .where('phone', 'is not', null)
    .$narrowType<{ phone: string }>()
    .orderBy('role', 'desc')
    .orderBy(
      sql`exists (select from duty_spans where member_id = members.id and ends_at > ${now})`,
      'desc',
    )
    .limit(MAX_CONTACTS)
    .execute();

export const alarmHandlers: Handlers<typeof alarmRoutes> = {
  async raiseSos(ctx, { id, at, position }) {
    const incident = {
      id,
      reporterId: ctx.me.id,
      at: correctedTime(ctx, at),
      position: position ?? (await findRecentPosition(ctx, ctx.me.id)),
    };
    if (await openIncident(ctx, { ...incident, categoryKey: 'sos' }))
      await raiseAlarm(ctx, { incidentId: id, kind: 'sos', memberId: ctx.me.id });
  },

  async withdraw(ctx, { alarmId }) {
    const alarm = await found(
      ctx.db
        .selectFrom('alarms')
        .selectAll()
        .where('id', '=', alarmId)
        .where('memberId', '=', ctx.me.id)
        .where('kind', 'in', ['sos', 'check_call'])
        .forUpdate(),
    );
    if (alarm.withdrawnAt) return;
    await ctx.db
      .updateTable('alarms')
      .set({ withdrawnAt: ctx.now, escalatesAt: null })
      .where('id', '=', alarmId)
      .execute();
    const message = { text: 'alarms.withdrawnNotice', params: { name: ctx.me.name } } as const;
    await addHistoryEntry(ctx, alarmId, message);
    const recipientIds = await supervisorIds(ctx);
    if (alarm.acknowledgerId) recipientIds.push(alarm.acknowledgerId);
    await notify(ctx, recipientIds, { ...message, link: `/alarms/${alarmId}` });
  },

  async getOwnStatus(ctx) {
    const alarm = await selectAlarms(ctx)
      .where('alarms.memberId', '=', ctx.me.id)
      .where('alarms.kind', 'in', ['sos', 'check_call'])
      .where('raisedAt', '>', plus(ctx.now, -OWN_ALARM_VISIBLE_MS))
      .where('incidents.state', '!=', 'closed')
      .orderBy('raisedAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    return {
      alarm: alarm ?? null,
      checkCallDueAt: await getCheckCallDueAt(ctx, ctx.me.id),
      contacts: await listPhoneContacts(ctx),
    };
  },

  confirmCheckCall: (ctx, { at }) => restartCheckCall(ctx, ctx.me.id, correctedTime(ctx, at)),

  listRinging: (ctx) =>
    selectAlarms(ctx)
      .where('escalatesAt', 'is not', null)
      .where('alarms.memberId', 'is distinct from', ctx.me.id)
      .orderBy('raisedAt')
      .execute(),

  list: (ctx, input) => page(selectAlarms(ctx), ['alarms.raisedAt', 'desc'], input),

  get: async (ctx, { alarmId }) => ({
    ...(await found(selectAlarms(ctx).where('alarms.id', '=', alarmId))),
    attempts: await listAlertAttempts(ctx, alarmId),
  }),

  acknowledge: (ctx, { alarmId }) => acknowledgeIncident(ctx, alarmId),

  getSettings: async (ctx) => ({
    escalationSeconds: await getEscalationSeconds(ctx),
    checkCalls: await ctx.db
      .selectFrom('checkCallSchedules')
      .innerJoin('posts', 'posts.id', 'postId')
      .select(['postId', 'intervalMinutes', 'posts.name as postName'])
      .orderBy('posts.name')
      .execute(),
  }),

  async setEscalation(ctx, settings) {
    await ctx.db
      .insertInto('alarmSettings')
      .values(settings)
      .onConflict((row) => row.column('companyId').doUpdateSet(settings))
      .execute();
    await audit(ctx, 'alarms.auditEscalation', { seconds: settings.escalationSeconds });
  },

  setCheckCall,
};
