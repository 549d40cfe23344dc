import { useFocusEffect } from 'expo-router';
import type { Fix } from '@/lib/appServices';
import { holdPosition, useLatestFix } from '@/lib/services/position';

/** Watches the device's position while the screen is focused. Requires location permission. */
export function useFix(): Fix | null {
  useFocusEffect(holdPosition);
  return useLatestFix();
}
