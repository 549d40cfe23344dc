import { SECOND } from '@watchround/core/time';
import { SelfieDialog } from '@/components/device/SelfieDialog';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/lib/hooks/useDialog';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { recordClocking } from '@/lib/services/clocking';
import { discardFile } from '@/lib/services/files';
import { announceSuccess } from '@/lib/services/outcome';
import { currentPosition } from '@/lib/services/position';
import { ask } from '@/lib/stores/questionStore';

const POSITION_TIMEOUT_MS = 15 * SECOND;

export function ClockButton({ type }: { type: 'in' | 'out' }) {
  const t = useText();
  const { faceConsent } = useMe();
  const selfieDialog = useDialog();
  const label = t(`attendance.action.${type}`);

  async function submitClocking(selfieId: string | null): Promise<void> {
    const position = await currentPosition(POSITION_TIMEOUT_MS);
    if (!position) {
      if (selfieId) await discardFile(selfieId);
      throw new Error(t('device.noPosition'));
    }
    await recordClocking(type, position, selfieId);
    announceSuccess(t(`attendance.done.${type}`));
  }

  async function startClocking(): Promise<void> {
    // The selfie step doubles as the confirmation of a clock-out.
    if (faceConsent) return selfieDialog.open();
    if (
      type === 'in' ||
      (await ask({ title: label, text: t('attendance.clockOutText'), yes: label }))
    )
      await submitClocking(null);
  }

  return (
    <>
      <Button
        kind={type === 'in' ? 'main' : 'outlined'}
        icon={type === 'in' ? 'login' : 'logout'}
        label={label}
        onPress={startClocking}
      />
      {selfieDialog.isOpen && (
        <SelfieDialog title={label} onCapture={submitClocking} onClose={selfieDialog.close} />
      )}
    </>
  );
}
