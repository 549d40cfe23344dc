import { activeResponderStates } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Caption, Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import type { CommandCardProps } from './RespondersCard';

export function OrdersCard({
  emergency: { id: emergencyId, orders, responders },
  canCommand,
}: CommandCardProps) {
  const t = useText();
  const formats = useFormats();
  const issueOrder = useWrite(emergencyCommandRoutes.issueOrder);
  if (!canCommand && orders.length === 0) return null;

  const renderReceipts = (readerIds: string[]) =>
    responders.map(({ id, name, state }) => {
      if (readerIds.includes(id))
        return <Pill key={id} icon="done-all" label={t('emergencies.readBy', { name })} />;
      return (
        activeResponderStates.includes(state) && (
          <Pill
            key={id}
            tone="outline"
            icon="hourglass-empty"
            label={t('emergencies.unreadBy', { name })}
          />
        )
      );
    });

  return (
    <Card title={t('emergencies.orders')}>
      {canCommand && (
        <ReasonButton
          kind="filled"
          icon="campaign"
          label={t('emergencies.sendOrder')}
          question={t('emergencies.orderQuestion')}
          onSubmit={(text) => issueOrder({ emergencyId, text })}
        />
      )}
      {orders.map(({ id, text, issuedAt, readerIds }) => (
        <Column key={id} gap="tight">
          <Row>
            <Text variant="strong" grow>
              {text}
            </Text>
            <Caption>{formats.time(issuedAt)}</Caption>
          </Row>
          <Row wrap>{renderReceipts(readerIds)}</Row>
        </Column>
      ))}
    </Card>
  );
}
