import type { Position } from '@watchround/core/fields';
import type { GatewayEvent } from '@watchround/core/routes/cardGateway';
import type { TrackPoint } from '@watchround/core/routes/tracks';
import { advanceFenceState, createFenceState, type FenceState } from '@watchround/core/rules/fence';
import { between, DAY, plus } from '@watchround/core/time';
import type { Context } from '../../platform/context';
import { findRecentPosition } from '../alarms/positions';
import { raiseAlarm } from '../alarms/ringing';
import { clockByFingerprint, postIdAt } from '../attendance/clocking';
import { openIncident } from '../incidents/open';
import { memberById } from '../members/directory';
import { postById } from '../posts';
import { findDutyIdAt } from '../tracks/duty';
import { FURTHEST_AHEAD_MS } from '../tracks/ingest';
import { insertCardEvent, updateCard, upsertCard, type CardRow } from './queries';

// An older time comes from a clock that has been reset, not from a delay.
const MAX_EVENT_AGE_MS = 30 * DAY;

interface EventValues {
  at: string;
  position: Position | null;
  detail?: string;
  idempotencyKey?: string;
}

function toEventValues({ now }: Context, { id, at, position, detail }: GatewayEvent): EventValues {
  return {
    at: at <= now && between(at, now) <= MAX_EVENT_AGE_MS ? at : now,
    position: position ? { ...position, accuracyM: position.accuracyM ?? 0, mocked: false } : null,
    detail,
    // With `at` in the key, a card that restarts its counter loses no event.
    idempotencyKey: `${at} ${id}`,
  };
}

/** Null for an event from before the current binding, which is not the holder's. */
const getHolderIdAt = (card: CardRow, at: string): string | null =>
  card.boundAt && at >= card.boundAt ? card.memberId : null;

/** Null unless the holder was on duty at `at` and consents to tracking. Each duty starts afresh. */
async function findFenceStateAt(
  ctx: Context,
  card: CardRow,
  at: string,
): Promise<FenceState | null> {
  const memberId = getHolderIdAt(card, at);
  if (!memberId || !(await memberById(ctx, memberId)).trackConsent) return null;
  const dutyId = await findDutyIdAt(ctx, memberId, at);
  if (!dutyId) return null;
  return card.fenceState?.dutyId === dutyId ? card.fenceState : createFenceState(dutyId);
}

/** Returns false for a resent event. */
async function recordAlarm(
  ctx: Context,
  card: CardRow,
  type: 'alarm' | 'fence_exit',
  values: EventValues,
): Promise<boolean> {
  const id = await insertCardEvent(ctx, card, { type, ...values });
  if (!id) return false;
  const { memberId } = card;
  const kind = type === 'alarm' ? 'card_alarm' : type;
  await openIncident(ctx, {
    id,
    reporterId: memberId,
    categoryKey: kind,
    note: [card.deviceId, values.detail].filter(Boolean).join(' · '),
    position: values.position ?? (memberId ? await findRecentPosition(ctx, memberId) : null),
    postId: (memberId && (await postIdAt(ctx, memberId, values.at))) ?? card.postId,
    at: values.at,
  });
  await raiseAlarm(ctx, { incidentId: id, kind, memberId });
  ctx.live.changed('cards');
  return true;
}

async function recordReportedExit(ctx: Context, card: CardRow, values: EventValues): Promise<void> {
  const fenceState = await findFenceStateAt(ctx, card, values.at);
  // An exit from a fence that should be disarmed still rings, but must not locate the holder.
  const position = fenceState && values.position;
  if (!(await recordAlarm(ctx, card, 'fence_exit', { ...values, position }))) return;
  // The positions that follow must not derive the same exit again.
  if (fenceState)
    await updateCard(ctx, card.id, { fenceState: { ...fenceState, hasExited: true } });
}

/** Logs a fingerprint or a swipe, without its position. Returns undefined for a resent event. */
function recordUse(
  ctx: Context,
  card: CardRow,
  type: 'fingerprint' | 'swipe',
  values: EventValues,
): Promise<string | undefined> {
  ctx.live.changed('cards');
  return insertCardEvent(ctx, card, {
    ...values,
    type,
    position: null,
    memberId: getHolderIdAt(card, values.at),
  });
}

async function recordFingerprint(
  ctx: Context,
  card: CardRow,
  event: GatewayEvent,
  values: EventValues,
): Promise<void> {
  const { at, position } = values;
  const id = await recordUse(ctx, card, 'fingerprint', values);
  const memberId = getHolderIdAt(card, at);
  if (id && memberId)
    await clockByFingerprint(ctx, {
      id,
      memberId,
      type: event.clocking ?? 'in',
      at,
      deviceAt: event.at,
      position,
    });
}

/** Derives fence exits. Returns false if `fix` must not be stored. */
async function recordFix(ctx: Context, card: CardRow, fix: TrackPoint): Promise<boolean> {
  const { at, ...position } = fix;
  const previousState = await findFenceStateAt(ctx, card, at);
  if (!previousState || at > plus(ctx.now, FURTHEST_AHEAD_MS)) return false;
  // A resent or late fix belongs in the track, but is not the card's current position.
  if (card.lastFixAt && at <= card.lastFixAt) return true;
  const fenceState = card.postId
    ? advanceFenceState(previousState, await postById(ctx, card.postId), fix)
    : previousState;
  await updateCard(ctx, card.id, { lastFixAt: at, fenceState });
  if (fenceState.hasExited && !previousState.hasExited)
    await recordAlarm(ctx, card, 'fence_exit', { at, position });
  return true;
}

/**
 * An unknown device becomes an unbound card, so that its alarm rings too. The caller stores the
 * returned `fix` in the holder's track after the transaction.
 */
export async function applyGatewayEvent(
  ctx: Context,
  event: GatewayEvent,
): Promise<{ card: CardRow; fix?: TrackPoint }> {
  const battery = event.battery == null ? undefined : Math.round(event.battery);
  const card = await upsertCard(ctx, { deviceId: event.deviceId, lastSeenAt: ctx.now, battery });
  const values = toEventValues(ctx, event);
  if (event.type === 'alarm') await recordAlarm(ctx, card, 'alarm', values);
  if (event.type === 'fence_exit') await recordReportedExit(ctx, card, values);
  if (event.type === 'fingerprint') await recordFingerprint(ctx, card, event, values);
  if (event.type === 'swipe') await recordUse(ctx, card, 'swipe', values);
  if (event.type !== 'status' || !values.position) return { card };
  const fix = { ...values.position, at: event.at };
  return (await recordFix(ctx, card, fix)) ? { card, fix } : { card };
}
