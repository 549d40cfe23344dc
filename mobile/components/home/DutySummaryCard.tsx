import { router } from 'expo-router';
import { ListCard } from '@/components/ui/ListCard';
import { useDuty } from '@/lib/hooks/useDuty';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

export function DutySummaryCard() {
  const t = useText();
  const formats = useFormats();
  const { clockIn, hasShiftEnded, shift } = useDuty();
  return (
    <ListCard
      icon={clockIn ? 'verified-user' : 'bedtime'}
      title={
        clockIn
          ? t('attendance.since', { time: formats.time(clockIn.at) })
          : t('attendance.offDuty')
      }
      details={
        shift
          ? [shift.postName, formats.period(shift.startsAt, shift.endsAt)]
          : [t(hasShiftEnded ? 'onPost.shiftEnded' : 'attendance.noShift')]
      }
      onPress={() => router.navigate('/duty')}
    />
  );
}
