import { z } from 'zod';
import { because, created, id, optionalText, pageOf, text } from '../fields';
import { roles } from '../roles';
import { nothing, type RouteTable } from '../route';
import { attachment } from './media';
import {
  editors,
  MAX_BODY_LENGTH,
  publication,
  publicationContent,
  publicationFilters,
  targetState,
} from './publications';

export const articleSections = ['culture', 'news', 'library'] as const;
export type ArticleSection = (typeof articleSections)[number];

const section = z.enum(articleSections);

export const articleDetails = z
  .object({
    section,
    title: text(200),
    body: optionalText(MAX_BODY_LENGTH).unwrap(),
    fileId: id.nullable().default(null),
    fileName: optionalText(255),
  })
  .refine(
    (details) => details.section === 'library' || !!details.body,
    because('field.required', 'body'),
  )
  .refine(
    (details) => details.section !== 'library' || !!details.fileId,
    because('field.required', 'fileId'),
  )
  .refine(
    (details) => !details.fileId || !!details.fileName,
    because('field.required', 'fileName'),
  );

const article = publicationContent.extend({
  section,
  file: attachment.nullable(),
  fileName: z.string(),
});
export type Article = z.infer<typeof article>;

export const articleRoutes = {
  list: {
    summary: 'List the published articles, news and library documents of all associations',
    method: 'GET',
    path: '/articles',
    audience: roles,
    isCrossCompany: true,
    input: publicationFilters.extend({ section: section.optional() }),
    output: pageOf(publication.extend({ section })),
    reads: ['articles'],
  },
  get: {
    summary:
      "Read an article with its file. Only its publisher's editors can read an unpublished one",
    method: 'GET',
    path: '/articles/:articleId',
    audience: roles,
    isCrossCompany: true,
    input: z.object({ articleId: id }),
    output: article,
    reads: ['articles'],
  },
  create: {
    summary: 'Create a draft article, with a Markdown body. A library document needs a file',
    method: 'POST',
    path: '/articles',
    audience: editors,
    input: articleDetails,
    output: created,
    changes: ['articles'],
  },
  update: {
    summary: 'Edit an article of my company. A replaced file is deleted',
    method: 'PUT',
    path: '/articles/:articleId',
    audience: editors,
    input: articleDetails.safeExtend({ articleId: id }),
    output: nothing,
    changes: ['articles'],
  },
  setState: {
    summary: 'Publish or withdraw an article of my company',
    method: 'PUT',
    path: '/articles/:articleId/state',
    audience: editors,
    input: z.object({ articleId: id, state: targetState }),
    output: nothing,
    changes: ['articles'],
  },
  remove: {
    summary: 'Delete an unpublished article of my company, with its file',
    method: 'DELETE',
    path: '/articles/:articleId',
    audience: editors,
    input: z.object({ articleId: id }),
    output: nothing,
    changes: ['articles'],
  },
} as const satisfies RouteTable;
