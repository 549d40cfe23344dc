import { HOUR, MINUTE, plus } from '@watchround/core/time';
import { sql } from 'kysely';
import { outsideCompany } from '../../platform/context';
import { loggable } from '../../platform/errorReplies';
import type { Call } from '../../platform/handlers';
import { invalid, Refusal } from '../../platform/refusal';
import { randomCode } from '../../platform/secrets';
import { throttle } from '../../platform/throttle';
import { sendLetter, type Contact } from './contacts';

const LIFETIME_MS = 5 * MINUTE;
const MAX_TRIES = 5;
const CODES_PER_CONTACT = 5;
// A whole shift may sign in from one site's network.
const CODES_PER_ADDRESS = 600;

/** A code proves a contact for one purpose only. */
export async function sendCode(
  { runtime, request }: Call,
  purpose: string,
  to: Contact,
  write: (code: string) => { subject: string; text: string },
): Promise<void> {
  await throttle(runtime, `codes from ${request.ip}`, CODES_PER_ADDRESS, HOUR);
  await throttle(runtime, `codes to ${to.value} for ${purpose}`, CODES_PER_CONTACT, 30 * MINUTE);
  const code = randomCode(6, '0123456789');
  await outsideCompany(runtime, async ({ db, now }) => {
    const fresh = {
      codeHash: runtime.secrets.hash(to.value, code),
      tries: 0,
      expiresAt: plus(now, LIFETIME_MS),
    };
    await db.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute();
    await db
      .insertInto('oneTimeCodes')
      .values({ purpose, contact: to.value, ...fresh })
      .onConflict((row) => row.columns(['purpose', 'contact']).doUpdateSet(fresh))
      .execute();
  });
  // Not as a job: its payload would hold the code, and the person should hear of a failure.
  await sendLetter(runtime, { to, ...write(code) }).catch((error) => {
    if (error instanceof Refusal) throw error;
    runtime.log.error(loggable(error), 'code not delivered');
    throw new Refusal(503, 'auth.notDelivered');
  });
}

/** Commits by itself, so that a wrong try counts although the request is refused. */
export async function spendCode(
  { runtime, request }: Call,
  purpose: string,
  from: Contact,
  code: string,
) {
  await throttle(runtime, `tries from ${request.ip}`, 2 * CODES_PER_ADDRESS, HOUR);
  const isRight = sql<boolean>`code_hash = ${runtime.secrets.hash(from.value, code)}`;
  const tried = await outsideCompany(runtime, ({ db, now }) =>
    db
      .updateTable('oneTimeCodes')
      .set({ tries: sql`case when ${isRight} then ${MAX_TRIES} else tries + 1 end` })
      .where('purpose', '=', purpose)
      .where('contact', '=', from.value)
      .where('tries', '<', MAX_TRIES)
      .where('expiresAt', '>', now)
      .returning(isRight.as('isRight'))
      .executeTakeFirst(),
  );
  if (!tried?.isRight) throw invalid('code', 'auth.wrongCode');
}
