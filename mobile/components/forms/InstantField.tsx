import { dayOf, instantAt, timeOf } from '@watchround/core/time';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Column, Row } from '@/components/ui/Layout';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { serverTime } from '@/lib/utils/clock';
import { Field, type FieldProps } from './Field';

/** Holds an `instant`, edited as a day and a time in the company's zone. */
export function InstantField<Values extends FieldValues, Parsed>({
  hasNowButton,
  ...props
}: FieldProps<Values, Parsed> & { hasNowButton?: boolean }) {
  const t = useText();
  const { timeZone } = useMe().company;
  const { value, onChange } = useController(props).field;
  const day = dayOf(value || serverTime(), timeZone);
  const time = timeOf(value || serverTime(), timeZone);

  function setParts(newDay: string | undefined, newTime: string | undefined): void {
    if (newDay && newTime) onChange(instantAt(newDay, newTime, timeZone));
  }

  return (
    <Field {...props}>
      {() => (
        <>
          <Row>
            <Column grow>
              <DateTimeInput
                mode="date"
                label={`${props.label} ${t('common.day')}`}
                value={value && day}
                onChange={(newDay) => setParts(newDay, time)}
              />
            </Column>
            <Column grow>
              <DateTimeInput
                mode="time"
                label={`${props.label} ${t('common.time')}`}
                value={value && time}
                onChange={(newTime) => setParts(day, newTime)}
              />
            </Column>
          </Row>
          {hasNowButton && (
            <Row>
              <Button
                kind="plain"
                icon="schedule"
                label={t('common.now')}
                onPress={() => onChange(serverTime())}
              />
            </Row>
          )}
        </>
      )}
    </Field>
  );
}
