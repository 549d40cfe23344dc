import { admins } from '@watchround/core/roles';
import type { Contract, Signer } from '@watchround/core/routes/contracts';
import { faceRoutes } from '@watchround/core/routes/faces';
import type { Attachment } from '@watchround/core/routes/media';
import { signingRoutes } from '@watchround/core/routes/signing';
import { isPendingSigner } from '@watchround/core/rules/contract';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { PhotoTile } from '@/components/media/PhotoTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { StatusRow } from '@/components/ui/StatusRow';
import { Caption, Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { mediaUri } from '@/lib/services/downloads';
import { IdNumberButton, SignerReadiness } from './SignerReadiness';

const stateIcons: Record<Signer['state'], IconName> = {
  queued: 'hourglass-empty',
  invited: 'mail',
  agreed: 'badge',
  needs_vouch: 'how-to-reg',
  verified: 'draw',
  signed: 'check',
  declined: 'close',
  left: 'person-off',
};

interface Props {
  contract: Contract;
  signer: Signer;
}

function LabelledPhoto({ photo, label }: { photo: Attachment; label: string }) {
  return (
    <Column gap="tight" centered>
      <PhotoTile uri={mediaUri(photo)} />
      <Caption>{label}</Caption>
    </Column>
  );
}

/** Only admins may read the archive's photo. */
function PhotoComparison({ memberId, selfie }: { memberId: string; selfie: Attachment }) {
  const t = useText();
  const archivedFace = useRead(faceRoutes.list, useHasRole(admins) ? { memberId } : null).data?.[0];
  return (
    <Row>
      <LabelledPhoto photo={selfie} label={t('signing.newPhoto')} />
      {archivedFace && (
        <LabelledPhoto photo={archivedFace.photo} label={t('signing.archivePhoto')} />
      )}
    </Row>
  );
}

function VouchPanel({ contract, signer: { memberId, faceCheck } }: Props) {
  const t = useText();
  const vouchForSigner = useWrite(signingRoutes.vouch, 'common.saved');
  const submitDecision = (isConfirmed: boolean, reason: string) =>
    vouchForSigner({ contractId: contract.id, memberId, isConfirmed, reason });
  if (!faceCheck) return null;
  return (
    <>
      <Text>{t('signing.step.checked', { result: `signing.face.${faceCheck.result}` })}</Text>
      {faceCheck.selfie && <PhotoComparison memberId={memberId} selfie={faceCheck.selfie} />}
      <Row wrap>
        <ReasonButton
          grow
          label={t('signing.refuseVouch')}
          onSubmit={(reason) => submitDecision(false, reason)}
        />
        <ReasonButton
          grow
          kind="filled"
          label={t('signing.vouch')}
          question={t('signing.vouchQuestion')}
          hint={t('signing.vouchHint')}
          onSubmit={(reason) => submitDecision(true, reason)}
        />
      </Row>
    </>
  );
}

function LockoutPanel({ contract, signer }: Props) {
  const t = useText();
  const resetAttempts = useWrite(signingRoutes.resetAttempts, 'common.saved');
  return (
    <>
      <StatusRow icon="lock" text={t('signing.locked')} />
      <IdNumberButton signer={signer} label={t('contracts.correctIdNumber')} />
      <Button
        icon="lock-open"
        label={t('signing.reset')}
        onPress={() => resetAttempts({ contractId: contract.id, memberId: signer.memberId })}
      />
    </>
  );
}

function SignerRow({ contract, signer, label }: Props & { label: string }) {
  const t = useText();
  const formats = useFormats();
  const isAdmin = useHasRole(admins);
  const { state, signedAt, isLocked } = signer;
  return (
    <Column gap="small">
      <Row>
        <Column gap="none" grow>
          <Text variant="strong">{label}</Text>
          {!!signedAt && <Caption>{formats.fullDateTime(signedAt)}</Caption>}
        </Column>
        {contract.state !== 'draft' && (
          <Pill
            icon={stateIcons[state]}
            tone={isPendingSigner(signer) ? 'outline' : 'quiet'}
            label={t(`signing.state.${state}`)}
          />
        )}
      </Row>
      <SignerReadiness signer={signer} />
      <VouchPanel contract={contract} signer={signer} />
      {isAdmin && isLocked && <LockoutPanel contract={contract} signer={signer} />}
    </Column>
  );
}

export function SignersCard({ contract }: { contract: Contract }) {
  const t = useText();
  return (
    <Card title={t('contracts.signers')}>
      {contract.signers.length === 0 && <Text colour="muted">{t('contracts.noSigners')}</Text>}
      {contract.signers.map((signer, index) => (
        <SignerRow
          key={signer.memberId}
          contract={contract}
          signer={signer}
          label={contract.mode === 'sequential' ? `${index + 1}. ${signer.name}` : signer.name}
        />
      ))}
    </Card>
  );
}
