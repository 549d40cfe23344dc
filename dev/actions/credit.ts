import { creditRoutes } from '@watchround/core/routes/credit';
import type { ApiClient } from '../server/apiClient';

export const getScore = async (member: ApiClient): Promise<number> =>
  (await member.call(creditRoutes.score, { memberId: member.id })).score;

export const listLedger = async (member: ApiClient) =>
  (await member.call(creditRoutes.ledger, { memberId: member.id })).items;

/** Gives `member` the catalogue entry that is worth `delta`, and returns the credit event's id. */
export async function givePoints(
  issuer: ApiClient,
  member: ApiClient,
  delta: number,
  reason = 'Seen on the night round',
): Promise<string> {
  const { catalogue } = await issuer.call(creditRoutes.getRules, {});
  const entry = catalogue.find((candidate) => candidate.delta === delta);
  if (!entry) throw new Error(`The catalogue has no entry with delta ${delta}`);
  const earlierIds = (await listLedger(member)).map(({ id }) => id);
  await issuer.call(creditRoutes.create, {
    memberIds: [member.id],
    catalogueEntryId: entry.id,
    reason,
  });
  return (await listLedger(member)).find(({ id }) => !earlierIds.includes(id))!.id;
}
