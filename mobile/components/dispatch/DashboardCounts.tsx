import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { MINUTE } from '@watchround/core/time';
import { router } from 'expo-router';
import { Grid } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { StatTile } from '@/components/ui/StatTile';
import { useFormats } from '@/lib/hooks/useFormats';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { usePolling } from '@/lib/hooks/usePolling';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

export function DashboardCounts({ day }: { day: string }) {
  const t = useText();
  const formats = useFormats();
  const isDesktop = useIsDesktop();
  const query = useRead(dispatchRoutes.dashboard, { day });
  usePolling(query, MINUTE);
  return (
    <QueryView query={query}>
      {(counts) => (
        <Grid minColumnWidth={isDesktop ? 170 : 140}>
          <StatTile
            icon="how-to-reg"
            value={`${counts.clockedIn} / ${counts.shifts}`}
            label={t('dashboard.clockedIn')}
            onPress={() => router.push(`/attendance?day=${day}`)}
          />
          <StatTile
            icon="person-off"
            value={counts.lateOrAbsent}
            label={t('roster.tab.late')}
            onPress={() => router.push(`/shifts?tab=late&day=${day}`)}
          />
          <StatTile
            icon="flag"
            value={counts.flagged}
            label={t('dashboard.flagged')}
            onPress={() => router.push(`/attendance?day=${day}&flagged=true`)}
          />
          <StatTile
            icon="directions-walk"
            value={formats.percent(counts.pointsHit, counts.pointsDue)}
            label={t('dashboard.patrolCompletion')}
            onPress={() =>
              router.push({
                pathname: '/runs',
                params: { from: day, to: day, label: t('dashboard.patrolCompletion') },
              })
            }
          />
          <StatTile
            icon="report"
            value={counts.openIncidents}
            label={t('dashboard.openIncidents')}
            onPress={() => router.push('/incidents/open')}
          />
          <StatTile
            icon="task-alt"
            value={counts.openTasks}
            label={t('tasks.openCount')}
            onPress={() => router.push('/tasks')}
          />
        </Grid>
      )}
    </QueryView>
  );
}
