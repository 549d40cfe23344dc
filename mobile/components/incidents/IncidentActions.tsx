import {
  incidentRoutes,
  type Incident,
  type IncidentRecord,
} from '@watchround/core/routes/incidents';
import { getIncidentTitle } from '@watchround/core/rules/incident';
import { useState } from 'react';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { OpenIssueButton } from '@/components/issues/OpenIssueButton';
import { Button } from '@/components/ui/Button';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { Grid } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { SearchInput } from '@/components/ui/SearchInput';
import { useAction } from '@/lib/hooks/useAction';
import { useDialog } from '@/lib/hooks/useDialog';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ask } from '@/lib/stores/questionStore';
import { AssignTaskButton } from './AssignTaskButton';
import { IncidentCard } from './IncidentCard';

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

function OriginalPickerDialog({ incidentId, onClose }: { incidentId: string; onClose(): void }) {
  const t = useText();
  const [search, setSearch] = useState('');
  const query = usePages(incidentRoutes.list, { search });
  const candidates = query.data?.filter(({ id, originalId }) => id !== incidentId && !originalId);
  const linkDuplicate = useWrite(incidentRoutes.linkDuplicate, 'common.saved');
  const { runAction: confirmLink } = useAction(async (original: Incident) => {
    const title = t('incidents.linkDuplicate');
    const text = t('incidents.linkDuplicateText', { title: getIncidentTitle(t, original) });
    if (!(await ask({ title, text, yes: title }))) return;
    await linkDuplicate({ incidentId, originalId: original.id });
    onClose();
  });
  return (
    <FullScreenDialog title={t('incidents.originalQuestion')} onClose={onClose}>
      <List
        query={{ ...query, data: candidates }}
        header={<SearchInput label={t('incidents.search')} onSearch={setSearch} />}
        empty={{ icon: 'search-off', title: t('incidents.empty') }}
        renderItem={(original) => (
          <IncidentCard incident={original} onPress={() => confirmLink(original)} />
        )}
      />
    </FullScreenDialog>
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
