import { meetingRoutes, type Meeting } from '@watchround/core/routes/meetings';
import { HOUR, toInstant } from '@watchround/core/time';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { CheckboxField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { NumberField } from '@/components/forms/TextField';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useMe } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { meetingForm } from '@/lib/schemas/meetingForm';
import { serverTime } from '@/lib/utils/clock';
import { goBack } from '@/lib/utils/navigation';
import { MeetingFields } from './MeetingFields';
import { MeetingScreen } from './MeetingScreen';

const getNextFullHour = (): string => toInstant(Math.ceil(Date.parse(serverTime()) / HOUR) * HOUR);

export function NewMeetingScreen() {
  const t = useText();
  const scheduleMeeting = useWrite(meetingRoutes.schedule, 'meetings.scheduled');
  const form = useSchemaForm(meetingForm, {
    title: '',
    startsAt: getNextFullHour(),
    durationMinutes: 30,
    agenda: '',
    files: [],
    memberIds: [],
    roles: [],
    postIds: [],
    isWeekly: false,
    weekCount: 12,
  });
  const isWeekly = useWatch({ control: form.control, name: 'isWeekly' });
  return (
    <FormScreen
      title={t('meetings.schedule')}
      form={form}
      submitLabel={t('meetings.sendInvitations')}
      submitIcon="send"
      onSubmit={async (values) => {
        const { id } = await scheduleMeeting({
          ...values,
          weekCount: isWeekly ? values.weekCount : 1,
        });
        router.replace(`/meetings/${id}`);
      }}
    >
      <MeetingFields control={form.control}>
        <CheckboxField
          control={form.control}
          name="isWeekly"
          label={t('meetings.repeatQuestion')}
        />
        {isWeekly && (
          <NumberField
            control={form.control}
            name="weekCount"
            label={t('meetings.weekCountQuestion')}
          />
        )}
      </MeetingFields>
    </FormScreen>
  );
}

function EditMeetingForm({ meeting }: { meeting: Meeting }) {
  const t = useText();
  const updateMeeting = useWrite(meetingRoutes.update, 'common.saved');
  const { title, startsAt, durationMinutes, agenda, isWeekly } = meeting;
  const form = useSchemaForm(meetingForm, {
    title,
    startsAt,
    durationMinutes,
    agenda,
    isWeekly,
    files: meeting.files.map(({ id, name }) => ({ fileId: id, name })),
    memberIds: meeting.invitees.map(({ id }) => id).filter((id) => id !== meeting.hostId),
    roles: [],
    postIds: [],
    includesLater: false,
  });
  return (
    <FormScreen
      title={t('meetings.edit')}
      form={form}
      onSubmit={(values) => updateMeeting({ ...values, meetingId: meeting.id }).then(goBack)}
    >
      <MeetingFields control={form.control}>
        {isWeekly && (
          <CheckboxField
            control={form.control}
            name="includesLater"
            label={t('meetings.includesLater')}
          />
        )}
      </MeetingFields>
    </FormScreen>
  );
}

/** Shows the meeting itself unless it is scheduled and hosted by the signed-in member. */
export function EditMeetingScreen({ meetingId }: { meetingId: string }) {
  const t = useText();
  const me = useMe();
  return (
    <QueryScreen title={t('meetings.edit')} query={useRead(meetingRoutes.get, { meetingId })}>
      {(meeting) =>
        meeting.hostId === me.id && meeting.state === 'scheduled' ? (
          <EditMeetingForm meeting={meeting} />
        ) : (
          <MeetingScreen meetingId={meetingId} />
        )
      }
    </QueryScreen>
  );
}
