import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReadResult } from './useRead';

/** Refetches a query while its screen is focused, for data whose changes no feed event reports. */
export function usePolling({ refetch }: ReadResult<unknown>, intervalMs: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(() => refetch(), intervalMs);
    return () => clearInterval(timer);
  }, [isFocused, refetch, intervalMs]);
}
