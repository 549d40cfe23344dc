import { activeResponderStates, type Emergency } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { between } from '@watchround/core/time';
import { useState } from 'react';
import { CallButtons } from '@/components/calls/CallButtons';
import { MemberPickerDialog } from '@/components/forms/MemberField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { StatePill } from '@/components/ui/Pill';
import { Caption, Text } from '@/components/ui/Text';
import { useAction } from '@/lib/hooks/useAction';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFormats } from '@/lib/hooks/useFormats';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { responderStateStyles } from './EmergencyCard';

const SHOWN_CANDIDATE_COUNT = 4;

export interface CommandCardProps {
  emergency: Emergency;
  /** The reader is the commander, and the emergency is active. */
  canCommand: boolean;
}

function CandidateList({ emergency }: { emergency: Emergency }) {
  const t = useText();
  const formats = useFormats();
  const now = useNow();
  const picker = useDialog();
  const writeCall = useWrite(emergencyCommandRoutes.callResponder);
  const callMember = ({ id }: { id: string }) =>
    writeCall({ emergencyId: emergency.id, memberId: id });
  const callPickedMember = useAction(callMember).runAction;
  const guards =
    useRead(incidentRoutes.listNearestGuards, { incidentId: emergency.incidentId }).data ?? [];
  const candidates = guards
    .filter((guard) => !emergency.responders.some(({ id }) => id === guard.id))
    .slice(0, SHOWN_CANDIDATE_COUNT);
  return (
    <>
      {candidates.length > 0 && (
        <Text variant="label" colour="muted">
          {t('emergencies.nearest')}
        </Text>
      )}
      {candidates.map(({ id, name, distanceM, fixAt }) => (
        <Row key={id}>
          <Column gap="none" grow>
            <Text>{name}</Text>
            <Caption>
              {distanceM !== null && fixAt
                ? `${formats.distance(distanceM)} · ${formats.age(between(fixAt, now))}`
                : t('device.unknownPosition')}
            </Caption>
          </Column>
          <IconButton
            icon="person-add"
            label={t('emergencies.callOut', { name })}
            onPress={() => callMember({ id })}
          />
        </Row>
      ))}
      <Button icon="person-search" label={t('emergencies.callOther')} onPress={picker.open} />
      {picker.isOpen && (
        <MemberPickerDialog
          title={t('emergencies.callOther')}
          onSelect={callPickedMember}
          onClose={picker.close}
        />
      )}
    </>
  );
}

export function RespondersCard({ emergency, canCommand }: CommandCardProps) {
  const t = useText();
  const [calleeId, setCalleeId] = useState<string | null>(null);
  const callResponder = useWrite(emergencyCommandRoutes.callResponder);
  const releaseResponder = useWrite(emergencyCommandRoutes.releaseResponder);
  return (
    <Card title={t('emergencies.responders')}>
      {emergency.responders.length === 0 && (
        <Text colour="muted">{t('emergencies.noResponders')}</Text>
      )}
      {emergency.responders.map(({ id, name, state }) => (
        <Column key={id} gap="tight">
          <Row gap="tight" testID="responder">
            <Row wrap grow>
              <Text variant="strong">{name}</Text>
              <StatePill state={responderStateStyles[state]} />
            </Row>
            <IconButton
              icon="call"
              label={t('emergencies.talkTo', { name })}
              onPress={() => setCalleeId(id === calleeId ? null : id)}
            />
            {canCommand && activeResponderStates.includes(state) && (
              <IconButton
                icon="person-remove"
                label={t('emergencies.release', { name })}
                onPress={() => releaseResponder({ emergencyId: emergency.id, memberId: id })}
              />
            )}
            {canCommand && !activeResponderStates.includes(state) && (
              <IconButton
                icon="person-add"
                label={t('emergencies.callOut', { name })}
                onPress={() => callResponder({ emergencyId: emergency.id, memberId: id })}
              />
            )}
          </Row>
          {id === calleeId && <CallButtons memberId={id} />}
        </Column>
      ))}
      {canCommand && <CandidateList emergency={emergency} />}
    </Card>
  );
}
