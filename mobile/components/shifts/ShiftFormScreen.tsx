import { rosterRoutes } from '@watchround/core/routes/roster';
import { shiftRoutes } from '@watchround/core/routes/shifts';
import { getShiftPeriod } from '@watchround/core/rules/roster';
import { plusDays } from '@watchround/core/time';
import { useWatch } from 'react-hook-form';
import { CheckboxField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MemberField } from '@/components/forms/MemberField';
import { PostField } from '@/components/forms/PostField';
import { useDefaultPostId } from '@/lib/hooks/useDefaultPostId';
import { useMe } from '@/lib/hooks/useMe';
import { useToday } from '@/lib/hooks/useNow';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { shiftForm, type ShiftFormValues } from '@/lib/schemas/shiftForm';
import { goBack } from '@/lib/utils/navigation';
import { WeekdaysField } from './WeekdaysField';

const DEFAULT_SERIES_DAYS = 28;

export function ShiftFormScreen(defaults: { day?: string; postId?: string }) {
  const t = useText();
  const today = useToday();
  const { timeZone } = useMe().company;
  const createShift = useWrite(shiftRoutes.create, 'shifts.planned');
  const createSeries = useWrite(rosterRoutes.createSeries, 'roster.seriesPlanned');
  const defaultPostId = useDefaultPostId();
  const firstDay = defaults.day ?? today;
  const form = useSchemaForm(shiftForm, {
    postId: defaults.postId ?? defaultPostId,
    memberId: '',
    day: firstDay,
    startTime: '08:00',
    endTime: '20:00',
    isRepeating: false,
    weekdays: [1, 2, 3, 4, 5],
    lastDay: plusDays(firstDay, DEFAULT_SERIES_DAYS - 1),
  });
  const { control } = form;
  const isRepeating = useWatch({ control, name: 'isRepeating' });

  async function saveShifts(values: ShiftFormValues): Promise<void> {
    const { postId, memberId, day, startTime, endTime, lastDay } = values;
    if (values.isRepeating) await createSeries({ ...values, lastDay: lastDay ?? '' });
    else
      await createShift({ postId, memberId, ...getShiftPeriod(day, startTime, endTime, timeZone) });
    goBack();
  }

  return (
    <FormScreen title={t('shifts.new')} form={form} onSubmit={saveShifts}>
      <PostField control={control} name="postId" label={t('posts.which')} />
      <MemberField control={control} name="memberId" label={t('shifts.who')} />
      <DateTimeField control={control} name="day" mode="date" label={t('common.day')} />
      <DateTimeField control={control} name="startTime" mode="time" label={t('shifts.starts')} />
      <DateTimeField
        control={control}
        name="endTime"
        mode="time"
        label={t('shifts.ends')}
        hint={t('shifts.endsHint')}
      />
      <CheckboxField control={control} name="isRepeating" label={t('roster.repeat')} />
      {isRepeating && (
        <>
          <WeekdaysField control={control} name="weekdays" />
          <DateTimeField control={control} name="lastDay" mode="date" label={t('roster.lastDay')} />
        </>
      )}
    </FormScreen>
  );
}
