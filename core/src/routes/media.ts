import { z } from 'zod';
import { id, text } from '../fields';
import { roles } from '../roles';
import { download, type RouteTable } from '../route';

const mediaKinds = ['photo', 'voice', 'video', 'pdf', 'document'] as const;
export type MediaKind = (typeof mediaKinds)[number];

export const MAX_MEGABYTES: Record<MediaKind, number> = {
  photo: 15,
  voice: 10,
  video: 200,
  pdf: 50,
  document: 50,
};
export const MAX_CLIP_SECONDS = 60;

export const attachment = z.object({
  id,
  kind: z.enum(mediaKinds),
  /** A short-lived signed path on this server. Null while the file is on its way. */
  url: z.string().nullable(),
  seconds: z.number().nullable(),
});
export type Attachment = z.infer<typeof attachment>;

export const mediaRoutes = {
  upload: {
    summary: 'Upload one file as multipart form data; the id and kind go in the query',
    method: 'POST',
    path: '/media',
    audience: roles,
    input: z.object({ id: id.optional(), kind: z.enum(mediaKinds).default('photo') }),
    output: z.object({ key: id }),
  },
  read: {
    summary: 'Read a file by the signed address that its record gave',
    method: 'GET',
    path: '/media/:ticket',
    audience: 'public',
    input: z.object({ ticket: text(300) }),
    output: download,
  },
} as const satisfies RouteTable;

export const uploadPath = (file: { id: string; kind: MediaKind }): string =>
  `${mediaRoutes.upload.path}?id=${file.id}&kind=${file.kind}`;
