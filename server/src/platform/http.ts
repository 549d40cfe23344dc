import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import serveStatic from '@fastify/static';
import { SERVER_TIME_HEADER } from '@watchround/core/route';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import path from 'node:path';
import { replyWithError } from './errorReplies';
import { openApiDocument } from './openapi';
import { notFound } from './refusal';
import type { Runtime } from './runtime';

// The page may load only site video from another host. WASM decodes QR codes; blobs hold unsent media.
const createContentSecurityPolicy = (videoOrigins: string[]) => ({
  directives: {
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'", 'data:'],
    imgSrc: ["'self'", 'data:', 'blob:'],
    mediaSrc: ["'self'", 'data:', 'blob:', ...videoOrigins],
    connectSrc: ["'self'", 'data:', 'blob:', ...videoOrigins],
    workerSrc: ["'self'", 'blob:'],
    upgradeInsecureRequests: null,
  },
});

async function serveWebApp(
  app: FastifyInstance,
  { directory, hlsUrl }: { directory: string; hlsUrl: string | undefined },
): Promise<void> {
  const contentSecurityPolicy = createContentSecurityPolicy(hlsUrl ? [new URL(hlsUrl).origin] : []);
  await app.register(helmet, { contentSecurityPolicy });
  await app.register(serveStatic, { root: directory, preCompressed: true });
  // The app has one page, and routes by itself.
  app.setNotFoundHandler((request, reply) =>
    path.extname(request.url.split('?')[0] ?? '')
      ? reply.code(404).send()
      : reply.sendFile('index.html'),
  );
}

/** The HTTP server with everything but the modules' routes. */
export async function createHttpServer(runtime: Runtime, webAppDirectory?: string) {
  const app = Fastify({
    loggerInstance: runtime.log as FastifyBaseLogger,
    // Addresses hold signed media tickets and search words.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: runtime.settings.TRUSTED_PROXIES,
    routerOptions: { maxParamLength: 300 },
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(notFound(), request, reply));
  app.addHook('onRequest', (_, reply, done) => {
    reply
      .header('x-content-type-options', 'nosniff')
      .header(SERVER_TIME_HEADER, runtime.clock.now());
    done();
  });
  await app.register(multipart, { limits: { files: 1, fields: 10 } });

  app.get('/healthz', async () => ({ ok: true }));
  let document: object | undefined;
  app.get('/openapi.json', async () => (document ??= openApiDocument(runtime.settings.PUBLIC_URL)));
  if (webAppDirectory) {
    app.get('/', (_, reply) => reply.redirect('/app/'));
    await app.register(serveWebApp, {
      prefix: '/app',
      directory: webAppDirectory,
      hlsUrl: runtime.settings.MEDIAMTX_HLS_URL,
    });
  }
  return app;
}
