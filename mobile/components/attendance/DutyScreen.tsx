import { postRoutes } from '@watchround/core/routes/posts';
import { nearest } from '@watchround/core/rules/geo';
import { router } from 'expo-router';
import { PermissionGate } from '@/components/device/PermissionGate';
import { PositionRow } from '@/components/device/PositionRow';
import { TrackingRow } from '@/components/device/TrackingRow';
import { OvertimePrompt } from '@/components/posts/OvertimePrompt';
import { PostBriefingCards } from '@/components/posts/PostBriefingCards';
import { ConsentGate } from '@/components/settings/Consent';
import { PendingItems } from '@/components/sync/OutboxItemCard';
import { SectionTitle } from '@/components/ui/Card';
import { HeroCard, TimerCard } from '@/components/ui/HeroCard';
import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { ActionBar, Screen, ScrollPage } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDuty } from '@/lib/hooks/useDuty';
import { useFix } from '@/lib/hooks/useFix';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { AttendanceCard } from './AttendanceCard';
import { ClockButton } from './ClockButton';

function DutyStatus() {
  const t = useText();
  const formats = useFormats();
  const fix = useFix();
  const { clockIn, consecutiveShift, currentShift, shift, shiftEnd } = useDuty();
  const posts = useRead(postRoutes.list, {}).data ?? [];
  const post =
    posts.find(({ id }) => id === currentShift?.postId) ?? (fix ? nearest(posts, fix) : undefined);
  return (
    <>
      {clockIn ? (
        <TimerCard
          caption={t('attendance.since', { time: formats.time(clockIn.at) })}
          startedAt={clockIn.at}
          detail={
            currentShift &&
            `${currentShift.postName} · ${formats.period(currentShift.startsAt, currentShift.endsAt)}`
          }
        />
      ) : (
        <HeroCard
          caption={t('attendance.offDuty')}
          detail={shift && formats.period(shift.startsAt, shift.endsAt)}
        >
          <Text variant="title" colour="onBand" centered>
            {shift?.postName ?? t('attendance.noShift')}
          </Text>
        </HeroCard>
      )}
      {clockIn && !!shiftEnd && (
        <OvertimePrompt
          clockInId={clockIn.id}
          shiftEnd={shiftEnd}
          nextShiftStart={consecutiveShift?.startsAt}
        />
      )}
      <PositionRow fix={fix} post={post} />
      {clockIn && <TrackingRow />}
      <PostBriefingCards postId={clockIn ? post?.id : shift?.postId} isOnDuty={!!clockIn} />
    </>
  );
}

function DutyHistory() {
  const t = useText();
  const formats = useFormats();
  const { query, upcomingShifts } = useDuty();
  return (
    <QueryView query={query}>
      {({ records }) => (
        <>
          {upcomingShifts.length > 0 && <SectionTitle title={t('attendance.comingShifts')} />}
          {upcomingShifts.map((shift) => (
            <ListCard
              key={shift.id}
              icon="event"
              title={formats.period(shift.startsAt, shift.endsAt)}
              details={[shift.postName]}
            />
          ))}
          {records.length > 0 && <SectionTitle title={t('attendance.latest')} />}
          {records.map((record) => (
            <AttendanceCard
              key={record.id}
              record={record}
              onPress={() => router.push(`/duty/${record.id}`)}
            />
          ))}
        </>
      )}
    </QueryView>
  );
}

export function DutyScreen() {
  const t = useText();
  const { clockIn, canClockIn } = useDuty();
  return (
    <Screen title={t('attendance.onDuty')} layout="fill">
      <PermissionGate kind="location">
        <ConsentGate>
          <ScrollPage>
            <DutyStatus />
            <PendingItems labels={['attendance.type.in', 'attendance.type.out']} />
            <DutyHistory />
          </ScrollPage>
          <ActionBar>
            {clockIn && <ClockButton type="out" />}
            {canClockIn && <ClockButton type="in" />}
          </ActionBar>
        </ConsentGate>
      </PermissionGate>
    </Screen>
  );
}
