import { postRoutes } from '@watchround/core/routes/posts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDutyDay } from '@/components/dispatch/useDutyDay';
import { NewPostButton } from '@/components/posts/NewPostButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useDialog } from '@/lib/hooks/useDialog';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { HoursDialog } from './HoursDialog';
import { DayShiftList, LateAndAbsentList, UncoveredShiftList } from './ShiftLists';
import { WeekRoster } from './WeekRoster';

const tabs = ['week', 'day', 'late', 'uncovered'] as const;

export function ShiftsScreen(initialView: { tab?: string; day?: string; postId?: string }) {
  const t = useText();
  const today = useToday();
  const hoursDialog = useDialog();
  const postsQuery = useRead(postRoutes.list, {});
  const [tab, setTab] = useState(tabs.find((name) => name === initialView.tab) ?? 'week');
  const [day, setDay] = useDutyDay(initialView.day);
  const [selectedPostId, setSelectedPostId] = useState(initialView.postId);
  const postId = selectedPostId ?? postsQuery.data?.[0]?.id;
  return (
    <Screen
      title={t('shifts.title')}
      layout="fill"
      actions={
        <HeaderButton icon="download" label={t('roster.exportHours')} onPress={hoursDialog.open} />
      }
      tabs={
        <TopTabs
          label={t('shifts.title')}
          options={tabs.map((value) => ({ value, label: t(`roster.tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        postsQuery.data?.length === 0 ? (
          <NewPostButton />
        ) : (
          <Button
            kind="main"
            icon="add"
            label={t('shifts.new')}
            onPress={() =>
              router.push({
                pathname: '/shifts/new',
                params: { day: day > today ? day : today, postId },
              })
            }
          />
        )
      }
    >
      {tab === 'week' && (
        <ScrollPage wide>
          <QueryView query={postsQuery}>
            {(posts) =>
              postId ? (
                <WeekRoster
                  posts={posts}
                  postId={postId}
                  day={day}
                  onChangePost={setSelectedPostId}
                  onChangeDay={setDay}
                />
              ) : (
                <EmptyState
                  icon="calendar-month"
                  title={t('roster.noShifts')}
                  hint={t('posts.addFirst')}
                />
              )
            }
          </QueryView>
        </ScrollPage>
      )}
      {tab === 'day' && <DayShiftList day={day} onChange={setDay} />}
      {tab === 'late' && <LateAndAbsentList day={day} onChange={setDay} />}
      {tab === 'uncovered' && <UncoveredShiftList />}
      {hoursDialog.isOpen && <HoursDialog onClose={hoursDialog.close} />}
    </Screen>
  );
}
