import type { attendanceRoutes } from '@watchround/core/routes/attendance';
import { describeFlag, getValidity } from '@watchround/core/rules/attendance';
import { assertMaySee } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { found } from '../../platform/refusal';
import { csvExport } from '../csvExport';
import { listHistory } from '../history';
import { attachmentOf } from '../media/attachments';
import { postById } from '../posts';
import { comingShiftsOf } from '../shifts';
import { clock } from './clocking';
import { records, listAttendanceOfDay } from './queries';
import { mayReviewAttendance, reviewAttendance } from './review';

const LATEST_RECORD_COUNT = 10;

export const attendanceHandlers: Handlers<typeof attendanceRoutes> = {
  clock,
  list: listAttendanceOfDay,
  review: reviewAttendance,

  mine: async (ctx) => ({
    shifts: await comingShiftsOf(ctx, ctx.me.id),
    records: await records(ctx)
      .where('attendance.memberId', '=', ctx.me.id)
      .orderBy('attendance.at', 'desc')
      .orderBy('attendance.type', 'desc')
      .limit(LATEST_RECORD_COUNT)
      .execute(),
  }),

  async get(ctx, { attendanceId }) {
    const record = await found(records(ctx).where('attendance.id', '=', attendanceId));
    assertMaySee(ctx, record.memberId);
    return {
      ...record,
      post: record.postId ? await postById(ctx, record.postId) : null,
      selfie: await attachmentOf(ctx, record.selfieId),
      canReview: record.needsReview && (await mayReviewAttendance(ctx, record.memberId)),
      history: await listHistory(ctx, attendanceId),
    };
  },

  exportCsv: {
    detached: (call, filter) =>
      csvExport(call, {
        title: 'attendance.title',
        read: (ctx, paging) => listAttendanceOfDay(ctx, { ...filter, ...paging }),
        columns: [
          ['common.name', (row) => row.memberName],
          ['posts.post', (row) => row.postName],
          ['attendance.record', (row, { t }) => t(`attendance.type.${row.type}`)],
          ['common.time', (row, { time }) => time(row.at)],
          ['approvals.kind.correction', (row, { time }) => time(row.correction?.at ?? null)],
          [
            'common.state',
            (row, { t }) =>
              t(
                row.review
                  ? `attendance.review.${row.review}`
                  : `attendance.validity.${getValidity(row)}`,
              ),
          ],
          [
            'attendance.flags',
            (row, { t, time }) =>
              row.flags.map((flag) => describeFlag(t, time, row, flag)).join('; '),
          ],
        ],
      }),
  },
};
