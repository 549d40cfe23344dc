import { alarm, type Alarm } from '@watchround/core/routes/alarms';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';

const alarmState = sql<Alarm['state']>`case when alarms.escalates_at is not null then 'ringing'
  when alarms.withdrawn_at is not null then 'withdrawn' else 'acknowledged' end`;

export const selectAlarms = ({ db }: Context) =>
  db
    .selectFrom('alarms')
    .innerJoin('incidents', 'incidents.id', 'alarms.id')
    .leftJoin('posts', 'posts.id', 'incidents.postId')
    .leftJoin('members', 'members.id', 'alarms.memberId')
    .leftJoin('members as acknowledger', 'acknowledger.id', 'alarms.acknowledgerId')
    .selectAll('alarms')
    .select([
      'posts.name as postName',
      'members.name as memberName',
      'acknowledger.name as acknowledgerName',
      alarmState.as('state'),
    ]);

/** Parsed, because a feed event has no output schema that would drop the other columns. */
export const getAlarm = async (ctx: Context, alarmId: string): Promise<Alarm> =>
  alarm.parse(await selectAlarms(ctx).where('alarms.id', '=', alarmId).executeTakeFirstOrThrow());
