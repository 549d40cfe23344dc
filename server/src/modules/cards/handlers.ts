import { cardLogs, type cardRoutes } from '@watchround/core/routes/cards';
import { randomUUID } from 'node:crypto';
import { contains } from '../../platform/database';
import { createDeviceCredential } from '../../platform/devices';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { audit } from '../audit';
import { postById } from '../posts';
import { bindCard, unbindCard } from './binding';
import { createCommand } from './commands';
import { cardGatewayKind } from './gateway';
import { findLastCardFix, getCard, lockCard, selectCardEvents, selectCards } from './queries';

export const cardHandlers: Handlers<typeof cardRoutes> = {
  list: (ctx, input) =>
    page(
      selectCards(ctx).where(contains(['deviceId', 'members.name'], input.search)),
      ['cards.deviceId', 'asc'],
      input,
    ),

  async get(ctx, { cardId }) {
    const card = await getCard(ctx, cardId);
    return {
      ...card,
      post: card.postId ? await postById(ctx, card.postId) : null,
      fix: await findLastCardFix(ctx, card),
    };
  },

  async listEvents(ctx, input) {
    await getCard(ctx, input.cardId);
    return page(
      selectCardEvents(ctx, input.cardId).where('type', 'in', cardLogs[input.log]),
      ['cardEvents.at', 'desc'],
      input,
    );
  },

  bind: bindCard,
  unbind: async (ctx, { cardId }) => unbindCard(ctx, await lockCard(ctx, cardId)),
  requestListenIn: (ctx, { cardId, reason }) => createCommand(ctx, cardId, 'listen_in', reason),
  requestIntercom: (ctx, { cardId }) => createCommand(ctx, cardId, 'intercom'),

  async getKeyStatus({ db, runtime }) {
    const key = await db.selectFrom('cardGatewayKeys').select('createdAt').executeTakeFirst();
    return {
      url: new URL('/card-gateway', runtime.settings.PUBLIC_URL).href,
      createdAt: key?.createdAt ?? null,
    };
  },

  async createKey(ctx) {
    const values = { id: randomUUID(), createdAt: ctx.now };
    await ctx.db
      .insertInto('cardGatewayKeys')
      .values(values)
      .onConflict((row) => row.column('companyId').doUpdateSet(values))
      .execute();
    await audit(ctx, 'cards.audit.keyCreated');
    return { key: createDeviceCredential(ctx, cardGatewayKind, values.id) };
  },

  async revokeKey(ctx) {
    const revokedKey = await ctx.db
      .deleteFrom('cardGatewayKeys')
      .returning('id')
      .executeTakeFirst();
    if (revokedKey) await audit(ctx, 'cards.audit.keyRevoked');
  },
};
