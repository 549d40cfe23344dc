import { z } from 'zod';
import { because, id } from '../fields';
import { admins } from '../roles';
import { nothing, type RouteTable } from '../route';

/** Removes spaces, dashes, dots, slashes and brackets, and folds letter case and full-width forms. */
export const normalizeIdNumber = (input: string): string =>
  input
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\p{Pd}.()/']/gu, '')
    .replace(/×/g, 'X')
    .toUpperCase();

export const idNumber = z
  .string()
  .min(1)
  .max(64)
  .overwrite(normalizeIdNumber)
  .regex(/^[A-Z0-9]{6,30}$/, because('idNumbers.badFormat'))
  .meta({ examples: ['E12345678'] });

export const idNumberRoutes = {
  set: {
    summary:
      "Set a member's ID number, which is stored as a keyed hash and its last four characters",
    method: 'PUT',
    path: '/members/:memberId/id-number',
    audience: admins,
    input: z.object({ memberId: id, idNumber }),
    output: nothing,
    changes: ['members'],
  },
} as const satisfies RouteTable;
