import { companyChannel, FEED_PATH, type FeedEvent } from '@watchround/core/events';
import { once } from 'node:events';
import type { ApiClient } from '../../dev/server/apiClient';

/** Subscribes `member` to the feed of `server`, and records the events. */
export async function openFeed(
  member: ApiClient,
  { server = member.server, companyId = member.companyId } = {},
) {
  await server.app.ready();
  const socket = await server.app.injectWS(FEED_PATH);
  const events: FeedEvent[] = [];
  socket.on('message', (message) => events.push(JSON.parse(String(message))));
  const closeCode = once(socket, 'close').then(([code]) => code);
  socket.send(
    JSON.stringify({
      type: 'subscribe',
      channel: companyChannel(companyId),
      token: await member.getAccessToken(),
    }),
  );

  /** Resolves to the first event of `type`, also if it has already arrived. */
  async function waitForEvent(type: FeedEvent['type']) {
    while (!events.some((event) => event.type === type)) await once(socket, 'message');
    return events.find((event) => event.type === type);
  }

  await Promise.race([waitForEvent('ready'), closeCode]);
  return { socket, events, closeCode, waitForEvent };
}
