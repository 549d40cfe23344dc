import { visitorRoutes, type Visitor } from '@watchround/core/routes/visitors';
import { between } from '@watchround/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { formatElapsed } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function ElapsedPill({ startedAt }: { startedAt: string }) {
  const elapsedMs = Math.max(0, between(startedAt, useNow()));
  return (
    <View role="timer">
      <Pill tone="solid" icon="timer" label={formatElapsed(elapsedMs)} />
    </View>
  );
}

export function CheckOutButton({
  visitorId,
  kind,
}: {
  visitorId: string;
  kind: 'main' | 'filled';
}) {
  const t = useText();
  const checkOutVisitor = useWrite(visitorRoutes.checkOut, 'gate.checkOutDone');
  return (
    <Button
      kind={kind}
      icon="logout"
      label={t('gate.checkOut')}
      onPress={() => checkOutVisitor({ visitorId })}
    />
  );
}

export function VisitorCard({
  visitor,
  onPress,
  children,
}: {
  visitor: Visitor;
  onPress?(): void;
  children?: ReactNode;
}) {
  const t = useText();
  const formats = useFormats();
  const { inAt, outAt } = visitor;
  return (
    <ListCard
      title={visitor.name}
      details={[
        t('gate.visiting', { name: visitor.host }),
        outAt ? formats.period(inAt, outAt) : formats.dateTime(inAt),
      ]}
      accessory={
        outAt ? <Pill icon="logout" label={t('gate.left')} /> : <ElapsedPill startedAt={inAt} />
      }
      onPress={onPress}
    >
      <Row wrap>
        {visitor.isFlagged && <Pill tone="danger" icon="flag" label={t('gate.flagged')} />}
        <Text>{visitor.purpose}</Text>
      </Row>
      {children}
    </ListCard>
  );
}
