import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { MINUTE } from '@watchround/core/time';
import { useState } from 'react';
import { useToday } from '@/lib/hooks/useNow';
import { usePolling } from '@/lib/hooks/usePolling';
import { useRead } from '@/lib/hooks/useRead';

/** The day that the user has selected. Until then it follows the shifts under way, also past midnight. */
export function useDutyDay(initialDay?: string): [day: string, setDay: (day: string) => void] {
  const today = useToday();
  const [selectedDay, setSelectedDay] = useState(initialDay);
  const query = useRead(dispatchRoutes.getDutyDay, {});
  usePolling(query, MINUTE);
  return [selectedDay ?? query.data?.day ?? today, setSelectedDay];
}
