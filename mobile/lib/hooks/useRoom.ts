import type { RoomAccess } from '@watchround/core/rooms';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { startCallAudio } from '@/lib/services/rooms/callAudio';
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
  const isOpen = useStore(room.store, ({ phase }) => phase !== 'closed');
  useEffect(() => (isOpen ? startCallAudio(hasVideo) : undefined), [isOpen, hasVideo]);
  return room;
}
