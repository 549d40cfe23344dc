import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createSyncedWriteStream } from '../platform/syncedWrites';
import type { MediaStore } from '../ports/mediaStore';

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export function createDiskMediaStore(directory: string): MediaStore {
  return {
    async put(key, localPath) {
      const targetPath = path.join(directory, key);
      const partialPath = `${targetPath}.${randomUUID()}.part`;
      await mkdir(path.dirname(targetPath), { recursive: true, mode: 0o700 });
      try {
        await pipeline(createReadStream(localPath), createSyncedWriteStream(partialPath));
        await rename(partialPath, targetPath);
      } finally {
        await rm(partialPath, { force: true });
      }
      await syncDirectory(path.dirname(targetPath));
    },
    read: async (key, range) => (await open(path.join(directory, key))).createReadStream(range),
    remove: (key) => rm(path.join(directory, key), { force: true }),
  };
}
