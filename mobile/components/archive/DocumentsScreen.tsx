import { companyDocumentRoutes } from '@watchround/core/routes/companyDocuments';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { SearchInput } from '@/components/ui/SearchInput';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFormats } from '@/lib/hooks/useFormats';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { DocumentDialog } from './DocumentDialog';
import { DocumentScreen } from './DocumentScreen';

export function DocumentsScreen() {
  const t = useText();
  const formats = useFormats();
  const dialog = useDialog();
  const [search, setSearch] = useState('');
  return (
    <>
      <ListDetailScreen
        title={t('companyDocuments.title')}
        basePath="/documents"
        query={usePages(companyDocumentRoutes.list, { search })}
        header={<SearchInput label={t('companyDocuments.search')} onSearch={setSearch} />}
        empty={{
          icon: 'folder',
          title: t('companyDocuments.empty'),
          hint: t('companyDocuments.emptyHint'),
        }}
        renderItem={(document, selection) => (
          <ListCard
            icon="description"
            title={document.title}
            details={[formats.date(document.createdAt), document.fileName]}
            {...selection}
          />
        )}
        renderDetail={(id) => <DocumentScreen documentId={id} />}
        footer={
          <Button
            kind="main"
            icon="note-add"
            label={t('companyDocuments.add')}
            onPress={dialog.open}
          />
        }
      />
      {dialog.isOpen && <DocumentDialog onClose={dialog.close} />}
    </>
  );
}
