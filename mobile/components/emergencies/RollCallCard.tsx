import type { Emergency } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { OutcomeRow } from './OutcomeRow';

export function RollCallCard({
  emergency: { id: emergencyId, rollCall, resolvedAt },
}: {
  emergency: Emergency;
}) {
  const t = useText();
  const markPerson = useWrite(emergencyCommandRoutes.markRollCall);
  const accountedCount = rollCall.filter((person) => person.isAccounted).length;
  return (
    <Card
      title={t('emergencies.rollCall')}
      accessory={<Pill tone="solid" label={`${accountedCount} / ${rollCall.length}`} />}
    >
      {rollCall.length === 0 && <Text colour="muted">{t('emergencies.rollCallEmpty')}</Text>}
      {rollCall.length > 0 && !resolvedAt && (
        <Text colour="muted">{t('emergencies.rollCallHint')}</Text>
      )}
      {rollCall.map(({ id, name, isVisitor, isAccounted }) => {
        const hint = isVisitor ? t('emergencies.visitor') : undefined;
        return resolvedAt ? (
          <OutcomeRow
            key={id}
            label={name}
            hint={isAccounted ? hint : t('emergencies.unaccounted')}
            isSuccess={isAccounted}
          />
        ) : (
          <CheckboxRow
            key={id}
            label={name}
            hint={hint}
            isChecked={isAccounted}
            onChange={(isChecked) =>
              markPerson({ emergencyId, personId: id, isAccounted: isChecked })
            }
          />
        );
      })}
    </Card>
  );
}
