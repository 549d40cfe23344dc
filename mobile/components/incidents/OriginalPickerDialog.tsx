import { incidentRoutes, type Incident } from '@watchround/core/routes/incidents';
import { getIncidentTitle } from '@watchround/core/rules/incident';
import { useState } from 'react';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { List } from '@/components/ui/List';
import { SearchInput } from '@/components/ui/SearchInput';
import { useAction } from '@/lib/hooks/useAction';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ask } from '@/lib/stores/questionStore';
import { IncidentCard } from './IncidentCard';

export function OriginalPickerDialog({
  incidentId,
  onClose,
}: {
  incidentId: string;
  onClose(): void;
}) {
  const t = useText();
  const [search, setSearch] = useState('');
  const query = usePages(incidentRoutes.list, { search });
  const candidates = query.data?.filter(({ id, originalId }) => id !== incidentId && !originalId);
  const linkDuplicate = useWrite(incidentRoutes.linkDuplicate, 'common.saved');
  const { runAction: confirmLink } = useAction(async (original: Incident) => {
    const title = t('incidents.linkDuplicate');
    const text = t('incidents.linkDuplicateText', { title: getIncidentTitle(t, original) });
    if (!(await ask({ title, text, yes: title }))) return;
    await linkDuplicate({ incidentId, originalId: original.id });
    onClose();
  });
  return (
    <FullScreenDialog title={t('incidents.originalQuestion')} onClose={onClose}>
      <List
        query={{ ...query, data: candidates }}
        header={<SearchInput label={t('incidents.search')} onSearch={setSearch} />}
        empty={{ icon: 'search-off', title: t('incidents.empty') }}
        renderItem={(original) => (
          <IncidentCard incident={original} onPress={() => confirmLink(original)} />
        )}
      />
    </FullScreenDialog>
  );
}
