import { fieldStaff } from '@watchround/core/roles';
import { alarmRoutes } from '@watchround/core/routes/alarms';
import { useOutboxItems, useRecentItems } from '@/lib/services/outbox/queue';
import { useHasRole } from './useMe';
import { useRead } from './useRead';
import { useText } from './useText';

export const useAlarmStatus = () =>
  useRead(alarmRoutes.getOwnStatus, useHasRole(fieldStaff) ? {} : null).data;

/** The member's own active alarm and its delivery state, from the outbox and the server together. */
export function useOwnAlarm(): {
  id: string;
  statusText: string;
  isAcknowledged: boolean;
  isWithdrawing: boolean;
} | null {
  const t = useText();
  const queuedItems = useOutboxItems();
  const recentItems = useRecentItems();
  const serverAlarm = useAlarmStatus()?.alarm;
  const id = recentItems.findLast(({ label }) => label === 'sos.title')?.id ?? serverAlarm?.id;
  const alarm = serverAlarm?.id === id ? serverAlarm : undefined;
  if (!id || alarm?.state === 'withdrawn') return null;

  const isDelivered = !queuedItems.some((item) => item.id === id);
  const isWithdrawing = queuedItems.some((item) => item.id === `${id}-withdrawal`);

  function getStatusText(): string {
    if (isWithdrawing) return t('sos.withdrawalQueued');
    if (!isDelivered) return t('sos.notDelivered');
    return alarm?.acknowledgerName
      ? t('alarms.acknowledgedBy', { name: alarm.acknowledgerName })
      : t('sos.delivered');
  }
  return {
    id,
    isAcknowledged: alarm?.state === 'acknowledged',
    isWithdrawing,
    statusText: getStatusText(),
  };
}
