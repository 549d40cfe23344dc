import { getTrailingPeriod } from '@watchround/core/calendar';
import type { Output } from '@watchround/core/route';
import { inspectionRoutes } from '@watchround/core/routes/inspections';
import { useState } from 'react';
import { Card, SectionTitle } from '@/components/ui/Card';
import { BarChart } from '@/components/ui/Charts';
import { Grid } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { PeriodPicker } from '@/components/ui/PeriodPicker';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { Caption } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

type Statistics = Output<typeof inspectionRoutes.getStatistics>;

function Summary({ posts, recurringFailures }: Statistics) {
  const t = useText();
  const coveredCount = posts.filter(({ count }) => count > 0).length;
  return (
    <>
      <Grid minColumnWidth={140}>
        <StatTile
          icon="location-city"
          value={`${coveredCount} / ${posts.length}`}
          label={t('inspections.coverage')}
        />
        <StatTile
          icon="checklist"
          value={posts.reduce((sum, { count }) => sum + count, 0)}
          label={t('inspections.title')}
        />
        <StatTile
          icon="cancel"
          value={posts.reduce((sum, { failedCount }) => sum + failedCount, 0)}
          label={t('inspections.state.failed')}
        />
        <StatTile
          icon="repeat"
          value={recurringFailures.length}
          label={t('inspections.recurring')}
        />
      </Grid>
      <Card title={t('inspections.recurring')}>
        {recurringFailures.length === 0 ? (
          <Caption>{t('inspections.noRecurring')}</Caption>
        ) : (
          <BarChart
            bars={recurringFailures.map(({ postName, title, count }) => ({
              label: `${postName} · ${title}`,
              value: count,
            }))}
          />
        )}
      </Card>
      <SectionTitle title={t('office.byPost')} />
    </>
  );
}

export function InspectionStatisticsScreen() {
  const t = useText();
  const formats = useFormats();
  const today = useToday();
  const [period, setPeriod] = useState(getTrailingPeriod(today, 90));
  const { data, error, refetch } = useRead(inspectionRoutes.getStatistics, period);
  return (
    <Screen title={t('common.statistics')} subtitle={t('inspections.title')} layout="fill">
      <List
        query={{ data: data?.posts, error, refetch }}
        header={
          <>
            <PeriodPicker period={period} onChange={setPeriod} />
            {data && <Summary {...data} />}
          </>
        }
        empty={{ icon: 'location-city', title: t('office.noData'), hint: t('posts.addFirst') }}
        renderItem={({ name, count, failedCount, meanScore, lastAt }) => (
          <ListCard
            title={name}
            details={
              lastAt
                ? [t('inspections.postSummary', { count, failedCount }), formats.date(lastAt)]
                : []
            }
            accessory={
              meanScore === null ? (
                <Pill tone="outline" label={t('inspections.uninspected')} />
              ) : (
                <Pill label={`${meanScore}%`} />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
