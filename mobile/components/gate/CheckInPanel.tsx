import { visitorDetails, visitorRoutes, type FaceMatch } from '@watchround/core/routes/visitors';
import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SelfieDialog } from '@/components/device/SelfieDialog';
import { CheckboxField } from '@/components/forms/ChoiceField';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { PhotoTile } from '@/components/media/PhotoTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ActionBar, ScrollPage } from '@/components/ui/Screen';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFileUri } from '@/lib/hooks/useFileUri';
import { submitForm, useDraftForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { discardFile } from '@/lib/services/files';
import { uploadFile } from '@/lib/services/uploads';
import { newId } from '@/lib/utils/ids';
import { FaceMatchOffer } from './FaceMatchOffer';

/** The photo is uploaded at capture. Its local copy is kept for the thumbnail. */
function VisitorPhotoInput({
  photoId,
  onChange,
}: {
  photoId: string | null | undefined;
  onChange(photoId: string | null): void;
}) {
  const t = useText();
  const dialog = useDialog();

  async function uploadPhoto(id: string): Promise<void> {
    await uploadFile({ id, kind: 'photo' });
    onChange(id);
  }

  return (
    <>
      {photoId ? (
        <CapturedPhoto
          photoId={photoId}
          onRemove={() => discardFile(photoId).then(() => onChange(null))}
        />
      ) : (
        <Button icon="add-a-photo" label={t('gate.photo')} onPress={dialog.open} />
      )}
      {dialog.isOpen && (
        <SelfieDialog
          title={t('gate.photo')}
          facing="back"
          onCapture={uploadPhoto}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

function CapturedPhoto({ photoId, onRemove }: { photoId: string; onRemove(): unknown }) {
  return <PhotoTile uri={useFileUri(photoId)} onRemove={onRemove} />;
}

export function CheckInPanel({ postId, header }: { postId: string; header: ReactNode }) {
  const t = useText();
  const checkInVisitor = useWrite(visitorRoutes.checkIn, 'gate.checkInDone');
  const { form, clearDraft } = useDraftForm('visitor', visitorDetails, {
    name: '',
    idLast4: '',
    host: '',
    purpose: '',
    photoId: null,
    hasFaceConsent: false,
  });
  const { control } = form;
  const [photoId, hasFaceConsent] = useWatch({ control, name: ['photoId', 'hasFaceConsent'] });
  const unconfirmedVisit = useRef<{ id: string; idLast4: string } | null>(null);

  /** A retry reuses its id. The next visitor must not, or the server would ignore them as a repeat. */
  function getVisitId(idLast4: string): string {
    if (unconfirmedVisit.current?.idLast4 !== idLast4)
      unconfirmedVisit.current = { id: newId(), idLast4 };
    return unconfirmedVisit.current.id;
  }

  function fillForm(details: FaceMatch['details']): void {
    for (const [name, value] of Object.entries(details))
      form.setValue(name as keyof typeof details, value, { shouldValidate: true });
  }

  const submitVisitor = () =>
    submitForm(form, async (details) => {
      await checkInVisitor({ ...details, id: getVisitId(details.idLast4), postId });
      unconfirmedVisit.current = null;
      await clearDraft();
      if (details.photoId) await discardFile(details.photoId);
    });

  return (
    <>
      <ScrollPage>
        {header}
        <Card title={t('gate.register')}>
          <VisitorPhotoInput photoId={photoId} onChange={(id) => form.setValue('photoId', id)} />
          <CheckboxField
            control={control}
            name="hasFaceConsent"
            label={t('gate.consent')}
            hint={t('gate.consentHint')}
          />
          {hasFaceConsent && !!photoId && (
            <FaceMatchOffer
              key={postId + photoId}
              postId={postId}
              photoId={photoId}
              onAccept={fillForm}
            />
          )}
          <TextField
            control={control}
            name="name"
            label={t('gate.name')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <TextField
            control={control}
            name="idLast4"
            label={t('gate.idLast4')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <TextField control={control} name="host" label={t('gate.hostQuestion')} />
          <TextField control={control} name="purpose" label={t('gate.purposeQuestion')} />
        </Card>
      </ScrollPage>
      <ActionBar>
        <FormError form={form} includeFields />
        <Button kind="main" icon="login" label={t('gate.checkIn')} onPress={submitVisitor} />
      </ActionBar>
    </>
  );
}
