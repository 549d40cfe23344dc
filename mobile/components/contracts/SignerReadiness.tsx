import type { Signer } from '@watchround/core/routes/contracts';
import { FacePhotosCard } from '@/components/people/FacePhotosCard';
import { IdNumberDialog } from '@/components/people/IdNumberDialog';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { StatusRow } from '@/components/ui/StatusRow';
import { useDialog } from '@/lib/hooks/useDialog';
import { useText } from '@/lib/hooks/useText';

export function IdNumberButton({
  signer: { memberId, name },
  label,
}: {
  signer: Signer;
  label: string;
}) {
  const dialog = useDialog();
  return (
    <>
      <Button icon="badge" label={label} onPress={dialog.open} />
      {dialog.isOpen && <IdNumberDialog member={{ id: memberId, name }} onClose={dialog.close} />}
    </>
  );
}

/** Shows an admin what the signer's identity check lacks, and lets them add it. */
export function SignerReadiness({ signer }: { signer: Signer }) {
  const t = useText();
  const photoDialog = useDialog();
  if (!signer.readiness) return null;
  const { hasAccount, hasIdNumber, hasFacePhoto, faceConsent } = signer.readiness;
  return (
    <>
      {!hasAccount && <StatusRow icon="person-add" text={t('contracts.noAccount')} />}
      {!hasIdNumber && (
        <>
          <StatusRow icon="warning" text={t('contracts.noIdNumber')} />
          <IdNumberButton signer={signer} label={t('contracts.addIdNumber')} />
        </>
      )}
      {!faceConsent && <StatusRow icon="no-photography" text={t('contracts.noFaceConsent')} />}
      {faceConsent && !hasFacePhoto && (
        <>
          <StatusRow icon="face" text={t('contracts.noFacePhoto')} />
          <Button
            icon="add-a-photo"
            label={t('contracts.addFacePhoto')}
            onPress={photoDialog.open}
          />
        </>
      )}
      {photoDialog.isOpen && (
        <Dialog
          title={signer.name}
          onClose={photoDialog.close}
          buttons={
            <Button grow kind="filled" label={t('common.done')} onPress={photoDialog.close} />
          }
        >
          <FacePhotosCard member={{ id: signer.memberId, name: signer.name, faceConsent }} />
        </Dialog>
      )}
    </>
  );
}
