import { ROOM_CAPACITY } from '@watchround/core/rooms';
import { meetingRoutes, type Meeting } from '@watchround/core/routes/meetings';
import { router } from 'expo-router';
import { FileCard } from '@/components/media/FileCard';
import { SourceButton } from '@/components/office/SourceButton';
import { TaskSection } from '@/components/tasks/TaskSection';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { StatePill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';
import { HostActions, ResponseButtons } from './MeetingActions';
import { getInviteeStyle, MeetingCard } from './MeetingCard';
import { ChatTranscript } from './MeetingChat';
import { MinutesCard } from './MinutesCard';

function InviteesCard({ meeting: { invitees, hostId, state } }: { meeting: Meeting }) {
  const t = useText();
  const expectedCount = invitees.filter(({ response }) => response !== 'declined').length;
  return (
    <Card title={t('meetings.invitees')}>
      {state === 'scheduled' && expectedCount > ROOM_CAPACITY && (
        <StatusRow icon="groups" text={t('meetings.overCapacity', { limit: ROOM_CAPACITY })} />
      )}
      {invitees.map(({ id, name, response }) => (
        <Row key={id}>
          <Text grow>{name}</Text>
          <StatePill state={getInviteeStyle(id === hostId, response)} />
        </Row>
      ))}
    </Card>
  );
}

function AgendaSection({ meeting: { agenda, files } }: { meeting: Meeting }) {
  const t = useText();
  return (
    <>
      {!!agenda && (
        <Card title={t('meetings.agenda')}>
          <Text selectable>{agenda}</Text>
        </Card>
      )}
      {files.map((file) => (
        <FileCard key={file.id} file={file} fileName={file.name} />
      ))}
    </>
  );
}

function MeetingRecord({ meeting }: { meeting: Meeting }) {
  const t = useText();
  const formats = useFormats();
  return (
    <>
      <MinutesCard meeting={meeting} />
      <TaskSection title={t('meetings.actionItems')} tasks={meeting.actionItems} />
      {meeting.attendance.length > 0 && (
        <Card title={t('meetings.attendance')}>
          {meeting.attendance.map(({ id, name, durationMs }) => (
            <StatusRow key={id} icon="person" text={name} detail={formats.duration(durationMs)} />
          ))}
        </Card>
      )}
      <Card title={t('meetings.chat')}>
        <ChatTranscript meetingId={meeting.id} />
      </Card>
    </>
  );
}

export function MeetingScreen({ meetingId }: { meetingId: string }) {
  const t = useText();
  const me = useMe();
  const query = useRead(meetingRoutes.get, { meetingId });
  const isScheduled = query.data?.state === 'scheduled';
  return (
    <Screen
      title={t('meetings.meeting')}
      footer={
        isScheduled && (
          <Button
            kind="main"
            icon="videocam"
            label={t('meetings.join')}
            onPress={() => router.push(`/meetings/${meetingId}/room`)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(meeting) => (
          <>
            <MeetingCard meeting={meeting} />
            {isScheduled &&
              (meeting.hostId === me.id ? (
                <HostActions meeting={meeting} />
              ) : (
                <ResponseButtons meeting={meeting} />
              ))}
            {isScheduled && (
              <Button
                icon="event"
                label={t('meetings.exportCalendar')}
                onPress={() =>
                  saveDownload(meetingRoutes.exportCalendar, { meetingId }, meeting.title)
                }
              />
            )}
            <SourceButton link={meeting.sourceLink} />
            <AgendaSection meeting={meeting} />
            <TaskSection
              title={t('meetings.carriedActionItems')}
              tasks={meeting.carriedActionItems}
            />
            {(meeting.state === 'ended' || meeting.attendance.length > 0) && (
              <MeetingRecord meeting={meeting} />
            )}
            <InviteesCard meeting={meeting} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
