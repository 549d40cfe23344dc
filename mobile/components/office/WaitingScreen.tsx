import { waitingRoutes } from '@watchround/core/routes/waiting';
import { MINUTE } from '@watchround/core/time';
import { router } from 'expo-router';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useFormats } from '@/lib/hooks/useFormats';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

export function WaitingScreen() {
  const t = useText();
  const formats = useFormats();
  const now = useNow(MINUTE);
  return (
    <Screen title={t('waiting.title')} layout="fill">
      <List
        query={useRead(waitingRoutes.list, {})}
        empty={{ icon: 'done-all', title: t('waiting.empty'), hint: t('waiting.emptyHint') }}
        renderItem={({ text, params, link, at, hasDeadline }) => (
          <ListCard
            title={t(text, params)}
            details={[
              t(hasDeadline ? 'tasks.dueAt' : 'waiting.since', { time: formats.dateTime(at) }),
            ]}
            accessory={
              hasDeadline &&
              at < now && <Pill tone="solid" icon="alarm" label={t('issues.overdue')} />
            }
            onPress={() => router.push(link)}
          />
        )}
      />
    </Screen>
  );
}
