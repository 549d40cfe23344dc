import { shiftRoutes } from '@watchround/core/routes/shifts';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MemberField } from '@/components/forms/MemberField';
import { PostField } from '@/components/forms/PostField';
import { useMe } from '@/lib/hooks/useMe';
import { useToday } from '@/lib/hooks/useNow';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { shiftForm, toShiftInput } from '@/lib/schemas/shiftForm';
import { goBack } from '@/lib/utils/navigation';

export function ShiftFormScreen({ day }: { day?: string }) {
  const t = useText();
  const today = useToday();
  const { timeZone } = useMe().company;
  const createShift = useWrite(shiftRoutes.create, 'shifts.planned');
  const form = useSchemaForm(shiftForm, {
    postId: '',
    memberId: '',
    day: day ?? today,
    startsAt: '08:00',
    endsAt: '20:00',
  });
  const { control } = form;
  return (
    <FormScreen
      title={t('shifts.new')}
      form={form}
      onSubmit={(values) => createShift(toShiftInput(values, timeZone)).then(goBack)}
    >
      <PostField control={control} name="postId" label={t('posts.which')} />
      <MemberField control={control} name="memberId" label={t('shifts.who')} />
      <DateTimeField control={control} name="day" mode="date" label={t('common.day')} />
      <DateTimeField control={control} name="startsAt" mode="time" label={t('shifts.starts')} />
      <DateTimeField
        control={control}
        name="endsAt"
        mode="time"
        label={t('shifts.ends')}
        hint={t('shifts.endsHint')}
      />
    </FormScreen>
  );
}
