import { admins } from '@watchround/core/roles';
import {
  cardLogNames,
  cardRoutes,
  type CardLog,
  type WorkCardDetails,
} from '@watchround/core/routes/cards';
import { TRACK_INTERVAL_MS } from '@watchround/core/rules/track';
import { between, SECOND } from '@watchround/core/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { hasRecentFix } from '@/components/dispatch/GuardCard';
import { MapView } from '@/components/map/MapView';
import { ProfileCodeCard } from '@/components/profiles/ProfileCodeCard';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { DetailRow } from '@/components/ui/DetailRow';
import { List } from '@/components/ui/List';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { usePolling } from '@/lib/hooks/usePolling';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { BatteryPill } from './BatteryPill';
import { CardBindingButtons, CardCallButtons } from './CardActions';
import { CardEventItem } from './CardEventItem';

function CardSummary({ card }: { card: WorkCardDetails }) {
  const t = useText();
  const formats = useFormats();
  const now = useNow(5 * SECOND);
  const isAdmin = useHasRole(admins);
  const { fix, post, memberId } = card;
  const formatAge = (at: string) => formats.age(between(at, now));
  return (
    <>
      <Card title={card.deviceId} accessory={<BatteryPill battery={card.battery} />}>
        <DetailRow
          label={t('cards.holder')}
          value={card.memberName ?? t('cards.unbound')}
          onPress={memberId ? () => router.push(`/people/${memberId}`) : undefined}
        />
        <DetailRow label={t('cards.fence')} value={post?.name ?? t('cards.noFence')} />
        <DetailRow
          label={t('cards.lastSeen')}
          value={card.lastSeenAt ? formatAge(card.lastSeenAt) : t('cards.neverSeen')}
        />
        <DetailRow
          label={t('cards.lastFix')}
          value={
            fix ? `${formatAge(fix.at)} · ±${formats.distance(fix.accuracyM)}` : t('cards.noFix')
          }
        />
        {fix && (
          <MapView
            height={200}
            fences={post ? [post] : []}
            markers={[
              { id: card.id, kind: hasRecentFix(card, now) ? 'person' : 'stale', location: fix },
            ]}
          />
        )}
        {isAdmin && <CardBindingButtons card={card} />}
      </Card>
      {isAdmin && !!memberId && <ProfileCodeCard memberId={memberId} />}
    </>
  );
}

export function CardScreen({ cardId }: { cardId: string }) {
  const t = useText();
  const [log, setLog] = useState<CardLog>('alarms');
  const query = useRead(cardRoutes.get, { cardId });
  const events = usePages(cardRoutes.listEvents, { cardId, log });
  usePolling(query, TRACK_INTERVAL_MS);
  const logOptions = cardLogNames.map((value) => ({ value, label: t(`cards.log.${value}`) }));
  return (
    <QueryScreen title={t('cards.single')} query={query}>
      {(card) => (
        <Screen
          title={t('cards.single')}
          layout="fill"
          footer={<CardCallButtons cardId={cardId} onRequested={() => setLog('calls')} />}
        >
          <List
            query={events}
            header={
              <>
                <CardSummary card={card} />
                <Chips
                  label={t('common.history')}
                  options={logOptions}
                  value={log}
                  onChange={setLog}
                />
              </>
            }
            empty={{ icon: 'history', title: t('cards.emptyLog') }}
            renderItem={(event) => <CardEventItem event={event} />}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
