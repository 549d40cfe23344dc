import { staffRoutes } from '@watchround/core/routes/staff';
import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { BarChart, type Bar } from '@/components/ui/Charts';
import { Grid } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

export function StaffStatisticsScreen() {
  const t = useText();
  const createBar = (label: string, count: number, filter: string): Bar => ({
    label,
    value: count,
    onPress: () => router.push(`/people?${filter}`),
  });
  return (
    <Screen title={t('common.statistics')} subtitle={t('people.title')} layout="wide">
      <QueryView query={useRead(staffRoutes.getStatistics, {})}>
        {({ byRole, byService, byLicence }) => (
          <>
            <Grid minColumnWidth={320}>
              <StatTile
                icon="groups"
                label={t('archive.employedCount')}
                value={byRole.reduce((total, { count }) => total + count, 0)}
              />
            </Grid>
            <Grid minColumnWidth={320}>
              <Card title={t('archive.byLicence')}>
                <BarChart
                  bars={byLicence.map(({ value, count }) =>
                    createBar(t(`licence.status.${value}`), count, `licence=${value}`),
                  )}
                />
              </Card>
              <Card title={t('people.role')}>
                <BarChart
                  bars={byRole
                    .filter(({ count }) => count > 0)
                    .map(({ value, count }) =>
                      createBar(t(`people.role.${value}`), count, `role=${value}`),
                    )}
                />
              </Card>
              <Card title={t('archive.byService')}>
                <BarChart
                  bars={byService.map(({ value, count }) =>
                    createBar(t(`archive.service.${value}`), count, `service=${value}`),
                  )}
                />
              </Card>
            </Grid>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
