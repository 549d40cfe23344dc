import type { Checkpoint } from '@watchround/core/routes/patrolRoutes';
import { acceptsMethod } from '@watchround/core/rules/checkpoint';
import { useState } from 'react';
import { ScannerDialog } from '@/components/device/ScannerDialog';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/lib/hooks/useAction';
import { useDialog } from '@/lib/hooks/useDialog';
import { useScanText } from '@/lib/hooks/useScanText';
import { useText } from '@/lib/hooks/useText';
import { announceFailure, announceSuccess } from '@/lib/services/outcome';
import {
  captureCodeScan,
  captureFaceScan,
  judgeDraft,
  recordScan,
  type ScanDraft,
} from '@/lib/services/runs';
import type { LocalRun } from '@/lib/stores/dutyStore';
import { CheckpointFormDialog } from './CheckpointFormDialog';
import { FaceCheckButton } from './FaceCheckButton';

/** The QR and face buttons for `pendingPoints`, and the form that completes a scan. */
export function ScanControls({
  run,
  pendingPoints,
}: {
  run: LocalRun;
  pendingPoints: Checkpoint[];
}) {
  const t = useText();
  const describeScan = useScanText();
  const scanner = useDialog();
  const [incompleteDraft, setIncompleteDraft] = useState<ScanDraft>();
  const hasCodePoints = pendingPoints.some((point) => acceptsMethod(point, 'qr'));

  async function submitDraft(draft: ScanDraft): Promise<void> {
    const verdict = await recordScan(draft);
    if (!verdict) return;
    const isAccepted = verdict.outcome === 'hit' || verdict.outcome === 'awaiting_face';
    const announce = isAccepted ? announceSuccess : announceFailure;
    announce(describeScan(verdict, draft.checkpoint?.name));
  }

  const { runAction: processCapture, isPending } = useAction(
    async (capture: Promise<ScanDraft>) => {
      const draft = await capture;
      if (judgeDraft(run, draft).outcome === 'incomplete') setIncompleteDraft(draft);
      else await submitDraft(draft);
    },
  );

  /** A cancelled form is kept as an attempt. */
  function closeForm(draft: ScanDraft): void {
    setIncompleteDraft(undefined);
    submitDraft(draft).catch(announceFailure);
  }

  return (
    <>
      <FaceCheckButton
        checkpoints={pendingPoints.filter((point) => acceptsMethod(point, 'face'))}
        isMain={!hasCodePoints}
        onCapture={(checkpoint, selfieId) =>
          processCapture(captureFaceScan(run, checkpoint, selfieId))
        }
      />
      {hasCodePoints && (
        <Button
          kind="main"
          icon="qr-code-scanner"
          label={t('patrol.scan')}
          disabled={isPending}
          onPress={scanner.open}
        />
      )}
      {scanner.isOpen && (
        <ScannerDialog
          title={t('patrol.scan')}
          onCode={(code) => processCapture(captureCodeScan(run, code))}
          onClose={scanner.close}
        />
      )}
      {incompleteDraft?.checkpoint && (
        <CheckpointFormDialog
          checkpoint={incompleteDraft.checkpoint}
          onSubmit={({ note, ...values }) =>
            submitDraft({ ...incompleteDraft, note, scan: { ...incompleteDraft.scan, ...values } })
          }
          onClose={() => closeForm(incompleteDraft)}
        />
      )}
    </>
  );
}
