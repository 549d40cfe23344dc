import { admins } from '@watchround/core/roles';
import { cardRoutes, type WorkCard } from '@watchround/core/routes/cards';
import { TRACK_INTERVAL_MS } from '@watchround/core/rules/track';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { HeaderButton } from '@/components/ui/IconButton';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { SearchInput } from '@/components/ui/SearchInput';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePolling } from '@/lib/hooks/usePolling';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { BatteryPill } from './BatteryPill';
import { BindCardDialog } from './BindCardDialog';
import { CardScreen } from './CardScreen';

function CardListItem({ card, ...selection }: SelectionProps & { card: WorkCard }) {
  const t = useText();
  const formats = useFormats();
  return (
    <ListCard
      icon="badge"
      title={card.memberName ?? t('cards.unbound')}
      details={[
        card.deviceId,
        card.lastSeenAt ? formats.dateTime(card.lastSeenAt) : t('cards.neverSeen'),
      ]}
      accessory={<BatteryPill battery={card.battery} />}
      {...selection}
    />
  );
}

export function CardsScreen() {
  const t = useText();
  const dialog = useDialog();
  const isAdmin = useHasRole(admins);
  const [search, setSearch] = useState('');
  const cards = usePages(cardRoutes.list, { search });
  usePolling(cards, TRACK_INTERVAL_MS);
  return (
    <>
      <ListDetailScreen
        title={t('cards.title')}
        basePath="/cards"
        actions={
          isAdmin && (
            <HeaderButton
              icon="vpn-key"
              label={t('cards.gateway')}
              onPress={() => router.push('/cards/gateway')}
            />
          )
        }
        query={cards}
        header={<SearchInput label={t('cards.search')} onSearch={setSearch} />}
        empty={{ icon: 'badge', title: t('cards.empty'), hint: t('cards.emptyHint') }}
        renderItem={(card, selection) => <CardListItem card={card} {...selection} />}
        renderDetail={(id) => <CardScreen cardId={id} />}
        footer={
          isAdmin && (
            <Button kind="main" icon="add-link" label={t('cards.bind')} onPress={dialog.open} />
          )
        }
      />
      {dialog.isOpen && <BindCardDialog onClose={dialog.close} />}
    </>
  );
}
