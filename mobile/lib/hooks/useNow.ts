import { dayOf, MINUTE, SECOND } from '@watchround/core/time';
import { useEffect, useState } from 'react';
import { serverTime } from '@/lib/utils/clock';
import { useMe } from './useMe';

/** The server's time, updated every `intervalMs`. */
export function useNow(intervalMs = SECOND): string {
  const [now, setNow] = useState(() => serverTime());
  useEffect(() => {
    const timer = setInterval(() => setNow(serverTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

export const useToday = (): string => dayOf(useNow(MINUTE), useMe().company.timeZone);
