import { waitingRoutes } from '@watchround/core/routes/waiting';
import { MINUTE } from '@watchround/core/time';
import { router } from 'expo-router';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { groupsOf } from '@/constants/sections';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

export function WaitingScreen() {
  const t = useText();
  const formats = useFormats();
  const now = useNow(MINUTE);
  const sections = groupsOf(useMe().role).flatMap((group) => group.sections);
  const findIcon = (link: string) =>
    sections.find(({ name }) => name === link.split(/[/?]/)[1])?.icon;
  return (
    <Screen title={t('waiting.title')} layout="fill">
      <List
        query={useRead(waitingRoutes.list, {})}
        empty={{ icon: 'done-all', title: t('waiting.empty'), hint: t('waiting.emptyHint') }}
        renderItem={({ text, params, link, at, hasDeadline }) => (
          <ListCard
            icon={findIcon(link)}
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
