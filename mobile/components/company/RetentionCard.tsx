import { retentionRoutes } from '@watchround/core/routes/retention';
import { FormDialog } from '@/components/forms/FormDialog';
import { NumberField } from '@/components/forms/TextField';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function RetentionDialog({
  trackRetentionDays,
  onClose,
}: {
  trackRetentionDays: number;
  onClose(): void;
}) {
  const t = useText();
  const form = useSchemaForm(retentionRoutes.update.input, { trackRetentionDays });
  return (
    <FormDialog
      title={t('company.retention')}
      form={form}
      onSubmit={useWrite(retentionRoutes.update, 'common.saved')}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="trackRetentionDays"
        label={t('company.retentionDays')}
        hint={t('company.retentionHint')}
      />
    </FormDialog>
  );
}

export function RetentionCard() {
  const t = useText();
  const dialog = useDialog();
  return (
    <QueryView query={useRead(retentionRoutes.get, {})}>
      {(settings) => (
        <Card>
          <DetailRow
            label={t('company.retention')}
            value={t('common.days', { days: settings.trackRetentionDays })}
            onPress={dialog.open}
          />
          {dialog.isOpen && <RetentionDialog {...settings} onClose={dialog.close} />}
        </Card>
      )}
    </QueryView>
  );
}
