import { companyDocumentRoutes } from '@watchround/core/routes/companyDocuments';
import { FileCard } from '@/components/media/FileCard';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { DocumentDialog } from './DocumentDialog';
import { EntryActions } from './EntryActions';

export function DocumentScreen({ documentId }: { documentId: string }) {
  const t = useText();
  const formats = useFormats();
  const editDialog = useDialog();
  const removeDocument = useWrite(companyDocumentRoutes.remove);
  return (
    <Screen title={t('companyDocuments.document')}>
      <QueryView query={useRead(companyDocumentRoutes.get, { documentId })}>
        {(document) => (
          <>
            <Card title={document.title}>
              <DetailRow
                label={t('companyDocuments.addedOn')}
                value={formats.date(document.createdAt)}
              />
              <DetailRow label={t('companyDocuments.notes')} value={document.notes} />
            </Card>
            {document.file && <FileCard file={document.file} fileName={document.fileName} />}
            <EntryActions
              name={document.title}
              onEdit={editDialog.open}
              onRemove={() => removeDocument({ documentId })}
            />
            {editDialog.isOpen && <DocumentDialog document={document} onClose={editDialog.close} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
