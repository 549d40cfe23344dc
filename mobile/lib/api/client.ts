import type { ErrorBody } from '@watchround/core/errors';
import {
  DEVICE_TIME_HEADER,
  SERVER_TIME_HEADER,
  toRequest,
  type HttpRequest,
  type Input,
  type Output,
  type Route,
} from '@watchround/core/route';
import { authRoutes } from '@watchround/core/routes/auth';
import { SECOND } from '@watchround/core/time';
import { i18n } from '@watchround/core/translate';
import { create, type AxiosError, type AxiosResponse } from 'axios';
import { services } from '@/lib/appServices';
import { claimsOf, saveSession, storedSession, useSession } from '@/lib/stores/sessionStore';
import { deviceNow } from '@/lib/utils/clock';
import { translate } from '@/lib/utils/text';
import { RequestFailure } from './failure';

declare module 'axios' {
  interface AxiosRequestConfig {
    sessionId?: string;
    isSecondTry?: boolean;
    deviceCredential?: string;
  }
}

const CLOCK_NOISE_MS = 2 * SECOND;

export const serverUrl = (): string => useSession.getState().serverUrl ?? services.serverUrl;
const currentClaims = () => claimsOf(useSession.getState().tokens);

export const client = create({ timeout: 20 * SECOND });

async function renewTokens(): Promise<void> {
  const sessionId = currentClaims()?.sessionId;
  // Another browser tab may hold this session's newest token.
  const stored = (await storedSession()).tokens;
  const held = claimsOf(stored)?.sessionId === sessionId ? stored : useSession.getState().tokens;
  if (!held) return;
  const tokens = await request(authRoutes.refresh, { refreshToken: held.refreshToken }).catch(
    (failure: RequestFailure) => {
      if (failure.status === 401) return null;
      throw failure;
    },
  );
  if (currentClaims()?.sessionId === sessionId) await saveSession({ tokens });
}

let renewal: Promise<void> | null = null;

/** Everyone who asks meanwhile shares one refresh. Only its refusal signs the member out. */
export const refreshTokens = (): Promise<void> =>
  (renewal ??= renewTokens().finally(() => (renewal = null)));

export async function freshAccessToken(): Promise<string | undefined> {
  const expiry = (currentClaims()?.exp ?? Infinity) * SECOND;
  if (expiry <= Date.now() + useSession.getState().clockOffsetMs) await refreshTokens();
  return useSession.getState().tokens?.accessToken;
}

const needsToken = (url = '') => !url.startsWith('/auth/');

client.interceptors.request.use(async (config) => {
  config.baseURL = serverUrl();
  if (config.deviceCredential) {
    config.headers.setAuthorization(`Bearer ${config.deviceCredential}`);
  } else if (needsToken(config.url)) {
    config.sessionId ??= currentClaims()?.sessionId;
    config.headers.setAuthorization(`Bearer ${await freshAccessToken()}`);
    // What one member began must never go out under the next one's name.
    if (config.sessionId !== currentClaims()?.sessionId)
      throw new RequestFailure(translate('error.unauthorised'), 401);
  }
  config.headers.set({ 'accept-language': i18n.language, [DEVICE_TIME_HEADER]: deviceNow() });
  return config;
});

const noAnswer = () => new RequestFailure(translate('error.noConnection'));

function acceptReply(reply: AxiosResponse): AxiosResponse {
  const serverMs = Number(reply.headers[SERVER_TIME_HEADER]);
  // A Wi-Fi sign-in page answers 200 to anything, which must not pass for a delivered report.
  if (!serverMs) throw noAnswer();
  const roundTripMs = Date.now() - Date.parse(String(reply.config.headers[DEVICE_TIME_HEADER]));
  const clockOffsetMs = serverMs - Date.now();
  if (
    Math.abs(clockOffsetMs - useSession.getState().clockOffsetMs) >
    roundTripMs + CLOCK_NOISE_MS
  ) {
    void saveSession({ clockOffsetMs });
  }
  return reply;
}

async function handleFailure(
  error: AxiosError<ErrorBody> | RequestFailure,
): Promise<AxiosResponse> {
  if (error instanceof RequestFailure) throw error;
  const { config, response } = error;
  if (response?.status === 401 && config?.sessionId && !config.isSecondTry) {
    const sentCurrent =
      config.headers.Authorization === `Bearer ${useSession.getState().tokens?.accessToken}`;
    if (sentCurrent) await refreshTokens();
    return client.request({ ...config, isSecondTry: true });
  }
  if (!response?.headers[SERVER_TIME_HEADER]) {
    throw response?.status === 413
      ? new RequestFailure(translate('error.tooLarge'), 413)
      : noAnswer();
  }
  const { message = translate('error.server'), fields } = response.data;
  throw new RequestFailure(message, response.status, fields);
}

client.interceptors.response.use(acceptReply, handleFailure);

export const send = async <Reply>({ method, url, body }: HttpRequest): Promise<Reply> =>
  (await client.request<Reply>({ method, url, data: body })).data;

export const request = <R extends Route>(route: R, input: Input<R>): Promise<Output<R>> =>
  send(toRequest(route, input));

export async function requestAsDevice<R extends Route>(
  deviceCredential: string,
  route: R,
  input: Input<R>,
): Promise<Output<R>> {
  const { method, url, body } = toRequest(route, input);
  return (await client.request<Output<R>>({ method, url, data: body, deviceCredential })).data;
}
