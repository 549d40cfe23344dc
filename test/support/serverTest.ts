import { test as baseTest } from 'vitest';
import type { ControlledServer } from '../../dev/server/controlledServer';
import { createStubFaceEngine } from './faceStub';
import { createTestCompany, createTestServer, type TestCompany } from './testServer';

/** Monday, 08:00 in Helsinki. */
export const START_TIME = '2027-02-01T06:00:00.000Z';

/** Vitest's `test`, with a `server` whose clock is frozen at START_TIME and a `company` on it. */
export const test = baseTest.extend<{ server: ControlledServer; company: TestCompany }>({
  async server({}, provide) {
    const server = await createTestServer({
      startTime: START_TIME,
      overrides: { faceEngine: createStubFaceEngine() },
    });
    await provide(server);
    await server.stop();
  },
  company: async ({ server }, provide) => provide(await createTestCompany(server)),
});
