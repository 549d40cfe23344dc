import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { FormDialog } from '@/components/forms/FormDialog';
import { MemberField } from '@/components/forms/MemberField';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/lib/hooks/useAction';
import { useDialog } from '@/lib/hooks/useDialog';
import { useMe } from '@/lib/hooks/useMe';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { levelOptions } from './EmergencyCard';
import type { CommandCardProps } from './RespondersCard';

function HandoverDialog({ emergencyId, onClose }: { emergencyId: string; onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(emergencyCommandRoutes.offerHandover.input, {
    emergencyId,
    memberId: '',
  });
  return (
    <FormDialog
      title={t('emergencies.handOver')}
      form={form}
      submitLabel={t('emergencies.offer')}
      onSubmit={useWrite(emergencyCommandRoutes.offerHandover)}
      onClose={onClose}
    >
      <MemberField
        control={form.control}
        name="memberId"
        memberRole="overseers"
        label={t('emergencies.successorQuestion')}
        hint={t('emergencies.handoverHint')}
      />
    </FormDialog>
  );
}

export function CommandCard({ emergency, canCommand }: CommandCardProps) {
  const t = useText();
  const handoverDialog = useDialog();
  const isSuccessor = emergency.successorId === useMe().id;
  const setLevel = useAction(useWrite(emergencyCommandRoutes.setLevel)).runAction;
  const answerHandover = useWrite(emergencyCommandRoutes.answerHandover);
  const takeCommand = useWrite(emergencyCommandRoutes.takeCommand);
  const { id: emergencyId, successorName } = emergency;
  return (
    <Card title={t('emergencies.command')}>
      {canCommand && (
        <Row>
          <Text colour="muted" grow>
            {t('emergencies.level')}
          </Text>
          <Chips
            label={t('emergencies.level')}
            options={levelOptions}
            value={emergency.level}
            onChange={(level) => setLevel({ emergencyId, level })}
          />
        </Row>
      )}
      {!!successorName && (
        <StatusRow
          icon="swap-horiz"
          text={t('emergencies.log.handoverOffered', { name: successorName })}
        />
      )}
      {isSuccessor && (
        <Row wrap>
          <Button
            grow
            label={t('emergencies.action.declined')}
            onPress={() => answerHandover({ emergencyId, isAccepted: false })}
          />
          <Button
            grow
            kind="filled"
            label={t('emergencies.acceptCommand')}
            onPress={() => answerHandover({ emergencyId, isAccepted: true })}
          />
        </Row>
      )}
      {canCommand && (
        <Button icon="swap-horiz" label={t('emergencies.handOver')} onPress={handoverDialog.open} />
      )}
      {!canCommand && !isSuccessor && (
        <ReasonButton
          icon="military-tech"
          label={t('emergencies.takeCommand')}
          onSubmit={(reason) => takeCommand({ emergencyId, reason })}
        />
      )}
      {handoverDialog.isOpen && (
        <HandoverDialog emergencyId={emergencyId} onClose={handoverDialog.close} />
      )}
    </Card>
  );
}
