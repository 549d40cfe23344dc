import type { Output } from '@watchround/core/route';
import { visitorRoutes } from '@watchround/core/routes/visitors';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Grid, Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { SearchInput } from '@/components/ui/SearchInput';
import { StatTile } from '@/components/ui/StatTile';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { CheckOutButton, VisitorCard } from './VisitorCard';

interface Props {
  postId: string;
  header?: ReactNode;
}

export function InsideList({
  postId,
  header,
  counts,
}: Props & { counts: Output<typeof visitorRoutes.getCounts> | undefined }) {
  const t = useText();
  return (
    <List
      query={usePages(visitorRoutes.list, { postId, inside: true })}
      header={
        <>
          {header}
          {counts && (
            <Grid minColumnWidth={120}>
              <StatTile icon="login" value={counts.checkedIn} label={t('gate.checkedInToday')} />
              <StatTile icon="logout" value={counts.checkedOut} label={t('gate.checkedOutToday')} />
              <StatTile icon="person-pin" value={counts.inside} label={t('gate.inside')} />
              <StatTile icon="flag" value={counts.flagged} label={t('gate.flagged')} />
            </Grid>
          )}
        </>
      }
      empty={{ icon: 'door-front', title: t('gate.insideEmpty'), hint: t('gate.insideEmptyHint') }}
      renderItem={(visitor) => (
        <VisitorCard key={visitor.id} visitor={visitor}>
          <Row>
            <Column grow>
              <CheckOutButton visitorId={visitor.id} kind="filled" />
            </Column>
            <IconButton
              icon="chevron-right"
              label={t('gate.openVisit', { name: visitor.name })}
              onPress={() => router.push(`/gate/${visitor.id}`)}
            />
          </Row>
        </VisitorCard>
      )}
    />
  );
}

export function HistoryList({ postId, header }: Props) {
  const t = useText();
  const [search, setSearch] = useState('');
  return (
    <List
      query={usePages(visitorRoutes.list, { postId, search })}
      header={
        <>
          {header}
          <SearchInput label={t('gate.search')} onSearch={setSearch} />
        </>
      }
      empty={{ icon: 'history', title: t('gate.historyEmpty') }}
      renderItem={(visitor) => (
        <VisitorCard visitor={visitor} onPress={() => router.push(`/gate/${visitor.id}`)} />
      )}
    />
  );
}
