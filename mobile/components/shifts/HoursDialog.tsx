import { getMonth } from '@watchround/core/calendar';
import { rosterRoutes } from '@watchround/core/routes/roster';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormDialog } from '@/components/forms/FormDialog';
import { useToday } from '@/lib/hooks/useNow';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';

export function HoursDialog({ onClose }: { onClose(): void }) {
  const t = useText();
  const today = useToday();
  const form = useSchemaForm(rosterRoutes.exportHours.input, { from: getMonth(today), to: today });
  return (
    <FormDialog
      title={t('roster.hours')}
      form={form}
      submitLabel={t('common.download')}
      onSubmit={(period) =>
        saveDownload(
          rosterRoutes.exportHours,
          period,
          `${t('roster.hours')} ${period.from} ${period.to}`,
        )
      }
      onClose={onClose}
    >
      <DateTimeField control={form.control} name="from" mode="date" label={t('common.from')} />
      <DateTimeField control={form.control} name="to" mode="date" label={t('common.to')} />
    </FormDialog>
  );
}
