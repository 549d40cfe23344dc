import { authRoutes } from '@watchround/core/routes/auth';
import { useState } from 'react';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { useRead } from '@/lib/hooks/useRead';
import { submitForm, useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

interface Props {
  submitLabel: string;
  onSubmit(credentials: { contact: string; code: string }): Promise<unknown>;
}

function ContactForm({ onCodeSent }: { onCodeSent(contact: string): void }) {
  const t = useText();
  const hasSms = useRead(authRoutes.options, {}).data?.sms ?? true;
  const requestCode = useWrite(authRoutes.requestCode);
  const form = useSchemaForm(authRoutes.requestCode.input, { contact: '' });
  const submitContact = () =>
    submitForm(form, (values) => requestCode(values).then(() => onCodeSent(values.contact)));
  return (
    <Column>
      <TextField
        control={form.control}
        name="contact"
        label={t(hasSms ? 'auth.contact' : 'people.email')}
        hint={t(hasSms ? 'auth.contactHint' : 'auth.useEmail')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        onSubmitEditing={submitContact}
      />
      <FormError form={form} />
      <Button kind="main" label={t('auth.sendCode')} onPress={submitContact} />
    </Column>
  );
}

function CodeForm({
  contact,
  submitLabel,
  onSubmit,
  onBack,
}: Props & { contact: string; onBack(): void }) {
  const t = useText();
  const resendCode = useWrite(authRoutes.requestCode, 'auth.codeResent');
  const form = useSchemaForm(authRoutes.verify.input, { contact, code: '' });
  const submitCode = () => submitForm(form, onSubmit);
  return (
    <Column>
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        hint={t('auth.codeHint', { contact })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitCode}
      />
      <FormError form={form} />
      <Button kind="main" label={submitLabel} onPress={submitCode} />
      <Row wrap>
        <Button grow kind="plain" label={t('common.back')} onPress={onBack} />
        <Button
          grow
          kind="plain"
          label={t('auth.resendCode')}
          onPress={() => resendCode({ contact })}
        />
      </Row>
    </Column>
  );
}

/** Asks for a phone number or e-mail address, then for the one-time code sent to it. */
export function ContactVerificationForm(props: Props) {
  const [contact, setContact] = useState<string | null>(null);
  return contact ? (
    <CodeForm contact={contact} onBack={() => setContact(null)} {...props} />
  ) : (
    <ContactForm onCodeSent={setContact} />
  );
}
