import { api } from '@watchround/core/api';
import type { Route } from '@watchround/core/route';
import { mountRoomSocket } from './modules/rooms/socket';
import { Bus } from './platform/bus';
import { openDatabase } from './platform/database';
import { mountFeed } from './platform/feed';
import { createHttpServer } from './platform/http';
import { startJobs } from './platform/jobRunner';
import { mountRoute, type AnyHandler } from './platform/routing';
import type { Runtime, Services } from './platform/runtime';
import { createSecrets } from './platform/secrets';
import { handlers, jobs } from './registry';

async function openRuntime(services: Services): Promise<Runtime> {
  const { settings, log, clock } = services;
  const database = openDatabase(settings.DATABASE_URL, log);
  await database.assertRowSecurity();
  const bus = new Bus(settings.DATABASE_URL, log);
  await bus.connect();
  return { ...services, database, bus, secrets: createSecrets(settings.APP_SECRET, clock) };
}

/** Assembles the server on a migrated database. Nothing listens or runs until `start`. */
export async function createServer(services: Services, webAppDirectory?: string) {
  const runtime = await openRuntime(services);
  const app = await createHttpServer(runtime, webAppDirectory);
  await mountFeed(app, runtime);
  mountRoomSocket(app, runtime);
  const byTable = handlers as unknown as Record<string, Record<string, AnyHandler>>;
  for (const [table, routes] of Object.entries(api)) {
    for (const [name, route] of Object.entries<Route>(routes)) {
      mountRoute(app, runtime, route, byTable[table]![name]!);
    }
  }

  let stopJobs = async () => {};
  return {
    app,
    runtime,
    /** Resolves to the address that it listens on. */
    async start(): Promise<string> {
      stopJobs = startJobs(runtime, jobs);
      return app.listen({ host: runtime.settings.HOST, port: runtime.settings.PORT });
    },
    async stop(): Promise<void> {
      await app.close();
      await stopJobs();
      await runtime.bus.close();
      await runtime.database.close();
    },
  };
}
