import {
  MAX_SET_TIMES,
  schedule as scheduleSchema,
  type Schedule,
} from '@watchround/core/routes/patrolRoutes';
import { useController, useWatch, type Control } from 'react-hook-form';
import { ChipsField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormDialog } from '@/components/forms/FormDialog';
import { NumberField } from '@/components/forms/TextField';
import { weekdays, WeekdaysField } from '@/components/shifts/WeekdaysField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';

/** Holds the fields of both modes, so that switching the mode shows usable values. */
const defaultValues = {
  mode: 'interval' as const,
  weekdays: [...weekdays],
  graceMinutes: 15,
  times: ['22:00'],
  startTime: '22:00',
  endTime: '06:00',
  intervalMinutes: 120,
};

function TimesField({ control }: { control: Control<Schedule, unknown, Schedule> }) {
  const t = useText();
  const { field } = useController({ control, name: 'times' });
  const times = useWatch({ control, name: 'times' });
  return (
    <>
      {times.map((_, index) => {
        const label = t('rounds.timeNumber', { number: index + 1 });
        return (
          <Row key={`${index}/${times.length}`}>
            <Column grow>
              <DateTimeField control={control} name={`times.${index}`} mode="time" label={label} />
            </Column>
            <IconButton
              icon="close"
              label={t('common.removeNamed', { name: label })}
              disabled={times.length === 1}
              onPress={() =>
                field.onChange(times.filter((_time, otherIndex) => otherIndex !== index))
              }
            />
          </Row>
        );
      })}
      <Button
        icon="add"
        label={t('rounds.addTime')}
        disabled={times.length >= MAX_SET_TIMES}
        onPress={() => field.onChange([...times, times.at(-1)])}
      />
    </>
  );
}

export function ScheduleDialog({
  schedule,
  onSubmit,
  onClose,
}: {
  schedule: Schedule | undefined;
  onSubmit(schedule: Schedule): unknown;
  onClose(): void;
}) {
  const t = useText();
  const form = useSchemaForm(scheduleSchema, { ...defaultValues, ...schedule });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });
  return (
    <FormDialog title={t('rounds.schedule')} form={form} onSubmit={onSubmit} onClose={onClose}>
      <ChipsField
        control={control}
        name="mode"
        label={t('rounds.modeQuestion')}
        options={(['interval', 'times'] as const).map((value) => ({
          value,
          label: t(`rounds.mode.${value}`),
        }))}
      />
      {mode === 'times' ? (
        <TimesField control={control} />
      ) : (
        <>
          <NumberField
            control={control}
            name="intervalMinutes"
            label={t('rounds.intervalQuestion')}
          />
          <DateTimeField
            control={control}
            name="startTime"
            mode="time"
            label={t('rounds.startTime')}
          />
          <DateTimeField
            control={control}
            name="endTime"
            mode="time"
            label={t('rounds.endTime')}
            hint={t('rounds.endTimeHint')}
          />
        </>
      )}
      <WeekdaysField control={control} name="weekdays" />
      <NumberField
        control={control}
        name="graceMinutes"
        label={t('rounds.graceQuestion')}
        hint={t('rounds.graceHint')}
      />
    </FormDialog>
  );
}
