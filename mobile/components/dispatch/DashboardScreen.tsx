import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { MINUTE } from '@watchround/core/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { AttendanceCard } from '@/components/attendance/AttendanceCard';
import { DashboardCameras } from '@/components/cameras/DashboardCameras';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { SectionTitle } from '@/components/ui/Card';
import { DayStepper } from '@/components/ui/DayStepper';
import { Column, Grid } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { StatusRow } from '@/components/ui/StatusRow';
import { useFormats } from '@/lib/hooks/useFormats';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useToday } from '@/lib/hooks/useNow';
import { usePolling } from '@/lib/hooks/usePolling';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

const PREVIEW_COUNT = 6;

function DashboardCounts({ day }: { day: string }) {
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

export function DashboardScreen() {
  const t = useText();
  const formats = useFormats();
  const [day, setDay] = useState(useToday());
  const records = useRead(attendanceRoutes.list, { day }).data?.items;
  const incidents = useRead(dispatchRoutes.incidents, {}).data;
  return (
    <Screen title={t('dashboard.title')} subtitle={formats.longDay(day)} layout="wide">
      <Grid minColumnWidth={320}>
        <DayStepper day={day} onChange={setDay} />
      </Grid>
      <DashboardCounts day={day} />
      <DashboardCameras />
      <Grid minColumnWidth={400}>
        <Column>
          <SectionTitle title={t('attendance.title')} />
          {records?.length === 0 && <StatusRow icon="how-to-reg" text={t('attendance.empty')} />}
          {records?.slice(0, PREVIEW_COUNT).map((record) => (
            <AttendanceCard
              key={record.id}
              record={record}
              onPress={() => router.push(`/attendance/${record.id}`)}
            />
          ))}
        </Column>
        <Column>
          <SectionTitle title={t('dashboard.openIncidents')} />
          {incidents?.length === 0 && (
            <StatusRow icon="verified-user" text={t('incidents.empty')} />
          )}
          {incidents?.slice(0, PREVIEW_COUNT).map((incident) => (
            <IncidentCard
              key={incident.id}
              incident={incident}
              onPress={() => router.push(`/incidents/${incident.id}`)}
            />
          ))}
        </Column>
      </Grid>
    </Screen>
  );
}
