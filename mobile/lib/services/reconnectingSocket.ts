import { SECOND } from '@watchround/core/time';
import { serverUrl } from '@/lib/api/client';

const MAX_BACKOFF_MS = 8 * SECOND;

interface SocketOptions<Event> {
  path: string;
  /** A socket that receives nothing for this long is replaced. */
  idleTimeoutMs: number;
  /** Resolves to the first message of a connection. */
  createHandshake(): Promise<object>;
  onEvent(event: Event): void;
  onDrop(consecutiveFailureCount: number, closeCode?: number): void;
}

/** A JSON WebSocket to the server that reconnects with backoff. */
export class ReconnectingSocket<Event> {
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isEstablished = false;

  constructor(private readonly options: SocketOptions<Event>) {
    this.connect();
  }

  /** Discards `message` unless the server has answered the handshake. */
  sendMessage(message: object): void {
    if (this.isEstablished) this.socket?.send(JSON.stringify(message));
  }

  /** Skips the backoff when there is reason to think that a connection would now succeed. */
  wake(): void {
    if (!this.socket) this.connect();
  }

  close(): void {
    clearTimeout(this.timer);
    if (this.socket) Object.assign(this.socket, { onmessage: null, onclose: null }).close();
    this.socket = null;
    this.isEstablished = false;
  }

  /** Closes the current socket, and reconnects after the backoff. */
  drop(closeCode?: number): void {
    this.close();
    const backoffMs = Math.min(MAX_BACKOFF_MS, 250 * 2 ** this.failureCount++);
    // Jitter keeps all clients from reconnecting at once after a server restart.
    this.setTimer(backoffMs * (0.5 + Math.random() / 2), () => this.connect());
    this.options.onDrop(this.failureCount, closeCode);
  }

  private connect(): void {
    const socket = new WebSocket(serverUrl().replace(/^http/, 'ws') + this.options.path);
    this.socket = socket;
    this.restartIdleTimeout();
    socket.onopen = () => this.sendHandshake(socket).catch(() => socket.close());
    socket.onmessage = ({ data }) => this.receiveEvent(JSON.parse(data));
    socket.onclose = ({ code }) => this.drop(code);
  }

  private async sendHandshake(socket: WebSocket): Promise<void> {
    socket.send(JSON.stringify(await this.options.createHandshake()));
  }

  private receiveEvent(event: Event): void {
    this.failureCount = 0;
    this.isEstablished = true;
    this.restartIdleTimeout();
    this.options.onEvent(event);
  }

  private restartIdleTimeout(): void {
    this.setTimer(this.options.idleTimeoutMs, () => this.drop());
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
