import { createECDH, createHmac } from 'node:crypto';
import { generateRequestDetails } from 'web-push';
import type { PushSender } from '../ports/pushSender';

const TIMEOUT_MS = 10_000;
const TTL_SECONDS = 86_400;

interface WebPushOptions {
  /** The only origins that requests go to. */
  allowedOrigins: string[];
  appSecret: string;
  publicUrl: string;
}

export function createWebPushSender({
  allowedOrigins,
  appSecret,
  publicUrl,
}: WebPushOptions): PushSender {
  // Derived, so that all server processes have the same key pair without another setting.
  const privateKey = createHmac('sha256', appSecret).update('vapid key').digest('base64url');
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateKey, 'base64url');
  const vapidDetails = {
    subject: `https://${new URL(publicUrl).host}`,
    privateKey,
    publicKey: curve.getPublicKey('base64url'),
  };

  function isEndpointAllowed(endpoint: string): boolean {
    const { origin, username, password } = new URL(endpoint);
    return allowedOrigins.includes(origin) && !username && !password;
  }

  return {
    publicKey: vapidDetails.publicKey,
    isEndpointAllowed,
    async send(subscription, payload) {
      if (!isEndpointAllowed(subscription.endpoint)) return 'gone';
      const { endpoint, headers, body } = generateRequestDetails(
        subscription,
        JSON.stringify(payload),
        { vapidDetails, TTL: TTL_SECONDS, urgency: payload.type === 'alarm' ? 'high' : 'normal' },
      );
      const response = await fetch(endpoint, {
        method: 'POST',
        headers,
        body: new Uint8Array(body),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (response.status === 404 || response.status === 410) return 'gone';
      if (!response.ok) throw new Error(`The push service returned status ${response.status}`);
      return 'sent';
    },
  };
}
