import { roundRoutes } from '@watchround/core/routes/rounds';
import { MINUTE } from '@watchround/core/time';
import { useState } from 'react';
import { useDutyDay } from '@/components/dispatch/useDutyDay';
import { PostFilter } from '@/components/posts/PostFilter';
import { DayStepper } from '@/components/ui/DayStepper';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { useNow } from '@/lib/hooks/useNow';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { RoundCard } from './RoundCard';
import { RoundScreen } from './RoundScreen';

export function RoundsScreen() {
  const t = useText();
  const now = useNow(MINUTE);
  const [day, setDay] = useDutyDay();
  const [postId, setPostId] = useState<string>();
  return (
    <ListDetailScreen
      title={t('rounds.title')}
      basePath="/rounds"
      query={usePages(roundRoutes.list, { day, postId })}
      header={
        <>
          <DayStepper day={day} onChange={setDay} />
          <PostFilter value={postId} onChange={setPostId} />
        </>
      }
      empty={{ icon: 'update', title: t('rounds.empty'), hint: t('rounds.emptyHint') }}
      renderItem={(round, selection) => <RoundCard round={round} now={now} {...selection} />}
      renderDetail={(id) => <RoundScreen roundId={id} />}
    />
  );
}
