import { router } from 'expo-router';
import { useContext } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { DetailPaneContext } from '@/components/ui/Screen';
import { useText } from '@/lib/hooks/useText';
import { ask } from '@/lib/stores/questionStore';
import { goBack } from '@/lib/utils/navigation';

interface Props {
  name: string;
  onEdit(): void;
  onRemove(): Promise<unknown>;
}

export function EntryActions({ name, onEdit, onRemove }: Props) {
  const t = useText();
  const isPane = useContext(DetailPaneContext);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await ask({
      title: t('common.removeNamed', { name }),
      text: t('archive.deleteText', { name }),
      yes: t('common.remove'),
    });
    if (!isConfirmed) return;
    await onRemove();
    if (isPane) router.setParams({ selected: undefined });
    else goBack();
  }

  return (
    <Row wrap>
      <Button grow icon="delete" label={t('common.remove')} onPress={confirmRemoval} />
      <Button grow kind="filled" icon="edit" label={t('common.edit')} onPress={onEdit} />
    </Row>
  );
}
