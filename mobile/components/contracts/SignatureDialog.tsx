import type { Contract } from '@watchround/core/routes/contracts';
import { signingRoutes } from '@watchround/core/routes/signing';
import type { Stroke } from '@watchround/core/rules/contract';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { FieldError } from '@/components/forms/Field';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { ActionBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { askToDiscard } from '@/lib/stores/questionStore';
import { SignaturePad } from './SignaturePad';

const signatureInput = signingRoutes.sign.input;
const codeForm = signatureInput.pick({ code: true });

interface CodeDialogProps {
  contact: string;
  onResend(): Promise<void>;
  onSubmit(code: string): Promise<void>;
  onClose(): void;
}

function CodeDialog({ contact, onResend, onSubmit, onClose }: CodeDialogProps) {
  const t = useText();
  const form = useSchemaForm(codeForm, { code: '' });
  return (
    <FormDialog
      title={t('signing.confirm')}
      form={form}
      submitLabel={t('signing.sign')}
      onSubmit={({ code }) => onSubmit(code)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        hint={t('auth.codeHint', { contact })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button kind="plain" icon="refresh" label={t('signing.resendCode')} onPress={onResend} />
    </FormDialog>
  );
}

export function SignatureDialog({
  contract: { id: contractId },
  onClose,
}: {
  contract: Contract;
  onClose(): void;
}) {
  const t = useText();
  const { height: windowHeight } = useWindowDimensions();
  const requestCode = useWrite(signingRoutes.requestCode, 'signing.codeSent');
  const signContract = useWrite(signingRoutes.sign, 'signing.state.signed');
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [codeContact, setCodeContact] = useState<string>();

  async function sendCode(): Promise<void> {
    const { error } = signatureInput.shape.strokes.safeParse(strokes);
    setErrorMessage(error?.issues[0]?.message);
    if (!error) setCodeContact((await requestCode({ contractId })).contact);
  }

  async function cancelSigning(): Promise<void> {
    if (strokes.length === 0 || (await askToDiscard())) onClose();
  }

  return (
    <FullScreenDialog title={t('signing.sign')} onClose={cancelSigning}>
      {/* A ScrollView would take the drawing gesture, so the width limit keeps the pad on screen. */}
      <Column
        grow
        padded
        style={{ width: '100%', maxWidth: 0.8 * windowHeight, alignSelf: 'center' }}
      >
        <Text>{t('signing.drawHint')}</Text>
        <SignaturePad
          strokes={strokes}
          onChange={(update) => {
            setErrorMessage(undefined);
            setStrokes(update);
          }}
        />
        <FieldError message={errorMessage} />
        <Button icon="undo" label={t('signing.clear')} onPress={() => setStrokes([])} />
      </Column>
      <ActionBar>
        <Button kind="main" icon="arrow-forward" label={t('common.continue')} onPress={sendCode} />
      </ActionBar>
      {!!codeContact && (
        <CodeDialog
          contact={codeContact}
          onResend={sendCode}
          onSubmit={(code) => signContract({ contractId, strokes, code }).then(onClose)}
          onClose={() => setCodeContact(undefined)}
        />
      )}
    </FullScreenDialog>
  );
}
