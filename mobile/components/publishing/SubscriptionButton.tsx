import { tenderRoutes } from '@watchround/core/routes/tenders';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { keywordsForm } from '@/lib/schemas/keywordsForm';

function SubscriptionDialog({ keywords, onClose }: { keywords: string; onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(keywordsForm, { keywords });
  const setSubscription = useWrite(tenderRoutes.setSubscription, 'common.saved');
  return (
    <FormDialog
      title={t('tenders.subscribe')}
      form={form}
      onSubmit={setSubscription}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="keywords"
        label={t('tenders.keywordsQuestion')}
        hint={t('tenders.keywordsHint')}
        autoCapitalize="none"
        autoFocus
        multiline
      />
    </FormDialog>
  );
}

export function SubscriptionButton() {
  const t = useText();
  const dialog = useDialog();
  const keywords = useRead(tenderRoutes.getSubscription, {}).data?.keywords.join(', ');
  return (
    <>
      <Button
        icon={keywords ? 'notifications-active' : 'notification-add'}
        label={keywords ? t('tenders.subscribedTo', { keywords }) : t('tenders.subscribe')}
        disabled={keywords === undefined}
        onPress={dialog.open}
      />
      {dialog.isOpen && <SubscriptionDialog keywords={keywords ?? ''} onClose={dialog.close} />}
    </>
  );
}
