import { hasRole, overseers } from '@watchround/core/roles';
import { callRoutes, type CallKind } from '@watchround/core/routes/calls';
import { memberRoutes } from '@watchround/core/routes/members';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useMe } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { setActiveCall } from '@/lib/stores/callStore';

/** Voice, video and dialler buttons. Only supervisors and admins see them, and not for themselves or a leaver. */
export function CallButtons({ memberId }: { memberId: string }) {
  const t = useText();
  const me = useMe();
  const canCall = hasRole(me, overseers) && memberId !== me.id;
  const member = useRead(memberRoutes.get, canCall ? { memberId } : null).data;
  const startCall = useWrite(callRoutes.start);
  if (!canCall || member?.status === 'left') return null;

  async function callMember(kind: CallKind): Promise<void> {
    const { id, calleeName } = await startCall({ memberId, kind });
    setActiveCall({ id, kind, peerName: calleeName, isOutgoing: true });
  }

  return (
    <Row wrap>
      <Button grow icon="call" label={t('calls.voice')} onPress={() => callMember('voice')} />
      <Button grow icon="videocam" label={t('calls.video')} onPress={() => callMember('video')} />
      {!!member?.phone && (
        <Button
          grow
          icon="dialpad"
          label={t('calls.dial')}
          onPress={() => Linking.openURL(`tel:${member.phone}`)}
        />
      )}
    </Row>
  );
}
