import { admins, overseers } from '@watchround/core/roles';
import { approvalRoutes } from '@watchround/core/routes/approvals';
import {
  adminStep,
  approvalKinds,
  approvalSettings,
  MAX_APPROVAL_STEPS,
  type ApprovalKind,
  type ApprovalSettings,
} from '@watchround/core/rules/approvals';
import { useController, useFieldArray, useWatch, type Control } from 'react-hook-form';
import { ArrayItemCard } from '@/components/forms/ArrayItemCard';
import { ChipsField, SelectField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MemberField } from '@/components/forms/MemberField';
import { NumberField } from '@/components/forms/TextField';
import { RoleGate } from '@/components/shell/RoleGate';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';

interface KindProps {
  control: Control<ApprovalSettings, unknown, ApprovalSettings>;
  kind: ApprovalKind;
}

function StepFields({ control, kind, index }: KindProps & { index: number }) {
  const t = useText();
  const name = `steps.${kind}.${index}` as const;
  const role = useWatch({ control, name: `${name}.role` });
  const approver = useController({ control, name: `${name}.approverId` }).field;
  const hasThreshold = index > 0 && (kind === 'leave' || kind === 'expense' || kind === 'overtime');
  return (
    <>
      <ChipsField
        control={control}
        name={`${name}.role`}
        label={t('approvals.stepNumber', { number: index + 1 })}
        options={overseers.map((value) => ({ value, label: t(`approvals.role.${value}`) }))}
      />
      <MemberField
        control={control}
        name={`${name}.approverId`}
        label={t('approvals.approver')}
        hint={t('approvals.approverHint')}
        memberRole={role}
      />
      {!!approver.value && (
        <Button
          icon="groups"
          label={t('approvals.anyApprover')}
          onPress={() => approver.onChange(null)}
        />
      )}
      {hasThreshold && (
        <NumberField
          control={control}
          name={`${name}.threshold`}
          label={t(`approvals.threshold.${kind}`)}
          hint={t('approvals.thresholdHint')}
        />
      )}
    </>
  );
}

function KindSteps({ control, kind }: KindProps) {
  const t = useText();
  const { fields, append, remove } = useFieldArray({ control, name: `steps.${kind}` });
  return (
    <Column gap="small">
      <SectionTitle
        title={t(`approvals.kind.${kind}`)}
        accessory={
          <Button
            kind="plain"
            icon="add"
            label={t('approvals.addStep')}
            disabled={fields.length >= MAX_APPROVAL_STEPS}
            onPress={() => append(adminStep)}
          />
        }
      />
      {fields.map((field, index) => (
        <ArrayItemCard key={field.id} canRemove={index > 0} onRemove={() => remove(index)}>
          <StepFields control={control} kind={kind} index={index} />
        </ArrayItemCard>
      ))}
    </Column>
  );
}

function SettingsForm({
  currencyOptions,
  ...settings
}: ApprovalSettings & { currencyOptions: string[] }) {
  const t = useText();
  const form = useSchemaForm(approvalSettings, settings);
  const updateSettings = useWrite(approvalRoutes.updateSettings, 'common.saved');
  return (
    <FormScreen
      title={t('approvals.settings')}
      form={form}
      onSubmit={(values) => updateSettings(values).then(goBack)}
    >
      <SelectField
        control={form.control}
        name="currency"
        label={t('approvals.currency')}
        options={currencyOptions.map((value) => ({ value, label: value }))}
      />
      {approvalKinds.map((kind) => (
        <KindSteps key={kind} control={form.control} kind={kind} />
      ))}
    </FormScreen>
  );
}

export function ApprovalSettingsScreen() {
  const t = useText();
  return (
    <RoleGate roles={admins}>
      <QueryScreen title={t('approvals.settings')} query={useRead(approvalRoutes.getSettings, {})}>
        {(settings) => <SettingsForm {...settings} />}
      </QueryScreen>
    </RoleGate>
  );
}
