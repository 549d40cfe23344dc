import { hasRole } from '@watchround/core/roles';
import { DEVICE_TIME_HEADER, download, nothing, type Route } from '@watchround/core/route';
import { issueWording } from '@watchround/core/errors';
import { languageOf, translator } from '@watchround/core/translate';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { createCoalescer } from './coalescer';
import { asMember, inCompany, type Caller } from './context';
import { verifyDeviceCredential } from './devices';
import { BadInput } from './errorReplies';
import { sendFile, type StoredFile } from './files';
import type { Call } from './handlers';
import { limitRead } from './readLimit';
import { forbidden } from './refusal';
import { perRuntime, type Runtime } from './runtime';

type Run = (scope: unknown, input: unknown) => Promise<unknown>;
export type AnyHandler = Run | { detached: Run } | { shared: Run };

// A smaller difference is the request's travel time, not a wrong clock.
const CLOCK_NOISE_MS = 10_000;
const MAX_TRANSLATED_ISSUES = 100;

const getBearerToken = ({ headers }: FastifyRequest): string =>
  headers.authorization?.slice('Bearer '.length) ?? '';

function getClockOffsetMs({ clock }: Runtime, { headers }: FastifyRequest): number {
  const deviceTime = headers[DEVICE_TIME_HEADER];
  const offsetMs = deviceTime ? clock.now() - Date.parse(String(deviceTime)) : 0;
  return Math.abs(offsetMs) > CLOCK_NOISE_MS ? offsetMs : 0;
}

function identifyCaller(runtime: Runtime, route: Route, request: FastifyRequest): Caller {
  const hasAccount = route.audience !== 'public' && route.audience !== 'device';
  return {
    claims: hasAccount ? runtime.secrets.claimsOf(getBearerToken(request)) : null,
    language: languageOf(request.headers['accept-language']),
    clockOffsetMs: getClockOffsetMs(runtime, request),
  };
}

function createCall(runtime: Runtime, route: Route, request: FastifyRequest): Call {
  const caller = identifyCaller(runtime, route, request);
  const transactAsCaller: Call['transact'] = (work) =>
    asMember(runtime, caller, (ctx) => {
      if (typeof route.audience !== 'string' && !hasRole(ctx.me, route.audience)) throw forbidden();
      ctx.live.changed(...(route.changes ?? []));
      return work(ctx);
    });
  const transact: Call['transact'] = (work) =>
    route.method === 'GET'
      ? limitRead(runtime, caller.claims?.member?.companyId, () => transactAsCaller(work))
      : transactAsCaller(work);
  const device =
    route.audience === 'device' ? verifyDeviceCredential(runtime, getBearerToken(request)) : null;
  return { runtime, caller, device, request, transact };
}

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** Compiles `schema` on first use, so that unused routes cost nothing at start. */
function getCompiledSchema(schema: z.ZodType): z.ZodType {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema)!;
}

function parseInput(route: Route, { request, caller }: Call): unknown {
  const { query, body, params } = request as Record<'query' | 'body' | 'params', object>;
  const given = { ...query, ...(typeof body === 'object' && body), ...params };
  const describeIssue = issueWording(translator(caller.language));
  let issueCount = 0;
  // Translating every issue of a huge invalid array would block the event loop for seconds.
  const result = getCompiledSchema(route.input).safeParse(given, {
    error: (issue) =>
      issueCount++ < MAX_TRANSLATED_ISSUES ? describeIssue(issue) : 'field.invalid',
  });
  if (!result.success) throw new BadInput(result.error.issues);
  return result.data;
}

/** Drops every field that the route does not promise. */
const filterOutput = (route: Route, result: unknown): unknown =>
  route.output === nothing ? {} : getCompiledSchema(route.output).parse(result);

const getCoalescer = perRuntime(() => createCoalescer<Buffer>());

/** Checks each caller's access separately, and returns the JSON body that the callers share. */
async function runSharedRead(route: Route, read: Run, call: Call): Promise<Buffer> {
  const { runtime } = call;
  const companyId = await call.transact(async (ctx) => ctx.company.id);
  const input = parseInput(route, call);
  return getCoalescer(runtime)(JSON.stringify([companyId, route.path, input]), async () => {
    const result = await limitRead(runtime, companyId, () =>
      inCompany(runtime, companyId, (ctx) => read(ctx, input)),
    );
    return Buffer.from(JSON.stringify(filterOutput(route, result)));
  });
}

function runHandler(route: Route, handler: Run | { detached: Run }, call: Call): Promise<unknown> {
  if ('detached' in handler) return handler.detached(call, parseInput(route, call));
  if (typeof route.audience === 'string') return handler(call, parseInput(route, call));
  return call.transact((ctx) => handler(ctx, parseInput(route, call)));
}

export function mountRoute(
  app: FastifyInstance,
  runtime: Runtime,
  route: Route,
  handler: AnyHandler,
): void {
  app.route({
    method: route.method,
    url: route.path,
    async handler(request, reply) {
      const call = createCall(runtime, route, request);
      reply.header('cache-control', 'no-store');
      if ('shared' in handler) {
        const body = await runSharedRead(route, handler.shared, call);
        return reply.type('application/json; charset=utf-8').send(body);
      }
      const result = await runHandler(route, handler, call);
      if (route.output === download) return sendFile(request, reply, result as StoredFile);
      return filterOutput(route, result);
    },
  });
}
