import { overseers } from '@watchround/core/roles';
import type { Checkpoint } from '@watchround/core/routes/patrolRoutes';
import { runRoutes, type RunRecord, type ScanRecord } from '@watchround/core/routes/runs';
import { listFailedQuestions } from '@watchround/core/rules/checkpoint';
import type { EvaluatedPoint } from '@watchround/core/rules/run';
import { router } from 'expo-router';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { AttachmentList } from '@/components/media/AttachmentList';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Caption, Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function ScanEvidence({ scan, point }: { scan: ScanRecord; point: Checkpoint }) {
  const t = useText();
  const formats = useFormats();
  const failedQuestions = listFailedQuestions(point, scan.answers);
  const details = [
    t(`routes.method.${scan.method}`),
    scan.distanceM !== null && formats.distance(scan.distanceM),
    scan.face && t(`faces.verdict.${scan.face}`),
    scan.lastFixAgeMs !== null &&
      t('patrol.lastFixUsed', { age: formats.duration(scan.lastFixAgeMs) }),
  ];
  return (
    <Column gap="tight">
      <Caption>{details.filter(Boolean).join(' · ')}</Caption>
      {point.questions.slice(0, scan.answers.length).map((question, index) => (
        <Text key={index} colour={failedQuestions.includes(question) ? 'danger' : 'text'}>
          {question.text} {t(scan.answers[index] ? 'common.yes' : 'common.no')}
        </Text>
      ))}
      {!!scan.note && <Text>{scan.note}</Text>}
      <AttachmentList attachments={scan.media} />
      {failedQuestions.length > 0 && (
        <Row>
          <Button
            icon="report"
            label={t('patrol.openIncident')}
            onPress={() => router.push(`/incidents/${scan.id}`)}
          />
        </Row>
      )}
    </Column>
  );
}

/** The scan that counted for `point`, or its excuse. */
export function PointEvidence({ run, point }: { run: RunRecord; point: EvaluatedPoint }) {
  const t = useText();
  const canExcuse = useHasRole(overseers) && point.state === 'missed' && !run.isReleased;
  const excusePoint = useWrite(runRoutes.excusePoint, 'common.saved');
  const scan = run.scans.find(
    ({ checkpointId, outcome }) => checkpointId === point.id && outcome === point.state,
  );
  const excuse = run.excuses.find(({ checkpointId }) => checkpointId === point.id);
  if (scan) return <ScanEvidence scan={scan} point={point} />;
  if (excuse)
    return (
      <>
        <Text>{t('patrol.excusedBy', { name: excuse.excuserName, reason: excuse.reason })}</Text>
        {excuse.excuserId === run.memberId && <Caption>{t('patrol.selfExcused')}</Caption>}
      </>
    );
  if (!canExcuse) return null;
  return (
    <Row>
      <ReasonButton
        icon="undo"
        label={t('patrol.excuse')}
        hint={t('patrol.excuseHint')}
        onSubmit={(reason) => excusePoint({ runId: run.id, checkpointId: point.id, reason })}
      />
    </Row>
  );
}
