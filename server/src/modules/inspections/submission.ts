import type { Parsed } from '@watchround/core/route';
import type { inspectionRoutes } from '@watchround/core/routes/inspections';
import { distanceM } from '@watchround/core/rules/geo';
import {
  scoreInspection,
  type InspectionAnswer,
  type InspectionItem,
} from '@watchround/core/rules/inspection';
import { translator } from '@watchround/core/translate';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { correctedTime, type Context, type MemberContext } from '../../platform/context';
import { asJson } from '../../platform/database';
import { conflict, found, invalid } from '../../platform/refusal';
import { issueCredit } from '../credit';
import { addHistoryEntry } from '../history';
import { announceToGroup, lockIssue } from '../issues/group';
import { changeDueDate, createIssue, reopenIssue, resolveIssue } from '../issues/lifecycle';
import { addIssuePost } from '../issues/thread';
import { claimMedia } from '../media/attachments';
import { idsInRole, memberById } from '../members/directory';
import { chooseReviewer } from '../office/reviewers';
import { getScoringRules } from '../office/settings';
import { postById } from '../posts';
import { listMemberIdsOnPost } from '../tracks/duty';
import { notifyOfInspection, planInspection, type InspectionRow } from './planning';

type Report = Parsed<typeof inspectionRoutes.submit>;

/** What the issues of one inspection's failed items have in common. */
interface FollowUp {
  inspection: InspectionRow;
  link: string;
  ownerId: string;
  dueOn: string;
  guardIds: string[];
  at: string;
}

/** The members, other than the inspector, who were clocked in at the post or on one of its routes. */
async function listGuardsOnDuty(
  ctx: Context,
  { postId, inspectorId }: InspectionRow,
  at: string,
): Promise<string[]> {
  return (await listMemberIdsOnPost(ctx, postId, at)).filter((id) => id !== inspectorId);
}

/** A result that waited offline is not refused because the chosen owner has left since. */
async function resolveOwnerId(ctx: MemberContext, ownerId: string | null): Promise<string> {
  if (ownerId && (await memberById(ctx, ownerId)).status === 'active') return ownerId;
  return (await chooseReviewer(ctx, { partyIds: [ctx.me.id] })).id;
}

async function openItemIssue(
  ctx: MemberContext,
  { inspection, link, ownerId, dueOn, guardIds }: FollowUp,
  item: InspectionItem,
  finding: string,
): Promise<string> {
  const issue = await createIssue(ctx, {
    title: translator(ctx.caller.language)('inspections.issueTitle', { item: item.title }),
    description: finding,
    priority: item.isCritical ? 'urgent' : 'normal',
    postId: inspection.postId,
    ownerId,
    dueOn,
    memberIds: guardIds,
    sourceId: inspection.id,
    sourceLink: link,
  });
  return issue.id;
}

async function applyRecheck(
  ctx: MemberContext,
  { link, dueOn }: FollowUp,
  issueId: string,
  { result, finding }: InspectionAnswer,
): Promise<void> {
  const issue = await lockIssue(ctx, issueId);
  const text = `inspections.recheck.${result}` as const;
  await addHistoryEntry(ctx, issueId, { text, link });
  await announceToGroup(ctx, issueId);
  if (result === 'pass' && issue.state !== 'resolved')
    await resolveIssue(ctx, issue, finding || translator(ctx.caller.language)(text));
  if (result !== 'fail') return;
  if (issue.state === 'resolved') await reopenIssue(ctx, issue, finding);
  await changeDueDate(ctx, issue, dueOn);
}

/** Returns the item with the id of its issue, if it has one. */
async function applyAnswer(
  ctx: MemberContext,
  followUp: FollowUp,
  item: InspectionItem,
  answer: InspectionAnswer,
): Promise<InspectionItem> {
  const { result, finding, photoIds } = answer;
  if (item.issueId) await applyRecheck(ctx, followUp, item.issueId, answer);
  if (result !== 'fail') {
    await claimMedia(ctx, 'photo', photoIds);
    return item;
  }
  const issueId = item.issueId ?? (await openItemIssue(ctx, followUp, item, finding));
  await addIssuePost(ctx, issueId, { id: randomUUID(), text: finding, photoIds, at: followUp.at });
  return { ...item, issueId };
}

