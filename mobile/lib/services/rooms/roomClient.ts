import {
  getVideoEncoding,
  type ParticipantState,
  type RoomAccess,
  type RoomCloseReason,
  type RoomCommand,
  type RoomEvent,
  type Roster,
} from '@watchround/core/rooms';
import { createStore } from 'zustand';
import { RequestFailure } from '@/lib/api/failure';
import { announceNews } from '@/lib/services/outcome';
import { translate } from '@/lib/utils/text';
import { LocalMedia } from './localMedia';
import { PeerLink, type LinkState } from './peerLink';
import { openRoomSocket, type RoomSocket } from './roomSocket';

const SPEECH_POLL_MS = 400;

interface RoomState {
  phase: 'preview' | 'joining' | 'joined' | 'reconnecting' | 'closed';
  closeReason: RoomCloseReason | null;
  roster: Roster | null;
  /** By connection id, like `speakerIds`. */
  links: Record<string, LinkState>;
  speakerIds: string[];
  hasHadPeer: boolean;
  isHandRaised: boolean;
}

/** The call logic of meetings, calls and the intercom: a full mesh of peer links that follows the roster. */
export class RoomClient {
  readonly media = new LocalMedia();
  readonly store = createStore<RoomState>(() => ({
    phase: 'preview',
    closeReason: null,
    roster: null,
    links: {},
    speakerIds: [],
    hasHadPeer: false,
    isHandRaised: false,
  }));
  private readonly links = new Map<string, PeerLink>();
  private socket: RoomSocket | null = null;
  private speechTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly requestAccess: () => Promise<RoomAccess>) {
    this.media.store.subscribe(() => {
      this.publishState();
      for (const link of this.links.values()) link.updateOutgoingMedia();
    });
  }

  startPreview(hasVideo: boolean): void {
    this.store.setState(this.store.getInitialState());
    void this.media.setMicrophone(true);
    void this.media.setCamera(hasVideo);
  }

  join(): void {
    this.store.setState({ phase: 'joining' });
    this.speechTimer = setInterval(() => this.updateSpeakers(), SPEECH_POLL_MS);
    this.socket = openRoomSocket({
      createJoinCommand: () => this.createJoinCommand(),
      onEvent: (event) => this.handleEvent(event),
      onDrop: () => this.store.setState({ phase: 'reconnecting' }),
    });
  }

  setHandRaised(isHandRaised: boolean): void {
    this.store.setState({ isHandRaised });
    this.publishState();
  }

  close(closeReason: RoomCloseReason = 'ended'): void {
    clearInterval(this.speechTimer);
    this.socket?.close();
    this.socket = null;
    this.closeLinks([...this.links.keys()]);
    this.media.close();
    this.store.setState({ phase: 'closed', closeReason, roster: null, links: {} });
  }

  getOwnState(): ParticipantState {
    const { isMicrophoneOn, isSharingScreen, videoTrack } = this.media.store.getState();
    return {
      isMicrophoneOn,
      isSharingScreen,
      isCameraOn: !!videoTrack && !isSharingScreen,
      isHandRaised: this.store.getState().isHandRaised,
    };
  }

  private publishState(): void {
    this.socket?.sendCommand({ type: 'state', state: this.getOwnState() });
  }

  private async createJoinCommand(): Promise<RoomCommand> {
    try {
      const { ticket } = await this.requestAccess();
      return { type: 'join', ticket, state: this.getOwnState() };
    } catch (error) {
      if (error instanceof RequestFailure && (error.isRefusal || error.status === 401))
        this.close('disconnected');
      throw error;
    }
  }

  private handleEvent(event: RoomEvent): void {
    switch (event.type) {
      case 'roster':
        return this.applyRoster(event.roster);
      case 'signal':
        return this.links.get(event.from)?.receiveSignal(event.signal);
      case 'closed':
        // The server timed this connection out; the socket closes next, and reconnects.
        if (event.reason !== 'disconnected') this.close(event.reason);
        return;
      case 'mute':
        void this.media.setMicrophone(false);
        return announceNews(translate('room.mutedByHost'), () => {});
    }
  }

  private applyRoster(roster: Roster): void {
    const previous = this.store.getState().roster;
    const isNewConnection = previous?.ownConnectionId !== roster.ownConnectionId;
    if (previous && roster.version < previous.version) return;
    this.store.setState({ phase: 'joined', roster });
    if (roster.version === previous?.version) return;

    const peerIds = roster.participants
      .map(({ connectionId }) => connectionId)
      .filter((id) => id !== roster.ownConnectionId);
    this.closeLinks(
      [...this.links.keys()].filter((id) => isNewConnection || !peerIds.includes(id)),
    );
    for (const peerId of peerIds) if (!this.links.has(peerId)) this.openLink(peerId, roster);
    for (const link of this.links.values()) link.updateOutgoingMedia();
    // The state may have changed while the join command was in flight.
    if (isNewConnection) this.publishState();
  }

  private openLink(peerId: string, roster: Roster): void {
    const link = new PeerLink({
      isOfferer: roster.ownConnectionId > peerId,
      // Each roster carries fresh TURN credentials.
      getIceConfiguration: () => (this.store.getState().roster ?? roster).iceConfiguration,
      getOutgoingMedia: () => {
        const media = this.media.store.getState();
        return { ...media, encoding: getVideoEncoding(this.links.size, media.isSharingScreen) };
      },
      sendSignal: (signal) => this.socket?.sendCommand({ type: 'signal', to: peerId, signal }),
      onChange: (changes) =>
        this.store.setState(({ links }) => ({
          links: { ...links, [peerId]: { status: 'connecting', ...links[peerId], ...changes } },
        })),
    });
    this.links.set(peerId, link);
    this.store.setState({ hasHadPeer: true });
  }

  private closeLinks(peerIds: string[]): void {
    for (const peerId of peerIds) {
      this.links.get(peerId)?.close();
      this.links.delete(peerId);
    }
  }

  private async updateSpeakers(): Promise<void> {
    const { roster, speakerIds: previousIds } = this.store.getState();
    const speakerIds = new Set<string>();
    for (const [peerId, link] of this.links) {
      const { isLocalSpeaking, isRemoteSpeaking } = await link.detectSpeech();
      if (isRemoteSpeaking) speakerIds.add(peerId);
      if (isLocalSpeaking && roster) speakerIds.add(roster.ownConnectionId);
    }
    if ([...speakerIds].join() !== previousIds.join())
      this.store.setState({ speakerIds: [...speakerIds] });
  }
}
