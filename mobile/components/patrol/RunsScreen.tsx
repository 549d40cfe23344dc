import { runRoutes } from '@watchround/core/routes/runs';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { RunCard } from './RunCard';
import { RunScreen } from './RunScreen';

export function RunsScreen() {
  const t = useText();
  return (
    <ListDetailScreen
      title={t('patrol.runs')}
      basePath="/runs"
      query={usePages(runRoutes.list, {})}
      empty={{ icon: 'fact-check', title: t('patrol.noRuns'), hint: t('patrol.noRunsHint') }}
      renderItem={(run, selection) => <RunCard run={run} {...selection} />}
      renderDetail={(id) => <RunScreen runId={id} />}
    />
  );
}
