import { plus, SECOND } from '@watchround/core/time';
import { translator } from '@watchround/core/translate';
import type { Selectable } from 'kysely';
import { getAppUrl } from '../../platform/appUrl';
import type { Context } from '../../platform/context';
import { loggable } from '../../platform/errorReplies';
import { enqueue, type Job } from '../../platform/jobs';
import type { Tables } from '../../platform/tables';
import { reachableContacts, sendLetter, type Contact } from '../auth/contacts';
import type { Message } from '../inbox';

// Escalation repeats anyway, so a message is not retried for longer than this.
const RETRY_DELAYS_MS = [5 * SECOND, 15 * SECOND, 30 * SECOND];
const MAX_LISTED_ATTEMPTS = 100;

interface Alert {
  recordId: string;
  memberId: string;
  letter: { to: Contact; subject: string; text: string };
  retryCount: number;
}

type AlertPredicate = (ctx: Context, alert: Alert) => Promise<boolean>;
type AlertJobs = Record<Contact['kind'], Job<Alert>>;

/** A job that sends one SMS or mail while `isUnanswered`, records the result, and retries a failure. */
function createChannelJob(
  name: string,
  lane: Contact['kind'],
  isUnanswered: AlertPredicate,
): Job<Alert> {
  return {
    name,
    lane,
    async run({ runtime, transact }, alert) {
      if (!(await transact((ctx) => isUnanswered(ctx, alert)))) return;
      const { recordId, memberId, letter, retryCount } = alert;
      let isSent = true;
      await sendLetter(runtime, letter).catch((error) => {
        isSent = false;
        runtime.log.warn(loggable(error), 'alert not sent');
      });
      await transact(async (ctx) => {
        await ctx.db
          .insertInto('alertAttempts')
          .values({ recordId, memberId, channel: letter.to.kind, isSent, at: ctx.now })
          .execute();
        ctx.live.changed('alerts');
        const delayMs = RETRY_DELAYS_MS[retryCount];
        if (!isSent && delayMs)
          await enqueue(
            ctx,
            { name },
            { ...alert, retryCount: retryCount + 1 },
            { at: plus(ctx.now, delayMs) },
          );
      });
    },
  };
}

export const createAlertJobs = (name: string, isUnanswered: AlertPredicate): AlertJobs => ({
  email: createChannelJob(`${name}.email`, 'email', isUnanswered),
  phone: createChannelJob(`${name}.phone`, 'phone', isUnanswered),
});

/** Queues `message` to each contact of `member` that this server can reach. */
export async function enqueueAlerts(
  ctx: Context,
  jobs: AlertJobs,
  recordId: string,
  member: Selectable<Tables['members']>,
  message: Message,
): Promise<void> {
  const subject = translator(member.language)(message.text, message.params);
  const text = `${subject}\n${getAppUrl(ctx.runtime, message.link)}`;
  for (const to of reachableContacts(ctx.runtime, member)) {
    await enqueue(ctx, jobs[to.kind], {
      recordId,
      memberId: member.id,
      letter: { to, subject, text },
      retryCount: 0,
    });
  }
}

/** Newest first. */
export const listAlertAttempts = ({ db }: Context, recordId: string) =>
  db
    .selectFrom('alertAttempts')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['alertAttempts.id', 'channel', 'isSent', 'at', 'members.name as memberName'])
    .where('recordId', '=', recordId)
    .orderBy('at', 'desc')
    .limit(MAX_LISTED_ATTEMPTS)
    .execute();
