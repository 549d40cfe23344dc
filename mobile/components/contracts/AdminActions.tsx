import { contractRoutes, type Contract } from '@watchround/core/routes/contracts';
import { DEFAULT_DEADLINE_DAYS } from '@watchround/core/rules/contract';
import { plusDays } from '@watchround/core/time';
import { router } from 'expo-router';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormDialog } from '@/components/forms/FormDialog';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Layout';
import { useDialog } from '@/lib/hooks/useDialog';
import { useToday } from '@/lib/hooks/useNow';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { useContractStatus } from './ContractCard';
import { DraftActions } from './DraftActions';

function DeadlineDialog({
  contract: { id, deadlineOn },
  onClose,
}: {
  contract: Contract;
  onClose(): void;
}) {
  const t = useText();
  const today = useToday();
  const extendDeadline = useWrite(contractRoutes.extendDeadline, 'contracts.step.extended');
  const form = useSchemaForm(contractRoutes.extendDeadline.input, {
    contractId: id,
    deadlineOn: plusDays(deadlineOn > today ? deadlineOn : today, DEFAULT_DEADLINE_DAYS),
  });
  return (
    <FormDialog
      title={t('contracts.extend')}
      form={form}
      onSubmit={extendDeadline}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="deadlineOn"
        mode="date"
        label={t('contracts.deadlineQuestion')}
      />
    </FormDialog>
  );
}

export function AdminActions({ contract }: { contract: Contract }) {
  const t = useText();
  const status = useContractStatus(contract);
  const deadlineDialog = useDialog();
  const remindSigners = useWrite(contractRoutes.remind, 'contracts.step.reminded');
  const retrySealing = useWrite(contractRoutes.retrySealing);
  const copyContract = useWrite(contractRoutes.copy, 'contracts.step.created');
  const voidContract = useWrite(contractRoutes.void, 'contracts.state.voided');
  const contractId = contract.id;
  if (status === 'draft') return <DraftActions contractId={contractId} />;
  return (
    <>
      <Grid minColumnWidth={260}>
        {status === 'sealingFailed' && (
          <Button
            kind="filled"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => retrySealing({ contractId })}
          />
        )}
        {status === 'signing' && (
          <Button
            icon="notifications"
            label={t('contracts.remind')}
            onPress={() => remindSigners({ contractId })}
          />
        )}
        {(status === 'signing' || status === 'overdue') && (
          <Button icon="event" label={t('contracts.extend')} onPress={deadlineDialog.open} />
        )}
        <Button
          icon="content-copy"
          label={t('contracts.copy')}
          onPress={async () => router.push(`/contracts/${(await copyContract({ contractId })).id}`)}
        />
        {status !== 'voided' && (
          <ReasonButton
            icon="block"
            label={t('contracts.void')}
            hint={t('contracts.voidHint')}
            onSubmit={(reason) => voidContract({ contractId, reason })}
          />
        )}
      </Grid>
      {deadlineDialog.isOpen && (
        <DeadlineDialog contract={contract} onClose={deadlineDialog.close} />
      )}
    </>
  );
}
