import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from '../ports/mediaStore';

async function flush(target: string): Promise<void> {
  const handle = await open(target);
  await handle.sync().finally(() => handle.close());
}

export function diskMediaStore(folder: string): MediaStore {
  return {
    async put(key, localPath) {
      const target = path.join(folder, key);
      const partial = `${target}.${randomUUID()}.part`;
      await mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
      await copyFile(localPath, partial);
      await flush(partial);
      await rename(partial, target);
      await flush(path.dirname(target));
    },
    read: async (key, range) => (await open(path.join(folder, key))).createReadStream(range),
    remove: (key) => rm(path.join(folder, key), { force: true }),
  };
}
