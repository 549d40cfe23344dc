import type { Participant } from '@watchround/core/rooms';
import { cameraRoutes } from '@watchround/core/routes/cameras';
import { meetingRoomRoutes } from '@watchround/core/routes/meetings';
import { Button } from '@/components/ui/Button';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { ActionBar, ScrollPage } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useAction } from '@/lib/hooks/useAction';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ask } from '@/lib/stores/questionStore';

interface DialogProps {
  meetingId: string;
  onClose(): void;
}

function ParticipantRow({
  meetingId,
  peer: { participantId: memberId, name, state },
}: {
  meetingId: string;
  peer: Participant;
}) {
  const t = useText();
  const muteParticipant = useWrite(meetingRoomRoutes.muteParticipant);
  const removeParticipant = useWrite(meetingRoomRoutes.removeParticipant);
  const removeLabel = t('common.removeNamed', { name });

  async function confirmRemoval(): Promise<void> {
    if (
      await ask({ title: removeLabel, text: t('meetings.removeWarning'), yes: t('common.remove') })
    )
      await removeParticipant({ meetingId, memberId });
  }

  return (
    <StatusRow icon={state.isHandRaised ? 'front-hand' : 'person'} text={name}>
      <IconButton
        icon="mic-off"
        label={t('meetings.muteNamed', { name })}
        disabled={!state.isMicrophoneOn}
        onPress={() => muteParticipant({ meetingId, memberId })}
      />
      <IconButton icon="person-remove" label={removeLabel} onPress={confirmRemoval} />
    </StatusRow>
  );
}

export function HostControlsDialog({
  meetingId,
  peers,
  onClose,
}: DialogProps & { peers: Participant[] }) {
  const t = useText();
  return (
    <FullScreenDialog title={t('meetings.participants')} onClose={onClose}>
      <ScrollPage>
        {peers.length === 0 && <EmptyState icon="groups" title={t('meetings.nobodyElse')} />}
        {peers.map((peer) => (
          <ParticipantRow key={peer.participantId} meetingId={meetingId} peer={peer} />
        ))}
      </ScrollPage>
    </FullScreenDialog>
  );
}

export function SiteCameraDialog({
  meetingId,
  shownCameraId,
  onClose,
}: DialogProps & { shownCameraId: string | undefined }) {
  const t = useText();
  const showCamera = useWrite(meetingRoomRoutes.showCamera);
  const selectCamera = (cameraId: string | null) =>
    showCamera({ meetingId, cameraId }).then(onClose);
  const { runAction } = useAction(selectCamera);
  return (
    <FullScreenDialog title={t('meetings.siteCamera')} onClose={onClose}>
      <List
        query={usePages(cameraRoutes.list, {})}
        empty={{ icon: 'videocam-off', title: t('cameras.empty'), hint: t('cameras.emptyHint') }}
        renderItem={({ id, name, postName, status }) => (
          <ListCard
            icon="videocam"
            title={name}
            details={[postName, t(`cameras.status.${status}`)]}
            isSelected={id === shownCameraId}
            onPress={() => runAction(id)}
          />
        )}
      />
      <ActionBar>
        {!!shownCameraId && (
          <Button
            icon="videocam-off"
            label={t('meetings.hideCamera')}
            onPress={() => selectCamera(null)}
          />
        )}
      </ActionBar>
    </FullScreenDialog>
  );
}
