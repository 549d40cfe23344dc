import { z } from 'zod';
import { because, created, day, id, pageOf, paging, reason, searching, text } from '../fields';
import { historyEntry } from '../history';
import { admins, roles } from '../roles';
import { download, nothing, type RouteTable } from '../route';
import {
  contractStates,
  documentProblems,
  faceResults,
  MAX_SEPARATE_CONTRACTS,
  MAX_SIGNERS,
  signerStates,
  signingModes,
} from '../rules/contract';
import { attachment } from './media';

export const contractViews = ['all', 'signing', 'draft', 'completed', 'ending', 'voided'] as const;
export type ContractView = (typeof contractViews)[number];

const contractFields = z.object({
  id,
  title: z.string(),
  state: z.enum(contractStates),
  deadlineOn: z.iso.date(),
  startsOn: z.iso.date(),
  endsOn: z.iso.date().nullable(),
  sealingState: z.enum(['pending', 'failed']).nullable(),
});

const signerSummary = z.object({ memberId: id, name: z.string(), state: z.enum(signerStates) });

const contractSummary = contractFields.extend({ signers: z.array(signerSummary) });
export type ContractSummary = z.infer<typeof contractSummary>;

const signer = signerSummary.extend({
  signedAt: z.string().nullable(),
  isLocked: z.boolean(),
  /** Set for admins, until the signer has signed. */
  readiness: z
    .object({
      hasAccount: z.boolean(),
      hasIdNumber: z.boolean(),
      hasFacePhoto: z.boolean(),
      faceConsent: z.boolean().nullable(),
    })
    .nullable(),
  /** Set while the reader may vouch for this signer. */
  faceCheck: z.object({ result: z.enum(faceResults), selfie: attachment.nullable() }).nullable(),
});
export type Signer = z.infer<typeof signer>;

const contract = contractFields.extend({
  mode: z.enum(signingModes),
  document: z.object({
    uploadId: id,
    state: z.enum(['queued', 'checking', 'converting', 'ready', 'failed']),
    problem: z.enum(documentProblems).nullable(),
    pageCount: z.number().nullable(),
  }),
  /** The final PDF once there is one, and until then the document to be signed. */
  pdf: attachment.nullable(),
  hash: z.string().nullable(),
  voidReason: z.string().nullable(),
  signers: z.array(signer),
  history: z.array(historyEntry),
});
export type Contract = z.infer<typeof contract>;

export const contractDraft = z
  .object({
    title: text(200),
    fileId: id,
    mode: z.enum(signingModes),
    signerIds: z.array(id).max(MAX_SEPARATE_CONTRACTS),
    /** In `separate` mode, also adds guards who have neither a current contract nor one to sign. */
    addUncoveredGuards: z.boolean().default(false),
    deadlineOn: day,
    startsOn: day,
    endsOn: day.nullable(),
  })
  .refine(
    ({ startsOn, endsOn }) => !endsOn || startsOn <= endsOn,
    because('field.endBeforeStart', 'endsOn'),
  )
  .refine(
    ({ mode, signerIds }) => mode === 'separate' || signerIds.length <= MAX_SIGNERS,
    because('contracts.tooManySigners', 'signerIds'),
  );
export type ContractDraft = z.infer<typeof contractDraft>;

export const contractInput = z.object({ contractId: id });
const adminWrite = {
  method: 'POST',
  audience: admins,
  input: contractInput,
  output: nothing,
  changes: ['contracts'],
} as const;

export const contractRoutes = {
  list: {
    summary: "List the contracts sent to a member, or all of the company's for an admin",
    method: 'GET',
    path: '/contracts',
    audience: roles,
    input: z.object({
      ...paging,
      ...searching,
      view: z.enum(contractViews).default('all'),
      memberId: id.optional(),
    }),
    output: pageOf(contractSummary),
    reads: ['contracts'],
  },
  listUncoveredMembers: {
    summary: 'List active staff who have no completed contract, or only ended ones',
    method: 'GET',
    path: '/contracts/uncovered-members',
    audience: admins,
    input: z.object({ ...paging, ...searching }),
    output: pageOf(z.object({ id, name: z.string(), role: z.enum(roles), isSigning: z.boolean() })),
    reads: ['contracts', 'members'],
  },
  get: {
    summary: 'Read one contract with its signers and history',
    method: 'GET',
    path: '/contracts/:contractId',
    audience: roles,
    input: contractInput,
    output: contract,
    reads: ['contracts', 'members', 'faces'],
  },
  create: {
    ...adminWrite,
    summary: 'Create a draft from an uploaded PDF or Word document',
    path: '/contracts',
    input: contractDraft,
    output: created,
  },
  update: {
    ...adminWrite,
    summary: 'Change a draft',
    method: 'PUT',
    path: '/contracts/:contractId',
    input: contractDraft.safeExtend({ contractId: id }),
  },
  remove: {
    ...adminWrite,
    summary: 'Delete a draft',
    method: 'DELETE',
    path: '/contracts/:contractId',
  },
  retryConversion: {
    ...adminWrite,
    summary: "Convert a draft's document again after a failure",
    path: '/contracts/:contractId/conversion',
  },
  send: {
    ...adminWrite,
    summary: 'Send a draft for signing, which freezes its document and signers',
    path: '/contracts/:contractId/send',
    output: z.object({ contractIds: z.array(id) }),
  },
  remind: {
    ...adminWrite,
    summary: 'Remind the signers whose turn it is',
    path: '/contracts/:contractId/reminders',
  },
  extendDeadline: {
    ...adminWrite,
    summary: 'Move the signing deadline to a later day',
    path: '/contracts/:contractId/deadline',
    input: contractInput.extend({ deadlineOn: day }),
  },
  retrySealing: {
    ...adminWrite,
    summary: 'Seal a fully signed contract again after a failure',
    path: '/contracts/:contractId/sealing',
  },
  void: {
    ...adminWrite,
    summary: 'Void a sent or completed contract. Its file stays',
    path: '/contracts/:contractId/void',
    input: contractInput.extend({ reason }),
  },
  copy: {
    ...adminWrite,
    summary: 'Copy a contract to a new draft',
    path: '/contracts/:contractId/copies',
    output: created,
  },
  checkFile: {
    summary: "Tell whether an uploaded PDF is one of this company's completed or voided contracts",
    method: 'POST',
    path: '/contracts/check',
    audience: roles,
    input: z.object({ fileId: id }),
    output: z.object({
      result: z.enum(['completed', 'voided', 'unknown']),
      /** Null unless the caller may read the contract. */
      contract: z.object({ id, title: z.string() }).nullable(),
    }),
  },
  downloadAuthority: {
    summary: "Download the certificate of the company's certificate authority",
    method: 'GET',
    path: '/contracts/authority.crt',
    audience: roles,
    input: nothing,
    output: download,
  },
} as const satisfies RouteTable;
