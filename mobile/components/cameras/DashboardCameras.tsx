import { cameraRoutes } from '@watchround/core/routes/cameras';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { StatusRow } from '@/components/ui/StatusRow';
import { usePolling } from '@/lib/hooks/usePolling';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { CAMERA_POLL_MS, CameraTile } from './CameraTile';

const MAX_TILE_COUNT = 4;

export function DashboardCameras() {
  const t = useText();
  const query = useRead(cameraRoutes.list, {});
  usePolling(query, CAMERA_POLL_MS);
  return (
    <>
      <SectionTitle
        title={t('cameras.title')}
        accessory={
          <Button
            kind="plain"
            label={t('cameras.showAll')}
            onPress={() => router.push('/cameras')}
          />
        }
      />
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <StatusRow icon="videocam-off" text={t('cameras.emptyHint')} />
          ) : (
            <Grid minColumnWidth={300} maxColumnCount={2}>
              {items.slice(0, MAX_TILE_COUNT).map((camera) => (
                <CameraTile key={camera.id} camera={camera} />
              ))}
            </Grid>
          )
        }
      </QueryView>
    </>
  );
}
