import { visitorRoutes } from '@watchround/core/routes/visitors';
import { PhotoTile } from '@/components/media/PhotoTile';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { mediaUri } from '@/lib/services/downloads';
import { CheckOutButton, VisitorCard } from './VisitorCard';

export function VisitorScreen({ visitorId }: { visitorId: string }) {
  const t = useText();
  const formats = useFormats();
  const query = useRead(visitorRoutes.get, { visitorId });
  return (
    <Screen
      title={t('gate.visitor')}
      footer={query.data?.outAt === null && <CheckOutButton visitorId={visitorId} kind="main" />}
    >
      <QueryView query={query}>
        {(visitor) => (
          <>
            <VisitorCard visitor={visitor} />
            <Card>
              {visitor.photo && <PhotoTile uri={mediaUri(visitor.photo)} />}
              <DetailRow label={t('gate.idLast4')} value={visitor.idLast4} />
              <DetailRow label={t('gate.post')} value={visitor.postName} />
              <DetailRow label={t('gate.checkedIn')} value={formats.fullDateTime(visitor.inAt)} />
              <DetailRow
                label={t('gate.checkedOut')}
                value={visitor.outAt && formats.fullDateTime(visitor.outAt)}
              />
              <DetailRow label={t('gate.operator')} value={visitor.operatorName} />
              <DetailRow
                label={t('gate.faceMatching')}
                value={t(visitor.hasFaceConsent ? 'common.yes' : 'common.no')}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
