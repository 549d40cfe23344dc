import { auditRoutes } from '@watchround/core/routes/audit';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { useFormats } from '@/lib/hooks/useFormats';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

export function AuditScreen() {
  const t = useText();
  const formats = useFormats();
  return (
    <Screen title={t('audit.title')} layout="fill">
      <List
        query={usePages(auditRoutes.list, {})}
        empty={{ icon: 'policy', title: t('audit.empty'), hint: t('audit.emptyHint') }}
        renderItem={(entry) => (
          <ListCard
            title={t(entry.text, entry.params)}
            details={[entry.actorName, formats.fullDateTime(entry.at)]}
          />
        )}
      />
    </Screen>
  );
}
