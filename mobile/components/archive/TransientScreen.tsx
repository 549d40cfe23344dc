import { transientRoutes } from '@watchround/core/routes/transients';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { EntryActions } from './EntryActions';
import { TransientDialog } from './TransientDialog';

export function TransientScreen({ transientId }: { transientId: string }) {
  const t = useText();
  const formats = useFormats();
  const editDialog = useDialog();
  const removeEntry = useWrite(transientRoutes.remove);
  return (
    <Screen title={t('transients.entry')}>
      <QueryView query={useRead(transientRoutes.get, { transientId })}>
        {(entry) => (
          <>
            <Card title={entry.name}>
              <DetailRow label={t('people.idLastFour')} value={entry.idLast4} />
              <DetailRow label={t('transients.address')} value={entry.address} />
              <DetailRow
                label={t('transients.registeredOn')}
                value={formats.date(entry.createdAt)}
              />
              <DetailRow label={t('transients.notes')} value={entry.notes} />
            </Card>
            <EntryActions
              name={entry.name}
              onEdit={editDialog.open}
              onRemove={() => removeEntry({ transientId })}
            />
            {editDialog.isOpen && <TransientDialog entry={entry} onClose={editDialog.close} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
