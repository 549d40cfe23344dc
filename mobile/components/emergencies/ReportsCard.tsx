import type { Emergency } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function ReportsCard({ emergency }: { emergency: Emergency }) {
  const t = useText();
  const formats = useFormats();
  const linkIncident = useWrite(emergencyCommandRoutes.linkIncident);
  return (
    <Card title={t('emergencies.reports')}>
      {emergency.incidents.map(({ id, category, reporterName, note, reportedAt, isLinked }) => (
        <Column key={id} gap="tight">
          <Touchable onPress={() => router.push(`/incidents/${id}`)}>
            <Row>
              <Column gap="none" grow>
                <Text variant="strong">{t('emergencies.name', { category })}</Text>
                <Caption>
                  {[reporterName, formats.dateTime(reportedAt)].filter(Boolean).join(' · ')}
                </Caption>
                {!!note && <Text numberOfLines={2}>{note}</Text>}
              </Column>
              <Icon name="chevron-right" />
            </Row>
          </Touchable>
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
