import { patrollers } from '@watchround/core/roles';
import { roundRoutes, type Round } from '@watchround/core/routes/rounds';
import { getRoundState } from '@watchround/core/rules/schedule';
import { SECOND } from '@watchround/core/time';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Vibration } from 'react-native';
import { useFeedDown } from '@/lib/services/feed';
import { announceNews } from '@/lib/services/outcome';
import { startedRounds } from '@/lib/stores/dutyStore';
import { useFormats } from './useFormats';
import { useHasRole } from './useMe';
import { useNow } from './useNow';
import { useRead } from './useRead';
import { useText } from './useText';

const REFRESH_INTERVAL_MS = 10 * SECOND;

/** The member's rounds, including starts that have not synced yet. */
export function useRounds(): { rounds: Round[]; now: string } {
  const now = useNow(REFRESH_INTERVAL_MS);
  const localStarts = startedRounds.useValue();
  const { data = [] } = useRead(roundRoutes.listMine, useHasRole(patrollers) ? {} : null);
  const rounds = data.map((round) => ({
    ...round,
    startedAt: round.startedAt ?? localStarts.find(({ id }) => id === round.id)?.startedAt ?? null,
  }));
  return { rounds, now };
}

/** Announces a due round while the server's reminder cannot arrive. */
export function useOfflineRoundReminder(): void {
  const t = useText();
  const formats = useFormats();
  const { rounds, now } = useRounds();
  const dueRound = rounds.findLast((round) => getRoundState(round, now) === 'due');
  const reminder =
    dueRound &&
    t('rounds.reminder', { route: dueRound.routeName, time: formats.time(dueRound.dueAt) });
  useEffect(() => {
    if (!reminder || !useFeedDown.getState()) return;
    Vibration.vibrate();
    announceNews(reminder, () => router.navigate('/patrol'));
  }, [reminder]);
}
