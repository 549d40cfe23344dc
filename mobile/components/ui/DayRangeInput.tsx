import type { Period } from '@watchround/core/fields';
import { useText } from '@/lib/hooks/useText';
import { DateTimeInput } from './DateTimeInput';
import { Column, Row } from './Layout';
import { Caption } from './Text';

const bounds = ['from', 'to'] as const;

interface Props {
  range: Partial<Period>;
  /** Defaults to "From" and "To". */
  labels?: Record<keyof Period, string>;
  onChange(bound: keyof Period, day: string | undefined): void;
}

/** Two days, of which either may be empty. */
export function DayRangeInput({ range, labels, onChange }: Props) {
  const t = useText();
  return (
    <Row>
      {bounds.map((bound) => {
        const label = labels?.[bound] ?? t(`common.${bound}`);
        return (
          <Column key={bound} gap="tight" grow>
            <Caption>{label}</Caption>
            <DateTimeInput
              mode="date"
              label={label}
              value={range[bound]}
              onChange={(day) => onChange(bound, day)}
            />
          </Column>
        );
      })}
    </Row>
  );
}
