import { SECOND, toInstant } from '@watchround/core/time';
import fc from 'fast-check';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { RequestFailure } from '../../mobile/lib/api/failure';
import { Outbox } from '../../mobile/lib/services/outbox/outbox';

/** AsyncStorage with Android's limits: 2 MB a value and 6 MB in total. */
function createStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(pairs) {
      for (const [key, value] of pairs) values.set(key, value);
      const sizes = [...values.values()].map((value) => value.length);
      if (Math.max(...sizes) > 2e6 || sizes.reduce((sum, size) => sum + size) > 6e6)
        throw new Error('Storage limit exceeded');
    },
  };
}

/** `network` is `online`, `offline`, `lostReply` (the server commits, the reply is lost) or `serverError`. */
function createDevice(network = 'offline', storage = createStorage()) {
  const device = {
    network,
    received: [],
    refusedIds: [],
    unansweredIds: [],
    items: [],
    outbox: undefined,
    restartApp,
  };

  async function deliver(item) {
    if (device.network === 'offline') throw new RequestFailure('offline');
    if (device.network === 'serverError') throw new RequestFailure('server error', 500);
    if (device.refusedIds.includes(item.id)) throw new RequestFailure('Not allowed', 422);
    if (device.unansweredIds.includes(item.id)) throw new RequestFailure('timeout');
    device.received.push(item);
    if (device.network === 'lostReply') throw new RequestFailure('timeout');
  }

  async function restartApp(memberId = 'first') {
    device.outbox?.close();
    device.outbox = await new Outbox({
      memberId,
      storage,
      deliver,
      discardFile: async () => {},
      onChange: (items) => (device.items = items),
    }).open();
    await flushPromises();
    return device;
  }
  return restartApp();
}

const createItem = (id, lane = 'record', after = []) => ({
  id,
  lane,
  after,
  label: 'sync.track',
  request: { method: 'POST', url: '/' },
});
const getReceivedIds = (device) => device.received.map((item) => item.id);

async function reconnectDevice(device) {
  device.network = 'online';
  device.outbox.wake();
  await flushPromises();
}

test('sends SOS, records, media and tracks in that order', async () => {
  const device = await createDevice();
  await device.outbox.add(
    ['track', 'media', 'record', 'sos'].map((lane) => createItem(lane, lane)),
  );
  await device.restartApp();
  await reconnectDevice(device);
  expect(getReceivedIds(device)).toEqual(['sos', 'record', 'media', 'track']);
});

test('keeps 12,000 track points and an incident over a restart, and sends the incident first', async () => {
  const device = await createDevice();
  for (let index = 0; index < 12_000; index++) {
    await device.outbox.addTrackPoint(
      {
        lat: 60.17123456789,
        lng: 24.94412345678,
        accuracyM: 4.56789,
        mocked: false,
        at: toInstant(index * 30 * SECOND),
      },
      [],
    );
  }
  await device.outbox.add([createItem('incident')]);
  await device.restartApp();
  await reconnectDevice(device);
  expect(device.received[0].id).toBe('incident');
  expect(device.received.flatMap((item) => item.request.body?.points ?? [])).toHaveLength(12_000);
});

test("hides a member's queue from the next member, and sends it when the first returns", async () => {
  const device = await createDevice();
  await device.outbox.add([createItem('report')]);
  await device.restartApp('second');
  await reconnectDevice(device);
  expect([...device.items, ...device.received]).toEqual([]);
  await device.restartApp('first');
  expect(getReceivedIds(device)).toEqual(['report']);
});

test('a refused item keeps its reason and blocks only its dependants', async () => {
  const device = await createDevice('online');
  device.refusedIds = ['report'];
  await device.outbox.add([
    createItem('report'),
    createItem('photo', 'media', ['report']),
    createItem('other'),
  ]);
  await flushPromises();
  expect(getReceivedIds(device)).toEqual(['other']);
  expect(device.items).toMatchObject([{ id: 'report', refusal: 'Not allowed' }, { id: 'photo' }]);
});

test('a retry sends a refused item', async () => {
  const device = await createDevice('online');
  device.refusedIds = ['report'];
  await device.outbox.add([createItem('report')]);
  await flushPromises();
  device.refusedIds = [];
  await device.outbox.retry('report');
  await flushPromises();
  expect(getReceivedIds(device)).toEqual(['report']);
});

test('a new track point retries the earlier ones without a timer', async () => {
  const device = await createDevice();
  await device.outbox.addTrackPoint({ at: toInstant(0) }, []);
  await flushPromises();
  device.network = 'online';
  await device.outbox.addTrackPoint({ at: toInstant(30 * SECOND) }, []);
  await flushPromises();
  expect(device.received[0].request.body.points).toHaveLength(2);
});

test('an upload that never gets a response does not block other media or tracks', async () => {
  const device = await createDevice('online');
  device.unansweredIds = ['video'];
  await device.outbox.add([
    createItem('video', 'media'),
    createItem('photo', 'media'),
    createItem('track', 'track'),
  ]);
  await flushPromises();
  expect(getReceivedIds(device)).toEqual(['photo', 'track']);
});

test('an upload that another browser tab has delivered is not shown as refused', async () => {
  const storage = createStorage();
  const firstTab = await createDevice('offline', storage);
  await firstTab.outbox.add([createItem('photo', 'media')]);
  await createDevice('online', storage);
  firstTab.refusedIds = ['photo'];
  await reconnectDevice(firstTab);
  expect(firstTab.items).toEqual([]);
});

test('delivers every item after its dependency, under any sequence of faults and restarts', async () => {
  const steps = fc.array(
    fc.constantFrom(
      'add',
      'add',
      'restart',
      'wake',
      'online',
      'offline',
      'lostReply',
      'serverError',
    ),
    { maxLength: 40, size: 'max' },
  );
  const property = fc.asyncProperty(steps, async (sequence) => {
    const device = await createDevice();
    const addedIds = [];
    for (const step of sequence) {
      if (step === 'add') {
        await device.outbox.add([
          createItem(`item${addedIds.length}`, 'record', addedIds.slice(-1)),
        ]);
        addedIds.push(`item${addedIds.length}`);
      } else if (step === 'restart') await device.restartApp();
      else if (step === 'wake') device.outbox.wake();
      else device.network = step;
    }
    await flushPromises();
    await reconnectDevice(device);
    expect([...new Set(getReceivedIds(device))]).toEqual(addedIds);
    expect(device.items).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
