import { contractRoutes, type Contract } from '@watchround/core/routes/contracts';
import { router } from 'expo-router';
import { useContext } from 'react';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Layout';
import { DetailPaneContext } from '@/components/ui/Screen';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ask } from '@/lib/stores/questionStore';
import { goBack } from '@/lib/utils/navigation';

export function SendContractButton({ contract }: { contract: Contract }) {
  const t = useText();
  const sendContract = useWrite(contractRoutes.send, 'contracts.step.sent');

  async function confirmSending(): Promise<void> {
    if (
      await ask({
        title: t('contracts.send'),
        text: t('contracts.sendText'),
        yes: t('contracts.sendConfirm'),
      })
    )
      await sendContract({ contractId: contract.id });
  }

  return (
    <Button
      kind="main"
      icon="send"
      label={t('contracts.send')}
      disabled={contract.document.state !== 'ready'}
      onPress={confirmSending}
    />
  );
}

export function DraftActions({ contractId }: { contractId: string }) {
  const t = useText();
  const isDetailPane = useContext(DetailPaneContext);
  const removeDraft = useWrite(contractRoutes.remove);

  async function confirmDeletion(): Promise<void> {
    if (
      !(await ask({
        title: t('contracts.delete'),
        text: t('contracts.deleteText'),
        yes: t('contracts.delete'),
      }))
    )
      return;
    await removeDraft({ contractId });
    if (isDetailPane) router.setParams({ selected: undefined });
    else goBack();
  }

  return (
    <Grid minColumnWidth={260}>
      <Button
        icon="edit"
        label={t('contracts.edit')}
        onPress={() => router.push(`/contracts/${contractId}/edit`)}
      />
      <Button kind="danger" icon="delete" label={t('contracts.delete')} onPress={confirmDeletion} />
    </Grid>
  );
}
