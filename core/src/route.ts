import { z } from 'zod';
import type { Role } from './roles';
import type { Topic } from './topics';

/** `account` is anyone signed in, even without a company. `device` takes a device's credential. */
export type Audience = 'public' | 'account' | 'device' | readonly Role[];

export interface Route {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Each `:name` is a field of the input. The other fields are the query or the JSON body. */
  path: string;
  audience: Audience;
  /** The route deliberately serves records of other companies, such as published articles. */
  isCrossCompany?: boolean;
  input: z.ZodType<object, object>;
  output: z.ZodType;
  reads?: readonly Topic[];
  changes?: readonly Topic[];
}

export type RouteTable = Record<string, Route>;

/** What a caller sends. */
export type Input<R extends Route> = z.input<R['input']>;
/** What a handler receives. */
export type Parsed<R extends Route> = z.output<R['input']>;
export type Output<R extends Route> = z.output<R['output']>;

export interface Download {
  name: string;
  contentType: string;
  body: Uint8Array | AsyncIterable<Uint8Array | string>;
}

/** The output of a route that answers with a file. */
export const download = z.custom<Download>();
export const nothing = z.object({});

export interface HttpRequest {
  method: Route['method'];
  url: string;
  body?: Record<string, unknown>;
}

/** The device's own time when it sends a request, from which the server measures its offset. */
export const DEVICE_TIME_HEADER = 'x-device-time';
export const SERVER_TIME_HEADER = 'x-server-time';

export const pathFields = (route: Route): string[] =>
  route.path.split('/').flatMap((part) => (part.startsWith(':') ? [part.slice(1)] : []));

export function toRequest<R extends Route>(route: R, input: Input<R>): HttpRequest {
  const fields: Record<string, unknown> = { ...(input as object) };
  const encode = (value: unknown) => encodeURIComponent(String(value));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encode(fields[name]));
  for (const name of pathFields(route)) delete fields[name];
  if (route.method !== 'GET') return { method: route.method, url: path, body: fields };

  const query = Object.entries(fields)
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encode(value)}`);
  return { method: 'GET', url: query.length ? `${path}?${query.join('&')}` : path };
}
