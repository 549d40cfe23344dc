import { getTrailingPeriod } from '@watchround/core/calendar';
import type { Period } from '@watchround/core/fields';
import {
  patrolDimensions,
  patrolReportRoutes,
  type PatrolCounts,
  type PatrolDimension,
  type PatrolGroup,
} from '@watchround/core/routes/patrolReports';
import { runRoutes } from '@watchround/core/routes/runs';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BarChart, type Bar } from '@/components/ui/Charts';
import { EmptyState } from '@/components/ui/EmptyState';
import { ExportCsvButton } from '@/components/ui/ExportCsvButton';
import { Column, Grid } from '@/components/ui/Layout';
import { PeriodPicker } from '@/components/ui/PeriodPicker';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { Caption } from '@/components/ui/Text';
import { TopTabs } from '@/components/ui/TopTabs';
import { useFormats } from '@/lib/hooks/useFormats';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';
import type { RunsScreenProps } from './RunsScreen';

const DEFAULT_PERIOD_DAYS = 7;
const BARS_PER_PAGE = 15;
const CHART_MIN_WIDTH = 420;

const filterFields = { post: 'postId', route: 'routeId', guard: 'memberId' } as const;

const openRuns = (params: RunsScreenProps): void => router.push({ pathname: '/runs', params });

interface RatioChartProps {
  title: string;
  groups: PatrolGroup[];
  groupBy: PatrolDimension;
  period: Period;
  part: keyof PatrolCounts;
  total: keyof PatrolCounts;
}

/** Days are listed newest first, and other groups lowest first. */
function RatioChart({ title, groups, groupBy, period, part, total }: RatioChartProps) {
  const t = useText();
  const formats = useFormats();
  const [shownCount, setShownCount] = useState(BARS_PER_PAGE);

  function toBar(group: PatrolGroup): Bar {
    const label = groupBy === 'day' ? formats.day(group.key) : group.name;
    const filter =
      groupBy === 'day'
        ? { from: group.key, to: group.key }
        : { ...period, [filterFields[groupBy]]: group.key };
    return {
      label,
      value: group[part] / group[total],
      valueLabel: `${formats.percent(group[part], group[total])} (${group[part]}/${group[total]})`,
      onPress: () => openRuns({ ...filter, label }),
    };
  }

  const bars = groups.filter((group) => group[total] > 0).map(toBar);
  if (bars.length === 0) return null;
  if (groupBy === 'day') bars.reverse();
  else bars.sort((a, b) => a.value - b.value);
  return (
    <Card
      title={title}
      accessory={groupBy !== 'day' && <Caption>{t('patrolReports.lowestFirst')}</Caption>}
    >
      <BarChart bars={bars.slice(0, shownCount)} maxValue={1} />
      {bars.length > shownCount && (
        <Button
          kind="plain"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + BARS_PER_PAGE)}
        />
      )}
    </Card>
  );
}

function PatrolTotals({ period }: { period: Period }) {
  const t = useText();
  const isDesktop = useIsDesktop();
  const formats = useFormats();
  return (
    <QueryView query={useRead(patrolReportRoutes.getStatistics, { ...period, groupBy: 'post' })}>
      {({ total }) => (
        <Grid minColumnWidth={isDesktop ? 240 : 140}>
          <StatTile
            icon="task-alt"
            value={formats.percent(total.pointsHit, total.pointsDue)}
            label={t('patrolReports.completion')}
          />
          <StatTile
            icon="alarm-on"
            value={formats.percent(total.roundsOnTime, total.roundsDue)}
            label={t('patrolReports.punctuality')}
          />
          <StatTile icon="update" value={total.roundsDue} label={t('patrolReports.roundsDue')} />
          <StatTile
            icon="alarm-off"
            value={total.roundsMissed}
            label={t('patrolReports.roundsMissed')}
            onPress={() => router.push('/rounds')}
          />
        </Grid>
      )}
    </QueryView>
  );
}

function MostMissedCard({ period }: { period: Period }) {
  const t = useText();
  return (
    <Card title={t('patrolReports.mostMissed')}>
      <QueryView query={useRead(patrolReportRoutes.listMostMissed, period)}>
        {(checkpoints) =>
          checkpoints.length === 0 ? (
            <Caption>{t('patrolReports.none')}</Caption>
          ) : (
            <BarChart
              bars={checkpoints.map(({ id, name, routeId, routeName, missCount }) => ({
                label: `${name} · ${routeName}`,
                value: missCount,
                onPress: () =>
                  openRuns({
                    ...period,
                    routeId,
                    missedCheckpointId: id,
                    label: t('patrolReports.missedPoint', { name }),
                  }),
              }))}
            />
          )
        }
      </QueryView>
    </Card>
  );
}

export function PatrolAnalysisScreen() {
  const t = useText();
  const today = useToday();
  const [period, setPeriod] = useState(getTrailingPeriod(today, DEFAULT_PERIOD_DAYS));
  const [groupBy, setGroupBy] = useState<PatrolDimension>('post');
  const input = { ...period, groupBy };
  return (
    <Screen
      title={t('patrolReports.title')}
      layout="wide"
      tabs={
        <TopTabs
          label={t('patrolReports.groupBy')}
          value={groupBy}
          onChange={setGroupBy}
          options={patrolDimensions.map((value) => ({
            value,
            label: t(`patrolReports.dimension.${value}`),
          }))}
        />
      }
      actions={
        <ExportCsvButton
          onPress={() =>
            saveDownload(patrolReportRoutes.exportCsv, input, t('patrolReports.title'))
          }
        />
      }
    >
      <Grid minColumnWidth={CHART_MIN_WIDTH}>
        <PeriodPicker period={period} onChange={setPeriod} />
      </Grid>
      <PatrolTotals period={period} />
      <QueryView query={useRead(patrolReportRoutes.getStatistics, input)}>
        {({ groups }) =>
          groups.length === 0 ? (
            <EmptyState icon="insights" title={t('patrolReports.empty')} />
          ) : (
            <Grid minColumnWidth={CHART_MIN_WIDTH}>
              <RatioChart
                title={t('patrolReports.completion')}
                groups={groups}
                groupBy={groupBy}
                period={period}
                part="pointsHit"
                total="pointsDue"
              />
              <RatioChart
                title={t('patrolReports.punctuality')}
                groups={groups}
                groupBy={groupBy}
                period={period}
                part="roundsOnTime"
                total="roundsDue"
              />
            </Grid>
          )
        }
      </QueryView>
      <Grid minColumnWidth={CHART_MIN_WIDTH}>
        <Column>
          <MostMissedCard period={period} />
          <Button
            icon="download"
            label={t('patrolReports.exportRuns')}
            onPress={() => saveDownload(runRoutes.exportCsv, period, t('patrol.runs'))}
          />
        </Column>
      </Grid>
    </Screen>
  );
}
