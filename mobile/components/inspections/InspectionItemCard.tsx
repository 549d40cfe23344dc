import type { FullInspection } from '@watchround/core/routes/inspections';
import type { InspectionAnswer, InspectionItem } from '@watchround/core/rules/inspection';
import { router } from 'expo-router';
import { AttachmentList } from '@/components/media/AttachmentList';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { StatePill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { StateLook } from '@/constants/states';
import { useText } from '@/lib/hooks/useText';

const resultStyles: Record<InspectionAnswer['result'], StateLook> = {
  pass: { text: 'inspections.result.pass', icon: 'check', tone: 'quiet' },
  fail: { text: 'inspections.result.fail', icon: 'close', tone: 'solid' },
  not_applicable: { text: 'inspections.result.not_applicable', icon: 'remove', tone: 'quiet' },
};

interface Props {
  item: InspectionItem & Partial<FullInspection['items'][number]>;
}

export function InspectionItemCard({
  item: { title, weight, isCritical, result, finding, media = [], issueId },
}: Props) {
  const t = useText();
  return (
    <ListCard
      title={title}
      details={[t('inspections.weight', { weight }), isCritical && t('inspections.critical')]}
      accessory={result && <StatePill state={resultStyles[result]} />}
    >
      {!!finding && <Text selectable>{finding}</Text>}
      <AttachmentList attachments={media} />
      {!!issueId && (
        <Button
          icon="forum"
          label={t('inspections.openIssue')}
          onPress={() => router.push(`/issues/${issueId}`)}
        />
      )}
    </ListCard>
  );
}
