import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { runRoutes } from '@watchround/core/routes/runs';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { SECOND } from '@watchround/core/time';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { AttendanceCard } from '@/components/attendance/AttendanceCard';
import { DashboardCameras } from '@/components/cameras/DashboardCameras';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { RunCard } from '@/components/patrol/RunCard';
import { TaskCard } from '@/components/tasks/TaskCard';
import { SectionTitle } from '@/components/ui/Card';
import { DayStepper } from '@/components/ui/DayStepper';
import { Column, Grid } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useLiveGuards } from '@/lib/hooks/useLiveGuards';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { DashboardCounts } from './DashboardCounts';
import { DispatchMap } from './DispatchMap';
import { useDutyDay } from './useDutyDay';

const PREVIEW_COUNT = 3;

interface PreviewProps<Item> {
  title: string;
  emptyText: string;
  /** An item's own route is `${basePath}/${id}`. */
  basePath: string;
  items: Item[] | undefined;
  renderItem(item: Item, onPress: () => void): ReactNode;
}

function ListPreview<Item extends { id: string }>({
  title,
  emptyText,
  basePath,
  items,
  renderItem,
}: PreviewProps<Item>) {
  return (
    <Column>
      <SectionTitle title={title} />
      {items?.length === 0 && <Text colour="muted">{emptyText}</Text>}
      {items?.slice(0, PREVIEW_COUNT).map((item) => (
        <Fragment key={item.id}>
          {renderItem(item, () => router.push(`${basePath}/${item.id}`))}
        </Fragment>
      ))}
    </Column>
  );
}

function StaffPositions() {
  const t = useText();
  const guards = useLiveGuards().data;
  return (
    <Column>
      <SectionTitle title={t('dispatch.guardsTab', { count: guards?.length ?? 0 })} />
      <DispatchMap
        height={390}
        guards={guards}
        incidents={useRead(dispatchRoutes.incidents, {}).data}
        now={useNow(5 * SECOND)}
        onSelectGuard={(id) => id && router.navigate(`/dispatch?selected=${id}`)}
      />
    </Column>
  );
}

export function DashboardScreen() {
  const t = useText();
  const formats = useFormats();
  const [day, setDay] = useDutyDay();
  return (
    <Screen title={t('dashboard.title')} subtitle={formats.longDay(day)} layout="wide">
      <Grid minColumnWidth={320}>
        <DayStepper day={day} onChange={setDay} />
      </Grid>
      <DashboardCounts day={day} />
      <Grid minColumnWidth={400}>
        <ListPreview
          title={t('dashboard.openIncidents')}
          emptyText={t('incidents.empty')}
          basePath="/incidents"
          items={useRead(dispatchRoutes.incidents, {}).data}
          renderItem={(incident, onPress) => <IncidentCard incident={incident} onPress={onPress} />}
        />
        <StaffPositions />
      </Grid>
      <DashboardCameras />
      <Grid minColumnWidth={340}>
        <ListPreview
          title={t('attendance.title')}
          emptyText={t('attendance.empty')}
          basePath="/attendance"
          items={useRead(attendanceRoutes.list, { day }).data?.items}
          renderItem={(record, onPress) => <AttendanceCard record={record} onPress={onPress} />}
        />
        <ListPreview
          title={t('patrol.runs')}
          emptyText={t('dashboard.noRuns')}
          basePath="/runs"
          items={useRead(runRoutes.list, { from: day, to: day }).data?.items}
          renderItem={(run, onPress) => <RunCard run={run} onPress={onPress} />}
        />
        <ListPreview
          title={t('tasks.openCount')}
          emptyText={t('tasks.empty')}
          basePath="/tasks"
          items={useRead(taskRoutes.list, {}).data?.items}
          renderItem={(task, onPress) => <TaskCard task={task} onPress={onPress} />}
        />
      </Grid>
    </Screen>
  );
}
