import { between, MINUTE } from '@watchround/core/time';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/hooks/useText';
import { confirmOvertime, OVERTIME_HOURS } from '@/lib/services/onPost';
import { announceSuccess } from '@/lib/services/outcome';

const PROMPT_LEAD_MS = 15 * MINUTE;

interface Props {
  clockInId: string;
  shiftEnd: string;
  /** Set if another shift follows without a break, which rules out overtime. */
  nextShiftStart: string | undefined;
}

/** Shown from shortly before `shiftEnd`. */
export function OvertimePrompt({ clockInId, shiftEnd, nextShiftStart }: Props) {
  const t = useText();
  const formats = useFormats();
  const remainingMs = between(useNow(), shiftEnd);
  if (remainingMs > PROMPT_LEAD_MS) return null;
  if (nextShiftStart)
    return (
      <Card>
        <Text variant="strong">
          {t('onPost.nextShift', { time: formats.time(nextShiftStart) })}
        </Text>
      </Card>
    );

  async function submitOvertime(): Promise<void> {
    await confirmOvertime({ clockInId, at: shiftEnd });
    announceSuccess(t('onPost.overtimeConfirmed'));
  }

  return (
    <Card>
      <Text variant="strong">
        {remainingMs > 0
          ? t('onPost.trackingEnds', { time: formats.time(shiftEnd) })
          : t('onPost.shiftEnded')}
      </Text>
      <Button
        icon="more-time"
        label={t('onPost.confirmOvertime', { hours: OVERTIME_HOURS })}
        onPress={submitOvertime}
      />
    </Card>
  );
}
