import { z } from 'zod';
import { id, paging, queryFlag, searching } from '../fields';

export const editors = ['editor'] as const;
export const MAX_BODY_LENGTH = 50_000;

/** The fields that tenders and articles share. */
export const publication = z.object({
  id,
  state: z.enum(['draft', 'published', 'withdrawn']),
  title: z.string(),
  publisherName: z.string(),
  /** The time of the first publication. */
  publishedAt: z.string().nullable(),
});
export type Publication = z.infer<typeof publication>;

export const publicationContent = publication.extend({ body: z.string(), canEdit: z.boolean() });
export type PublicationContent = z.infer<typeof publicationContent>;

export const publicationFilters = z.object({
  ...paging,
  ...searching,
  /** For editors: lists their company's drafts and withdrawn items instead. */
  isUnpublished: queryFlag.default(false),
});

export const targetState = z.enum(['published', 'withdrawn']);
export type TargetState = z.infer<typeof targetState>;
