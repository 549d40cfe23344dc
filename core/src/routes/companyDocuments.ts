import { z } from 'zod';
import { created, id, optionalText, pageOf, paging, searching, text } from '../fields';
import { admins } from '../roles';
import { nothing, type RouteTable } from '../route';
import { attachment } from './media';

export const companyDocumentDetails = z.object({
  title: text(200),
  notes: optionalText(2000),
  fileId: id,
  fileName: text(255),
});

const companyDocument = companyDocumentDetails.extend({ id, createdAt: z.string() });
export type CompanyDocument = z.infer<typeof companyDocument>;

const documentReference = z.object({ documentId: id });

export const companyDocumentRoutes = {
  list: {
    summary: 'List company documents, newest first',
    method: 'GET',
    path: '/documents',
    audience: admins,
    input: z.object({ ...paging, ...searching }),
    output: pageOf(companyDocument),
    reads: ['companyDocuments'],
  },
  get: {
    summary: 'Read a company document with its file',
    method: 'GET',
    path: '/documents/:documentId',
    audience: admins,
    input: documentReference,
    output: companyDocument.extend({ file: attachment.nullable() }),
    reads: ['companyDocuments', 'media'],
  },
  create: {
    summary: 'Add an uploaded file to the company documents',
    method: 'POST',
    path: '/documents',
    audience: admins,
    input: companyDocumentDetails,
    output: created,
    changes: ['companyDocuments'],
  },
  update: {
    summary: 'Edit a company document. A replaced file is deleted',
    method: 'PUT',
    path: '/documents/:documentId',
    audience: admins,
    input: companyDocumentDetails.extend(documentReference.shape),
    output: nothing,
    changes: ['companyDocuments'],
  },
  remove: {
    summary: 'Delete a company document and its file',
    method: 'DELETE',
    path: '/documents/:documentId',
    audience: admins,
    input: documentReference,
    output: nothing,
    changes: ['companyDocuments'],
  },
} as const satisfies RouteTable;
