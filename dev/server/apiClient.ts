import { toRequest, type Input, type Output, type Route } from '@watchround/core/route';
import { authRoutes, type Claims, type Tokens } from '@watchround/core/routes/auth';
import { uploadPath, type MediaKind } from '@watchround/core/routes/media';
import { SECOND } from '@watchround/core/time';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { jwtDecode } from 'jwt-decode';
import { randomUUID } from 'node:crypto';
import type { ControlledServer } from './controlledServer';

function parseResponse<Body>(response: LightMyRequestResponse): Body {
  const { method, url } = response.raw.req;
  if (response.statusCode >= 300)
    throw new Error(`${method} ${url} returned ${response.statusCode}: ${response.body}`);
  return response.json();
}

/** Calls the API in-process as one account, or anonymously without `tokens`. */
export class ApiClient {
  constructor(
    readonly server: ControlledServer,
    public tokens?: Tokens,
  ) {}

  /** The member id. */
  get id(): string {
    return this.getClaims().member!.id;
  }

  get companyId(): string {
    return this.getClaims().member!.companyId;
  }

  /** Refreshes the tokens first if the server's clock has passed their expiry. */
  async getAccessToken(): Promise<string | undefined> {
    if (this.tokens && this.getClaims().exp * SECOND <= this.server.runtime.clock.now()) {
      this.tokens = await new ApiClient(this.server).call(authRoutes.refresh, this.tokens);
    }
    return this.tokens?.accessToken;
  }

  async inject(request: InjectOptions): Promise<LightMyRequestResponse> {
    const token = await this.getAccessToken();
    return this.server.app.inject({
      ...request,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...request.headers },
    });
  }

  /** Returns the raw response, whatever its status. */
  send<R extends Route>(
    route: R,
    input: Input<R>,
    headers?: Record<string, string>,
  ): Promise<LightMyRequestResponse> {
    return this.inject({ ...toRequest(route, input), headers });
  }

  /** Returns the response body, and throws on an error status. */
  async call<R extends Route>(
    route: R,
    input: Input<R>,
    headers?: Record<string, string>,
  ): Promise<Output<R>> {
    return parseResponse(await this.send(route, input, headers));
  }

  sendFile(
    bytes: Uint8Array,
    kind: MediaKind = 'photo',
    id: string = randomUUID(),
  ): Promise<LightMyRequestResponse> {
    const body = new FormData();
    body.append('file', new Blob([bytes as BlobPart]));
    return this.inject({ method: 'POST', url: uploadPath({ id, kind }), body });
  }

  /** Returns the media id, and throws on an error status. */
  async uploadFile(...file: Parameters<ApiClient['sendFile']>): Promise<string> {
    return parseResponse<{ key: string }>(await this.sendFile(...file)).key;
  }

  private getClaims(): Claims {
    return jwtDecode<Claims>(this.tokens?.accessToken ?? '');
  }
}
