import { z } from 'zod';
import { because, created, day, id, optionalText, queryFlag, reason, text } from '../fields';
import { admins, overseers, roles } from '../roles';
import { download, nothing, type RouteTable } from '../route';
import { licenceStatuses } from '../rules/licence';
import { serviceBands, staffFilters, staffRecord } from './members';

export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_MEGABYTES = 10;

const personalFields = {
  /** Blank keeps the stored number. */
  idNumber: optionalText(64),
  licenceNo: optionalText(60),
  licenceExpiresOn: day.nullable().default(null),
  address: optionalText(200),
  emergencyContact: optionalText(200),
};

export const staffFields = {
  name: text(80),
  hiredOn: day,
  phone: optionalText(40),
  email: optionalText(254),
  employeeNo: optionalText(40),
  jobTitle: optionalText(80),
  ...personalFields,
};

const hasCompleteLicence = (details: { licenceNo: string; licenceExpiresOn: string | null }) =>
  !!details.licenceNo || !details.licenceExpiresOn;
const licenceError = because('archive.licenceNoRequired', 'licenceNo');

const staffDetails = z.object(staffFields).refine(hasCompleteLicence, licenceError);

const submission = staffRecord
  .pick({
    id: true,
    idLastFour: true,
    licenceNo: true,
    licenceExpiresOn: true,
    address: true,
    emergencyContact: true,
  })
  .extend({
    state: z.enum(['pending', 'accepted', 'rejected']),
    rejectionReason: z.string().nullable(),
    submittedAt: z.string(),
  });
export type StaffSubmission = z.infer<typeof submission>;

export const dateOrders = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof dateOrders)[number];

export const importOutcomes = ['error', 'new', 'changed', 'unchanged'] as const;
export type ImportOutcome = (typeof importOutcomes)[number];

const importReport = z.object({
  ignoredColumns: z.array(z.string()),
  hasAmbiguousDates: z.boolean(),
  rows: z.array(
    z.object({
      rowNumber: z.number(),
      name: z.string(),
      outcome: z.enum(importOutcomes),
      /** The values that the row saves. */
      values: staffRecord.omit({ id: true }).partial(),
      /** In the caller's language. */
      errors: z.array(z.string()),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReport>;

export const staffRoutes = {
  create: {
    summary: 'Add a person who has not signed in. An invite with their id gives them access',
    method: 'POST',
    path: '/members',
    audience: admins,
    input: staffDetails.safeExtend({ role: z.enum(roles) }),
    output: created,
    changes: ['members'],
  },
  update: {
    summary: "Edit a member's record. Phone and e-mail are ignored once they have signed in",
    method: 'PUT',
    path: '/members/:memberId',
    audience: admins,
    input: staffDetails.safeExtend({ memberId: id }),
    output: nothing,
    changes: ['members'],
  },
  getStatistics: {
    summary: 'Count employed staff by role, length of service and licence status',
    method: 'GET',
    path: '/staff-statistics',
    audience: overseers,
    input: nothing,
    output: z.object({
      byRole: z.array(z.object({ value: z.enum(roles), count: z.number() })),
      byService: z.array(z.object({ value: z.enum(serviceBands), count: z.number() })),
      byLicence: z.array(z.object({ value: z.enum(licenceStatuses), count: z.number() })),
    }),
    reads: ['members'],
  },
  exportCsv: {
    summary: 'Export staff as CSV',
    method: 'GET',
    path: '/members.csv',
    audience: admins,
    input: staffFilters,
    output: download,
  },
  importFile: {
    summary: 'Preview or import a CSV or XLSX file, sent as multipart form data',
    method: 'POST',
    path: '/staff-imports',
    audience: admins,
    input: z.object({
      isPreview: queryFlag.default(true),
      dateOrder: z.enum(dateOrders).optional(),
    }),
    output: importReport,
  },
} as const satisfies RouteTable;

export function getImportPath(isPreview: boolean, dateOrder?: DateOrder): string {
  const path = `${staffRoutes.importFile.path}?isPreview=${isPreview}`;
  return dateOrder ? `${path}&dateOrder=${dateOrder}` : path;
}

export const staffSubmissionRoutes = {
  getOwn: {
    summary: 'Read my staff record and my latest submission',
    method: 'GET',
    path: '/me/details',
    audience: roles,
    input: nothing,
    output: z.object({ record: staffRecord, submission: submission.nullable() }),
    reads: ['members'],
  },
  submit: {
    summary: 'Submit my own details for an admin to accept, replacing my earlier submission',
    method: 'POST',
    path: '/me/details',
    audience: roles,
    input: z.object(personalFields).refine(hasCompleteLicence, licenceError),
    output: created,
    changes: ['members'],
  },
  getPending: {
    summary: "Read a member's pending submission",
    method: 'GET',
    path: '/members/:memberId/submission',
    audience: admins,
    input: z.object({ memberId: id }),
    output: z.object({ submission: submission.nullable() }),
    reads: ['members'],
  },
  accept: {
    summary: "Copy a submission's non-blank values to the member's record",
    method: 'POST',
    path: '/staff-submissions/:staffSubmissionId/accept',
    audience: admins,
    input: z.object({ staffSubmissionId: id }),
    output: nothing,
    changes: ['members'],
  },
  reject: {
    summary: 'Return a submission to its member with a reason',
    method: 'POST',
    path: '/staff-submissions/:staffSubmissionId/reject',
    audience: admins,
    input: z.object({ staffSubmissionId: id, reason }),
    output: nothing,
    changes: ['members'],
  },
} as const satisfies RouteTable;
