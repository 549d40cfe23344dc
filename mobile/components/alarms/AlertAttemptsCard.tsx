import type { AlertAttempt } from '@watchround/core/routes/alarms';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

export function AlertAttemptsCard({ attempts }: { attempts: AlertAttempt[] }) {
  const t = useText();
  const formats = useFormats();
  const toStep = ({ id, memberName, channel, isSent, at }: AlertAttempt): TimelineStep => ({
    id,
    title: `${memberName} · ${t(`alarms.channel.${channel}`)}`,
    detail: `${t(isSent ? 'alarms.sent' : 'alarms.failed')} · ${formats.exactTime(at)}`,
    ...(!isSent && { icon: 'error', colour: 'danger' }),
  });
  return (
    <Card title={t('alarms.attempts')}>
      {attempts.length > 0 ? (
        <Timeline steps={attempts.map(toStep)} />
      ) : (
        <Text colour="muted">{t('alarms.noAttempts')}</Text>
      )}
    </Card>
  );
}
