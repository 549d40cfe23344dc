import { cardRoutes } from '@watchround/core/routes/cards';
import { createGateway } from '../../dev/actions/cards';
import { test as serverTest } from './serverTest';

export const DEVICE_ID = 'WR1001';

/** Adds a `gateway`, and the `cardId` of a card that `guard` wears at the company's post. */
export const test = serverTest.extend({
  cardId: [
    async ({ company: { admin, guard, post } }, provide) => {
      const binding = { deviceId: DEVICE_ID, memberId: guard.id, postId: post.id };
      await provide((await admin.call(cardRoutes.bind, binding)).id);
    },
    { auto: true },
  ],
  gateway: async ({ company }, provide) => provide(await createGateway(company.admin)),
});

export const listCardEvents = async ({ supervisor }, cardId, log) =>
  (await supervisor.call(cardRoutes.listEvents, { cardId, log })).items;
