import type { TextKey } from '@watchround/core/translate';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import type { OutboxItem } from '@/lib/services/outbox/item';
import { outbox, useOutboxItems } from '@/lib/services/outbox/queue';
import { useUploadProgress } from '@/lib/services/uploads';

export function OutboxItemCard({ item }: { item: OutboxItem }) {
  const t = useText();
  const formats = useFormats();
  const progress = useUploadProgress((progressById) => progressById[item.id]);
  const summary = { title: t(item.label), details: [item.detail, formats.dateTime(item.queuedAt)] };

  if (!item.refusal)
    return (
      <ListCard
        {...summary}
        accessory={
          <Pill
            icon="sync"
            label={progress === undefined ? t('sync.waiting') : `${Math.round(100 * progress)}%`}
          />
        }
      />
    );
  return (
    <ListCard
      {...summary}
      accessory={<Pill tone="danger" icon="error" label={t('sync.refused')} />}
    >
      <Text colour="danger">{item.refusal}</Text>
      <Row>
        <ConfirmButton
          grow
          label={t('common.discard')}
          question={{ title: t('sync.discardTitle'), text: t('sync.discardText') }}
          onConfirm={() => outbox().discard(item.id)}
        />
        <Button
          grow
          kind="filled"
          label={t('common.retry')}
          onPress={() => outbox().retry(item.id)}
        />
      </Row>
    </ListCard>
  );
}

/** The queued items with one of `labels`, for a list that will show them once they are sent. */
export function PendingItems({ labels }: { labels: TextKey[] }) {
  return useOutboxItems()
    .filter((item) => labels.includes(item.label))
    .map((item) => <OutboxItemCard key={item.id} item={item} />);
}
