import { overseers } from '@watchround/core/roles';
import { alarmRoutes, type Alarm } from '@watchround/core/routes/alarms';
import { useEffect } from 'react';
import { useOutboxItems, useRecentItems } from '@/lib/services/outbox/queue';
import { startSiren } from '@/lib/services/siren';
import { serverTime } from '@/lib/utils/clock';
import { useAssignments } from './useAssignments';
import { useHasRole } from './useMe';
import { useNow } from './useNow';
import { useAlarmStatus } from './useOwnAlarm';
import { useRead } from './useRead';

export const useRingingAlarms = (): Alarm[] =>
  useRead(alarmRoutes.listRinging, useHasRole(overseers) ? {} : null).data ?? [];

/** The due time of a check call that still needs a confirmation, or null. */
export function useDueCheckCall(): string | null {
  const now = useNow();
  const dueAt = useAlarmStatus()?.checkCallDueAt;
  const confirmation = useRecentItems().findLast(({ label }) => label === 'sos.checkCall');
  const confirmedAt = confirmation ? serverTime(Date.parse(confirmation.queuedAt)) : '';
  return dueAt && dueAt <= now && confirmedAt < dueAt ? dueAt : null;
}

/** Sounds while an alarm, a call to an emergency or a check call is unanswered. */
export function useSiren(): void {
  const hasAlarm = useRingingAlarms().length > 0;
  const isCalled = useAssignments().data?.some(({ state }) => state === 'called');
  // An SOS is silent, and the server can pause check calls only once it has received it.
  const hasQueuedSos = useOutboxItems().some(({ label }) => label === 'sos.title');
  const hasCheckCall = useDueCheckCall() !== null && !hasQueuedSos;
  const shouldSound = hasCheckCall || hasAlarm || isCalled;
  useEffect(() => (shouldSound ? startSiren() : undefined), [shouldSound]);
}
