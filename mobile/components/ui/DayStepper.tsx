import { plusDays } from '@watchround/core/time';
import { useText } from '@/lib/hooks/useText';
import { DateTimeInput } from './DateTimeInput';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export function DayStepper({ day, onChange }: { day: string; onChange(day: string): void }) {
  const t = useText();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('common.previousDay')}
        onPress={() => onChange(plusDays(day, -1))}
      />
      <Column grow>
        <DateTimeInput
          mode="date"
          label={t('common.day')}
          value={day}
          onChange={(value) => value && onChange(value)}
        />
      </Column>
      <IconButton
        icon="chevron-right"
        label={t('common.nextDay')}
        onPress={() => onChange(plusDays(day, 1))}
      />
    </Row>
  );
}
