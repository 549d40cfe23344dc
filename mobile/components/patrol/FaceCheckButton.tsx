import type { Checkpoint } from '@watchround/core/routes/patrolRoutes';
import { distanceM } from '@watchround/core/rules/geo';
import { useState } from 'react';
import { SelfieDialog } from '@/components/device/SelfieDialog';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { ListCard } from '@/components/ui/ListCard';
import { ScrollPage } from '@/components/ui/Screen';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFix } from '@/lib/hooks/useFix';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';

interface Props {
  /** The unvisited checkpoints that accept a face check. */
  checkpoints: Checkpoint[];
  isMain: boolean;
  onCapture(checkpoint: Checkpoint, selfieId: string | null): unknown;
}

export function FaceCheckButton({ checkpoints, isMain, onCapture }: Props) {
  const t = useText();
  const formats = useFormats();
  const fix = useFix();
  const { faceConsent } = useMe();
  const picker = useDialog();
  const [selected, setSelected] = useState<Checkpoint>();

  function selectCheckpoint(checkpoint: Checkpoint): void {
    picker.close();
    if (faceConsent) setSelected(checkpoint);
    else onCapture(checkpoint, null);
  }

  return (
    <>
      {checkpoints.length > 0 && (
        <Button
          kind={isMain ? 'main' : 'outlined'}
          icon="face"
          label={t('faces.check')}
          onPress={picker.open}
        />
      )}
      {picker.isOpen && (
        <FullScreenDialog title={t('faces.check')} onClose={picker.close}>
          <ScrollPage>
            <SectionTitle title={t('patrol.choosePoint')} />
            {checkpoints.map((checkpoint) => (
              <ListCard
                key={checkpoint.id}
                icon="place"
                title={checkpoint.name}
                details={[fix && formats.distance(distanceM(fix, checkpoint))]}
                onPress={() => selectCheckpoint(checkpoint)}
              />
            ))}
          </ScrollPage>
        </FullScreenDialog>
      )}
      {selected && (
        <SelfieDialog
          title={selected.name}
          onCapture={(selfieId) => void onCapture(selected, selfieId)}
          onClose={() => setSelected(undefined)}
        />
      )}
    </>
  );
}
