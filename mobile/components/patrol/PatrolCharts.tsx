import type { Period } from '@watchround/core/fields';
import {
  patrolReportRoutes,
  type PatrolCounts,
  type PatrolDimension,
  type PatrolGroup,
} from '@watchround/core/routes/patrolReports';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BarChart, type Bar } from '@/components/ui/Charts';
import { QueryView } from '@/components/ui/QueryView';
import { Caption } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import type { RunsScreenProps } from './RunsScreen';

const BARS_PER_PAGE = 15;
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
export function RatioChart({ title, groups, groupBy, period, part, total }: RatioChartProps) {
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

export function MostMissedCard({ period }: { period: Period }) {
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
