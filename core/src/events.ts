import { z } from 'zod';
import type { Alarm } from './routes/alarms';
import type { Notice } from './routes/inbox';
import type { TrackPoint } from './routes/tracks';
import type { Topic } from './topics';

export const FEED_PATH = '/feed';
/** The socket's token is no longer good. The client refreshes it and connects again. */
export const CLOSE_UNAUTHORISED = 4401;
/** The server sends something at least this often, so that a silent socket is known to be dead. */
export const HEARTBEAT_MS = 20_000;

/** A socket's first message. The token travels here, since addresses end up in logs. */
export const subscription = z.object({
  type: z.literal('subscribe'),
  channel: z.string(),
  token: z.string(),
});

export const companyChannel = (companyId: string): string => `company:${companyId}`;

export type FeedEvent =
  /** The socket is subscribed and may have missed events: read everything again. */
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: 'changed'; topics: Topic[] }
  /** A new alarm. A `changed` event for its topic follows. */
  | { type: 'alarm'; alarm: Alarm }
  | { type: 'notice'; notice: Notice }
  | { type: 'positions'; fixes: (TrackPoint & { memberId: string })[] };
