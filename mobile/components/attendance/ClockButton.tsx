import { SECOND } from '@watchround/core/time';
import { SelfieDialog } from '@/components/device/SelfieDialog';
import { HandoverDialog } from '@/components/posts/HandoverDialog';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/lib/hooks/useDialog';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { recordClocking } from '@/lib/services/clocking';
import { discardFile } from '@/lib/services/files';
import { addHandoverNote } from '@/lib/services/onPost';
import { announceSuccess } from '@/lib/services/outcome';
import { currentPosition } from '@/lib/services/position';
import { memberStore } from '@/lib/stores/memberStore';

const POSITION_TIMEOUT_MS = 15 * SECOND;

/** Kept until the clock-out is queued, so that a cancelled selfie or a restart does not lose it. */
const handoverDraft = memberStore('draft/handover', '');

export function ClockButton({ type }: { type: 'in' | 'out' }) {
  const t = useText();
  const { faceConsent } = useMe();
  const handoverDialog = useDialog();
  const selfieDialog = useDialog();
  const label = t(`attendance.action.${type}`);

  async function submitClocking(selfieId: string | null): Promise<void> {
    const position = await currentPosition(POSITION_TIMEOUT_MS);
    if (!position) {
      if (selfieId) await discardFile(selfieId);
      throw new Error(t('device.noPosition'));
    }
    // Closed first, because a clock-in opens the handover notes.
    selfieDialog.close();
    const recordId = await recordClocking(type, position, selfieId);
    if (type === 'out' && handoverDraft.get()) {
      await addHandoverNote(recordId, handoverDraft.get());
      await handoverDraft.set('');
    }
    announceSuccess(t(`attendance.done.${type}`));
  }

  const startClocking = () => (faceConsent ? selfieDialog.open() : submitClocking(null));

  async function startClockOut(handoverNote: string): Promise<void> {
    await handoverDraft.set(handoverNote);
    if (faceConsent) handoverDialog.close();
    await startClocking();
  }

  return (
    <>
      <Button
        kind={type === 'in' ? 'main' : 'outlined'}
        icon={type === 'in' ? 'login' : 'logout'}
        label={label}
        onPress={type === 'in' ? startClocking : handoverDialog.open}
      />
      {handoverDialog.isOpen && (
        <HandoverDialog
          defaultNote={handoverDraft.get()}
          onSubmit={startClockOut}
          onClose={handoverDialog.close}
        />
      )}
      {selfieDialog.isOpen && (
        <SelfieDialog title={label} onCapture={submitClocking} onClose={selfieDialog.close} />
      )}
    </>
  );
}
