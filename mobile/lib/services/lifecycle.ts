import { authRoutes, type Claims } from '@watchround/core/routes/auth';
import { i18n, languageOf } from '@watchround/core/translate';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { openCache } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { services } from '@/lib/appServices';
import { setActiveCall } from '@/lib/stores/callStore';
import { loadMemberStorage } from '@/lib/stores/memberStore';
import { claimsOf, saveSession, storedSession, useSession } from '@/lib/stores/sessionStore';
import { onForeground } from '@/lib/utils/appState';
import { createSerialQueue } from '@/lib/utils/serialQueue';
import { FeedConnection, onFeed } from './feed';
import { startLiveReads } from './liveReads';
import { onNetworkChange } from './network';
import { closeOutbox, openOutbox } from './outbox/queue';
import { startTracking } from './tracking';

type Stage = 'loading' | 'signedOut' | 'noCompany' | 'member';

export const useStage = create<Stage>(() => 'loading');

/** Starts everything that runs for a signed-in member. Returns the function that stops it all. */
async function startMemberServices(
  member: NonNullable<Claims['member']>,
): Promise<() => Promise<void>> {
  await loadMemberStorage(member.id);
  // A new version may expect other shapes than the cached ones.
  const closeCache = await openCache(`${member.id} ${Constants.expoConfig?.version}`);
  const outbox = await openOutbox(member.id);
  const feed = new FeedConnection(member.companyId);
  const retryConnections = () => {
    feed.wake();
    outbox.wake();
  };
  const unsubscribers = [
    onNetworkChange((isConnected) => (isConnected ? retryConnections() : feed.drop())),
    onFeed('ready', retryConnections),
    onForeground(retryConnections),
  ];
  const stopTracking = startTracking();

  return async () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    closeOutbox();
    feed.close();
    setActiveCall(null);
    await stopTracking();
    // The server drops the subscription with the session, so a failure here is harmless.
    services.push.unregister().catch(() => {});
    await closeCache();
    await loadMemberStorage(null);
    await saveSession({ profile: null });
  };
}

let activeMember: { id: string; stopServices(): Promise<void> } | null = null;
const runSerially = createSerialQueue();

async function applySession(): Promise<void> {
  const session = useSession.getState();
  const language = session.language ?? languageOf(getLocales()[0]?.languageTag);
  if (i18n.language !== language) await i18n.changeLanguage(language);

  const member = claimsOf(session.tokens)?.member;
  if (!member) useStage.setState(session.tokens ? 'noCompany' : 'signedOut');
  if (member?.id === activeMember?.id) return;
  await activeMember?.stopServices();
  activeMember = member ? { id: member.id, stopServices: await startMemberServices(member) } : null;
  if (member) useStage.setState('member');
}

/** Resolves once the stored session has been restored. */
export async function startLifecycle(): Promise<void> {
  startLiveReads();
  useSession.setState(await storedSession());
  useSession.subscribe(() => runSerially(applySession));
  await runSerially(applySession);
}

export async function signOut(): Promise<void> {
  const { tokens } = useSession.getState();
  await saveSession({ tokens: null });
  // With no signal the tokens are gone from here all the same, and the session lapses.
  if (tokens) request(authRoutes.signOut, tokens).catch(() => {});
}
