import { MINUTE, SECOND } from '@watchround/core/time';
import { z } from 'zod';
import { loggable } from '../../platform/errorReplies';
import type { Runtime } from '../../platform/runtime';

const API_TIMEOUT_MS = 2 * SECOND;
// A stream URL is constant for this long, so that players do not reload, and valid for as long again.
const TICKET_STEP_MS = 5 * MINUTE;

const pathList = z.object({ items: z.array(z.object({ name: z.string(), ready: z.boolean() })) });

export const getStreamPath = ({
  companyId,
  streamId,
}: {
  companyId: string;
  streamId: string;
}): string => `${companyId}/${streamId}`;

export const getApiPassword = ({ secrets }: Runtime): string =>
  secrets.seal('mediamtx api', ['api']);

const joinUrl = (baseUrl: string, path: string): URL =>
  new URL(`${baseUrl.replace(/\/$/, '')}/${path}`);

export function createPublishUrl(
  { settings }: Runtime,
  path: string,
  secret: string,
): string | null {
  if (!settings.MEDIAMTX_PUBLISH_URL) return null;
  const url = joinUrl(settings.MEDIAMTX_PUBLISH_URL, path);
  url.username = 'camera';
  url.password = secret;
  return url.href;
}

export function createStreamUrl(
  { settings, secrets, clock }: Runtime,
  path: string,
  viewerId: string,
): string | null {
  if (!settings.MEDIAMTX_HLS_URL) return null;
  const expiresAt = (Math.floor(clock.now() / TICKET_STEP_MS) + 2) * TICKET_STEP_MS;
  const ticket = secrets.seal('camera ticket', [path, viewerId, expiresAt]);
  return joinUrl(settings.MEDIAMTX_HLS_URL, `${path}/index.m3u8?ticket=${ticket}`).href;
}

/** Returns the viewer's member id if `query` holds an unexpired ticket for `path`. */
export function findTicketViewer(
  { secrets, clock }: Runtime,
  path: string,
  query: string,
): string | undefined {
  const ticket = new URLSearchParams(query).get('ticket') ?? '';
  const [ticketPath, viewerId, expiresAt] = secrets.unseal('camera ticket', ticket) ?? [];
  return ticketPath === path && Number(expiresAt) > clock.now() ? viewerId : undefined;
}

export async function fetchLivePaths(
  runtime: Runtime,
): Promise<Set<string> | 'unconfigured' | 'unreachable'> {
  const { MEDIAMTX_API_URL } = runtime.settings;
  if (!MEDIAMTX_API_URL) return 'unconfigured';
  try {
    const response = await fetch(joinUrl(MEDIAMTX_API_URL, 'v3/paths/list?itemsPerPage=100000'), {
      headers: { authorization: `Basic ${btoa(`watchround:${getApiPassword(runtime)}`)}` },
      signal: AbortSignal.timeout(API_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`MEDIAMTX_API_URL answered ${response.status}`);
    const { items } = pathList.parse(await response.json());
    return new Set(items.filter(({ ready }) => ready).map(({ name }) => name));
  } catch (error) {
    runtime.log.warn(loggable(error), 'MediaMTX API request failed');
    return 'unreachable';
  }
}
