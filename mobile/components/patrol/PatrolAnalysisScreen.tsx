import { getTrailingPeriod } from '@watchround/core/calendar';
import type { Period } from '@watchround/core/fields';
import {
  patrolDimensions,
  patrolReportRoutes,
  type PatrolDimension,
} from '@watchround/core/routes/patrolReports';
import { runRoutes } from '@watchround/core/routes/runs';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ExportCsvButton } from '@/components/ui/ExportCsvButton';
import { Column, Grid } from '@/components/ui/Layout';
import { PeriodPicker } from '@/components/ui/PeriodPicker';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { TopTabs } from '@/components/ui/TopTabs';
import { useFormats } from '@/lib/hooks/useFormats';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';
import { MostMissedCard, RatioChart } from './PatrolCharts';

const DEFAULT_PERIOD_DAYS = 7;
const CHART_MIN_WIDTH = 420;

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
