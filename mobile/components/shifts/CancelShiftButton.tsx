import { shiftRoutes, type Shift } from '@watchround/core/routes/shifts';
import { IconButton } from '@/components/ui/IconButton';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ask } from '@/lib/stores/questionStore';

export function CancelShiftButton({ shift }: { shift: Shift }) {
  const t = useText();
  const cancelShift = useWrite(shiftRoutes.cancel, 'shifts.cancelled');

  async function confirmCancellation(): Promise<void> {
    const question = {
      title: t('shifts.remove'),
      text: t('shifts.removeText', { name: shift.memberName }),
      yes: t('common.remove'),
    };
    if (await ask(question)) await cancelShift({ shiftId: shift.id });
  }

  return <IconButton icon="event-busy" label={t('shifts.remove')} onPress={confirmCancellation} />;
}
