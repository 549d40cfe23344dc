import type { InvitationResponse, MeetingSummary } from '@watchround/core/routes/meetings';
import { MINUTE, plus } from '@watchround/core/time';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { StatePill } from '@/components/ui/Pill';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';

const responseStyles: Record<InvitationResponse, StateLook> = {
  pending: { text: 'meetings.response.pending', icon: 'mail', tone: 'solid' },
  accepted: { text: 'meetings.response.accepted', icon: 'check', tone: 'outline' },
  declined: { text: 'meetings.response.declined', icon: 'close', tone: 'quiet' },
};

const hostStyle: StateLook = { text: 'meetings.host', icon: 'star', tone: 'outline' };

const closedStateStyles: Record<'ended' | 'cancelled', StateLook> = {
  ended: { text: 'meetings.state.ended', icon: 'check', tone: 'quiet' },
  cancelled: { text: 'meetings.state.cancelled', icon: 'block', tone: 'quiet' },
};

export const getInviteeStyle = (isHost: boolean, response: InvitationResponse): StateLook =>
  isHost ? hostStyle : responseStyles[response];

export function MeetingCard({
  meeting,
  ...selection
}: SelectionProps & { meeting: MeetingSummary }) {
  const t = useText();
  const formats = useFormats();
  const isHost = useMe().id === meeting.hostId;
  const { startsAt, durationMinutes, state } = meeting;
  return (
    <ListCard
      title={meeting.title}
      details={[
        formats.period(startsAt, plus(startsAt, durationMinutes * MINUTE)),
        meeting.isWeekly && t('meetings.weekly'),
        meeting.hostName,
      ]}
      accessory={
        <StatePill
          state={
            state === 'scheduled'
              ? getInviteeStyle(isHost, meeting.response)
              : closedStateStyles[state]
          }
        />
      }
      {...selection}
    />
  );
}
