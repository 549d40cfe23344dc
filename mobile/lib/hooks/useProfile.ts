import { memberRoutes, type Profile } from '@watchround/core/routes/members';
import { useEffect } from 'react';
import { waitingIds } from '@/lib/services/outbox/queue';
import { saveSession, useSession } from '@/lib/stores/sessionStore';
import { useRead, type ReadResult } from './useRead';

/** The stored profile, kept in step with the server's. */
export function useProfile(): ReadResult<Profile> {
  const { data, error, refetch } = useRead(memberRoutes.me, {});

  useEffect(() => {
    if (!data) return;
    // A consent change that is still queued overrides the server's values.
    const isConsentQueued = waitingIds('consent.title').length > 0;
    const { faceConsent, trackConsent } =
      (isConsentQueued && useSession.getState().profile) || data;
    void saveSession({ profile: { ...data, faceConsent, trackConsent }, language: data.language });
  }, [data]);

  return { data: useSession((session) => session.profile) ?? undefined, error, refetch };
}
