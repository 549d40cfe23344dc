import type { PushPayload } from '@watchround/core/routes/push';

export interface PushSubscription {
  endpoint: string;
  keys: { p256dh: string; auth: string };
}

export interface PushSender {
  /** The VAPID public key, in base64url. */
  publicKey: string;
  isEndpointAllowed(endpoint: string): boolean;
  /** Resolves to `gone` if the subscription can never receive again. Rejects if a retry may work. */
  send(subscription: PushSubscription, payload: PushPayload): Promise<'sent' | 'gone'>;
}
