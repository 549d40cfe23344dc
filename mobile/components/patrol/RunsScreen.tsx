import { runRoutes, type RunFilter } from '@watchround/core/routes/runs';
import { router } from 'expo-router';
import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { StatusRow } from '@/components/ui/StatusRow';
import { TopTabs } from '@/components/ui/TopTabs';
import { useFormats } from '@/lib/hooks/useFormats';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { RunCard } from './RunCard';
import { RunScreen } from './RunScreen';

/** A filter from the analysis screen. `label` names what it selects. */
export type RunsScreenProps = Omit<RunFilter, 'flagged'> & { label?: string };

export function RunsScreen({
  label,
  from,
  to,
  postId,
  routeId,
  memberId,
  missedCheckpointId,
}: RunsScreenProps) {
  const t = useText();
  const formats = useFormats();
  const [flagged, setFlagged] = useState(false);
  return (
    <ListDetailScreen
      title={t('patrol.runs')}
      basePath="/runs"
      tabs={
        <TopTabs
          label={t('common.filters')}
          value={flagged}
          onChange={setFlagged}
          options={[
            { value: false, label: t('common.all') },
            { value: true, label: t('attendance.flagged') },
          ]}
        />
      }
      query={usePages(runRoutes.list, {
        from,
        to,
        postId,
        routeId,
        memberId,
        missedCheckpointId,
        flagged,
      })}
      header={
        label && from && to ? (
          <StatusRow
            icon="filter-list"
            text={label}
            detail={`${formats.shortDay(from)} – ${formats.shortDay(to)}`}
          >
            <IconButton
              icon="close"
              label={t('patrol.clearFilter')}
              onPress={() => router.replace('/runs')}
            />
          </StatusRow>
        ) : null
      }
      empty={{ icon: 'fact-check', title: t('patrol.noRuns'), hint: t('patrol.noRunsHint') }}
      renderItem={(run, selection) => <RunCard run={run} {...selection} />}
      renderDetail={(id) => <RunScreen runId={id} />}
    />
  );
}
