import type { AttendanceFlag } from '@watchround/core/rules/attendance';
import type { Context } from '../../platform/context';
import { found } from '../../platform/refusal';
import { notify } from '../inbox';
import { memberById, supervisorIds } from '../members/directory';
import { records } from './queries';

interface RecordReference {
  id: string;
  memberId: string;
}

/** Notifies supervisors of the first of the flags, if there is one. */
export async function raiseFlags(
  ctx: Context,
  record: RecordReference,
  [flag]: AttendanceFlag[],
): Promise<void> {
  if (!flag) return;
  const { name } = await memberById(ctx, record.memberId);
  await notify(ctx, await supervisorIds(ctx), {
    text: 'attendance.flagNotice',
    params: { name, flag: `attendance.flag.${flag}` },
    link: `/attendance/${record.id}`,
  });
}

async function hasClockOutCorrection(ctx: Context, clockInId: string): Promise<boolean> {
  const record = await found(records(ctx).where('attendance.id', '=', clockInId));
  return record.clockOutCorrection !== null;
}

export async function setMissingClockOut(
  ctx: Context,
  clockIn: RecordReference,
  isMissing: boolean,
): Promise<void> {
  const { flags } = await found(
    ctx.db.selectFrom('attendance').select('flags').where('id', '=', clockIn.id).forUpdate(),
  );
  if (flags.includes('no_clock_out') === isMissing) return;
  await ctx.db
    .updateTable('attendance')
    .set({
      flags: isMissing
        ? [...flags, 'no_clock_out']
        : flags.filter((flag) => flag !== 'no_clock_out'),
    })
    .where('id', '=', clockIn.id)
    .execute();
  if (isMissing && !(await hasClockOutCorrection(ctx, clockIn.id))) {
    await raiseFlags(ctx, clockIn, ['no_clock_out']);
    await notify(ctx, [clockIn.memberId], {
      text: 'attendance.missingClockOutNotice',
      params: {},
      link: `/duty/${clockIn.id}`,
    });
  }
  ctx.live.changed('attendance');
  ctx.live.involve(clockIn.memberId);
}
