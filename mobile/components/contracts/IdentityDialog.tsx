import type { Contract } from '@watchround/core/routes/contracts';
import { signingRoutes } from '@watchround/core/routes/signing';
import { SelfieDialog } from '@/components/device/SelfieDialog';
import { Field } from '@/components/forms/Field';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { StatusRow } from '@/components/ui/StatusRow';
import { useDialog } from '@/lib/hooks/useDialog';
import { useMe } from '@/lib/hooks/useMe';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { discardFile } from '@/lib/services/files';
import { uploadFile } from '@/lib/services/uploads';

function SelfieInput({
  hasSelfie,
  onUpload,
}: {
  hasSelfie: boolean;
  onUpload(selfieId: string): void;
}) {
  const t = useText();
  const camera = useDialog();

  async function uploadSelfie(id: string): Promise<void> {
    await uploadFile({ id, kind: 'photo' }).finally(() => discardFile(id));
    onUpload(id);
  }

  return (
    <>
      {hasSelfie && <StatusRow icon="check" text={t('signing.selfieTaken')} />}
      <Button
        icon="photo-camera"
        label={t(hasSelfie ? 'signing.retakeSelfie' : 'signing.takeSelfie')}
        onPress={camera.open}
      />
      {camera.isOpen && (
        <SelfieDialog title={t('faces.check')} onCapture={uploadSelfie} onClose={camera.close} />
      )}
    </>
  );
}

export function IdentityDialog({
  contract: { id: contractId },
  onClose,
}: {
  contract: Contract;
  onClose(): void;
}) {
  const t = useText();
  const { faceConsent } = useMe();
  const verifyIdentity = useWrite(signingRoutes.verifyIdentity);
  const form = useSchemaForm(signingRoutes.verifyIdentity.input, {
    contractId,
    idNumber: '',
    selfieId: null,
  });
  return (
    <FormDialog
      title={t('signing.verify')}
      form={form}
      submitLabel={t('signing.verifySubmit')}
      onSubmit={verifyIdentity}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="idNumber"
        label={t('signing.idNumberQuestion')}
        hint={t('signing.idNumberHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {faceConsent ? (
        <Field
          control={form.control}
          name="selfieId"
          label={t('signing.selfie')}
          hint={t('signing.selfieHint')}
        >
          {({ value, onChange }) => <SelfieInput hasSelfie={!!value} onUpload={onChange} />}
        </Field>
      ) : (
        <StatusRow icon="no-photography" text={t('signing.noFaceConsent')} />
      )}
    </FormDialog>
  );
}
