import { overseers } from '@watchround/core/roles';
import {
  categoryDetails,
  incidentCategoryRoutes,
} from '@watchround/core/routes/incidentCategories';
import { getCategoryLabel, isSystemCategory } from '@watchround/core/rules/incident';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { RoleGate } from '@/components/shell/RoleGate';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function CategoryDialog({ onClose }: { onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(categoryDetails, { name: '' });
  const createCategory = useWrite(incidentCategoryRoutes.create, 'common.saved');
  return (
    <FormDialog
      title={t('incidents.addCategory')}
      form={form}
      onSubmit={createCategory}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('incidents.categoryNameQuestion')}
        autoFocus
      />
    </FormDialog>
  );
}

export function IncidentCategoriesScreen() {
  const t = useText();
  const dialog = useDialog();
  const setRetired = useWrite(incidentCategoryRoutes.setRetired);
  return (
    <RoleGate roles={overseers}>
      <Screen
        title={t('incidents.categories')}
        footer={
          <Button kind="main" icon="add" label={t('incidents.addCategory')} onPress={dialog.open} />
        }
      >
        <QueryView query={useRead(incidentCategoryRoutes.list, {})}>
          {(categories) => (
            <Card>
              <Caption>{t('incidents.categoriesHint')}</Caption>
              {categories
                .filter((category) => !isSystemCategory(category))
                .map((category) => (
                  <CheckboxRow
                    key={category.id}
                    label={getCategoryLabel(t, category)}
                    isChecked={!category.isRetired}
                    onChange={(isChecked) =>
                      setRetired({ incidentCategoryId: category.id, isRetired: !isChecked })
                    }
                  />
                ))}
            </Card>
          )}
        </QueryView>
        {dialog.isOpen && <CategoryDialog onClose={dialog.close} />}
      </Screen>
    </RoleGate>
  );
}
