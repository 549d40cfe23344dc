import { alarmRoutes } from '@watchround/core/routes/alarms';
import { Vibration } from 'react-native';
import { deviceNow } from '@/lib/utils/clock';
import { newId } from '@/lib/utils/ids';
import { enqueueWrite } from './outbox/queue';
import { isFresh, toPosition, useLatestFix } from './position';

/** Silent apart from a vibration, and never waits for a position. */
export async function raiseSos(): Promise<void> {
  const id = newId();
  const fix = useLatestFix.getState();
  await enqueueWrite(
    alarmRoutes.raiseSos,
    { id, at: deviceNow(), position: isFresh(fix) ? toPosition(fix) : null },
    { id, lane: 'sos', label: 'sos.title' },
  );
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
