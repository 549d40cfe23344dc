import { overseers } from '@watchround/core/roles';
import {
  categoryDetails,
  incidentCategoryRoutes,
  type CategoryRecord,
} from '@watchround/core/routes/incidentCategories';
import { getCategoryLabel, isSystemCategory } from '@watchround/core/rules/incident';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { RoleGate } from '@/components/shell/RoleGate';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

/** Renames `category`, or adds a category if it is absent. */
function CategoryDialog({ category, onClose }: { category?: CategoryRecord; onClose(): void }) {
  const t = useText();
  const name = category ? getCategoryLabel(t, category) : '';
  const form = useSchemaForm(categoryDetails, { name });
  const createCategory = useWrite(incidentCategoryRoutes.create, 'common.saved');
  const renameCategory = useWrite(incidentCategoryRoutes.rename, 'common.saved');
  return (
    <FormDialog
      title={category ? t('incidents.renameCategory', { name }) : t('incidents.addCategory')}
      form={form}
      onSubmit={(values) =>
        category
          ? renameCategory({ ...values, incidentCategoryId: category.id })
          : createCategory(values)
      }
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

function CategoryRow({ category }: { category: CategoryRecord }) {
  const t = useText();
  const dialog = useDialog();
  const setRetired = useWrite(incidentCategoryRoutes.setRetired);
  const name = getCategoryLabel(t, category);
  return (
    <Row>
      <Column grow>
        <CheckboxRow
          label={name}
          isChecked={!category.isRetired}
          onChange={(isChecked) =>
            setRetired({ incidentCategoryId: category.id, isRetired: !isChecked })
          }
        />
      </Column>
      <IconButton
        icon="edit"
        label={t('incidents.renameCategory', { name })}
        onPress={dialog.open}
      />
      {dialog.isOpen && <CategoryDialog category={category} onClose={dialog.close} />}
    </Row>
  );
}

export function IncidentCategoriesScreen() {
  const t = useText();
  const dialog = useDialog();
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
                  <CategoryRow key={category.id} category={category} />
                ))}
            </Card>
          )}
        </QueryView>
        {dialog.isOpen && <CategoryDialog onClose={dialog.close} />}
      </Screen>
    </RoleGate>
  );
}
