import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { useState } from 'react';
import { TrackReplay } from '@/components/patrol/TrackReplay';
import { DayStepper } from '@/components/ui/DayStepper';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollPage } from '@/components/ui/Screen';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

export interface TrackedMember {
  id: string;
  name: string;
}

export function TrackDialog({ member, onClose }: { member: TrackedMember; onClose(): void }) {
  const t = useText();
  const [day, setDay] = useState(useToday());
  return (
    <FullScreenDialog title={member.name} onClose={onClose}>
      <ScrollPage wide>
        <DayStepper day={day} onChange={setDay} />
        <QueryView query={useRead(dispatchRoutes.getTrack, { memberId: member.id, day })}>
          {(track) =>
            track.length > 0 ? (
              <TrackReplay key={day} points={[]} track={track} />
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
