import {
  getPushKind,
  type OptionalPushKind,
  type PushKind,
  type PushPayload,
  type pushRoutes,
} from '@watchround/core/routes/push';
import { translator, type Translate } from '@watchround/core/translate';
import { sql } from 'kysely';
import { crc32 } from 'node:zlib';
import type { Context } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { enqueueAll, type Job } from '../platform/jobs';
import { invalid, unauthorised } from '../platform/refusal';

// A Web Push message holds 4 kB.
const MAX_BODY_LENGTH = 500;
const MAX_ATTEMPTS = 8;

interface PushMessage {
  link: string;
  /** Defaults to the kind of `link`. */
  kind?: PushKind;
  createBody(t: Translate): string;
}

export const pushJob: Job<{ sessionId: string; payload: PushPayload }> = {
  name: 'push.send',
  lane: 'push',
  async run({ runtime, transact, attempt }, { sessionId, payload }) {
    const subscription = await transact(({ db }) =>
      db
        .selectFrom('pushSubscriptions')
        .select(['endpoint', 'keys'])
        .where('sessionId', '=', sessionId)
        .executeTakeFirst(),
    );
    if (!subscription || attempt > MAX_ATTEMPTS) return;
    if ((await runtime.pushSender?.send(subscription, payload)) !== 'gone') return;
    await transact(({ db }) =>
      db
        .deleteFrom('pushSubscriptions')
        .where('sessionId', '=', sessionId)
        .where('endpoint', '=', subscription.endpoint)
        .execute(),
    );
  },
};

/** Queues a push to each device of the members who have not muted its kind. */
export async function enqueuePush(
  ctx: Context,
  memberIds: string[],
  { link, kind = getPushKind(link), createBody }: PushMessage,
): Promise<void> {
  if (!ctx.runtime.pushSender || memberIds.length === 0) return;
  const devices = await ctx.db
    .selectFrom('pushSubscriptions')
    .innerJoin('members', 'members.id', 'pushSubscriptions.memberId')
    .leftJoin('pushPreferences', 'pushPreferences.memberId', 'members.id')
    .select(['sessionId', 'platform', 'language', 'mutedKinds'])
    .where('members.id', 'in', memberIds)
    .execute();
  const pushes = devices
    .filter(({ mutedKinds }) => kind === 'alarm' || !mutedKinds?.includes(kind))
    .map(({ sessionId, platform, language }) => {
      const url = platform === 'android' ? `watchround://${link}` : `/app${link}`;
      const body = createBody(translator(language))
        .slice(0, MAX_BODY_LENGTH)
        .replace(/[\ud800-\udbff]$/, '');
      return {
        sessionId,
        payload: { id: crc32(kind + link), title: ctx.company.name, body, url, type: kind },
      };
    });
  await enqueueAll(ctx, pushJob, pushes);
}

export const pushHandlers: Handlers<typeof pushRoutes> = {
  async getSettings({ db, me, runtime }) {
    const preferences = await db
      .selectFrom('pushPreferences')
      .select('mutedKinds')
      .where('memberId', '=', me.id)
      .executeTakeFirst();
    return {
      mutedKinds: preferences?.mutedKinds ?? [],
      publicKey: runtime.pushSender?.publicKey ?? null,
    };
  },

  async setMuted({ db, me }, { kind, isMuted }) {
    const mutedKinds = sql<
      OptionalPushKind[]
    >`array_remove(push_preferences.muted_kinds, ${kind}) || excluded.muted_kinds`;
    await db
      .insertInto('pushPreferences')
      .values({ memberId: me.id, mutedKinds: isMuted ? [kind] : [] })
      .onConflict((row) => row.columns(['companyId', 'memberId']).doUpdateSet({ mutedKinds }))
      .execute();
  },

  async subscribe({ db, me, runtime, caller }, subscription) {
    if (!runtime.pushSender?.isEndpointAllowed(subscription.endpoint))
      throw invalid('endpoint', 'push.hostNotAllowed', {
        host: new URL(subscription.endpoint).host,
      });
    const session = await db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', caller.claims!.sessionId)
      .forKeyShare()
      .executeTakeFirst();
    if (!session) throw unauthorised();
    // An earlier member who signed out offline may still hold this device's endpoint.
    await db
      .deleteFrom('pushSubscriptions')
      .where('endpoint', '=', subscription.endpoint)
      .execute();
    await db
      .insertInto('pushSubscriptions')
      .values({ sessionId: session.id, memberId: me.id, ...subscription })
      .onConflict((row) => row.columns(['sessionId', 'companyId']).doUpdateSet(subscription))
      .execute();
  },

  send: (ctx, { topic, body }) =>
    enqueuePush(ctx, [ctx.me.id], { kind: topic, link: '/settings', createBody: () => body }),
};
