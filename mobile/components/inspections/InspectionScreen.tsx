import { admins } from '@watchround/core/roles';
import { inspectionRoutes, type FullInspection } from '@watchround/core/routes/inspections';
import type { InspectionItem } from '@watchround/core/rules/inspection';
import { router } from 'expo-router';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { HistoryCard } from '@/components/history/HistoryCard';
import { MapView } from '@/components/map/MapView';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { saveDownload } from '@/lib/services/downloads';
import { useIsResultQueued } from '@/lib/services/inspections';
import { InspectionCard } from './InspectionCard';
import { InspectionItemCard } from './InspectionItemCard';

function ResultCard({ inspection }: { inspection: FullInspection }) {
  const t = useText();
  const formats = useFormats();
  const { id, post, position, distanceM, score, guardNames, inspectorName } = inspection;
  return (
    <Card>
      <DetailRow label={t('inspections.score')} value={`${score}%`} />
      <DetailRow label={t('inspections.guards')} value={guardNames.join(', ') || '–'} />
      <DetailRow
        label={t('attendance.distance')}
        value={distanceM === null ? t('inspections.noPosition') : formats.distance(distanceM)}
      />
      <DetailRow
        label={t('device.accuracy')}
        value={position && `±${formats.distance(position.accuracyM)}`}
      />
      {position && (
        <MapView
          height={180}
          fences={[post]}
          markers={[{ id, kind: 'self', location: position, label: inspectorName }]}
        />
      )}
      <Button
        icon="picture-as-pdf"
        label={t('inspections.report')}
        onPress={() =>
          saveDownload(
            inspectionRoutes.exportPdf,
            { inspectionId: id },
            `${t('inspections.report')} ${post.name}`,
          )
        }
      />
    </Card>
  );
}

function Checklist({ checklistName, items }: { checklistName: string; items: InspectionItem[] }) {
  return (
    <>
      <SectionTitle title={checklistName} />
      {items.map((item, index) => (
        <InspectionItemCard key={index} item={item} />
      ))}
    </>
  );
}

function InspectionDetails({ inspection }: { inspection: FullInspection }) {
  const t = useText();
  const isAdmin = useHasRole(admins);
  const cancelInspection = useWrite(inspectionRoutes.cancel, 'inspections.state.cancelled');
  const { id: inspectionId, drawId, state } = inspection;
  return (
    <>
      <InspectionCard inspection={inspection} />
      {!!inspection.inspectedAt && <ResultCard inspection={inspection} />}
      {isAdmin && !!drawId && (
        <Button
          icon="casino"
          label={t('draws.draw')}
          onPress={() => router.push(`/inspections/draws/${drawId}`)}
        />
      )}
      {isAdmin && state === 'planned' && (
        <ReasonButton
          icon="block"
          label={t('inspections.cancel')}
          onSubmit={(reason) => cancelInspection({ inspectionId, reason })}
        />
      )}
      <Checklist {...inspection} />
      <HistoryCard entries={inspection.history} />
    </>
  );
}

export function InspectionScreen({ inspectionId }: { inspectionId: string }) {
  const t = useText();
  const query = useRead(inspectionRoutes.get, { inspectionId });
  const assignment = useRead(inspectionRoutes.listAssigned, {}).data?.find(
    ({ id }) => id === inspectionId,
  );
  const footer = useIsResultQueued(inspectionId) ? (
    <StatusRow icon="cloud-upload" text={t('inspections.queuedHint')} />
  ) : (
    assignment && (
      <Button
        kind="main"
        icon="checklist"
        label={t('inspections.start')}
        onPress={() => router.push(`/inspections/${inspectionId}/result`)}
      />
    )
  );
  return (
    <Screen title={t('inspections.inspection')} footer={footer}>
      {assignment && !query.data ? (
        <>
          <InspectionCard inspection={assignment} />
          <Checklist {...assignment} />
        </>
      ) : (
        <QueryView query={query}>
          {(inspection) => <InspectionDetails inspection={inspection} />}
        </QueryView>
      )}
    </Screen>
  );
}
