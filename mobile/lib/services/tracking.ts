import type { TrackPoint } from '@watchround/core/routes/tracks';
import { isGoodFix } from '@watchround/core/rules/checkpoint';
import { isNextPoint, TRACK_INTERVAL_MS } from '@watchround/core/rules/track';
import { between, SECOND } from '@watchround/core/time';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { services, type Fix } from '@/lib/appServices';
import { dutiesAt, findActiveRun, lastGoodFix } from '@/lib/stores/dutyStore';
import { memberStore, useShelf } from '@/lib/stores/memberStore';
import { useSession } from '@/lib/stores/sessionStore';
import { serverTime } from '@/lib/utils/clock';
import { inTurn } from '@/lib/utils/inTurn';
import { translate } from '@/lib/utils/text';
import { outbox, waitingIds } from './outbox/queue';
import { currentPosition, holdPosition, toPosition, useLatestFix } from './position';

const GOOD_FIX_INTERVAL_MS = 5 * SECOND;

/** `foreground` means that the track pauses whenever the app is out of sight. */
export const useTrackingMode = create<'off' | 'foreground' | 'background'>(() => 'off');
export const lastTrackPoint = memberStore<TrackPoint | null>('trackPoint', null);

const mayTrack = (at: string) =>
  !!useSession.getState().profile?.trackConsent && dutiesAt(at).length > 0;

/** Stores the fix that an indoor checkpoint may use. It stays on the device until such a scan. */
async function storeGoodFix(point: TrackPoint): Promise<void> {
  const run = findActiveRun(point.at);
  if (!run || !isGoodFix(point)) return;
  const stored = lastGoodFix.get();
  if (stored?.runId === run.id && between(stored.at, point.at) < GOOD_FIX_INTERVAL_MS) return;
  await lastGoodFix.set({ ...point, runId: run.id });
}

async function recordFix(fix: Fix): Promise<void> {
  const point = { ...toPosition(fix), at: serverTime(fix.takenAt) };
  await storeGoodFix(point);
  if (!mayTrack(point.at) || !isNextPoint(lastTrackPoint.get(), point)) return;
  await outbox().addTrackPoint(point, [...dutiesAt(point.at), ...waitingIds('consent.title')]);
  await lastTrackPoint.set(point);
}

const recording = inTurn();
let lastBackgroundFixAt = 0;

/** Takes the fixes that the system delivers in the background. */
export async function recordFixes(fixes: Fix[]): Promise<void> {
  lastBackgroundFixAt = Date.now();
  for (const fix of fixes) await recording(() => recordFix(fix));
}

let release: (() => void) | null = null;

async function switchOff(): Promise<void> {
  release?.();
  release = null;
  useTrackingMode.setState('off');
  await services.position.background?.stop().catch(() => {});
}

/** Also starts again whichever part has gone quiet: phones stop tracking to save power. */
async function switchOn(): Promise<void> {
  const releaseEarlier = release;
  release = holdPosition();
  releaseEarlier?.();
  const isAlive =
    useTrackingMode.getState() === 'background' &&
    Date.now() - lastBackgroundFixAt < 2 * TRACK_INTERVAL_MS;
  if (isAlive) return;
  const notice = {
    title: translate('tracking.noticeTitle'),
    body: translate('tracking.noticeBody'),
  };
  const started = await services.position.background?.start(notice).then(
    () => true,
    () => false,
  );
  useTrackingMode.setState(started ? 'background' : 'foreground');
}

/** Tracks whenever the member is on duty and has agreed to it, until the returned function is called. */
export function startTracking(): () => Promise<void> {
  const switching = inTurn();
  let isWanted: boolean;
  const apply = () => {
    isWanted = mayTrack(serverTime());
    void switching(isWanted ? switchOn : switchOff);
  };
  const applyChange = () => isWanted !== mayTrack(serverTime()) && apply();

  const watchdog = setInterval(apply, TRACK_INTERVAL_MS);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && apply());
  const stops = [
    useShelf.subscribe(applyChange),
    useSession.subscribe(applyChange),
    useLatestFix.subscribe((fix) => fix && recording(() => recordFix(fix))),
    () => clearInterval(watchdog),
    () => foreground.remove(),
  ];
  apply();
  return () => {
    for (const stop of stops) stop();
    return switching(switchOff);
  };
}

/** Call as a duty begins: puts the guard on the map at once, and asks to go on in the background. */
export async function beginTrack(): Promise<void> {
  if (!mayTrack(serverTime())) return;
  const position = await currentPosition(0);
  if (position) await recording(() => recordFix({ ...position, takenAt: Date.now() }));
  const permission = services.position.background?.permission;
  if ((await permission?.check()) === 'undetermined') await permission?.request();
}
