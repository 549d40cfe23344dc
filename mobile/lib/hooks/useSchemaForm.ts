import { zodResolver } from '@hookform/resolvers/zod';
import { issueWording } from '@watchround/core/errors';
import { useEffect, useMemo } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { RequestFailure } from '@/lib/api/failure';
import { announceFailure } from '@/lib/services/outcome';
import { memberStore } from '@/lib/stores/memberStore';
import { finishInput } from '@/lib/stores/unfinishedInput';
import { useText } from './useText';

export type SchemaForm<Values extends FieldValues, Parsed> = UseFormReturn<Values, unknown, Parsed>;

export function useSchemaForm<Values extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): SchemaForm<Values, Parsed> {
  const t = useText();
  return useForm({ resolver: zodResolver(schema, { error: issueWording(t) }), defaultValues });
}

/** Like `useSchemaForm`, and persists the values under `draftName` until `clearDraft` is called. */
export function useDraftForm<Values extends FieldValues, Parsed extends FieldValues>(
  draftName: string,
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): { form: SchemaForm<Values, Parsed>; clearDraft(): Promise<void> } {
  const draft = useMemo(() => memberStore<object | null>(`draft/${draftName}`, null), [draftName]);
  const form = useSchemaForm(schema, { ...defaultValues, ...draft.get() });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => void (name && draft.set(values).catch(announceFailure)),
      }),
    [form, draft],
  );

  async function clearDraft(): Promise<void> {
    form.reset(defaultValues);
    await draft.set(null);
  }
  return { form, clearDraft };
}

/** Validates `form` and calls `onSubmit`. A rejection becomes field errors, or else the root error. */
export async function submitForm<Values extends FieldValues, Parsed>(
  form: SchemaForm<Values, Parsed>,
  onSubmit: (values: Parsed) => unknown,
): Promise<void> {
  await finishInput();
  await form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = Object.entries(
        error instanceof RequestFailure ? error.fields : {},
      ).filter(([name]) => name.split('.')[0]! in form.getValues());
      for (const [name, message] of fieldErrors)
        form.setError(name as FieldPath<Values>, { message });
      if (fieldErrors.length === 0) form.setError('root', { message: (error as Error).message });
    }
  })();
}
