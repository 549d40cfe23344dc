import type { Parsed } from '@watchround/core/route';
import type { creditRoutes } from '@watchround/core/routes/credit';
import { randomUUID } from 'node:crypto';
import { assertMaySee, type MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { invalid } from '../../platform/refusal';
import { audit } from '../audit';
import { csvExport } from '../csvExport';
import { addHistoryEntry, listHistory } from '../history';
import { attachmentsOf, claimMedia } from '../media/attachments';
import { activeMember, memberById } from '../members/directory';
import { getScoringRules, saveOfficeSettings } from '../office/settings';
import { addSourceEntry } from '../office/sources';
import {
  acknowledgeEvent,
  canAppeal,
  canDecideAppeal,
  createAppeal,
  decideAppeal,
} from './appeals';
import { getCreditScore, issueCredit } from './index';
import { getCreditEvent, getScoreTrend, listCreditEvents, selectCreditEvents } from './queries';

async function assertMayReadLedger(ctx: MemberContext, memberId: string): Promise<void> {
  assertMaySee(ctx, memberId);
  await memberById(ctx, memberId);
}

async function issueFromCatalogue(
  ctx: MemberContext,
  input: Parsed<typeof creditRoutes.create>,
): Promise<void> {
  const { catalogue } = await getScoringRules(ctx);
  const entry = catalogue.find(({ id }) => id === input.catalogueEntryId);
  if (!entry) throw invalid('catalogueEntryId', 'field.invalid');
  if (input.memberIds.includes(ctx.me.id)) throw invalid('memberIds', 'credit.notYourself');
  await claimMedia(ctx, 'photo', input.photoIds);
  for (const memberId of new Set(input.memberIds)) {
    const { name } = await activeMember(ctx, memberId);
    const eventId = await issueCredit(ctx, {
      memberId,
      cause: `catalogue:${entry.id}:${input.sourceId ?? randomUUID()}`,
      kind: entry.delta > 0 ? 'reward' : 'penalty',
      delta: entry.delta,
      text: 'credit.entry.catalogue',
      params: { title: entry.title },
      note: input.reason,
      mediaIds: input.photoIds,
    });
    if (!eventId) throw invalid('memberIds', 'credit.alreadyIssued', { name });
    await addHistoryEntry(ctx, eventId, { text: 'credit.issued', link: input.sourceLink });
    if (input.sourceId)
      await addSourceEntry(ctx, input.sourceId, {
        text: 'credit.step.issued',
        params: { name, title: entry.title },
        link: `/rewards/${eventId}`,
      });
  }
}

export const creditHandlers: Handlers<typeof creditRoutes> = {
  list: listCreditEvents,
  create: issueFromCatalogue,
  acknowledge: acknowledgeEvent,
  appeal: createAppeal,
  decideAppeal,
  getRules: getScoringRules,

  async updateRules(ctx, scoring) {
    await saveOfficeSettings(ctx, { scoring });
    await audit(ctx, 'office.settingsChanged', { what: 'scoring.title' });
  },

  async score(ctx, { memberId }) {
    await assertMayReadLedger(ctx, memberId);
    return { score: await getCreditScore(ctx, memberId) };
  },

  async getTrend(ctx, { memberId }) {
    await assertMayReadLedger(ctx, memberId);
    return getScoreTrend(ctx, memberId);
  },

  async ledger(ctx, input) {
    await assertMayReadLedger(ctx, input.memberId);
    return page(
      selectCreditEvents(ctx).where('memberId', '=', input.memberId),
      ['creditEvents.at', 'desc'],
      input,
    );
  },

  async get(ctx, { creditEventId }) {
    const event = await getCreditEvent(ctx, creditEventId);
    return {
      ...event,
      issuerName: event.issuerId && (await memberById(ctx, event.issuerId)).name,
      media: await attachmentsOf(ctx, event.mediaIds),
      history: await listHistory(ctx, creditEventId),
      isSelfReviewed: event.isSelfReviewed ?? false,
      canAppeal: canAppeal(ctx, event),
      canDecide: await canDecideAppeal(ctx, event),
    };
  },

  exportCsv: {
    detached: (call, filter) =>
      csvExport(call, {
        title: 'credit.title',
        read: (ctx, paging) => listCreditEvents(ctx, { ...filter, ...paging }),
        columns: [
          ['common.time', (row, { time }) => time(row.at)],
          ['common.name', (row) => row.memberName],
          ['approvals.kind', (row, { t }) => t(`credit.kind.${row.kind}`)],
          ['common.event', (row, { t }) => t(row.text, row.params)],
          ['credit.points', (row) => row.delta],
          ['common.reason', (row) => row.note],
          ['common.state', (row, { t }) => row.response && t(`credit.response.${row.response}`)],
        ],
      }),
  },
};
