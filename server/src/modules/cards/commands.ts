import type { Parsed } from '@watchround/core/route';
import type { cardGatewayRoutes } from '@watchround/core/routes/cardGateway';
import type { cardLogs } from '@watchround/core/routes/cards';
import { MINUTE, plus } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import type { Context, MemberContext } from '../../platform/context';
import { conflict, found, invalid } from '../../platform/refusal';
import { audit } from '../audit';
import { notify } from '../inbox';
import { activeMember, memberById } from '../members/directory';
import { insertCardEvent, lockCard } from './queries';

// A card that was out of coverage must not dial long after the request.
const COMMAND_TIMEOUT_MS = 2 * MINUTE;

type CommandType = (typeof cardLogs.calls)[number];

const selectCommands = ({ db }: Context) =>
  db
    .selectFrom('cardCommands')
    .innerJoin('cardEvents', 'cardEvents.id', 'cardCommands.id')
    .innerJoin('cards', 'cards.id', 'cardId')
    .selectAll('cardCommands')
    .select(['deviceId', 'type', 'requesterId', 'cardEvents.memberId'])
    .$narrowType<{ type: CommandType; requesterId: string }>();

export const listPendingCommands = (ctx: Context) =>
  selectCommands(ctx)
    .where('expiresAt', '>', ctx.now)
    .where('confirmedAt', 'is', null)
    .orderBy('expiresAt')
    .execute();

export async function createCommand(
  ctx: MemberContext,
  cardId: string,
  type: CommandType,
  reason = '',
): Promise<{ id: string }> {
  const card = await lockCard(ctx, cardId);
  if (!(await memberById(ctx, ctx.me.id)).phone) throw conflict('cards.phoneNeeded');
  const id = randomUUID();
  await insertCardEvent(ctx, card, {
    id,
    type,
    requesterId: ctx.me.id,
    detail: reason,
    at: ctx.now,
  });
  await ctx.db
    .insertInto('cardCommands')
    .values({ id, expiresAt: plus(ctx.now, COMMAND_TIMEOUT_MS) })
    .execute();
  if (type === 'listen_in')
    await audit(ctx, 'cards.audit.listenIn', { deviceId: card.deviceId, reason });
  return { id };
}

/** Only this reply holds the number to dial, so a listen-in cannot start without the tone. */
export async function confirmCommand(
  ctx: Context,
  { cardCommandId, hasPlayedTone }: Parsed<typeof cardGatewayRoutes.confirmCommand>,
): Promise<{ phone: string }> {
  const command = await found(
    selectCommands(ctx).where('cardCommands.id', '=', cardCommandId).forUpdate('cardCommands'),
  );
  const isListenIn = command.type === 'listen_in';
  if (command.expiresAt <= ctx.now) throw conflict('cards.commandExpired');
  if (isListenIn && !hasPlayedTone) throw invalid('hasPlayedTone', 'cards.toneNeeded');
  const { name, phone } = await activeMember(ctx, command.requesterId);
  if (!phone) throw conflict('cards.phoneNeeded');
  if (command.confirmedAt) return { phone };

  await ctx.db
    .updateTable('cardCommands')
    .set({ confirmedAt: ctx.now })
    .where('id', '=', cardCommandId)
    .execute();
  if (isListenIn && command.memberId)
    await notify(ctx, [command.memberId], {
      text: 'cards.listenInNotice',
      params: { name },
      link: '/duty',
    });
  ctx.live.changed('cards');
  return { phone };
}

export async function expireCommands({ db, now }: Context, cardId: string): Promise<void> {
  await db
    .updateTable('cardCommands')
    .set({ expiresAt: now })
    .where('expiresAt', '>', now)
    .where('id', 'in', db.selectFrom('cardEvents').select('id').where('cardId', '=', cardId))
    .execute();
}
