import type { Attendance } from '@watchround/core/routes/attendance';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';

/** Opens a correction request for the member's own record, or for its missing clock-out. */
export function CorrectionButton({ record }: { record: Attendance }) {
  const t = useText();
  const { memberId, shiftId, flags } = record;
  if (useMe().id !== memberId || !shiftId) return null;
  const type = flags.includes('no_clock_out') ? 'out' : record.type;
  return (
    <Button
      icon="edit"
      label={t('attendance.requestCorrection')}
      onPress={() => router.push({ pathname: '/requests/new', params: { shiftId, type } })}
    />
  );
}
