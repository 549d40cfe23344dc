import { authRoutes, type Claims } from '@watchround/core/routes/auth';
import { i18n, languageOf } from '@watchround/core/translate';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { openCache } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { services } from '@/lib/appServices';
import { openShelf } from '@/lib/stores/memberStore';
import { claimsOf, saveSession, storedSession, useSession } from '@/lib/stores/sessionStore';
import { inTurn } from '@/lib/utils/inTurn';
import { FeedConnection, onFeed } from './feed';
import { keepReadsLive } from './liveReads';
import { onNetworkChange } from './network';
import { openOutbox } from './outbox/queue';
import { startTracking } from './tracking';

type Stage = 'loading' | 'signedOut' | 'noCompany' | 'member';
type Stop = () => unknown;

export const useStage = create<Stage>(() => 'loading');

/** Starts all that runs for a signed-in member, and gives the one function that stops it all. */
async function openMember(member: NonNullable<Claims['member']>): Promise<Stop> {
  await openShelf(member.id);
  // A new version may expect other shapes than the cached ones.
  const closeCache = await openCache(`${member.id} ${Constants.expoConfig?.version}`);
  const outbox = await openOutbox(member.id);
  const feed = new FeedConnection(member.companyId);
  const wake = () => {
    feed.wake();
    outbox.wake();
  };
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
  const stops: Stop[] = [
    () => outbox.close(),
    onNetworkChange((isConnected) => (isConnected ? wake() : feed.drop())),
    onFeed('ready', wake),
    () => foreground.remove(),
    () => feed.close(),
    startTracking(),
    // The server drops the subscription with the session, so a failure here is harmless.
    () => void services.push.unregister().catch(() => {}),
    closeCache,
    () => openShelf(null),
    () => saveSession({ profile: null }),
  ];
  return async () => {
    for (const stop of stops) await stop();
  };
}

let open: { memberId: string; stop: Stop } | null = null;
const oneAtATime = inTurn();

async function followSession(): Promise<void> {
  const { tokens, language } = useSession.getState();
  const wanted = language ?? languageOf(getLocales()[0]?.languageTag);
  if (i18n.language !== wanted) await i18n.changeLanguage(wanted);

  const member = claimsOf(tokens)?.member;
  if (!member) useStage.setState(tokens ? 'noCompany' : 'signedOut');
  if (member?.id === open?.memberId) return;
  await open?.stop();
  open = member ? { memberId: member.id, stop: await openMember(member) } : null;
  if (member) useStage.setState('member');
}

/** Resolves once the stored session is back in force. */
export async function startLifecycle(): Promise<void> {
  keepReadsLive();
  useSession.setState(await storedSession());
  useSession.subscribe(() => oneAtATime(followSession));
  await oneAtATime(followSession);
}

export async function signOut(): Promise<void> {
  const { tokens } = useSession.getState();
  await saveSession({ tokens: null });
  // With no signal the tokens are gone from here all the same, and the session lapses.
  if (tokens) request(authRoutes.signOut, tokens).catch(() => {});
}
