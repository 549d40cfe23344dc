import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { StatusRow } from '@/components/ui/StatusRow';
import { useDialog } from '@/lib/hooks/useDialog';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { serverAddressForm } from '@/lib/schemas/serverAddressForm';
import { isServerUrlEditable } from '@/lib/services/serverUrl';
import { saveSession } from '@/lib/stores/sessionStore';

function ServerAddressDialog({ serverUrl, onClose }: { serverUrl: string; onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(serverAddressForm, { serverUrl });
  return (
    <FormDialog title={t('auth.changeServer')} form={form} onSubmit={saveSession} onClose={onClose}>
      <TextField
        control={form.control}
        name="serverUrl"
        label={t('auth.server')}
        hint={t('auth.serverHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormDialog>
  );
}

export function ServerAddressRow({ serverUrl }: { serverUrl: string }) {
  const t = useText();
  const dialog = useDialog();
  return (
    <StatusRow icon="dns" text={serverUrl.replace('https://', '') || t('auth.noServer')}>
      {isServerUrlEditable && (
        <IconButton icon="edit" label={t('auth.changeServer')} onPress={dialog.open} />
      )}
      {dialog.isOpen && <ServerAddressDialog serverUrl={serverUrl} onClose={dialog.close} />}
    </StatusRow>
  );
}
