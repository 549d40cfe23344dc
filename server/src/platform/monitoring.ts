import type { FastifyInstance } from 'fastify';
import { createServer, type Server } from 'node:http';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import type { Runtime } from './runtime';

/** Answers 200 while the database accepts transactions, and 503 otherwise. */
export function mountReadiness(app: FastifyInstance, { database }: Runtime): void {
  app.get('/readyz', async (_, reply) => {
    const ok = await database.transaction(null, async () => true).catch(() => false);
    return reply.code(ok ? 200 : 503).send({ ok });
  });
}

/** Returns a separate server for Prometheus, so that the public port never serves metrics. */
export function createMetricsServer(app: FastifyInstance): Server {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Request duration by route',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    durations
      .labels(request.method, request.routeOptions.url ?? 'unknown', String(reply.statusCode))
      .observe(reply.elapsedTime / 1000);
    done();
  });
  return createServer(async (_, response) =>
    response.setHeader('content-type', registry.contentType).end(await registry.metrics()),
  );
}
