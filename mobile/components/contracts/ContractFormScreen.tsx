import { admins } from '@watchround/core/roles';
import { contractRoutes } from '@watchround/core/routes/contracts';
import { DEFAULT_DEADLINE_DAYS } from '@watchround/core/rules/contract';
import { plusDays } from '@watchround/core/time';
import { router } from 'expo-router';
import { RoleGate } from '@/components/shell/RoleGate';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';
import { ContractForm } from './ContractForm';
import { ContractScreen } from './ContractScreen';

export function NewContractScreen({ memberId }: { memberId?: string }) {
  const t = useText();
  const today = useToday();
  const createDraft = useWrite(contractRoutes.create);
  return (
    <RoleGate roles={admins}>
      <ContractForm
        title={t('contracts.new')}
        initialValues={{
          title: '',
          mode: 'parallel',
          signerIds: memberId ? [memberId] : [],
          deadlineOn: plusDays(today, DEFAULT_DEADLINE_DAYS),
          startsOn: today,
          endsOn: null,
        }}
        onSubmit={async (draft) => router.replace(`/contracts/${(await createDraft(draft)).id}`)}
      />
    </RoleGate>
  );
}

/** Shows a contract that has been sent instead of its form. Only admins can read a draft. */
export function EditContractScreen({ contractId }: { contractId: string }) {
  const t = useText();
  const updateDraft = useWrite(contractRoutes.update, 'common.saved');
  return (
    <QueryScreen title={t('contracts.edit')} query={useRead(contractRoutes.get, { contractId })}>
      {({ state, title, mode, deadlineOn, startsOn, endsOn, document, signers }) =>
        state === 'draft' ? (
          <ContractForm
            title={t('contracts.edit')}
            initialValues={{
              title,
              mode,
              deadlineOn,
              startsOn,
              endsOn,
              fileId: document.uploadId,
              signerIds: signers.map(({ memberId }) => memberId),
            }}
            onSubmit={(draft) => updateDraft({ ...draft, contractId }).then(goBack)}
          />
        ) : (
          <ContractScreen contractId={contractId} />
        )
      }
    </QueryScreen>
  );
}
