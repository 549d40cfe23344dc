import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { TrackReplay } from '@/components/patrol/TrackReplay';
import { DayStepper } from '@/components/ui/DayStepper';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollPage } from '@/components/ui/Screen';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useDutyDay } from './useDutyDay';

export interface TrackedMember {
  id: string;
  name: string;
}

export function TrackDialog({ member, onClose }: { member: TrackedMember; onClose(): void }) {
  const t = useText();
  const [day, setDay] = useDutyDay();
  return (
    <FullScreenDialog title={member.name} onClose={onClose}>
      <ScrollPage wide>
        <DayStepper day={day} onChange={setDay} />
        <QueryView query={useRead(dispatchRoutes.getTrack, { memberId: member.id, day })}>
          {(track) =>
            track.length > 0 ? (
              <TrackReplay key={day} track={track} mapHeight={460} />
            ) : (
              <EmptyState
                icon="location-off"
                title={t('dispatch.noTrack')}
                hint={t('dispatch.noTrackHint')}
              />
            )
          }
        </QueryView>
      </ScrollPage>
    </FullScreenDialog>
  );
}
