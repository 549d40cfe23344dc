import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { findFreePorts } from '../../../dev/server/freePorts';
import { isProgramMissing } from '../../../test/support/programs';
import { createS3MediaStore } from './s3MediaStore';

describe.skipIf(isProgramMissing('weed'))('on SeaweedFS', () => {
  let store;
  let localPath;

  beforeAll(async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'watchround-s3-'));
    localPath = path.join(directory, 'upload.txt');
    await writeFile(localPath, '0123456789');
    const ports = await findFreePorts(8);
    const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((name, index) => [
      `-${name}.port=${ports[index]}`,
      `-${name}.port.grpc=${ports[index + 4]}`,
    ]);
    const flags = [
      '-s3',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-dir=.',
      '-master.peers=none',
      '-master.telemetry=false',
      '-s3.port.iceberg=0',
      '-master.volumeSizeLimitMB=16',
      '-volume.max=30',
    ];
    const env = { ...process.env, AWS_ACCESS_KEY_ID: 'key', AWS_SECRET_ACCESS_KEY: 'secret' };
    const child = spawn('weed', ['server', ...flags, ...portFlags], {
      cwd: directory,
      env,
      stdio: 'ignore',
    });
    store = createS3MediaStore(`http://key:secret@127.0.0.1:${ports[0]}/media`);
    await vi.waitFor(() => store.put('ready', localPath), { timeout: 90_000, interval: 300 });
    return async () => {
      child.kill('SIGKILL');
      await once(child, 'exit');
      await rm(directory, { recursive: true });
    };
  });

  test('reads back a stored file', async () => {
    await store.put('company/whole', localPath);
    expect(await text(await store.read('company/whole'))).toBe('0123456789');
  });

  test('reads a byte range', async () => {
    await store.put('company/range', localPath);
    expect(await text(await store.read('company/range', { start: 2, end: 4 }))).toBe('234');
  });

  test('removes a file', async () => {
    await store.put('company/removed', localPath);
    await store.remove('company/removed');
    await expect(store.read('company/removed')).rejects.toMatchObject({ name: 'NoSuchKey' });
  });
});
