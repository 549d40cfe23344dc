import { alarmRoutes } from '@watchround/core/routes/alarms';
import { SECOND } from '@watchround/core/time';
import { Vibration } from 'react-native';
import { request } from '@/lib/api/client';
import { services } from '@/lib/appServices';
import { deviceNow } from '@/lib/utils/clock';
import { newId } from '@/lib/utils/ids';
import { enqueueWrite } from './outbox/queue';
import { holdPosition, isFresh, toPosition, useLatestFix } from './position';

const POSITION_WATCH_MS = 5 * SECOND;

/** Call when a press or a countdown starts, so that a fix can arrive before `raiseSos`. */
export async function prepareSosPosition(): Promise<void> {
  if ((await services.position.permission.check()) !== 'granted') return;
  const releasePosition = holdPosition();
  setTimeout(releasePosition, POSITION_WATCH_MS);
}

/** Silent apart from a vibration, and never waits for a position. */
export async function raiseSos(): Promise<void> {
  const fix = useLatestFix.getState();
  const input = { id: newId(), at: deviceNow(), position: isFresh(fix) ? toPosition(fix) : null };
  try {
    await enqueueWrite(alarmRoutes.raiseSos, input, {
      id: input.id,
      lane: 'sos',
      label: 'sos.title',
    });
  } catch {
    // The outbox rejects when the device's storage is full.
    await request(alarmRoutes.raiseSos, input);
  }
  Vibration.vibrate();
}

export const withdrawAlarm = (alarmId: string): Promise<void> =>
  enqueueWrite(
    alarmRoutes.withdraw,
    { alarmId },
    { id: `${alarmId}-withdrawal`, lane: 'sos', label: 'sos.withdrawal', after: [alarmId] },
  );

export const confirmCheckCall = (): Promise<void> =>
  enqueueWrite(
    alarmRoutes.confirmCheckCall,
    { at: deviceNow() },
    { lane: 'sos', label: 'sos.checkCall' },
  );
