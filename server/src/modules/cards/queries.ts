import type { CardFence } from '@watchround/core/routes/cardGateway';
import type { TrackPoint } from '@watchround/core/routes/tracks';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Context } from '../../platform/context';
import { found } from '../../platform/refusal';
import type { Tables } from '../../platform/tables';

export type CardRow = Selectable<Tables['cards']>;

export const selectCards = ({ db }: Context) =>
  db
    .selectFrom('cards')
    .leftJoin('members', 'members.id', 'memberId')
    .selectAll('cards')
    .select('members.name as memberName');

export const getCard = (ctx: Context, cardId: string) =>
  found(selectCards(ctx).where('cards.id', '=', cardId));

export const lockCard = ({ db }: Context, cardId: string): Promise<CardRow> =>
  found(db.selectFrom('cards').selectAll().where('id', '=', cardId).forUpdate());

/** Inserts or updates the card with `values.deviceId`, which also locks it. */
export const upsertCard = (
  { db }: Context,
  values: Insertable<Tables['cards']>,
): Promise<CardRow> =>
  found(
    db
      .insertInto('cards')
      .values(values)
      .onConflict((row) => row.columns(['companyId', 'deviceId']).doUpdateSet(values))
      .returningAll(),
  );

export async function updateCard(
  { db }: Context,
  cardId: string,
  changes: Updateable<Tables['cards']>,
): Promise<void> {
  await db.updateTable('cards').set(changes).where('id', '=', cardId).execute();
}

/** Returns the event's id, or undefined if its `idempotencyKey` is already stored. */
export async function insertCardEvent(
  { db, now }: Context,
  card: CardRow,
  event: Omit<Insertable<Tables['cardEvents']>, 'cardId' | 'receivedAt'>,
): Promise<string | undefined> {
  const inserted = await db
    .insertInto('cardEvents')
    .values({ cardId: card.id, memberId: card.memberId, receivedAt: now, ...event })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted?.id;
}

export const selectCardEvents = ({ db }: Context, cardId: string) =>
  db
    .selectFrom('cardEvents')
    .leftJoin('members as holder', 'holder.id', 'memberId')
    .leftJoin('members as requester', 'requester.id', 'requesterId')
    .leftJoin('cardCommands', 'cardCommands.id', 'cardEvents.id')
    .select(['cardEvents.id', 'type', 'at', 'detail', 'expiresAt', 'confirmedAt'])
    .select(['holder.name as memberName', 'requester.name as requesterName'])
    .where('cardId', '=', cardId);

export async function findLastCardFix(
  { db }: Context,
  { memberId, boundAt, lastFixAt }: CardRow,
): Promise<TrackPoint | null> {
  if (!lastFixAt) return null;
  const fix = await db
    .selectFrom('trackPoints')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('source', '=', 'card')
    .where('at', '>=', boundAt)
    .where('at', '<=', lastFixAt)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return fix ?? null;
}

/** A fence is armed only while the card's holder is on duty and consents to tracking. */
export const selectCardFences = ({ db, now }: Context) =>
  db.selectFrom('cards').select([
    'deviceId',
    sql<CardFence>`(
      select jsonb_build_object('lat', lat, 'lng', lng, 'radiusM', radius_m) from posts
      where id = cards.post_id
        and exists (select from members where id = cards.member_id and track_consent)
        and exists (select from duty_spans
          where member_id = cards.member_id and starts_at <= ${now} and ends_at > ${now}))`.as(
      'fence',
    ),
  ]);
