import { transientRoutes } from '@watchround/core/routes/transients';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { Pill } from '@/components/ui/Pill';
import { SearchInput } from '@/components/ui/SearchInput';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFormats } from '@/lib/hooks/useFormats';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { TransientDialog } from './TransientDialog';
import { TransientScreen } from './TransientScreen';

export function TransientsScreen() {
  const t = useText();
  const formats = useFormats();
  const dialog = useDialog();
  const [search, setSearch] = useState('');
  return (
    <>
      <ListDetailScreen
        title={t('transients.title')}
        basePath="/transients"
        query={usePages(transientRoutes.list, { search })}
        header={<SearchInput label={t('transients.search')} onSearch={setSearch} />}
        empty={{ icon: 'luggage', title: t('transients.empty'), hint: t('transients.emptyHint') }}
        renderItem={(entry, selection) => (
          <ListCard
            title={entry.name}
            details={[entry.address, formats.date(entry.createdAt)]}
            accessory={<Pill icon="badge" label={entry.idLast4} />}
            {...selection}
          />
        )}
        renderDetail={(id) => <TransientScreen transientId={id} />}
        footer={
          <Button kind="main" icon="person-add" label={t('transients.add')} onPress={dialog.open} />
        }
      />
      {dialog.isOpen && <TransientDialog onClose={dialog.close} />}
    </>
  );
}
