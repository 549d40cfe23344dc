import type { GuardOnDuty } from '@watchround/core/routes/dispatch';
import { between, MINUTE } from '@watchround/core/time';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

const STALE_FIX_MS = 3 * MINUTE;

export const hasRecentFix = ({ fix }: Pick<GuardOnDuty, 'fix'>, now: string): boolean =>
  fix !== null && between(fix.at, now) < STALE_FIX_MS;

export function GuardCard({
  guard,
  now,
  ...selection
}: SelectionProps & { guard: GuardOnDuty; now: string }) {
  const t = useText();
  const formats = useFormats();
  const { fix } = guard;
  return (
    <ListCard
      icon="person-pin-circle"
      title={guard.name}
      details={
        fix
          ? [formats.age(between(fix.at, now)), `±${formats.distance(fix.accuracyM)}`]
          : [t('device.unknownPosition')]
      }
      accessory={
        hasRecentFix(guard, now) ? (
          <Pill tone="solid" label={t('dispatch.live')} />
        ) : (
          <Pill label={t('dispatch.stale')} />
        )
      }
      {...selection}
    />
  );
}
