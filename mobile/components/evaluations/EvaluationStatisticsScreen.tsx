import { formatMonth, getTrailingPeriod } from '@watchround/core/calendar';
import { evaluationRoutes } from '@watchround/core/routes/evaluations';
import { useState } from 'react';
import { PostFilter } from '@/components/posts/PostFilter';
import { Card } from '@/components/ui/Card';
import { BarChart } from '@/components/ui/Charts';
import { EmptyState } from '@/components/ui/EmptyState';
import { ExportCsvButton } from '@/components/ui/ExportCsvButton';
import { Column, Grid } from '@/components/ui/Layout';
import { PeriodPicker } from '@/components/ui/PeriodPicker';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useLanguage, useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';

const DEFAULT_DAY_COUNT = 181;
const MIN_CARD_WIDTH = 440;

const toRankedBars = (ranking: { name: string; mean: number }[]) =>
  ranking.map(({ name, mean }) => ({
    label: `${ranking.findIndex((entry) => entry.mean === mean) + 1}. ${name}`,
    value: mean,
  }));

export function EvaluationStatisticsScreen() {
  const t = useText();
  const language = useLanguage();
  const today = useToday();
  const [period, setPeriod] = useState(getTrailingPeriod(today, DEFAULT_DAY_COUNT));
  const [postId, setPostId] = useState<string>();
  const filter = { ...period, postId };
  return (
    <Screen
      title={t('common.statistics')}
      subtitle={t('evaluations.title')}
      layout="wide"
      actions={
        <ExportCsvButton
          onPress={() => saveDownload(evaluationRoutes.exportCsv, filter, t('evaluations.title'))}
        />
      }
    >
      <Grid minColumnWidth={MIN_CARD_WIDTH}>
        <PeriodPicker period={period} onChange={setPeriod} />
        <Column gap="tight">
          <Caption>{t('posts.post')}</Caption>
          <PostFilter value={postId} onChange={setPostId} />
        </Column>
      </Grid>
      <QueryView query={useRead(evaluationRoutes.getStatistics, filter)}>
        {({ members, posts, trend, distribution }) =>
          trend.length === 0 ? (
            <EmptyState
              icon="leaderboard"
              title={t('evaluations.empty')}
              hint={t('evaluations.memberEmptyHint')}
            />
          ) : (
            <Grid minColumnWidth={MIN_CARD_WIDTH}>
              <Card title={t('evaluations.trend')}>
                <BarChart
                  maxValue={100}
                  bars={trend.map(({ month, mean }) => ({
                    label: formatMonth(month, language),
                    value: mean,
                  }))}
                />
              </Card>
              <Card title={t('evaluations.distribution')}>
                <BarChart
                  bars={distribution.map(({ minTotal, count }) => ({
                    label: `${minTotal}–${minTotal + 10}`,
                    value: count,
                  }))}
                />
              </Card>
              <Card title={t('office.byPost')}>
                <BarChart bars={toRankedBars(posts)} maxValue={100} />
              </Card>
              <Card title={t('evaluations.ranking')}>
                <BarChart bars={toRankedBars(members)} maxValue={100} />
              </Card>
            </Grid>
          )
        }
      </QueryView>
    </Screen>
  );
}
