import {
  incidentRoutes,
  type Incident,
  type IncidentRecord,
} from '@watchround/core/routes/incidents';
import { getIncidentTitle } from '@watchround/core/rules/incident';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { OpenIssueButton } from '@/components/issues/OpenIssueButton';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Layout';
import { useDialog } from '@/lib/hooks/useDialog';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { AssignTaskButton } from './AssignTaskButton';
import { OriginalPickerDialog } from './OriginalPickerDialog';

function useMoveIncident({
  id,
  state,
}: Incident): (to: Incident['state'], note?: string) => Promise<unknown> {
  const moveIncident = useWrite(incidentRoutes.move, 'common.saved');
  return (to, note) => moveIncident({ incidentId: id, from: state, to, note });
}

function CloseButton({ incident, isMain }: { incident: Incident; isMain?: boolean }) {
  const t = useText();
  const moveIncident = useMoveIncident(incident);
  return (
    <ReasonButton
      kind={isMain ? 'main' : 'outlined'}
      icon="check"
      label={t('incidents.moveTo.closed')}
      question={t('incidents.outcomeQuestion')}
      onSubmit={(outcome) => moveIncident('closed', outcome)}
    />
  );
}

export function NextStepButton({ incident }: { incident: Incident }) {
  const t = useText();
  const moveIncident = useMoveIncident(incident);
  const acknowledgeIncident = useWrite(incidentRoutes.acknowledge, 'incidents.step.acknowledged');
  if (!incident.acknowledgedAt)
    return (
      <Button
        kind="main"
        icon="visibility"
        label={t('incidents.acknowledge')}
        onPress={() => acknowledgeIncident({ incidentId: incident.id })}
      />
    );
  if (incident.state === 'open')
    return (
      <Button
        kind="main"
        icon="directions-run"
        label={t('incidents.moveTo.handling')}
        onPress={() => moveIncident('handling')}
      />
    );
  if (incident.state === 'handling') return <CloseButton incident={incident} isMain />;
  return (
    <ReasonButton
      icon="replay"
      label={t('incidents.moveTo.open')}
      onSubmit={(reason) => moveIncident('open', reason)}
    />
  );
}

export function HandlingButtons({ incident }: { incident: IncidentRecord }) {
  const t = useText();
  const originalPicker = useDialog();
  return (
    <>
      <Grid minColumnWidth={240}>
        {incident.state !== 'closed' && <AssignTaskButton incidentId={incident.id} />}
        {incident.state === 'open' && <CloseButton incident={incident} />}
        {!incident.original && (
          <Button
            icon="content-copy"
            label={t('incidents.linkDuplicate')}
            onPress={originalPicker.open}
          />
        )}
        <OpenIssueButton
          title={getIncidentTitle(t, incident)}
          postId={incident.postId}
          sourceId={incident.id}
          sourceLink={`/incidents/${incident.id}`}
        />
      </Grid>
      {originalPicker.isOpen && (
        <OriginalPickerDialog incidentId={incident.id} onClose={originalPicker.close} />
      )}
    </>
  );
}
