import { getTrailingPeriod } from '@watchround/core/calendar';
import type { Output } from '@watchround/core/route';
import { issueRoutes } from '@watchround/core/routes/issues';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { LineChart } from '@/components/ui/Charts';
import { Column, Grid } from '@/components/ui/Layout';
import { PeriodPicker } from '@/components/ui/PeriodPicker';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { Caption, Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

type Statistics = Output<typeof issueRoutes.getStatistics>;

function toRunningTotals(values: number[]): number[] {
  let total = 0;
  return values.map((value) => (total += value));
}

function GroupCountsCard({ title, groups }: { title: string; groups: Statistics['owners'] }) {
  const t = useText();
  const formats = useFormats();
  return (
    <Card title={title}>
      {groups.length === 0 && <Caption>{t('office.noData')}</Caption>}
      {groups.map(({ id, name, meanResolutionMs, ...counts }) => (
        <Column key={id} gap="none">
          <Text variant="strong">{name}</Text>
          <Caption>{t('issues.counts', counts)}</Caption>
          {meanResolutionMs !== null && (
            <Caption>
              {t('issues.meanResolution')}: {formats.duration(meanResolutionMs)}
            </Caption>
          )}
        </Column>
      ))}
    </Card>
  );
}

export function IssueStatisticsScreen() {
  const t = useText();
  const formats = useFormats();
  const today = useToday();
  const [period, setPeriod] = useState(getTrailingPeriod(today, 30));
  return (
    <Screen title={t('common.statistics')} subtitle={t('issues.title')}>
      <PeriodPicker period={period} onChange={setPeriod} />
      <QueryView query={useRead(issueRoutes.getStatistics, period)}>
        {({ opened, resolved, overdue, meanResolutionMs, days, owners, posts }) => (
          <>
            <Grid minColumnWidth={140}>
              <StatTile icon="add-circle" value={opened} label={t('issues.opened')} />
              <StatTile icon="check-circle" value={resolved} label={t('issues.state.resolved')} />
              <StatTile icon="alarm" value={overdue} label={t('issues.overdue')} />
              <StatTile
                icon="timer"
                value={meanResolutionMs === null ? '–' : formats.duration(meanResolutionMs)}
                label={t('issues.meanResolution')}
              />
            </Grid>
            <Card title={t('issues.overTime')}>
              <LineChart
                labels={days.map((counts) => formats.shortDay(counts.day))}
                series={[
                  {
                    name: t('issues.opened'),
                    values: toRunningTotals(days.map((counts) => counts.opened)),
                  },
                  {
                    name: t('issues.state.resolved'),
                    values: toRunningTotals(days.map((counts) => counts.resolved)),
                  },
                ]}
              />
            </Card>
            <Grid minColumnWidth={300}>
              <GroupCountsCard title={t('issues.byPerson')} groups={owners} />
              <GroupCountsCard title={t('office.byPost')} groups={posts} />
            </Grid>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
