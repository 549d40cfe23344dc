import { toInstant } from '@watchround/core/time';
import { useSession } from '@/lib/stores/sessionStore';

/** For a queued record's `at`. The server corrects it, and flags a wrong clock. */
export const deviceNow = (): string => toInstant(Date.now());

/** For timers, ages and track points: a time on this device, moved onto the server's clock. */
export const serverTime = (deviceMs = Date.now()): string =>
  toInstant(deviceMs + useSession.getState().clockOffsetMs);
