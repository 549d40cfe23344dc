import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/hooks/useText';
import { outbox, useOutboxItems } from '@/lib/services/outbox/queue';
import { OutboxItemCard } from './OutboxItemCard';

const retrySending = async () => outbox().wake();

export function SyncScreen() {
  const t = useText();
  const items = useOutboxItems();
  return (
    <Screen
      title={t('sync.title')}
      layout="fill"
      footer={
        items.length > 0 && (
          <Button kind="main" icon="sync" label={t('sync.sendNow')} onPress={retrySending} />
        )
      }
    >
      <List
        query={{ data: items, error: null, refetch: retrySending }}
        header={items.length > 0 && <Text colour="muted">{t('sync.explanation')}</Text>}
        empty={{ icon: 'cloud-done', title: t('sync.empty'), hint: t('sync.emptyHint') }}
        renderItem={(item) => <OutboxItemCard item={item} />}
      />
    </Screen>
  );
}
