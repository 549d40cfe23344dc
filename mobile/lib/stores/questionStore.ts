import { create } from 'zustand';
import { translate } from '@/lib/utils/text';

export interface Question {
  title: string;
  text: string;
  /** The label of the button that agrees. */
  yes: string;
}

export const useQuestion = create<(Question & { answer(agreed: boolean): void }) | null>(
  () => null,
);

/** Asks in the app's own dialog, since the system's alert does not exist on the web. */
export function ask(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      useQuestion.setState(null, true);
      resolve(agreed);
    };
    useQuestion.getState()?.answer(false);
    useQuestion.setState({ ...question, answer }, true);
  });
}

export const askToDiscard = (): Promise<boolean> =>
  ask({
    title: translate('common.discardTitle'),
    text: translate('common.discardText'),
    yes: translate('common.discard'),
  });
