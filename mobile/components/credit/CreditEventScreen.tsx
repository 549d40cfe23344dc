import {
  creditRoutes,
  getCreditEventLink,
  type FullCreditEvent,
} from '@watchround/core/routes/credit';
import { router } from 'expo-router';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { HistoryCard } from '@/components/history/HistoryCard';
import { AttachmentList } from '@/components/media/AttachmentList';
import { SelfReviewRow } from '@/components/office/SelfReviewRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useMe } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { CreditEventCard } from './CreditEventCard';

function ResponseButtons({
  event: { id: creditEventId, canAppeal, response },
}: {
  event: FullCreditEvent;
}) {
  const t = useText();
  const acknowledgeEvent = useWrite(creditRoutes.acknowledge);
  const createAppeal = useWrite(creditRoutes.appeal, 'credit.response.appealed');
  return (
    <>
      {canAppeal && (
        <ReasonButton
          icon="gavel"
          label={t('credit.appeal')}
          question={t('credit.appealQuestion')}
          onSubmit={(reason) => createAppeal({ creditEventId, reason })}
        />
      )}
      {!response && (
        <Button
          kind="main"
          icon="check"
          label={t('credit.acknowledge')}
          onPress={() => acknowledgeEvent({ creditEventId })}
        />
      )}
    </>
  );
}

function AppealDecisionButtons({ creditEventId }: { creditEventId: string }) {
  const t = useText();
  const decideAppeal = useWrite(creditRoutes.decideAppeal, 'approvals.decided');
  return (
    <>
      <ReasonButton
        icon="close"
        label={t('credit.dismissAppeal')}
        onSubmit={(reason) => decideAppeal({ creditEventId, decision: 'dismissed', reason })}
      />
      <ReasonButton
        kind="main"
        icon="gavel"
        label={t('credit.upholdAppeal')}
        onSubmit={(reason) => decideAppeal({ creditEventId, decision: 'upheld', reason })}
      />
    </>
  );
}

function EventDetails({ event }: { event: FullCreditEvent }) {
  const t = useText();
  return (
    <>
      <CreditEventCard event={event} showsMember />
      {event.isReversed && <StatusRow icon="undo" text={t('credit.reversed')} />}
      {event.isSelfReviewed && <SelfReviewRow />}
      <Card>
        <DetailRow
          label={t('common.name')}
          value={event.memberName}
          onPress={() => router.push(`/record/${event.memberId}`)}
        />
        <DetailRow label={t('approvals.kind')} value={t(`credit.kind.${event.kind}`)} />
        <DetailRow label={t('credit.issuer')} value={event.issuerName} />
        <DetailRow label={t('common.reason')} value={event.note} />
        <AttachmentList attachments={event.media} />
        {event.link !== getCreditEventLink(event.id) && (
          <Button
            icon="link"
            label={t('credit.openEvidence')}
            onPress={() => router.push(event.link)}
          />
        )}
      </Card>
      {event.history.length > 0 && <HistoryCard entries={event.history} />}
    </>
  );
}

export function CreditEventScreen({ creditEventId }: { creditEventId: string }) {
  const t = useText();
  const me = useMe();
  const query = useRead(creditRoutes.get, { creditEventId });
  const { data } = query;
  const footer = data?.canDecide ? (
    <AppealDecisionButtons creditEventId={creditEventId} />
  ) : (
    data?.memberId === me.id && <ResponseButtons event={data} />
  );
  return (
    <Screen title={t('credit.entry')} footer={footer}>
      <QueryView query={query}>{(event) => <EventDetails event={event} />}</QueryView>
    </Screen>
  );
}
