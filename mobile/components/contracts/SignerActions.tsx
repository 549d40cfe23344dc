import type { Contract, Signer } from '@watchround/core/routes/contracts';
import { signingRoutes } from '@watchround/core/routes/signing';
import { isPendingSigner } from '@watchround/core/rules/contract';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { PdfDialog } from '@/components/media/PdfDialog';
import { Button } from '@/components/ui/Button';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { useDialog } from '@/lib/hooks/useDialog';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { IdentityDialog } from './IdentityDialog';
import { SignatureDialog } from './SignatureDialog';

/** The reader's signer record, while it is their turn. */
function useOwnPendingSigner({ state, signers }: Contract): Signer | undefined {
  const me = useMe();
  return state === 'signing'
    ? signers.filter(isPendingSigner).find(({ memberId }) => memberId === me.id)
    : undefined;
}

function ReadButton({ contract: { id, title, pdf } }: { contract: Contract }) {
  const t = useText();
  const dialog = useDialog();
  const agreeToSign = useWrite(signingRoutes.agree);
  const footer = (
    <>
      <Text>{t('signing.agreement')}</Text>
      <Button
        kind="main"
        icon="check"
        label={t('signing.agree')}
        onPress={() => agreeToSign({ contractId: id }).then(dialog.close)}
      />
    </>
  );
  return (
    <>
      <Button kind="main" icon="menu-book" label={t('signing.read')} onPress={dialog.open} />
      {dialog.isOpen && pdf && (
        <PdfDialog title={title} attachment={pdf} footer={footer} onClose={dialog.close} />
      )}
    </>
  );
}

function VerifyButton({ contractId, needsVouch }: { contractId: string; needsVouch: boolean }) {
  const t = useText();
  const dialog = useDialog();
  return (
    <>
      {needsVouch && <StatusRow icon="how-to-reg" text={t('signing.vouchPending')} />}
      <Button
        kind={needsVouch ? 'outlined' : 'main'}
        icon="badge"
        label={t(needsVouch ? 'common.retry' : 'signing.verify')}
        onPress={dialog.open}
      />
      {dialog.isOpen && <IdentityDialog contractId={contractId} onClose={dialog.close} />}
    </>
  );
}

function SignButton({ contractId }: { contractId: string }) {
  const t = useText();
  const dialog = useDialog();
  return (
    <>
      <Button kind="main" icon="draw" label={t('signing.sign')} onPress={dialog.open} />
      {dialog.isOpen && <SignatureDialog contractId={contractId} onClose={dialog.close} />}
    </>
  );
}

/** The reader's next step: read and agree, verify identity, or sign. */
export function SigningStepButton({ contract }: { contract: Contract }) {
  const t = useText();
  const signer = useOwnPendingSigner(contract);
  if (!signer) return null;
  if (signer.isLocked) return <StatusRow isError icon="lock" text={t('signing.locked')} />;
  if (signer.state === 'invited') return <ReadButton contract={contract} />;
  if (signer.state === 'verified') return <SignButton contractId={contract.id} />;
  return <VerifyButton contractId={contract.id} needsVouch={signer.state === 'needs_vouch'} />;
}

export function DeclineButton({ contract }: { contract: Contract }) {
  const t = useText();
  const declineContract = useWrite(signingRoutes.decline, 'signing.state.declined');
  if (!useOwnPendingSigner(contract)) return null;
  return (
    <ReasonButton
      icon="close"
      label={t('signing.decline')}
      onSubmit={(reason) => declineContract({ contractId: contract.id, reason })}
    />
  );
}
