import type { HttpRequest } from '@watchround/core/route';
import type { MediaKind } from '@watchround/core/routes/media';
import type { TextKey } from '@watchround/core/translate';

/** In the order that they are sent. */
export const lanes = ['sos', 'record', 'media', 'track'] as const;

export interface LocalFile {
  id: string;
  kind: MediaKind;
}

export const filesOf = (kind: MediaKind, ids: string[]): LocalFile[] =>
  ids.map((id) => ({ id, kind }));

type Payload =
  { request: HttpRequest; file?: undefined } | { file: LocalFile; request?: undefined };

/** Stored on phones as it stands here, so a change to it needs a migration. */
export type OutboxItem = Payload & {
  id: string;
  lane: (typeof lanes)[number];
  /** What the sync screen calls it. */
  label: TextKey;
  detail?: string;
  /** It waits while any of these items is still in the outbox. */
  after: string[];
  seq: number;
  queuedAt: string;
  /** The server's reason. A refused item stays until the member retries or discards it. */
  refusal?: string;
};

export type NewItem = Payload & Pick<OutboxItem, 'id' | 'lane' | 'label' | 'detail' | 'after'>;
