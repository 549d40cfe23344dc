import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { MediaStore } from '../ports/mediaStore';

/** `url` has the form `https://ACCESS_KEY:SECRET_KEY@host/bucket?region=name`. */
export function createS3MediaStore(url: string): MediaStore {
  const { origin, username, password, pathname, searchParams } = new URL(url);
  const Bucket = pathname.replaceAll('/', '');
  const client = new S3Client({
    endpoint: origin,
    region: searchParams.get('region') ?? 'us-east-1',
    credentials: {
      accessKeyId: decodeURIComponent(username),
      secretAccessKey: decodeURIComponent(password),
    },
    forcePathStyle: true,
    // Several S3-compatible stores reject the SDK's default trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 60_000 },
  });

  return {
    async put(Key, localPath) {
      const { size } = await stat(localPath);
      const Body = createReadStream(localPath);
      await client
        .send(new PutObjectCommand({ Bucket, Key, Body, ContentLength: size }))
        .finally(() => Body.destroy());
    },
    async read(Key, range) {
      const { Body } = await client.send(
        new GetObjectCommand({ Bucket, Key, Range: range && `bytes=${range.start}-${range.end}` }),
      );
      return Body as Readable;
    },
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    },
  };
}
