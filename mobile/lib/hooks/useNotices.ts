import { inboxRoutes } from '@watchround/core/routes/inbox';
import { waitingRoutes } from '@watchround/core/routes/waiting';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { request } from '@/lib/api/client';
import { onFeed } from '@/lib/services/feed';
import { announceNews } from '@/lib/services/outcome';
import { getSectionName } from '@/lib/utils/navigation';
import { translate } from '@/lib/utils/text';
import { useRead } from './useRead';

/** Unread notification counts by section name. `inbox` holds the total, `waiting` its item count. */
export function useUnreadCounts(): Record<string, number> {
  const counts = useRead(inboxRoutes.unread, {}).data ?? {};
  const waiting = useRead(waitingRoutes.list, {}).data?.length ?? 0;
  return {
    ...counts,
    waiting,
    inbox: Object.values(counts).reduce((sum, count) => sum + count, 0),
  };
}

/** Shows each arriving notification, and marks those that link to the open screen as read. */
export function useNotices(): void {
  const pathname = usePathname();
  const { selected } = useGlobalSearchParams<{ selected?: string }>();
  const link = selected ? `${pathname}/${selected}` : pathname;
  const unreadCount = useRead(inboxRoutes.unread, {}).data?.[getSectionName(pathname)];

  useEffect(
    () =>
      onFeed('notice', ({ notice }) =>
        announceNews(translate(notice.text, notice.params), () => router.navigate(notice.link)),
      ),
    [],
  );

  useEffect(() => {
    // On failure the notification stays unread, which needs no message.
    if (unreadCount) request(inboxRoutes.markRead, { link }).catch(() => {});
  }, [link, unreadCount]);
}
