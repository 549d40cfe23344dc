import { inboxRoutes } from '@watchround/core/routes/inbox';
import { router } from 'expo-router';
import { HeaderButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useFormats } from '@/lib/hooks/useFormats';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function InboxScreen() {
  const t = useText();
  const formats = useFormats();
  const markRead = useWrite(inboxRoutes.markRead);
  return (
    <Screen
      title={t('inbox.title')}
      layout="fill"
      actions={
        <HeaderButton icon="done-all" label={t('inbox.markAllRead')} onPress={() => markRead({})} />
      }
    >
      <List
        recyclesRows={false}
        query={usePages(inboxRoutes.list, {})}
        empty={{ icon: 'notifications-none', title: t('inbox.empty'), hint: t('inbox.emptyHint') }}
        renderItem={(notice) => (
          <ListCard
            title={t(notice.text, notice.params)}
            details={[formats.dateTime(notice.createdAt)]}
            accessory={!notice.readAt && <Pill tone="solid" label={t('inbox.new')} />}
            onPress={() => router.navigate(notice.link)}
          />
        )}
      />
    </Screen>
  );
}
