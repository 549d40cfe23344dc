import { getWeekday, getWeekStart, listDays, WEEK_LENGTH } from '@watchround/core/calendar';
import type { Post } from '@watchround/core/routes/posts';
import { rosterRoutes, type Roster } from '@watchround/core/routes/roster';
import { dayBounds, MINUTE, plusDays } from '@watchround/core/time';
import { router } from 'expo-router';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Grid, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Select } from '@/components/ui/Select';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { space, themed } from '@/constants/theme';
import { useFormats } from '@/lib/hooks/useFormats';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useMe } from '@/lib/hooks/useMe';
import { usePolling } from '@/lib/hooks/usePolling';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { CopyLastWeekButton } from './CopyLastWeekButton';
import { RosterShiftCard } from './RosterShiftCard';

function RosterDay({ postId, day, roster }: { postId: string; day: string; roster: Roster }) {
  const t = useText();
  const formats = useFormats();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { from, to } = dayBounds(day, useMe().company.timeZone);
  const shifts = roster.shifts.filter(({ startsAt }) => startsAt >= from && startsAt < to);
  const leave = roster.leave.filter(({ startsAt, endsAt }) => startsAt < to && endsAt > from);
  const title = `${t(`rounds.weekday.${getWeekday(day)}`)} ${formats.shortDay(day)}`;
  return (
    <Column gap="small" style={[styles.day, isDesktop && styles.desktopDay]}>
      <View style={isDesktop && styles.desktopTitle}>
        <SectionTitle
          title={title}
          accessory={
            <IconButton
              icon="add"
              label={t('roster.addOnDay', { day: title })}
              onPress={() => router.push({ pathname: '/shifts/new', params: { day, postId } })}
            />
          }
        />
      </View>
      <Column grow={isDesktop}>
        <Grid minColumnWidth={280}>
          {shifts.map((shift) => (
            <RosterShiftCard key={shift.id} shift={shift} isInWeek />
          ))}
          {shifts.length === 0 && <StatusRow icon="event" text={t('roster.noShifts')} />}
          {leave.map(({ id, memberName }) => (
            <StatusRow
              key={id}
              icon="beach-access"
              text={t('roster.leave', { name: memberName })}
            />
          ))}
        </Grid>
      </Column>
    </Column>
  );
}

interface Props {
  posts: Post[];
  postId: string;
  day: string;
  onChangePost(postId: string | undefined): void;
  onChangeDay(day: string): void;
}

export function WeekRoster({ posts, postId, day, onChangePost, onChangeDay }: Props) {
  const t = useText();
  const formats = useFormats();
  const monday = getWeekStart(day);
  const sunday = plusDays(monday, WEEK_LENGTH - 1);
  const query = useRead(rosterRoutes.getWeek, { postId, day: monday });
  // An absence begins with the passing of time, which no feed event reports.
  usePolling(query, MINUTE);
  return (
    <>
      <Grid minColumnWidth={260}>
        <Select
          label={t('posts.post')}
          options={posts.map(({ id, name }) => ({ value: id, label: name }))}
          value={postId}
          onChange={onChangePost}
        />
        <Row>
          <IconButton
            icon="chevron-left"
            label={t('roster.previousWeek')}
            onPress={() => onChangeDay(plusDays(day, -WEEK_LENGTH))}
          />
          <Text
            variant="strong"
            centered
            grow
          >{`${formats.shortDay(monday)} – ${formats.shortDay(sunday)}`}</Text>
          <IconButton
            icon="chevron-right"
            label={t('roster.nextWeek')}
            onPress={() => onChangeDay(plusDays(day, WEEK_LENGTH))}
          />
        </Row>
        <CopyLastWeekButton postId={postId} day={monday} />
      </Grid>
      <QueryView query={query}>
        {(roster) =>
          listDays(monday, sunday).map((rosterDay) => (
            <RosterDay key={rosterDay} postId={postId} day={rosterDay} roster={roster} />
          ))
        }
      </QueryView>
    </>
  );
}

const useStyles = themed((colours) => ({
  day: { paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colours.divider },
  desktopDay: { flexDirection: 'row' },
  desktopTitle: { width: 170 },
}));
