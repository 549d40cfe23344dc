import type { Input } from '@watchround/core/route';
import { memberRoutes } from '@watchround/core/routes/members';
import { saveSession, useSession } from '@/lib/stores/sessionStore';
import { enqueueWrite, waitingIds } from './outbox/queue';

/** Takes effect on this phone at once, with or without a signal. */
export async function saveConsent(answers: Input<typeof memberRoutes.consent>): Promise<void> {
  await enqueueWrite(memberRoutes.consent, answers, {
    label: 'consent.title',
    after: waitingIds('consent.title'),
  });
  const { profile } = useSession.getState();
  if (profile) await saveSession({ profile: { ...profile, ...answers } });
}
