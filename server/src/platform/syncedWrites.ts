import { createWriteStream, type WriteStream } from 'node:fs';

const CHUNK_BYTES = 512 * 1024;

/**
 * Syncs each chunk to the disk. Otherwise the kernel writes back a whole video at once, which
 * stalls the commits of a database on the same disk, and with them every alarm.
 */
export const createSyncedWriteStream = (filePath: string): WriteStream =>
  createWriteStream(filePath, { flags: 'as', highWaterMark: CHUNK_BYTES });
