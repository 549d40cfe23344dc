import type { GuardOnDuty } from '@watchround/core/routes/dispatch';
import type { MapMarker } from '@/components/map/shapes';
import { hasRecentFix } from './GuardCard';

const getInitials = (name: string): string =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('');

/** Guards without a fix get no marker. */
export const createGuardMarkers = (guards: GuardOnDuty[], now: string): MapMarker[] =>
  guards.flatMap(({ id, name, fix }) => {
    if (!fix) return [];
    const kind = hasRecentFix({ fix }, now) ? 'person' : 'stale';
    return { id, kind, location: fix, symbol: getInitials(name), label: name };
  });
