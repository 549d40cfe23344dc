import cors from '@fastify/cors';
import { roles } from '@watchround/core/roles';
import { SERVER_TIME_HEADER } from '@watchround/core/route';
import { runExpo } from '../scripts/expo/runExpo';
import { listPrintedCodes } from './actions/patrol';
import { toSampleDeviceId } from './sample/cards';
import { loadSampleCompany } from './sample/company';
import { toSampleEmail } from './sample/staff';
import { createControlledServer, type ControlledServer } from './server/controlledServer';
import { ensureDatabase, migrateDatabase } from './server/databases';
import { createDevServices } from './server/services';
import { mountCardEventRoute, startCardSimulator } from './simulators/cards';
import { startGuardSimulator } from './simulators/guards';

const { PORT = '3000', APP_PORT = '8081' } = process.env;

function exitWithoutDatabase(error: NodeJS.ErrnoException): never {
  console.error(`Cannot use PostgreSQL: ${error.message || error.code}`);
  console.error(
    'Start it, and set DATABASE_URL=postgres://user:password@localhost for a user with CREATEDB and CREATEROLE.',
  );
  process.exit(1);
}

/** From now on, mail and SMS are printed instead of recorded. */
function printMessages({ runtime, options }: ControlledServer): void {
  const { mailer, sms } = createDevServices(options, ({ channel, to, text }) =>
    console.log(`[${channel} to ${to}] ${text}`),
  );
  Object.assign(runtime, { mailer, sms });
}

const databaseUrl = await ensureDatabase('watchround_dev').catch(exitWithoutDatabase);
await migrateDatabase(databaseUrl);
const server = await createControlledServer({
  databaseUrl,
  mediaDirectory: '.data/media',
  environment: { PUBLIC_URL: `http://localhost:${PORT}`, ...process.env, PORT },
});
await server.app.register(cors, {
  origin: new RegExp(`:${APP_PORT}$`),
  methods: '*',
  exposedHeaders: SERVER_TIME_HEADER,
});
server.app.get('/dev/codes', () => listPrintedCodes(server));
mountCardEventRoute(server);

if ((await server.querySql('select from companies')).length === 0) {
  console.log('Loading the sample company…');
  await loadSampleCompany(server);
  server.setTime(new Date().toISOString());
}
// The simulator signs in on every start, which would exhaust the code limit.
await server.querySql('delete from throttles');
await startGuardSimulator(server).catch((error: Error) =>
  console.warn(`Guard simulator failed: ${error.message}`),
);
startCardSimulator(server);
printMessages(server);
await server.start();

console.log(`
Watchround:  http://localhost:${APP_PORT}
API:         http://localhost:${PORT}/openapi.json
Card alarm:  curl -X POST localhost:${PORT}/dev/cards/${toSampleDeviceId(1)}/alarm
Sign in as:  ${roles.map(toSampleEmail).join('\n             ')}
One-time codes are printed here.
`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
await runExpo('dev/phone', ['start', '--port', APP_PORT], { EXPO_PUBLIC_API_PORT: PORT });
