import type { ContractSummary } from '@watchround/core/routes/contracts';
import { isBlockingSigner, isPendingSigner } from '@watchround/core/rules/contract';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { StatePill } from '@/components/ui/Pill';
import { Caption } from '@/components/ui/Text';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useToday } from '@/lib/hooks/useNow';
import { useText } from '@/lib/hooks/useText';

const statusStyles = {
  draft: { text: 'contracts.state.draft', icon: 'edit', tone: 'outline' },
  signing: { text: 'contracts.state.signing', icon: 'draw', tone: 'solid' },
  completed: { text: 'contracts.state.completed', icon: 'verified', tone: 'quiet' },
  voided: { text: 'contracts.state.voided', icon: 'block', tone: 'quiet' },
  blocked: { text: 'contracts.status.blocked', icon: 'pause', tone: 'outline' },
  overdue: { text: 'contracts.status.overdue', icon: 'schedule', tone: 'outline' },
  sealing: { text: 'contracts.status.sealing', icon: 'hourglass-top', tone: 'outline' },
  sealingFailed: { text: 'contracts.status.sealingFailed', icon: 'error', tone: 'danger' },
} satisfies Record<string, StateLook>;

/** The contract's state, where `signing` means that signers can act now. */
export function useContractStatus({
  state,
  sealingState,
  signers,
  deadlineOn,
}: ContractSummary): keyof typeof statusStyles {
  const today = useToday();
  if (state !== 'signing') return state;
  if (sealingState) return sealingState === 'failed' ? 'sealingFailed' : 'sealing';
  if (signers.some(isBlockingSigner)) return 'blocked';
  return deadlineOn < today ? 'overdue' : 'signing';
}

export function ContractStatusPill({ contract }: { contract: ContractSummary }) {
  return <StatePill state={statusStyles[useContractStatus(contract)]} />;
}

function SignerNames({ contract: { state, signers } }: { contract: ContractSummary }) {
  const t = useText();
  const describeStates = (subset: typeof signers) =>
    subset.map((signer) => `${signer.name} (${t(`signing.state.${signer.state}`)})`).join(', ');

  function describeSigners(): string {
    if (state === 'signing' && signers.some(isBlockingSigner))
      return describeStates(signers.filter(isBlockingSigner));
    if (state === 'signing' && signers.some(isPendingSigner))
      return t('contracts.waitingFor', { names: describeStates(signers.filter(isPendingSigner)) });
    return signers.map(({ name }) => name).join(', ');
  }

  return <Caption numberOfLines={3}>{describeSigners()}</Caption>;
}

export function ContractCard({
  contract,
  ...selection
}: SelectionProps & { contract: ContractSummary }) {
  const t = useText();
  const formats = useFormats();
  const { title, state, deadlineOn, endsOn } = contract;
  const date =
    state === 'signing'
      ? t('contracts.signBy', { day: formats.day(deadlineOn) })
      : endsOn && t('contracts.endsOn', { day: formats.day(endsOn) });
  return (
    <ListCard
      title={title}
      details={[date]}
      accessory={<ContractStatusPill contract={contract} />}
      {...selection}
    >
      <SignerNames contract={contract} />
    </ListCard>
  );
}
