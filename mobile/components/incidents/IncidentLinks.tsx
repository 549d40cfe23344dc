import { overseers } from '@watchround/core/roles';
import type { IncidentRecord } from '@watchround/core/routes/incidents';
import { getIncidentTitle } from '@watchround/core/rules/incident';
import { router } from 'expo-router';
import { DetailRow } from '@/components/ui/DetailRow';
import { useHasRole } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';

/** Rows that open the related records. The server sends only those that the reader may open. */
export function IncidentLinks({ incident }: { incident: IncidentRecord }) {
  const t = useText();
  const { id, run, original, duplicates } = incident;
  const canOpenAlarm = useHasRole(overseers) && incident.severity === 'critical';
  return (
    <>
      {run && (
        <DetailRow
          label={t('patrol.run')}
          value={run.routeName}
          onPress={() => router.push(`/runs/${run.id}`)}
        />
      )}
      {canOpenAlarm && (
        <DetailRow
          label={t('alarms.record')}
          value={t('alarms.escalation')}
          onPress={() => router.push(`/alarms/${id}`)}
        />
      )}
      {original && (
        <DetailRow
          label={t('incidents.original')}
          value={getIncidentTitle(t, original)}
          onPress={() => router.push(`/incidents/${original.id}`)}
        />
      )}
      {duplicates.map((duplicate) => (
        <DetailRow
          key={duplicate.id}
          label={t('incidents.duplicate')}
          value={getIncidentTitle(t, duplicate)}
          onPress={() => router.push(`/incidents/${duplicate.id}`)}
        />
      ))}
    </>
  );
}
