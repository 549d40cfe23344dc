import type { TrackPoint } from '@watchround/core/routes/tracks';
import { isGoodFix } from '@watchround/core/rules/checkpoint';
import { isNextPoint, TRACK_INTERVAL_MS } from '@watchround/core/rules/track';
import { between, SECOND } from '@watchround/core/time';
import { create } from 'zustand';
import { services, type Fix } from '@/lib/appServices';
import { dutiesAt, findActiveRun, lastGoodFix } from '@/lib/stores/dutyStore';
import { memberStore, useMemberStorage } from '@/lib/stores/memberStore';
import { useSession } from '@/lib/stores/sessionStore';
import { onForeground } from '@/lib/utils/appState';
import { serverTime } from '@/lib/utils/clock';
import { createSerialQueue } from '@/lib/utils/serialQueue';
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

const recordSerially = createSerialQueue();
const switchSerially = createSerialQueue();
let lastBackgroundFixMs = 0;
let releasePosition: (() => void) | null = null;
let isTrackingEnabled = false;

async function stopUpdates(): Promise<void> {
  releasePosition?.();
  releasePosition = null;
  useTrackingMode.setState('off');
  await services.position.background?.stop().catch(() => {});
}

/** Also restarts updates that have stalled: phones stop them to save power. */
async function startUpdates(): Promise<void> {
  const releasePreviousPosition = releasePosition;
  releasePosition = holdPosition();
  releasePreviousPosition?.();
  const isRunningInBackground =
    useTrackingMode.getState() === 'background' &&
    Date.now() - lastBackgroundFixMs < 2 * TRACK_INTERVAL_MS;
  if (isRunningInBackground) return;
  const notice = {
    title: translate('tracking.noticeTitle'),
    body: translate('tracking.noticeBody'),
  };
  const hasStarted = await services.position.background?.start(notice).then(
    () => true,
    () => false,
  );
  useTrackingMode.setState(hasStarted ? 'background' : 'foreground');
}

function updateTracking(): Promise<void> {
  isTrackingEnabled = mayTrack(serverTime());
  return switchSerially(isTrackingEnabled ? startUpdates : stopUpdates);
}

function updateTrackingIfChanged(): void {
  if (isTrackingEnabled !== mayTrack(serverTime())) void updateTracking();
}

export async function recordBackgroundFixes(fixes: Fix[]): Promise<void> {
  lastBackgroundFixMs = Date.now();
  for (const fix of fixes) await recordSerially(() => recordFix(fix));
  // Android pauses the watchdog timer in the background, so the end of a shift is detected here.
  if (!mayTrack(serverTime())) await updateTracking();
}

/** Tracks whenever the member is on duty and has consented, until the returned function is called. */
export function startTracking(): () => Promise<void> {
  const watchdog = setInterval(updateTracking, TRACK_INTERVAL_MS);
  const unsubscribers = [
    onForeground(updateTracking),
    useMemberStorage.subscribe(updateTrackingIfChanged),
    useSession.subscribe(updateTrackingIfChanged),
    useLatestFix.subscribe((fix) => fix && recordSerially(() => recordFix(fix))),
  ];
  void updateTracking();
  return () => {
    clearInterval(watchdog);
    for (const unsubscribe of unsubscribers) unsubscribe();
    return switchSerially(stopUpdates);
  };
}

/** Call as a duty begins: puts the guard on the map at once, and asks to go on in the background. */
export async function beginTrack(): Promise<void> {
  if (!mayTrack(serverTime())) return;
  const position = await currentPosition(0);
  if (position) await recordSerially(() => recordFix({ ...position, takenAt: Date.now() }));
  const permission = services.position.background?.permission;
  if ((await permission?.check()) === 'undetermined') await permission?.request();
}
