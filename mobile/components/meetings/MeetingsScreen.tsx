import { meetingRoutes } from '@watchround/core/routes/meetings';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { TopTabs } from '@/components/ui/TopTabs';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { MeetingCard } from './MeetingCard';
import { MeetingScreen } from './MeetingScreen';

export function MeetingsScreen() {
  const t = useText();
  const [past, setPast] = useState(false);
  return (
    <ListDetailScreen
      title={t('meetings.title')}
      basePath="/meetings"
      tabs={
        <TopTabs
          label={t('common.state')}
          value={past}
          onChange={setPast}
          options={[
            { value: false, label: t('meetings.upcoming') },
            { value: true, label: t('meetings.past') },
          ]}
        />
      }
      query={usePages(meetingRoutes.list, { past })}
      empty={{
        icon: 'video-camera-front',
        title: t('meetings.empty'),
        hint: t('meetings.emptyHint'),
      }}
      renderItem={(meeting, selection) => <MeetingCard meeting={meeting} {...selection} />}
      renderDetail={(id) => <MeetingScreen meetingId={id} />}
      footer={
        <Button
          kind="main"
          icon="event"
          label={t('meetings.schedule')}
          onPress={() => router.push('/meetings/new')}
        />
      }
    />
  );
}
