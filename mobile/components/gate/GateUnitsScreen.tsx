import {
  gateUnitRoutes,
  PAIRING_CODE_MINUTES,
  type GateUnit,
} from '@watchround/core/routes/gateUnits';
import { useState } from 'react';
import { FormDialog } from '@/components/forms/FormDialog';
import { PostField } from '@/components/forms/PostField';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Dialog } from '@/components/ui/Dialog';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDefaultPostId } from '@/lib/hooks/useDefaultPostId';
import { useDialog } from '@/lib/hooks/useDialog';
import { usePages } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

function GateUnitCard({ unit }: { unit: GateUnit }) {
  const t = useText();
  const revokeUnit = useWrite(gateUnitRoutes.revoke);

  return (
    <ListCard
      icon="doorbell"
      title={unit.name}
      details={[unit.postName]}
      accessory={
        unit.pairedAt ? (
          <Pill tone="solid" icon="link" label={t('gateUnits.paired')} />
        ) : (
          <Pill icon="link-off" label={t('gateUnits.unpaired')} />
        )
      }
    >
      <ConfirmButton
        label={t('gateUnits.revoke')}
        question={{ title: unit.name, text: t('gateUnits.revokeWarning') }}
        onConfirm={() => revokeUnit({ gateUnitId: unit.id })}
      />
    </ListCard>
  );
}

function NewGateUnitDialog({ onCode, onClose }: { onCode(code: string): void; onClose(): void }) {
  const t = useText();
  const defaultPostId = useDefaultPostId();
  const form = useSchemaForm(gateUnitRoutes.create.input, { name: '', postId: defaultPostId });
  const createUnit = useWrite(gateUnitRoutes.create);
  return (
    <FormDialog
      title={t('gateUnits.add')}
      form={form}
      onSubmit={async (details) => onCode((await createUnit(details)).code)}
      onClose={onClose}
    >
      <PostField control={form.control} name="postId" label={t('gate.post')} />
      <TextField control={form.control} name="name" label={t('gateUnits.nameQuestion')} />
    </FormDialog>
  );
}

export function GateUnitsScreen() {
  const t = useText();
  const dialog = useDialog();
  const [code, setCode] = useState('');
  const clearCode = () => setCode('');
  return (
    <Screen
      title={t('gateUnits.title')}
      layout="fill"
      footer={<Button kind="main" icon="add" label={t('gateUnits.add')} onPress={dialog.open} />}
    >
      <List
        query={usePages(gateUnitRoutes.list, {})}
        empty={{ icon: 'doorbell', title: t('gateUnits.empty'), hint: t('gateUnits.emptyHint') }}
        renderItem={(unit) => <GateUnitCard unit={unit} />}
      />
      {dialog.isOpen && <NewGateUnitDialog onCode={setCode} onClose={dialog.close} />}
      {!!code && !dialog.isOpen && (
        <Dialog
          title={t('gateUnits.code')}
          onClose={clearCode}
          buttons={<Button grow kind="filled" label={t('common.done')} onPress={clearCode} />}
        >
          <Text variant="statistic" centered selectable>
            {code}
          </Text>
          <Text>{t('gateUnits.codeHint', { minutes: PAIRING_CODE_MINUTES })}</Text>
        </Dialog>
      )}
    </Screen>
  );
}
