import { fieldStaff, hasRole } from '@watchround/core/roles';
import type { inspectionPlan } from '@watchround/core/routes/inspections';
import type { DrawPair } from '@watchround/core/rules/draw';
import type { InspectionItem } from '@watchround/core/rules/inspection';
import { plusDays } from '@watchround/core/time';
import { translator, type TextKey } from '@watchround/core/translate';
import type { Selectable } from 'kysely';
import type { z } from 'zod';
import { getPeriodBounds, getToday } from '../../platform/companyTime';
import type { Context, MemberContext } from '../../platform/context';
import { asJson } from '../../platform/database';
import { found, invalid } from '../../platform/refusal';
import type { Tables } from '../../platform/tables';
import { addHistoryEntry } from '../history';
import { notify } from '../inbox';
import { activeMember, idsInRole, memberById } from '../members/directory';
import { listPostStaffIds } from '../office/postStaff';
import { chooseReviewer } from '../office/reviewers';
import { postById } from '../posts';
import { getChecklist } from './checklists';

const OWN_POST_DAY_COUNT = 30;

export type InspectionRow = Selectable<Tables['inspections']>;

interface NewInspection extends DrawPair {
  plannedOn: string;
  checklistName: string;
  items: InspectionItem[];
  drawId?: string;
  parentId?: string;
}

/** A post is a member's own if they have a shift there within OWN_POST_DAY_COUNT days of `day`. */
export const getOwnPostBounds = (ctx: Context, day: string) =>
  getPeriodBounds(ctx, {
    from: plusDays(day, -OWN_POST_DAY_COUNT),
    to: plusDays(day, OWN_POST_DAY_COUNT),
  });

export async function assertInspector(
  ctx: Context,
  memberId: string,
  field: string,
): Promise<void> {
  const member = await activeMember(ctx, memberId);
  if (!hasRole(member, fieldStaff))
    throw invalid(field, 'inspections.notFieldStaff', { name: member.name });
}

/** Validates the day and copies the checklist. */
export async function resolvePlan(
  ctx: MemberContext,
  { plannedOn, checklistId }: z.infer<typeof inspectionPlan>,
) {
  if (plannedOn < getToday(ctx)) throw invalid('plannedOn', 'inspections.pastDay');
  const { name, items } = await getChecklist(ctx, checklistId);
  return { plannedOn, checklistName: name, items };
}

export async function notifyOfInspection(
  ctx: Context,
  inspection: InspectionRow,
  memberIds: string[],
  text: TextKey,
): Promise<void> {
  const params = {
    post: (await postById(ctx, inspection.postId)).name,
    score: inspection.score ?? 0,
  };
  await notify(ctx, memberIds, { text, params, link: `/inspections/${inspection.id}` });
  ctx.live.changed('inspections');
}

/** Notifies only the inspector, unless they are the caller. */
export async function planInspection(
  ctx: MemberContext,
  details: NewInspection,
): Promise<InspectionRow> {
  const inspection = await found(
    ctx.db
      .insertInto('inspections')
      .values({ ...details, items: asJson(details.items) })
      .returningAll(),
  );
  await addHistoryEntry(ctx, inspection.id, {
    text: 'inspections.planned',
    link: details.parentId && `/inspections/${details.parentId}`,
  });
  if (inspection.inspectorId !== ctx.me.id)
    await notifyOfInspection(
      ctx,
      inspection,
      [inspection.inspectorId],
      'inspections.notice.planned',
    );
  return inspection;
}

/** Cancels the planned inspections whose `column` equals `id`, and returns their count. */
export async function cancelInspections(
  ctx: MemberContext,
  column: 'id' | 'drawId',
  id: string,
  reason: string,
): Promise<number> {
  const inspections = await ctx.db
    .updateTable('inspections')
    .set({ state: 'cancelled', cancelReason: reason })
    .where(column, '=', id)
    .where('state', '=', 'planned')
    .returningAll()
    .execute();
  for (const inspection of inspections) {
    await addHistoryEntry(ctx, inspection.id, {
      text: 'inspections.state.cancelled',
      note: reason,
    });
    await notifyOfInspection(
      ctx,
      inspection,
      [inspection.inspectorId],
      'inspections.notice.cancelled',
    );
  }
  return inspections.length;
}

/** Passes a member's inspections to a supervisor or admin, or cancels those that none may do. */
export async function reassignInspections(ctx: MemberContext, memberId: string): Promise<void> {
  const inspections = await ctx.db
    .selectFrom('inspections')
    .selectAll()
    .where('inspectorId', '=', memberId)
    .where('state', '=', 'planned')
    .forUpdate()
    .execute();
  const reason = translator(ctx.caller.language)('inspections.noLongerInspects', {
    name: (await memberById(ctx, memberId)).name,
  });
  for (const inspection of inspections) {
    const partyIds = await listPostStaffIds(
      ctx,
      inspection.postId,
      getOwnPostBounds(ctx, inspection.plannedOn),
    );
    const { id: inspectorId, name } = await chooseReviewer(ctx, { partyIds });
    if (partyIds.includes(inspectorId)) {
      await cancelInspections(ctx, 'id', inspection.id, reason);
      await notifyOfInspection(
        ctx,
        inspection,
        await idsInRole(ctx, 'admin'),
        'inspections.notice.cancelled',
      );
      continue;
    }
    await ctx.db
      .updateTable('inspections')
      .set({ inspectorId })
      .where('id', '=', inspection.id)
      .execute();
    await addHistoryEntry(ctx, inspection.id, {
      text: 'approvals.step.assigned',
      params: { name },
      note: reason,
    });
    await notifyOfInspection(ctx, inspection, [inspectorId], 'inspections.notice.planned');
  }
}
