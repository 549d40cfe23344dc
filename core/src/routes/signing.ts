import { z } from 'zod';
import { because, id, reason, typedCode } from '../fields';
import { admins, overseers, roles } from '../roles';
import { nothing, type RouteTable } from '../route';
import { isEmptySignature, SIGNATURE_SIZE } from '../rules/contract';
import { contractInput } from './contracts';
import { idNumber } from './idNumbers';

const MAX_SIGNATURE_POINTS = 10_000;

const point = z.tuple([
  z.int().min(0).max(SIGNATURE_SIZE.width),
  z.int().min(0).max(SIGNATURE_SIZE.height),
]);
const strokes = z
  .array(z.array(point).min(1))
  .refine((value) => !isEmptySignature(value), because('signing.emptySignature'))
  .refine(
    (value) => value.flat().length <= MAX_SIGNATURE_POINTS,
    because('signing.signatureTooLong'),
  )
  .meta({
    examples: [
      [
        [
          [0, 0],
          [200, 100],
        ],
      ],
    ],
  });

const signerWrite = {
  method: 'POST',
  audience: roles,
  input: contractInput,
  output: nothing,
  changes: ['contracts'],
} as const;

export const signingRoutes = {
  agree: {
    ...signerWrite,
    summary: 'Confirm having read a contract, and agree to sign it electronically',
    path: '/contracts/:contractId/agreement',
  },
  verifyIdentity: {
    ...signerWrite,
    summary: 'Check my ID number and a fresh face photo. Without a match, someone must vouch',
    path: '/contracts/:contractId/identity',
    input: contractInput.extend({ idNumber, selfieId: id.nullable() }),
  },
  requestCode: {
    ...signerWrite,
    summary: 'Send the one-time code for signing to my own contact',
    path: '/contracts/:contractId/code',
    output: z.object({ contact: z.string() }),
    changes: [],
  },
  sign: {
    ...signerWrite,
    summary: 'Sign with a drawn signature and the one-time code',
    path: '/contracts/:contractId/signature',
    input: contractInput.extend({ strokes, code: typedCode.min(1) }),
  },
  decline: {
    ...signerWrite,
    summary: 'Decline to sign',
    path: '/contracts/:contractId/decline',
    input: contractInput.extend({ reason }),
  },
  vouch: {
    ...signerWrite,
    summary: 'Vouch for a signer whose face check did not pass, or refuse to',
    path: '/contracts/:contractId/signers/:memberId/vouch',
    audience: overseers,
    input: contractInput.extend({ memberId: id, isConfirmed: z.boolean(), reason }),
  },
  resetAttempts: {
    ...signerWrite,
    summary: "Reset a signer's count of failed attempts",
    path: '/contracts/:contractId/signers/:memberId/reset',
    audience: admins,
    input: contractInput.extend({ memberId: id }),
  },
} as const satisfies RouteTable;
