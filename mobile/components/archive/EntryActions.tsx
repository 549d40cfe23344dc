import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Layout';
import { useCloseDetail } from '@/components/ui/useCloseDetail';
import { useText } from '@/lib/hooks/useText';

interface Props {
  name: string;
  onEdit(): void;
  onRemove(): Promise<unknown>;
}

export function EntryActions({ name, onEdit, onRemove }: Props) {
  const t = useText();
  const closeDetail = useCloseDetail();

  return (
    <Row wrap>
      <ConfirmButton
        grow
        icon="delete"
        label={t('common.remove')}
        question={{
          title: t('common.removeNamed', { name }),
          text: t('archive.deleteText', { name }),
        }}
        onConfirm={() => onRemove().then(closeDetail)}
      />
      <Button grow kind="filled" icon="edit" label={t('common.edit')} onPress={onEdit} />
    </Row>
  );
}
