import { drawRoutes, type FullDraw } from '@watchround/core/routes/draws';
import { drawPairs, type DrawPair } from '@watchround/core/rules/draw';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Dialog } from '@/components/ui/Dialog';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { DrawCard } from './DrawCard';
import { InspectionCard } from './InspectionCard';

const REPLAY_STEP_MS = 400;

const formatPair = ({ names }: FullDraw, { inspectorId, postId }: DrawPair) =>
  `${names[inspectorId]} → ${names[postId]}`;

/** Computes the draw again from its pools and seed, and shows one pair at a time. */
function ReplayDialog({ draw, onClose }: { draw: FullDraw; onClose(): void }) {
  const t = useText();
  const [pairs] = useState(() => drawPairs(draw.input));
  const [shownCount, setShownCount] = useState(0);
  const isFinished = shownCount === pairs.length;
  const isMatch =
    pairs.length === draw.pairs.length &&
    draw.pairs.every(
      ({ inspectorId, postId }, index) =>
        pairs[index]!.inspectorId === inspectorId && pairs[index]!.postId === postId,
    );

  useEffect(() => {
    if (isFinished) return;
    const timer = setTimeout(() => setShownCount(shownCount + 1), REPLAY_STEP_MS);
    return () => clearTimeout(timer);
  }, [isFinished, shownCount]);

  return (
    <Dialog
      title={t('draws.replay')}
      onClose={onClose}
      buttons={<Button grow label={t('common.close')} onPress={onClose} />}
    >
      {pairs.slice(0, shownCount).map((pair) => (
        <StatusRow key={pair.postId} icon="casino" text={formatPair(draw, pair)} />
      ))}
      {isFinished && (
        <StatusRow
          icon={isMatch ? 'verified' : 'error'}
          isError={!isMatch}
          text={t(isMatch ? 'draws.replayMatches' : 'draws.replayDiffers')}
        />
      )}
    </Dialog>
  );
}

function DrawInputCard({ draw }: { draw: FullDraw }) {
  const t = useText();
  const { inspectorIds, postIds, exclusions, seed } = draw.input;
  const joinNames = (ids: string[]) => ids.map((id) => draw.names[id]).join(', ');
  return (
    <Card>
      <DetailRow label={t('draws.inspectors')} value={joinNames(inspectorIds)} />
      <DetailRow label={t('draws.posts')} value={joinNames(postIds)} />
      <DetailRow
        label={t('draws.exclusions')}
        value={exclusions.map((pair) => formatPair(draw, pair)).join('\n')}
      />
      <DetailRow label={t('draws.seed')} value={seed} />
    </Card>
  );
}

export function DrawScreen({ drawId }: { drawId: string }) {
  const t = useText();
  const dialog = useDialog();
  const query = useRead(drawRoutes.get, { drawId });
  const cancelDraw = useWrite(drawRoutes.cancel, 'inspections.state.cancelled');
  return (
    <Screen
      title={t('draws.draw')}
      footer={
        query.data && (
          <Button kind="main" icon="replay" label={t('draws.replay')} onPress={dialog.open} />
        )
      }
    >
      <QueryView query={query}>
        {(draw) => (
          <>
            <DrawCard draw={draw} />
            <DrawInputCard draw={draw} />
            <SectionTitle title={t('inspections.title')} />
            {draw.inspections.map((inspection) => (
              <InspectionCard
                key={inspection.id}
                inspection={inspection}
                onPress={() => router.push(`/inspections/${inspection.id}`)}
              />
            ))}
            <HistoryCard entries={draw.history} />
            {draw.inspections.some(({ state }) => state === 'planned') && (
              <ReasonButton
                icon="block"
                label={t('draws.cancel')}
                hint={t('draws.cancelHint')}
                onSubmit={(reason) => cancelDraw({ drawId, reason })}
              />
            )}
            {dialog.isOpen && <ReplayDialog draw={draw} onClose={dialog.close} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
