import {
  approvalRequest,
  approvalRoutes,
  type ApprovalRequest,
} from '@watchround/core/routes/approvals';
import { leaveTypes, MAX_EXPENSE_LINES } from '@watchround/core/rules/approvals';
import { MINUTE } from '@watchround/core/time';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { ArrayItemCard } from '@/components/forms/ArrayItemCard';
import { ChipsField, SelectField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { InstantField } from '@/components/forms/InstantField';
import { MemberField } from '@/components/forms/MemberField';
import { TextField } from '@/components/forms/TextField';
import { FieldRow } from '@/components/office/FieldRow';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

interface Props {
  control: Control<z.input<typeof approvalRequest>, unknown, ApprovalRequest>;
}

export const emptyExpenseLine = { description: '', amount: '' };

function LeaveFields({ control }: Props) {
  const t = useText();
  return (
    <>
      <SelectField
        control={control}
        name="details.leaveType"
        label={t('approvals.leaveTypeQuestion')}
        options={leaveTypes.map((value) => ({ value, label: t(`approvals.leave.${value}`) }))}
      />
      <FieldRow>
        <DateTimeField control={control} name="details.from" mode="date" label={t('common.from')} />
        <DateTimeField control={control} name="details.to" mode="date" label={t('common.to')} />
      </FieldRow>
    </>
  );
}

function ExpenseFields({ control }: Props) {
  const t = useText();
  const currency = useRead(approvalRoutes.getSettings, {}).data?.currency ?? '…';
  const { fields, append, remove } = useFieldArray({ control, name: 'details.lines' });
  return (
    <>
      {fields.map((field, index) => (
        <ArrayItemCard key={field.id} canRemove={fields.length > 1} onRemove={() => remove(index)}>
          <TextField
            control={control}
            name={`details.lines.${index}.description`}
            label={t('approvals.lineDescription', { number: index + 1 })}
          />
          <TextField
            control={control}
            name={`details.lines.${index}.amount`}
            label={t('approvals.lineAmount', { number: index + 1, currency })}
            keyboardType="decimal-pad"
          />
        </ArrayItemCard>
      ))}
      <Button
        icon="add"
        label={t('approvals.addLine')}
        disabled={fields.length >= MAX_EXPENSE_LINES}
        onPress={() => append(emptyExpenseLine)}
      />
    </>
  );
}

interface ShiftFieldProps extends Props {
  name: 'details.shiftId' | 'details.colleagueShiftId';
  label: string;
  memberId: string;
  range: 'started' | 'coming';
}

function ShiftField({ memberId, range, ...props }: ShiftFieldProps) {
  const t = useText();
  const formats = useFormats();
  const now = useNow(MINUTE);
  const { data, error } = useRead(approvalRoutes.listShiftOptions, { memberId });
  const shifts =
    range === 'coming'
      ? data?.filter(({ startsAt }) => startsAt > now)
      : data?.filter(({ startsAt }) => startsAt <= now).reverse();
  return (
    <SelectField
      hint={shifts?.length === 0 ? t('approvals.noShifts') : error?.message}
      options={(shifts ?? []).map((shift) => ({
        value: shift.id,
        label: `${formats.period(shift.startsAt, shift.endsAt)} · ${shift.postName}`,
      }))}
      {...props}
    />
  );
}

function SwapFields({ control }: Props) {
  const t = useText();
  const colleagueId = useWatch({ control, name: 'details.colleagueId' });
  return (
    <>
      <ShiftField
        control={control}
        name="details.shiftId"
        label={t('approvals.shiftQuestion')}
        memberId={useMe().id}
        range="coming"
      />
      <MemberField
        control={control}
        name="details.colleagueId"
        label={t('approvals.colleagueQuestion')}
      />
      {!!colleagueId && (
        <ShiftField
          control={control}
          name="details.colleagueShiftId"
          label={t('approvals.colleagueShiftQuestion')}
          memberId={colleagueId}
          range="coming"
        />
      )}
    </>
  );
}

function OvertimeFields({ control }: Props) {
  const t = useText();
  return (
    <>
      <InstantField control={control} name="details.startsAt" label={t('common.from')} />
      <InstantField control={control} name="details.endsAt" label={t('common.to')} hasNowButton />
    </>
  );
}

function CorrectionFields({ control }: Props) {
  const t = useText();
  return (
    <>
      <ShiftField
        control={control}
        name="details.shiftId"
        label={t('approvals.shiftQuestion')}
        memberId={useMe().id}
        range="started"
      />
      <ChipsField
        control={control}
        name="details.type"
        label={t('approvals.recordQuestion')}
        options={(['in', 'out'] as const).map((value) => ({
          value,
          label: t(`attendance.type.${value}`),
        }))}
      />
      <InstantField
        control={control}
        name="details.at"
        label={t('approvals.correctTimeQuestion')}
      />
    </>
  );
}

function OtherFields({ control }: Props) {
  return (
    <TextField control={control} name="details.title" label={useText()('approvals.subject')} />
  );
}

const fieldsByKind = {
  leave: LeaveFields,
  expense: ExpenseFields,
  swap: SwapFields,
  overtime: OvertimeFields,
  correction: CorrectionFields,
  other: OtherFields,
};

/** The fields of the selected kind of request. */
export function RequestFields({ control }: Props) {
  const KindFields = fieldsByKind[useWatch({ control, name: 'details.kind' })];
  return <KindFields control={control} />;
}
