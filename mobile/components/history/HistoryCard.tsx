import type { HistoryEntry } from '@watchround/core/history';
import { between, MINUTE } from '@watchround/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AttachmentList } from '@/components/media/AttachmentList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

function EntryContent({ entry: { note, media, link } }: { entry: HistoryEntry }) {
  const t = useText();
  return (
    <Column gap="tight">
      {!!note && <Text selectable>{note}</Text>}
      <AttachmentList attachments={media} />
      {!!link && (
        <Row>
          <Button
            kind="plain"
            icon="link"
            label={t('common.openLinked')}
            onPress={() => router.push(link)}
          />
        </Row>
      )}
    </Column>
  );
}

export function HistoryCard({
  entries,
  title,
  children,
}: {
  entries: HistoryEntry[];
  title?: string;
  children?: ReactNode;
}) {
  const t = useText();
  const formats = useFormats();

  function toStep(entry: HistoryEntry, index: number): TimelineStep {
    const wasDelayed = between(entry.at, entry.receivedAt) > MINUTE;
    const details = [
      entry.actorName,
      formats.dateTime(entry.at),
      wasDelayed && `${t('common.received')} ${formats.dateTime(entry.receivedAt)}`,
    ];
    return {
      id: entry.id,
      title: t(entry.text, entry.params),
      detail: details.filter(Boolean).join(' · '),
      isCurrent: index === entries.length - 1,
      content: <EntryContent entry={entry} />,
    };
  }

  return (
    <Card title={title ?? t('common.history')}>
      <Timeline steps={entries.map(toStep)} />
      {children}
    </Card>
  );
}
