import { allRoutes } from '@watchround/core/api';
import { pathFields, SERVER_TIME_HEADER } from '@watchround/core/route';
import { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import { createExample } from '../../../dev/server/examples';

// Static paths take precedence over paths with parameters.
const matchers = allRoutes
  .toSorted((a, b) => pathFields(a).length - pathFields(b).length)
  .map((route) => ({
    route,
    pattern: new RegExp(`^${route.method} ${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`, 'i'),
  }));

export const createExampleOutput = (route) =>
  createExample(route.output, {
    io: 'output',
    now: new Date().toISOString(),
    getId: () => randomUUID(),
  });

/** Answers every route from `outputs`, or else with an example of its schema. Holds no business rule. */
export class MemoryServer {
  outputs = new Map();
  requests = [];
  schemaErrors = [];
  sockets = new Set();
  rejectedToken = null;
  isReachable = true;

  listInputs(route) {
    return this.requests
      .filter((request) => request.route === route)
      .map((request) => request.input);
  }

  emitEvent(event) {
    for (const socket of this.sockets) socket.onmessage?.({ data: JSON.stringify(event) });
  }

  openSocket() {
    const socket = { send() {}, close: () => this.sockets.delete(socket) };
    this.sockets.add(socket);
    return socket;
  }

  /** Stands in for expo-file-system's native upload. */
  async handleUpload(url, headers) {
    const { pathname, search } = new URL(url);
    const response = await this.handleRequest({ method: 'POST', url: pathname + search, headers });
    return { ...response, body: JSON.stringify(response.data) };
  }

  /** An axios adapter. */
  async handleRequest(config) {
    if (!this.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = { config, headers: { [SERVER_TIME_HEADER]: Date.now() } };
    if (config.headers.Authorization === `Bearer ${this.rejectedToken}`) {
      throw new AxiosError('Unauthorized', undefined, config, undefined, {
        ...response,
        status: 401,
        data: {},
      });
    }
    const [path, query] = config.url.split('?');
    const requestLine = `${config.method} ${path}`;
    const { route, pattern } = matchers.find((matcher) => matcher.pattern.test(requestLine));
    const input = {
      ...Object.fromEntries(new URLSearchParams(query)),
      ...JSON.parse(config.data ?? '{}'),
      ...pattern.exec(requestLine).groups,
    };
    const { error } = route.input.safeParse(input);
    if (error) this.schemaErrors.push(`${requestLine}: ${error.message}`);
    this.requests.push({ route, input });
    return {
      ...response,
      status: 200,
      data: this.outputs.has(route)
        ? route.output.parse(this.outputs.get(route))
        : createExampleOutput(route),
    };
  }
}
