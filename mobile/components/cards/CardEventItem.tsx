import type { CardEvent } from '@watchround/core/routes/cards';
import { SECOND } from '@watchround/core/time';
import { router } from 'expo-router';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/hooks/useText';

function CommandPill({ event, expiresAt }: { event: CardEvent; expiresAt: string }) {
  const t = useText();
  const now = useNow(5 * SECOND);
  if (event.confirmedAt)
    return (
      <Pill
        tone="solid"
        icon="check"
        label={t(
          event.type === 'listen_in' ? 'cards.command.tonePlayed' : 'cards.command.confirmed',
        )}
      />
    );
  if (expiresAt <= now) return <Pill icon="timer-off" label={t('cards.command.expired')} />;
  return <Pill tone="outline" icon="hourglass-empty" label={t('cards.command.pending')} />;
}

export function CardEventItem({ event }: { event: CardEvent }) {
  const t = useText();
  const formats = useFormats();
  const hasIncident = event.type === 'alarm' || event.type === 'fence_exit';
  const names = [event.requesterName, event.memberName].filter(Boolean).join(' → ');
  return (
    <ListCard
      title={t(`cards.event.${event.type}`)}
      details={[formats.fullDateTime(event.at), names]}
      accessory={
        event.expiresAt !== null && <CommandPill event={event} expiresAt={event.expiresAt} />
      }
      onPress={hasIncident ? () => router.push(`/incidents/${event.id}`) : undefined}
    >
      {!!event.detail && <Text>{event.detail}</Text>}
    </ListCard>
  );
}
