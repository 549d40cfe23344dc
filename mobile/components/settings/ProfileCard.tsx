import { authRoutes } from '@watchround/core/routes/auth';
import { memberRoutes } from '@watchround/core/routes/members';
import { ContactVerificationForm } from '@/components/auth/ContactVerificationForm';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { useDialog } from '@/lib/hooks/useDialog';
import { useMe } from '@/lib/hooks/useMe';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function NameDialog({ onClose }: { onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(memberRoutes.updateMe.input, useMe());
  return (
    <FormDialog
      title={t('settings.changeName')}
      form={form}
      onSubmit={useWrite(memberRoutes.updateMe, 'common.saved')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('settings.yourName')}
        autoComplete="name"
        autoFocus
      />
    </FormDialog>
  );
}

function ContactDialog({ onClose }: { onClose(): void }) {
  const t = useText();
  const changeContact = useWrite(authRoutes.changeContact, 'common.saved');
  return (
    <Dialog
      title={t('settings.changeContact')}
      onClose={onClose}
      buttons={<Button grow label={t('common.cancel')} onPress={onClose} />}
    >
      <ContactVerificationForm
        submitLabel={t('common.save')}
        onSubmit={(credentials) => changeContact(credentials).then(onClose)}
      />
    </Dialog>
  );
}

export function ProfileCard() {
  const t = useText();
  const me = useMe();
  const nameDialog = useDialog();
  const contactDialog = useDialog();
  return (
    <Card
      title={me.name}
      accessory={
        <IconButton icon="edit" label={t('settings.changeName')} onPress={nameDialog.open} />
      }
    >
      <DetailRow label={t('company.title')} value={me.company.name} />
      <DetailRow label={t('people.role')} value={t(`people.role.${me.role}`)} />
      <DetailRow label={t('people.phone')} value={me.phone} />
      <DetailRow label={t('people.email')} value={me.email} />
      <Button label={t('settings.changeContact')} onPress={contactDialog.open} />
      {nameDialog.isOpen && <NameDialog onClose={nameDialog.close} />}
      {contactDialog.isOpen && <ContactDialog onClose={contactDialog.close} />}
    </Card>
  );
}
