import {
  idNumber as idNumberSchema,
  normalizeIdNumber,
  type idNumberRoutes,
} from '@watchround/core/routes/idNumbers';
import type { TextKey } from '@watchround/core/translate';
import { sql } from 'kysely';
import { stdnum } from 'stdnum';
import type { Context } from '../platform/context';
import { takeTurn } from '../platform/database';
import type { Handlers } from '../platform/handlers';
import { invalid } from '../platform/refusal';
import { audit } from './audit';
import { memberById } from './members/directory';

const RESIDENT_NUMBER_PATTERN = /^\d{17}[\dX]$/;

/** Returns the error text for `input`, or null. Only Chinese resident numbers have a checksum test. */
export function validateIdNumber(input: string): TextKey | null {
  const { data: idNumber } = idNumberSchema.safeParse(input);
  if (!idNumber) return 'idNumbers.badFormat';
  if (RESIDENT_NUMBER_PATTERN.test(idNumber) && !stdnum.CN!.ric!.validate(idNumber).isValid)
    return 'idNumbers.badResidentNumber';
  return null;
}

/** The value of `id_numbers.hash` for `input`. It differs between companies. */
export const hashIdNumber = ({ runtime, company }: Context, input: string): string =>
  runtime.secrets.hash(`ID number in ${company.id}`, normalizeIdNumber(input));

async function assertUniqueHashes(
  ctx: Context,
  rows: { memberId: string; hash: string }[],
): Promise<void> {
  await takeTurn(ctx.db, `ID numbers of ${ctx.company.id}`);
  const storedRows = await ctx.db
    .selectFrom('idNumbers')
    .select(['memberId', 'hash'])
    .where(
      'hash',
      'in',
      rows.map(({ hash }) => hash),
    )
    .where(
      'memberId',
      'not in',
      rows.map(({ memberId }) => memberId),
    )
    .execute();
  const ownerIdByHash = new Map<string, string>();
  for (const { memberId, hash } of [...storedRows, ...rows]) {
    const ownerId = ownerIdByHash.get(hash);
    if (ownerId)
      throw invalid('idNumber', 'idNumbers.duplicate', {
        name: (await memberById(ctx, ownerId)).name,
      });
    ownerIdByHash.set(hash, memberId);
  }
}

interface IdDigest {
  hash: string;
  lastFour: string;
}

/** Returns the stored form of `input`. Throws a refusal for the field `idNumber` if it is invalid. */
export function digestIdNumber(ctx: Context, input: string): IdDigest {
  const errorText = validateIdNumber(input);
  if (errorText) throw invalid('idNumber', errorText);
  return { hash: hashIdNumber(ctx, input), lastFour: normalizeIdNumber(input).slice(-4) };
}

/** Upserts one digest per member in one statement. A duplicate hash refuses them all. */
export async function storeIdDigests(
  ctx: Context,
  digests: (IdDigest & { memberId: string })[],
): Promise<void> {
  if (digests.length === 0) return;
  const rows = digests.map((digest) => ({ ...digest, updatedAt: ctx.now }));
  await assertUniqueHashes(ctx, rows);
  await ctx.db
    .insertInto('idNumbers')
    .values(rows)
    .onConflict((row) =>
      row.columns(['companyId', 'memberId']).doUpdateSet({
        hash: sql`excluded.hash`,
        lastFour: sql`excluded.last_four`,
        updatedAt: ctx.now,
      }),
    )
    .execute();
  ctx.live.changed('members');
}

export async function setIdNumbers(
  ctx: Context,
  entries: { memberId: string; idNumber: string }[],
): Promise<void> {
  await storeIdDigests(
    ctx,
    entries.map(({ memberId, idNumber }) => ({ memberId, ...digestIdNumber(ctx, idNumber) })),
  );
}

export const setIdNumber = (ctx: Context, memberId: string, idNumber: string): Promise<void> =>
  setIdNumbers(ctx, [{ memberId, idNumber }]);

/** False also when the member has no ID number. */
export async function matchesIdNumber(
  ctx: Context,
  memberId: string,
  input: string,
): Promise<boolean> {
  const row = await ctx.db
    .selectFrom('idNumbers')
    .select('hash')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return row?.hash === hashIdNumber(ctx, input);
}

export const idNumberHandlers: Handlers<typeof idNumberRoutes> = {
  async set(ctx, { memberId, idNumber }) {
    const { name } = await memberById(ctx, memberId);
    await setIdNumber(ctx, memberId, idNumber);
    await audit(ctx, 'idNumbers.auditSet', { name });
  },
};