async function planRecheck(
  ctx: MemberContext,
  { inspection, dueOn }: FollowUp,
  items: InspectionItem[],
): Promise<void> {
  const { id: parentId, inspectorId, postId, checklistName } = inspection;
  const recheck = await planInspection(ctx, {
    parentId,
    inspectorId,
    postId,
    checklistName,
    items,
    plannedOn: dueOn,
  });
  for (const recordId of [parentId, ...items.map((item) => item.issueId!)])
    await addHistoryEntry(ctx, recordId, {
      text: 'inspections.recheck.planned',
      link: `/inspections/${recheck.id}`,
    });
}

async function scoreGuards(
  ctx: MemberContext,
  { id, postId, guardIds, state, score }: InspectionRow,
): Promise<void> {
  const { deltas } = await getScoringRules(ctx);
  const params = { post: (await postById(ctx, postId)).name, score: score! };
  const outcome =
    state === 'passed'
      ? ({ delta: deltas.inspectionPassed, text: 'inspections.notice.passed' } as const)
      : ({ delta: deltas.inspectionFailed, text: 'inspections.notice.failed' } as const);
  for (const memberId of guardIds)
    await issueCredit(ctx, {
      ...outcome,
      memberId,
      params,
      cause: `inspection:${id}`,
      kind: 'inspection',
      link: `/inspections/${id}`,
    });
}

async function saveResult(
  ctx: MemberContext,
  followUp: FollowUp,
  { answers, position }: Report,
): Promise<InspectionRow> {
  const { inspection, guardIds, ownerId, at } = followUp;
  const items: InspectionItem[] = [];
  for (const [index, item] of inspection.items.entries())
    items.push(await applyAnswer(ctx, followUp, item, answers[index]!));
  const failedItems = items.filter((_, index) => answers[index]!.result === 'fail');
  if (failedItems.length > 0) await planRecheck(ctx, followUp, failedItems);
  const result = {
    ...scoreInspection(items, answers, (await getScoringRules(ctx)).passMark),
    items: asJson(items),
    answers: asJson(answers),
    failedTitles: failedItems.map((item) => item.title),
    ownerId: failedItems.length > 0 && !inspection.parentId ? ownerId : null,
    distanceM: position && distanceM(position, await postById(ctx, inspection.postId)),
  };
  return found(
    ctx.db
      .updateTable('inspections')
      .set({ ...result, position, guardIds, inspectedAt: at })
      .where('id', '=', inspection.id)
      .returningAll(),
  );
}

export async function submitInspection(ctx: MemberContext, report: Report): Promise<void> {
  const { inspectionId, answers, dueOn } = report;
  const inspection = await found(
    ctx.db
      .selectFrom('inspections')
      .selectAll()
      .where('id', '=', inspectionId)
      .where('inspectorId', '=', ctx.me.id)
      .forUpdate(),
  );
  if (isDeepStrictEqual(inspection.answers, answers)) return;
  if (inspection.state !== 'planned')
    throw conflict('office.stateChanged', { state: `inspections.state.${inspection.state}` });
  if (answers.length !== inspection.items.length) throw invalid('answers', 'field.invalid');

  const at = correctedTime(ctx, report.at);
  await addHistoryEntry(ctx, inspectionId, { text: 'approvals.step.submitted', at });
  const followUp = {
    inspection,
    link: `/inspections/${inspectionId}`,
    at,
    dueOn,
    ownerId: await resolveOwnerId(ctx, report.ownerId),
    guardIds: await listGuardsOnDuty(ctx, inspection, at),
  };
  const submitted = await saveResult(ctx, followUp, report);
  // A recheck scores nobody, so that one defect costs points once.
  if (!submitted.parentId) await scoreGuards(ctx, submitted);
  if (submitted.state === 'failed')
    await notifyOfInspection(
      ctx,
      submitted,
      await idsInRole(ctx, 'admin'),
      'inspections.notice.failed',
    );
}
