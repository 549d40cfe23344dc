import { admins } from '@watchround/core/roles';
import { contractRoutes, type Contract } from '@watchround/core/routes/contracts';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveAttachment } from '@/lib/services/downloads';
import { AdminActions } from './AdminActions';
import { ContractStatusPill, useContractStatus } from './ContractCard';
import { DocumentCard } from './DocumentCard';
import { SendContractButton } from './DraftActions';
import { DeclineButton, SigningStepButton } from './SignerActions';
import { SignersCard } from './SignersCard';

function TermsCard({ contract }: { contract: Contract }) {
  const t = useText();
  const formats = useFormats();
  const status = useContractStatus(contract);
  const { title, state, mode, deadlineOn, startsOn, endsOn, voidReason, signers } = contract;
  return (
    <Card title={title} accessory={<ContractStatusPill contract={contract} />}>
      <DetailRow
        label={t('contracts.term')}
        value={`${formats.day(startsOn)} – ${endsOn ? formats.day(endsOn) : t('contracts.openEnded')}`}
      />
      {(state === 'draft' || state === 'signing') && (
        <DetailRow label={t('contracts.deadline')} value={formats.day(deadlineOn)} />
      )}
      {signers.length > 1 && (
        <DetailRow label={t('contracts.signers')} value={t(`contracts.mode.${mode}`)} />
      )}
      <DetailRow label={t('common.reason')} value={voidReason} />
      {status === 'blocked' && <StatusRow icon="pause" text={t('contracts.blocked')} />}
      {status === 'overdue' && <StatusRow icon="schedule" text={t('contracts.deadlinePassed')} />}
      {status === 'sealingFailed' && (
        <StatusRow isError icon="error" text={t('contracts.sealingFailed')} />
      )}
    </Card>
  );
}

function MainAction({ contract }: { contract: Contract }) {
  const t = useText();
  const status = useContractStatus(contract);
  const { pdf, title } = contract;
  if (status === 'draft') return <SendContractButton contract={contract} />;
  if (status === 'signing') return <SigningStepButton contract={contract} />;
  if (status !== 'completed' || !pdf) return null;
  return (
    <Button
      kind="main"
      icon="download"
      label={t('contracts.downloadSigned')}
      onPress={() => saveAttachment(pdf, `${title}.pdf`)}
    />
  );
}

export function ContractScreen({ contractId }: { contractId: string }) {
  const t = useText();
  const isAdmin = useHasRole(admins);
  const query = useRead(contractRoutes.get, { contractId });
  return (
    <Screen
      title={t('contracts.contract')}
      footer={query.data && <MainAction contract={query.data} />}
    >
      <QueryView query={query}>
        {(contract) => (
          <>
            <TermsCard contract={contract} />
            <DocumentCard contract={contract} />
            <SignersCard contract={contract} />
            <DeclineButton contract={contract} />
            {isAdmin && <AdminActions contract={contract} />}
            {contract.history.length > 0 && <HistoryCard entries={contract.history} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
