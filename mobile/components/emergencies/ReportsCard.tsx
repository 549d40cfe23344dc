import type { Emergency } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Layout';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function ReportsCard({ emergency }: { emergency: Emergency }) {
  const t = useText();
  const formats = useFormats();
  const linkIncident = useWrite(emergencyCommandRoutes.linkIncident);
  return (
    <Card title={t('emergencies.reports')}>
      {emergency.incidents.map(({ id, category, note, reportedAt, isLinked }) => (
        <Column key={id} gap="tight">
          <DetailRow
            label={formats.dateTime(reportedAt)}
            value={[t('emergencies.name', { category }), note].filter(Boolean).join(' · ')}
            onPress={() => router.push(`/incidents/${id}`)}
          />
          {!isLinked && (
            <Button
              icon="link"
              label={t('emergencies.linkReport')}
              onPress={() => linkIncident({ emergencyId: emergency.id, incidentId: id })}
            />
          )}
        </Column>
      ))}
    </Card>
  );
}
