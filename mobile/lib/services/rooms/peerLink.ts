import type { IceConfiguration, Signal } from '@watchround/core/rooms';
import { SECOND } from '@watchround/core/time';
import { createSerialQueue } from '@/lib/utils/serialQueue';

const CONNECT_TIMEOUT_MS = 15 * SECOND;
const SPEECH_LEVEL = 0.02;

export interface LinkState {
  status: 'connecting' | 'connected' | 'failed';
  audioTrack?: MediaStreamTrack;
  videoTrack?: MediaStreamTrack;
}

interface PeerLinkOptions {
  /** True at exactly one end of a link, so offers never collide. */
  isOfferer: boolean;
  getIceConfiguration(): IceConfiguration;
  getOutgoingMedia(): {
    audioTrack: MediaStreamTrack | null;
    videoTrack: MediaStreamTrack | null;
    encoding: RTCRtpEncodingParameters;
  };
  sendSignal(signal: Signal): void;
  onChange(changes: Partial<LinkState>): void;
}

/**
 * The media connection to one other participant. It always negotiates one audio and one video
 * transceiver, so changing a track needs no renegotiation. After a timeout the offerer starts over.
 */
export class PeerLink {
  private connection: RTCPeerConnection | null = null;
  private attempt = 0;
  private timeout: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;
  private readonly runSerially = createSerialQueue();

  constructor(private readonly options: PeerLinkOptions) {
    this.startAttempt();
  }

  receiveSignal(signal: Signal): void {
    this.enqueueOperation(async () => {
      if (signal.type === 'offer') return this.sendAnswer(signal.attempt, signal.sdp);
      if (signal.attempt !== this.attempt) return;
      if (signal.type === 'candidate') await this.connection?.addIceCandidate(signal);
      else await this.connection?.setRemoteDescription(signal);
    });
  }

  updateOutgoingMedia(): void {
    this.enqueueOperation(async () => {
      if (this.connection?.connectionState !== 'connected') return;
      const { audioTrack, videoTrack, encoding } = this.options.getOutgoingMedia();
      for (const { sender, receiver } of this.connection.getTransceivers()) {
        const isVideo = receiver.track.kind === 'video';
        await sender.replaceTrack(isVideo ? videoTrack : audioTrack);
        if (!isVideo) continue;
        const parameters = sender.getParameters();
        for (const layer of parameters.encodings) Object.assign(layer, encoding);
        await sender.setParameters(parameters);
      }
    });
  }

  async detectSpeech(): Promise<{ isLocalSpeaking: boolean; isRemoteSpeaking: boolean }> {
    const audibleTypes = new Set<string>();
    // A connection that closes during the call rejects, and is silent.
    const report = await this.connection?.getStats().catch(() => undefined);
    report?.forEach(({ type, audioLevel }) => audioLevel > SPEECH_LEVEL && audibleTypes.add(type));
    return {
      isLocalSpeaking: audibleTypes.has('media-source'),
      isRemoteSpeaking: audibleTypes.has('inbound-rtp'),
    };
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timeout);
    this.connection?.close();
    this.connection = null;
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.runSerially(async () => (this.isClosed ? undefined : operation())).catch(() => {
      if (!this.isClosed) this.handleInterruption('failed');
    });
  }

  private startAttempt(): void {
    this.startTimeout();
    if (this.options.isOfferer) this.enqueueOperation(() => this.sendOffer());
  }

  private startTimeout(): void {
    this.timeout ??= setTimeout(() => {
      this.timeout = undefined;
      if (this.connection?.connectionState === 'connected') return this.handleConnected();
      this.options.onChange({ status: 'failed' });
      this.startAttempt();
    }, CONNECT_TIMEOUT_MS);
  }

  private handleInterruption(status: LinkState['status']): void {
    this.options.onChange({ status });
    this.startTimeout();
  }

  private handleConnected(): void {
    clearTimeout(this.timeout);
    this.timeout = undefined;
    this.options.onChange({ status: 'connected' });
    this.updateOutgoingMedia();
  }

  private replaceConnection(attempt: number): RTCPeerConnection {
    this.connection?.close();
    const connection = new RTCPeerConnection(this.options.getIceConfiguration());
    this.connection = connection;
    this.attempt = attempt;
    connection.addEventListener('icecandidate', (event) => {
      if (!event.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      this.options.sendSignal({ type: 'candidate', attempt, candidate, sdpMid, sdpMLineIndex });
    });
    connection.addEventListener('track', ({ track }) =>
      this.options.onChange(track.kind === 'video' ? { videoTrack: track } : { audioTrack: track }),
    );
    connection.addEventListener('connectionstatechange', () => {
      if (connection !== this.connection) return;
      if (connection.connectionState === 'connected') this.handleConnected();
      if (connection.connectionState === 'disconnected') this.handleInterruption('connecting');
      if (connection.connectionState === 'failed') this.handleInterruption('failed');
    });
    return connection;
  }

  private async sendOffer(): Promise<void> {
    const connection = this.replaceConnection(this.attempt + 1);
    for (const kind of ['audio', 'video'])
      connection.addTransceiver(kind, { direction: 'sendrecv' });
    await this.sendDescription(connection, 'offer', await connection.createOffer({}));
  }

  private async sendAnswer(attempt: number, offerSdp: string): Promise<void> {
    const connection = this.replaceConnection(attempt);
    await connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    for (const transceiver of connection.getTransceivers()) transceiver.direction = 'sendrecv';
    await this.sendDescription(connection, 'answer', await connection.createAnswer());
  }

  private async sendDescription(
    connection: RTCPeerConnection,
    type: 'offer' | 'answer',
    { sdp = '' }: RTCSessionDescriptionInit,
  ): Promise<void> {
    // Sent before it is applied, so that it precedes its ICE candidates.
    this.options.sendSignal({ type, attempt: this.attempt, sdp });
    await connection.setLocalDescription({ type, sdp });
  }
}
