import { overseers } from '@watchround/core/roles';
import type { IncidentRecord } from '@watchround/core/routes/incidents';
import { getIncidentTitle } from '@watchround/core/rules/incident';
import { router } from 'expo-router';
import { CallButtons } from '@/components/calls/CallButtons';
import { IncidentEmergencies } from '@/components/emergencies/IncidentEmergencies';
import { OpenIssueButton } from '@/components/issues/OpenIssueButton';
import { Button } from '@/components/ui/Button';
import { useHasRole, useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';

/** Buttons to the related records that the reader may open. */
export function IncidentLinks({ incident }: { incident: IncidentRecord }) {
  const t = useText();
  const isOverseer = useHasRole(overseers);
  const isReporter = useMe().id === incident.reporterId;
  const { runId, original, duplicates } = incident;
  return (
    <>
      {isOverseer && (
        <IncidentEmergencies incidentId={incident.id} categoryId={incident.category.id} />
      )}
      {isOverseer && !!incident.reporterId && <CallButtons memberId={incident.reporterId} />}
      {isOverseer && (
        <OpenIssueButton
          title={getIncidentTitle(t, incident)}
          postId={incident.postId}
          sourceId={incident.id}
          sourceLink={`/incidents/${incident.id}`}
        />
      )}
      {!!runId && (isOverseer || isReporter) && (
        <Button
          icon="fact-check"
          label={t('patrol.run')}
          onPress={() => router.push(`/runs/${runId}`)}
        />
      )}
      {isOverseer && original && (
        <Button
          icon="link"
          label={t('incidents.duplicateOf', { number: original.number })}
          onPress={() => router.push(`/incidents/${original.id}`)}
        />
      )}
      {isOverseer &&
        duplicates.map((duplicate) => (
          <Button
            key={duplicate.id}
            icon="link"
            label={t('incidents.duplicate', { title: getIncidentTitle(t, duplicate) })}
            onPress={() => router.push(`/incidents/${duplicate.id}`)}
          />
        ))}
    </>
  );
}
