import type { Download } from '@watchround/core/route';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';
import parseRange from 'range-parser';
import type { ByteRange } from '../ports/mediaStore';

/** A file that can be read in parts, which players need for seeking. */
export interface StoredFile {
  /** With a name it is saved; without, it is shown in place. */
  name?: string;
  contentType: string;
  bytes: number;
  open(range?: ByteRange): Promise<Readable>;
}

async function sendStored(request: FastifyRequest, reply: FastifyReply, file: StoredFile) {
  const ranges = parseRange(file.bytes, request.headers.range ?? '');
  if (ranges === -1) return reply.code(416).header('content-range', `bytes */${file.bytes}`).send();
  const range = ranges === -2 ? undefined : ranges[0];
  const body = await file.open(range);
  if (range)
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.bytes}`);
  if (!file.name) reply.header('cache-control', 'private, max-age=3600');
  return reply
    .type(file.contentType)
    .header('accept-ranges', 'bytes')
    .header('content-length', range ? range.end - range.start + 1 : file.bytes)
    .send(body);
}

export function sendFile(
  request: FastifyRequest,
  reply: FastifyReply,
  file: Download | StoredFile,
) {
  if (file.name) {
    reply.header(
      'content-disposition',
      contentDisposition(file.name.replace(/[\\/:*?"<>|\p{C}]/gu, ' ')),
    );
  }
  if ('open' in file) return sendStored(request, reply, file);
  return reply
    .type(file.contentType)
    .send(file.body instanceof Uint8Array ? file.body : Readable.from(file.body));
}
