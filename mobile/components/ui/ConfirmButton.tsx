import type { ComponentProps } from 'react';
import { ask, type Question } from '@/lib/stores/questionStore';
import { Button } from './Button';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  /** `title` and `yes` default to the button's label. */
  question: Partial<Question> & Pick<Question, 'text'>;
  onConfirm(): unknown;
}

/** A button whose action runs only after the user confirms it. */
export function ConfirmButton({ question, onConfirm, ...props }: Props) {
  async function confirmAction(): Promise<void> {
    if (await ask({ title: props.label, yes: props.label, ...question })) await onConfirm();
  }

  return <Button {...props} onPress={confirmAction} />;
}
