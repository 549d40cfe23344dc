import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { useState } from 'react';
import { useDutyDay } from '@/components/dispatch/useDutyDay';
import { DayStepper } from '@/components/ui/DayStepper';
import { ExportCsvButton } from '@/components/ui/ExportCsvButton';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { TopTabs } from '@/components/ui/TopTabs';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';
import { AttendanceCard } from './AttendanceCard';
import { AttendanceScreen } from './AttendanceScreen';

export function AttendanceListScreen(initialFilter: { day?: string; flagged?: string }) {
  const t = useText();
  const [day, setDay] = useDutyDay(initialFilter.day);
  const [flagged, setFlagged] = useState(initialFilter.flagged === 'true');
  return (
    <ListDetailScreen
      title={t('attendance.title')}
      basePath="/attendance"
      actions={
        <ExportCsvButton
          onPress={() =>
            saveDownload(
              attendanceRoutes.exportCsv,
              { day, flagged },
              `${t('attendance.title')} ${day}`,
            )
          }
        />
      }
      tabs={
        <TopTabs
          label={t('attendance.flags')}
          value={flagged}
          onChange={setFlagged}
          options={[
            { value: false, label: t('common.all') },
            { value: true, label: t('attendance.flagged') },
          ]}
        />
      }
      query={usePages(attendanceRoutes.list, { day, flagged })}
      header={<DayStepper day={day} onChange={setDay} />}
      empty={{ icon: 'how-to-reg', title: t('attendance.empty'), hint: t('attendance.emptyHint') }}
      renderItem={(record, selection) => <AttendanceCard record={record} {...selection} />}
      renderDetail={(id) => <AttendanceScreen attendanceId={id} />}
    />
  );
}
