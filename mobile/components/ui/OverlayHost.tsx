import { createContext, useContext, useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { useText } from '@/lib/hooks/useText';
import { useQuestion } from '@/lib/stores/questionStore';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { Toasts } from './Toasts';

/** Content that the shell keeps above every modal, such as a ringing alarm. */
export const OverlayContext = createContext<ReactNode>(null);

const useHostIds = create<string[]>(() => []);

function ConfirmDialog() {
  const t = useText();
  const question = useQuestion();
  if (!question) return null;
  const decline = () => question.answer(false);
  return (
    <ModalLayer label={question.title} onRequestClose={decline}>
      <DialogFrame
        title={question.title}
        buttons={
          <>
            <Button grow label={t('common.cancel')} onPress={decline} />
            <Button grow kind="filled" label={question.yes} onPress={() => question.answer(true)} />
          </>
        }
      >
        <Text>{question.text}</Text>
      </DialogFrame>
    </ModalLayer>
  );
}

/**
 * A modal covers everything outside it. So the root and each modal mount a host, and the
 * newest host renders the toasts and the confirmation dialog.
 */
export function OverlayHost() {
  const id = useId();
  const overlay = useContext(OverlayContext);
  useEffect(() => {
    useHostIds.setState((ids) => [...ids, id], true);
    return () => useHostIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  const isNewest = useHostIds((ids) => ids.at(-1) === id);
  return (
    <>
      <Toasts />
      {isNewest && overlay}
      {isNewest && <ConfirmDialog />}
    </>
  );
}
