import type { Assignment } from '@watchround/core/routes/emergencyResponse';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StatusRow } from '@/components/ui/StatusRow';
import { Caption, Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import {
  confirmOrder,
  reportResponderState,
  type ReportedState,
} from '@/lib/services/emergencyResponse';
import { useRecentItems } from '@/lib/services/outbox/queue';
import { responderStateStyles } from './EmergencyCard';

const nextStates: Partial<Record<Assignment['state'], ReportedState[]>> = {
  called: ['accepted', 'declined'],
  accepted: ['en_route'],
  en_route: ['on_scene'],
};

export function ResponseButtons({ assignment }: { assignment: Assignment }) {
  const t = useText();
  const { state } = assignment;
  const options = nextStates[state];
  if (!options)
    return (
      <StatusRow
        icon={responderStateStyles[state].icon}
        text={t(responderStateStyles[state].text)}
      />
    );
  return options.map((option) => (
    <Button
      key={option}
      kind={option === 'declined' ? 'outlined' : 'main'}
      icon={responderStateStyles[option].icon}
      label={t(`emergencies.action.${option}`)}
      onPress={() => reportResponderState(assignment, option)}
    />
  ));
}

export function LatestOrderCard({
  assignment: { latestOrder: order },
}: {
  assignment: Assignment;
}) {
  const t = useText();
  const formats = useFormats();
  const isRead = useRecentItems().some(({ id }) => id === order?.id) || order?.isRead;
  if (!order) return null;
  return (
    <Card
      title={t('emergencies.latestOrder')}
      accessory={<Caption>{formats.time(order.issuedAt)}</Caption>}
    >
      <Text variant="title">{order.text}</Text>
      {!isRead && (
        <Button
          kind="main"
          icon="done-all"
          label={t('emergencies.confirmOrder')}
          onPress={() => confirmOrder(order.id)}
        />
      )}
    </Card>
  );
}
