import { contractRoutes, type Contract } from '@watchround/core/routes/contracts';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Grid } from '@/components/ui/Layout';
import { useCloseDetail } from '@/components/ui/useCloseDetail';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function SendContractButton({ contract }: { contract: Contract }) {
  const t = useText();
  const sendContract = useWrite(contractRoutes.send, 'contracts.step.sent');

  return (
    <ConfirmButton
      kind="main"
      icon="send"
      label={t('contracts.send')}
      disabled={contract.document.state !== 'ready'}
      question={{ text: t('contracts.sendText'), yes: t('contracts.sendConfirm') }}
      onConfirm={() => sendContract({ contractId: contract.id })}
    />
  );
}

export function DraftActions({ contractId }: { contractId: string }) {
  const t = useText();
  const closeDetail = useCloseDetail();
  const removeDraft = useWrite(contractRoutes.remove);

  return (
    <Grid minColumnWidth={260}>
      <Button
        icon="edit"
        label={t('contracts.edit')}
        onPress={() => router.push(`/contracts/${contractId}/edit`)}
      />
      <ConfirmButton
        icon="delete"
        label={t('contracts.delete')}
        question={{ text: t('contracts.deleteText') }}
        onConfirm={() => removeDraft({ contractId }).then(closeDetail)}
      />
    </Grid>
  );
}
