import { overseers } from '@watchround/core/roles';
import type { Input } from '@watchround/core/route';
import {
  issuePriorities,
  issueRoutes,
  issueStates,
  type Issue,
} from '@watchround/core/routes/issues';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FieldRow } from '@/components/office/FieldRow';
import { StatisticsButton } from '@/components/office/StatisticsButton';
import { PostFilter } from '@/components/posts/PostFilter';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { FilterBar } from '@/components/ui/FilterBar';
import { Column, Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { TopTabs } from '@/components/ui/TopTabs';
import { space } from '@/constants/theme';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { IssueCard } from './IssueCard';

type Filter = Pick<Input<typeof issueRoutes.list>, 'priority' | 'postId'> & {
  mine?: boolean;
  overdue?: boolean;
};

function FilterFields({ filter, onChange }: { filter: Filter; onChange(filter: Filter): void }) {
  const t = useText();
  return (
    <>
      <FieldRow>
        <PostFilter value={filter.postId} onChange={(postId) => onChange({ ...filter, postId })} />
        <Select
          label={t('issues.priority')}
          placeholder={t('issues.priority.any')}
          options={issuePriorities.map((value) => ({
            value,
            label: t(`issues.priority.${value}`),
          }))}
          value={filter.priority}
          onChange={(priority) => onChange({ ...filter, priority })}
        />
      </FieldRow>
      <Row wrap>
        {(['mine', 'overdue'] as const).map((flag) => (
          <Chip
            key={flag}
            role="checkbox"
            label={t(`issues.${flag}`)}
            isSelected={!!filter[flag]}
            onPress={() => onChange({ ...filter, [flag]: !filter[flag] })}
          />
        ))}
      </Row>
    </>
  );
}

const getIssuePath = ({ id, unreadCount }: Issue): string =>
  unreadCount > 0 ? `/issues/${id}/discussion` : `/issues/${id}`;

function IssueColumn({ input }: { input: Input<typeof issueRoutes.list> }) {
  const t = useText();
  return (
    <Column gap="none" grow style={styles.column}>
      <List
        query={usePages(issueRoutes.list, input)}
        header={useIsDesktop() && <SectionTitle title={t(`issues.state.${input.state}`)} />}
        empty={{ icon: 'forum', title: t('issues.empty'), hint: t('issues.emptyHint') }}
        renderItem={(issue) => (
          <IssueCard issue={issue} onPress={() => router.push(getIssuePath(issue))} />
        )}
      />
    </Column>
  );
}

export function IssueBoardScreen() {
  const t = useText();
  const isDesktop = useIsDesktop();
  const [selectedState, setSelectedState] = useState<Issue['state']>('open');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter | null>(null);
  return (
    <Screen
      title={t('issues.title')}
      layout="fill"
      actions={useHasRole(overseers) && <StatisticsButton basePath="/issues" />}
      tabs={
        !isDesktop && (
          <TopTabs
            label={t('common.state')}
            options={issueStates.map((value) => ({ value, label: t(`issues.state.${value}`) }))}
            value={selectedState}
            onChange={setSelectedState}
          />
        )
      }
      footer={
        <Button
          kind="main"
          icon="add"
          label={t('issues.new')}
          onPress={() => router.push('/issues/new')}
        />
      }
    >
      <Column style={styles.filters}>
        <FilterBar
          isOpen={filter !== null}
          onToggle={() => setFilter(filter ? null : {})}
          onSearch={setSearch}
        />
        {filter && <FilterFields filter={filter} onChange={setFilter} />}
      </Column>
      <Row gap="none" grow>
        {(isDesktop ? issueStates : [selectedState]).map((state) => (
          <IssueColumn key={state} input={{ state, search, ...filter }} />
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.page, paddingTop: space.page },
  column: { alignSelf: 'stretch' },
});
