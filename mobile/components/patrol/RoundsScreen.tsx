import { roundRoutes } from '@watchround/core/routes/rounds';
import { MINUTE } from '@watchround/core/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { PostFilter } from '@/components/posts/PostFilter';
import { DayStepper } from '@/components/ui/DayStepper';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useNow, useToday } from '@/lib/hooks/useNow';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { RoundCard } from './RoundCard';

export function RoundsScreen() {
  const t = useText();
  const now = useNow(MINUTE);
  const [day, setDay] = useState(useToday());
  const [postId, setPostId] = useState<string>();
  return (
    <Screen title={t('rounds.title')} layout="fill">
      <List
        query={usePages(roundRoutes.list, { day, postId })}
        header={
          <>
            <DayStepper day={day} onChange={setDay} />
            <PostFilter value={postId} onChange={setPostId} />
          </>
        }
        empty={{ icon: 'update', title: t('rounds.empty'), hint: t('rounds.emptyHint') }}
        renderItem={(round) => (
          <RoundCard
            round={round}
            now={now}
            onPress={() =>
              router.push(round.runId ? `/runs/${round.runId}` : `/routes/${round.routeId}`)
            }
          />
        )}
      />
    </Screen>
  );
}
