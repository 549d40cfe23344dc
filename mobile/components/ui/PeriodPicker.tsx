import type { Period } from '@watchround/core/fields';
import { useText } from '@/lib/hooks/useText';
import { DateTimeInput } from './DateTimeInput';
import { Column, Row } from './Layout';
import { Caption } from './Text';

/** Moving one end past the other moves both. */
export function PeriodPicker({
  period: { from, to },
  onChange,
}: {
  period: Period;
  onChange(period: Period): void;
}) {
  const t = useText();
  return (
    <Row>
      <Column gap="tight" grow>
        <Caption>{t('common.from')}</Caption>
        <DateTimeInput
          mode="date"
          label={t('common.from')}
          value={from}
          onChange={(day) => day && onChange({ from: day, to: day > to ? day : to })}
        />
      </Column>
      <Column gap="tight" grow>
        <Caption>{t('common.to')}</Caption>
        <DateTimeInput
          mode="date"
          label={t('common.to')}
          value={to}
          onChange={(day) => day && onChange({ from: day < from ? day : from, to: day })}
        />
      </Column>
    </Row>
  );
}
