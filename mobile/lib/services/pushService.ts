import type { PushKind } from '@watchround/core/routes/push';

export type PushStatus = 'on' | 'off' | 'blocked' | 'noDistributor' | 'unavailable';

/** Delivers notifications while the app is closed. An entry point supplies the transport. */
export interface PushService {
  /** Subscribes this device. It requests the notification permission only if `mayPrompt`. */
  register(options?: { mayPrompt: boolean }): Promise<PushStatus>;
  unregister(): Promise<void>;
  /** Reports each arriving message, and each tapped one with its link. Returns an unsubscribe function. */
  onMessage(handler: (message: { openedLink?: string }) => void): () => void;
  /** Sends a message to the member's own devices. */
  send(topic: PushKind, payload: { body: string }): Promise<unknown>;
}
