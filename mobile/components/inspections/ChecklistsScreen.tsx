import { checklistRoutes } from '@watchround/core/routes/checklists';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

export function ChecklistsScreen() {
  const t = useText();
  return (
    <Screen
      title={t('inspections.checklists')}
      layout="fill"
      footer={
        <Button
          kind="main"
          icon="add"
          label={t('inspections.newChecklist')}
          onPress={() => router.push('/inspections/checklists/new')}
        />
      }
    >
      <List
        query={useRead(checklistRoutes.list, {})}
        empty={{
          icon: 'checklist',
          title: t('inspections.checklistsEmpty'),
          hint: t('inspections.checklistsHint'),
        }}
        renderItem={({ id, name, items }) => (
          <ListCard
            title={name}
            details={[t('inspections.itemCount', { count: items.length })]}
            onPress={() => router.push(`/inspections/checklists/${id}`)}
          />
        )}
      />
    </Screen>
  );
}
