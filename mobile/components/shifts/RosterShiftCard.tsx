import type { RosterShift } from '@watchround/core/routes/roster';
import { between } from '@watchround/core/time';
import { router } from 'expo-router';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import { CancelShiftButton } from './CancelShiftButton';
import { ShiftCard } from './ShiftCard';

interface Props {
  shift: RosterShift & { hasExpiredLicence?: boolean };
  /** Omits the post and the date, which the week's roster already shows. */
  isInWeek?: boolean;
}

export function RosterShiftCard({ shift, isInWeek }: Props) {
  const t = useText();
  const formats = useFormats();
  const { arrival, arrivedAt, startsAt, endsAt } = shift;
  const pills = [
    shift.isUncovered && (
      <Pill
        key="cause"
        icon="event-busy"
        label={t(shift.isVacated ? 'roster.hasLeft' : 'roster.onLeave')}
      />
    ),
    arrival === 'on_time' && <Pill key="onTime" icon="check" label={t('roster.onTime')} />,
    arrival === 'absent' && (
      <Pill key="absent" tone="danger" icon="person-off" label={t('roster.absent')} />
    ),
    arrival === 'late' && arrivedAt && (
      <Pill
        key="late"
        tone="solid"
        icon="schedule"
        label={t('roster.late', { duration: formats.duration(between(startsAt, arrivedAt)) })}
      />
    ),
    shift.hasExpiredLicence && (
      <Pill key="licence" tone="danger" icon="gpp-bad" label={t('licence.status.expired')} />
    ),
  ];
  return (
    <ShiftCard
      shift={shift}
      pills={pills.filter(Boolean)}
      accessory={
        <Row gap="none">
          {arrival === 'absent' && (
            <IconButton
              icon="call"
              label={t('emergencies.talkTo', { name: shift.memberName })}
              onPress={() => router.push(`/people/${shift.memberId}`)}
            />
          )}
          <CancelShiftButton shift={shift} />
        </Row>
      }
      details={isInWeek ? [`${formats.time(startsAt)} – ${formats.time(endsAt)}`] : undefined}
    />
  );
}
