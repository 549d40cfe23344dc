import { fieldStaff, hasRole } from '@watchround/core/roles';
import type { Parsed } from '@watchround/core/route';
import type { cardRoutes } from '@watchround/core/routes/cards';
import type { MemberContext } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import { invalid } from '../../platform/refusal';
import { audit } from '../audit';
import { activeMember, memberById } from '../members/directory';
import { expireCommands } from './commands';
import { updateCard, upsertCard, type CardRow } from './queries';

/** Serializes changes to the member's binding, and returns their card if they have one. */
async function lockCardOfMember(
  { db }: MemberContext,
  memberId: string,
): Promise<CardRow | undefined> {
  await takeTurn(db, `card of ${memberId}`);
  return db
    .selectFrom('cards')
    .selectAll()
    .where('memberId', '=', memberId)
    .forUpdate()
    .executeTakeFirst();
}

export async function bindCard(
  ctx: MemberContext,
  { deviceId, memberId, postId }: Parsed<typeof cardRoutes.bind>,
): Promise<{ id: string }> {
  const heldCard = await lockCardOfMember(ctx, memberId);
  const member = await activeMember(ctx, memberId);
  if (!hasRole(member, fieldStaff)) throw invalid('memberId', 'shifts.notFieldStaff');
  if (heldCard && heldCard.deviceId !== deviceId)
    throw invalid('memberId', 'cards.hasOtherCard', {
      name: member.name,
      deviceId: heldCard.deviceId,
    });
  const card = await upsertCard(ctx, { deviceId });
  if (card.memberId && card.memberId !== memberId)
    throw invalid('deviceId', 'cards.boundToOther', {
      name: (await memberById(ctx, card.memberId)).name,
    });
  await updateCard(ctx, card.id, {
    memberId,
    postId,
    boundAt: card.boundAt ?? ctx.now,
    fenceState: null,
  });
  await audit(ctx, 'cards.audit.bound', { deviceId, name: member.name });
  return card;
}

/** `card` must be locked. No effect if it is not bound. */
export async function unbindCard(ctx: MemberContext, card: CardRow): Promise<void> {
  if (!card.memberId) return;
  await updateCard(ctx, card.id, {
    memberId: null,
    boundAt: null,
    postId: null,
    lastFixAt: null,
    fenceState: null,
  });
  await expireCommands(ctx, card.id);
  const { name } = await memberById(ctx, card.memberId);
  await audit(ctx, 'cards.audit.unbound', { deviceId: card.deviceId, name });
  ctx.live.changed('cards');
}

export async function unbindCardOfMember(ctx: MemberContext, memberId: string): Promise<void> {
  const card = await lockCardOfMember(ctx, memberId);
  if (card) await unbindCard(ctx, card);
}
