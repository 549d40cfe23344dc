import { setImmediate } from 'node:timers/promises';
import { expect, vi } from 'vitest';
import { test } from '../../../test/support/serverTest';
import { Bus } from './bus';

const envelope = { companyId: 'company', to: {}, event: { type: 'disconnect' } };

test('sending stops when the connection ends while envelopes are queued', async ({ server }) => {
  const log = { warn: vi.fn() };
  const bus = new Bus(server.options.databaseUrl, log);
  await bus.connect();
  bus.publish(envelope);
  // The first envelope's query is in flight after this, so the second stays queued.
  await setImmediate();
  bus.publish(envelope);
  await bus.close();
  await setImmediate();
  expect(log.warn).toHaveBeenCalledExactlyOnceWith(expect.anything(), 'events not sent');
});
