import { callRoutes, RING_TIMEOUT_MS, type IncomingCall } from '@watchround/core/routes/calls';
import { between } from '@watchround/core/time';
import { useEffect, useState } from 'react';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { useRead } from '@/lib/hooks/useRead';
import { useWrite } from '@/lib/hooks/useWrite';
import { setActiveCall, useActiveCall } from '@/lib/stores/callStore';
import { serverTime } from '@/lib/utils/clock';
import { CallView } from './CallView';
import { IncomingCallDialog } from './IncomingCallDialog';

const clearActiveCall = () => setActiveCall(null);

/** The ring timeout also runs locally, since an offline device hears nothing from the server. */
function useIncomingCall(): {
  incomingCall: IncomingCall | undefined;
  silenceCall(callId: string): void;
} {
  const call = useRead(callRoutes.getIncoming, {}).data?.call;
  const [silencedCallId, silenceCall] = useState<string>();
  useEffect(() => {
    if (!call) return;
    const timer = setTimeout(
      () => silenceCall(call.id),
      RING_TIMEOUT_MS - between(call.createdAt, serverTime()),
    );
    return () => clearTimeout(timer);
  }, [call]);
  return { incomingCall: call?.id === silencedCallId ? undefined : call, silenceCall };
}

/** Mounted once for a signed-in member, to show incoming and active calls. */
export function CallHost() {
  const activeCall = useActiveCall();
  const { incomingCall, silenceCall } = useIncomingCall();
  const requestAccess = useWrite(callRoutes.requestAccess);
  const sendHangUp = useWrite(callRoutes.hangUp);
  useEffect(() => clearActiveCall, []);

  function hangUpCall(callId: string): void {
    clearActiveCall();
    silenceCall(callId);
    // If the request fails, the server times the call out.
    sendHangUp({ callId }).catch(() => {});
  }

  // A new call can ring while the outcome of the previous one is still displayed.
  if (incomingCall && incomingCall.id !== activeCall?.id) {
    return <IncomingCallDialog call={incomingCall} onDecline={() => hangUpCall(incomingCall.id)} />;
  }
  if (!activeCall) return null;
  const endCall = () => hangUpCall(activeCall.id);
  return (
    <FullScreenDialog title={activeCall.peerName} onClose={endCall}>
      <CallView
        key={activeCall.id}
        call={activeCall}
        requestAccess={() => requestAccess({ callId: activeCall.id })}
        onHangUp={endCall}
        onDismiss={clearActiveCall}
      />
    </FullScreenDialog>
  );
}
