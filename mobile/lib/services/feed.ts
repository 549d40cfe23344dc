import {
  CLOSE_UNAUTHORISED,
  companyChannel,
  FEED_PATH,
  HEARTBEAT_MS,
  type FeedEvent,
} from '@watchround/core/events';
import { create } from 'zustand';
import { freshAccessToken, refreshTokens } from '@/lib/api/client';
import { ReconnectingSocket } from './reconnectingSocket';

type EventOf<Type> = Extract<FeedEvent, { type: Type }>;

const listeners = new Set<(event: FeedEvent) => void>();

export function onFeed<Type extends FeedEvent['type']>(
  type: Type,
  handler: (event: EventOf<Type>) => void,
): () => void {
  const listener = (event: FeedEvent) => event.type === type && handler(event as EventOf<Type>);
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** True once connecting again has failed too, until the next good connection. */
export const useFeedDown = create<boolean>(() => false);

/** The company's live events. */
export class FeedConnection extends ReconnectingSocket<FeedEvent> {
  constructor(companyId: string) {
    super({
      path: FEED_PATH,
      idleTimeoutMs: 2.5 * HEARTBEAT_MS,
      createHandshake: async () => ({
        type: 'subscribe',
        channel: companyChannel(companyId),
        token: await freshAccessToken(),
      }),
      onEvent(event) {
        useFeedDown.setState(false);
        for (const listener of listeners) listener(event);
      },
      onDrop(consecutiveFailureCount, closeCode) {
        if (closeCode === CLOSE_UNAUTHORISED) refreshTokens().catch(() => {});
        if (consecutiveFailureCount > 1) useFeedDown.setState(true);
      },
    });
  }
}
