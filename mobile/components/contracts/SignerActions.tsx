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

interface StepDialogProps {
  contract: Contract;
  onClose(): void;
}

function AgreementDialog({ contract: { id, title, pdf }, onClose }: StepDialogProps) {
  const t = useText();
  const agreeToSign = useWrite(signingRoutes.agree);
  const footer = (
    <>
      <Text>{t('signing.agreement')}</Text>
      <Button
        kind="main"
        icon="check"
        label={t('signing.agree')}
        onPress={() => agreeToSign({ contractId: id })}
      />
    </>
  );
  return pdf && <PdfDialog title={title} attachment={pdf} footer={footer} onClose={onClose} />;
}

function getSigningStep({ state }: Signer) {
  if (state === 'invited')
    return { icon: 'menu-book', text: 'signing.read', StepDialog: AgreementDialog } as const;
  if (state === 'verified')
    return { icon: 'draw', text: 'signing.sign', StepDialog: SignatureDialog } as const;
  return {
    icon: 'badge',
    text: state === 'needs_vouch' ? 'common.retry' : 'signing.verify',
    StepDialog: IdentityDialog,
  } as const;
}

/** Agreeing leaves the dialog open, so the signer's new state leads on to the identity check. */
function NextStepButton({ contract, signer }: { contract: Contract; signer: Signer }) {
  const t = useText();
  const dialog = useDialog();
  const { icon, text, StepDialog } = getSigningStep(signer);
  return (
    <>
      <Button
        kind={signer.state === 'needs_vouch' ? 'outlined' : 'main'}
        icon={icon}
        label={t(text)}
        onPress={dialog.open}
      />
      {dialog.isOpen && <StepDialog contract={contract} onClose={dialog.close} />}
    </>
  );
}

/** The reader's next step: read and agree, verify identity, or sign. */
export function SigningStepButton({ contract }: { contract: Contract }) {
  const t = useText();
  const signer = useOwnPendingSigner(contract);
  if (!signer) return null;
  if (signer.isLocked) return <StatusRow isError icon="lock" text={t('signing.locked')} />;
  return (
    <>
      {signer.state === 'needs_vouch' && (
        <StatusRow icon="how-to-reg" text={t('signing.vouchPending')} />
      )}
      <NextStepButton contract={contract} signer={signer} />
    </>
  );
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
