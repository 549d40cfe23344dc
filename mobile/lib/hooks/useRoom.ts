import type { RoomAccess } from '@watchround/core/rooms';
import { useEffect, useState } from 'react';
import { RoomClient } from '@/lib/services/rooms/roomClient';
import { useAudioActivity } from '@/lib/stores/audioActivity';

/** Opens the microphone, and the camera if `hasVideo`, until unmount. Only the first `requestAccess` is used. */
export function useRoom(requestAccess: () => Promise<RoomAccess>, hasVideo: boolean): RoomClient {
  const [room] = useState(() => new RoomClient(requestAccess));
  useAudioActivity(true);
  useEffect(() => {
    room.startPreview(hasVideo);
    return () => room.close();
  }, [room, hasVideo]);
  return room;
}
