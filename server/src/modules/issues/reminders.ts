import { instantAt, plusDays } from '@watchround/core/time';
import { getToday } from '../../platform/companyTime';
import type { Context } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { notify } from '../inbox';
import { lockIssue } from './group';

const REMINDER_TIME = '09:00';

/** Replaces the issue's pending reminder with one on the morning after `dueOn`, or else tomorrow's. */
export function scheduleReminder(ctx: Context, issueId: string, dueOn: string): Promise<void> {
  const today = getToday(ctx);
  const at = instantAt(
    plusDays(dueOn > today ? dueOn : today, 1),
    REMINDER_TIME,
    ctx.company.timeZone,
  );
  return enqueue(ctx, issueReminderJob, { issueId }, { at, key: issueId });
}

/** The responsible person is reminded daily, and the creator on the first day. */
async function remindIfOverdue(ctx: Context, issueId: string): Promise<void> {
  const { state, dueOn, remindedOn, ownerId, creatorId, title } = await lockIssue(ctx, issueId);
  const today = getToday(ctx);
  if (state === 'resolved' || dueOn >= today || remindedOn === today) return;
  await ctx.db.updateTable('issues').set({ remindedOn: today }).where('id', '=', issueId).execute();
  await notify(ctx, remindedOn ? [ownerId] : [ownerId, creatorId], {
    text: 'issues.notice.overdue',
    params: { title },
    link: `/issues/${issueId}`,
  });
  await scheduleReminder(ctx, issueId, dueOn);
}

export const issueReminderJob: Job<{ issueId: string }> = {
  name: 'issues.remind',
  run: (job, { issueId }) => job.transact((ctx) => remindIfOverdue(ctx, issueId)),
};
