import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { router } from 'expo-router';
import { HistoryCard } from '@/components/history/HistoryCard';
import { MapView } from '@/components/map/MapView';
import { AttachmentList } from '@/components/media/AttachmentList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { AttendanceCard } from './AttendanceCard';
import { CorrectionButton } from './CorrectionButton';
import { ReviewButtons } from './ReviewButtons';

export function AttendanceScreen({ attendanceId }: { attendanceId: string }) {
  const t = useText();
  const formats = useFormats();
  const query = useRead(attendanceRoutes.get, { attendanceId });
  return (
    <Screen
      title={t('attendance.title')}
      footer={query.data?.canReview && <ReviewButtons record={query.data} />}
    >
      <QueryView query={query}>
        {({ position, post, selfie, ...record }) => (
          <>
            <AttendanceCard record={record} />
            {record.correction && (
              <Button
                icon="link"
                label={t('approvals.kind.correction')}
                onPress={() => router.push(`/requests/${record.correction?.approvalId}`)}
              />
            )}
            {record.clockOutCorrection && (
              <Button
                icon="link"
                label={t('attendance.clockOutCorrection')}
                onPress={() => router.push(`/requests/${record.clockOutCorrection?.approvalId}`)}
              />
            )}
            <CorrectionButton record={record} />
            {record.history.length > 0 && <HistoryCard entries={record.history} />}
            <Card title={t('attendance.evidence')}>
              <AttachmentList attachments={selfie ? [selfie] : []} />
              <DetailRow
                label={t('faces.check')}
                value={record.face && t(`faces.verdict.${record.face}`)}
              />
              <DetailRow
                label={t('attendance.distance')}
                value={record.distanceM === null ? null : formats.distance(record.distanceM)}
              />
              <DetailRow
                label={t('device.accuracy')}
                value={position && `±${formats.distance(position.accuracyM)}`}
              />
              <DetailRow
                label={t(
                  record.source === 'card' ? 'attendance.cardTime' : 'attendance.deviceTime',
                )}
                value={formats.dateTime(record.deviceAt)}
              />
              <DetailRow label={t('common.received')} value={formats.dateTime(record.receivedAt)} />
            </Card>
            {position && (
              <MapView
                height={280}
                fences={post ? [post] : []}
                markers={[
                  { id: record.id, kind: 'self', location: position, label: record.memberName },
                ]}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
