import { issueRoutes } from '@watchround/core/routes/issues';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import type { Option } from '@/components/ui/Chips';
import { HeaderButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { themed } from '@/constants/theme';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { IssueDetailsPane } from './IssueDetailsPane';
import { ThreadPane } from './ThreadPane';

type Tab = 'details' | 'thread';

export function IssueScreen({
  issueId,
  initialTab = 'details',
}: {
  issueId: string;
  initialTab?: Tab;
}) {
  const t = useText();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const query = useRead(issueRoutes.get, { issueId });
  const [tab, setTab] = useState(initialTab);
  const count = query.data?.unreadCount ?? 0;
  const tabOptions: Option<Tab>[] = [
    { value: 'details', label: t('issues.details') },
    {
      value: 'thread',
      label: t(count > 0 ? 'issues.discussionUnread' : 'issues.discussion', { count }),
    },
  ];
  return (
    <Screen
      title={t('issues.issue')}
      layout="fill"
      actions={
        query.data?.canManage && (
          <HeaderButton
            icon="edit"
            label={t('issues.edit')}
            onPress={() => router.push(`/issues/${issueId}/edit`)}
          />
        )
      }
      tabs={
        !isDesktop && (
          <TopTabs label={t('issues.issue')} options={tabOptions} value={tab} onChange={setTab} />
        )
      }
    >
      <QueryView query={query}>
        {(issue) => (
          <View style={styles.panes}>
            {(isDesktop || tab === 'details') && <IssueDetailsPane issue={issue} />}
            {isDesktop && <View style={styles.divider} />}
            {(isDesktop || tab === 'thread') && <ThreadPane issue={issue} />}
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = themed((colours) => ({
  panes: { flex: 1, flexDirection: 'row' },
  divider: { width: 1, backgroundColor: colours.border },
}));
