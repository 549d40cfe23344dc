import { z } from 'zod';
import { because, id, optionalText, text } from '../fields';
import type { Translate } from '../translate';

export const MAX_CHECKLIST_ITEMS = 60;
export const MAX_FINDING_PHOTOS = 4;

const checklistItem = z.object({
  title: text(180),
  weight: z.int().min(1).max(10),
  isCritical: z.boolean(),
});
export type ChecklistItem = z.infer<typeof checklistItem>;

export const checklistDetails = z.object({
  name: text(120),
  items: z.array(checklistItem).min(1).max(MAX_CHECKLIST_ITEMS),
});

/** `issueId` is the issue that the item's failure opened. */
export const inspectionItem = checklistItem.extend({ issueId: id.optional() });
export type InspectionItem = z.infer<typeof inspectionItem>;

export const itemResults = ['pass', 'fail', 'not_applicable'] as const;

const inspectionAnswer = z
  .object({
    result: z.enum(itemResults),
    finding: optionalText(1000),
    photoIds: z.array(id).max(MAX_FINDING_PHOTOS).default([]),
  })
  .refine(
    ({ result, finding }) => result !== 'fail' || finding !== '',
    because('inspections.findingRequired', 'finding'),
  );
export type InspectionAnswer = z.infer<typeof inspectionAnswer>;

/** One answer per item, in the items' order. */
export const inspectionAnswers = z
  .array(inspectionAnswer)
  .max(MAX_CHECKLIST_ITEMS)
  .refine(
    (answers) => answers.some(({ result }) => result !== 'not_applicable'),
    because('inspections.nothingApplies'),
  );

/** The score is the passed share of the applicable weight. A failed critical item fails the whole. */
export function scoreInspection(
  items: ChecklistItem[],
  answers: Pick<InspectionAnswer, 'result'>[],
  passMark: number,
): { score: number; state: 'passed' | 'failed' } {
  const listItems = (result: InspectionAnswer['result']) =>
    items.filter((_, index) => answers[index]?.result === result);
  const sumWeights = (subset: ChecklistItem[]) =>
    subset.reduce((sum, { weight }) => sum + weight, 0);
  const passedWeight = sumWeights(listItems('pass'));
  const failedItems = listItems('fail');
  const score = Math.round((100 * passedWeight) / (passedWeight + sumWeights(failedItems)));
  const isPassed = score >= passMark && !failedItems.some((item) => item.isCritical);
  return { score, state: isPassed ? 'passed' : 'failed' };
}

const defaultItems = [
  ['present', 5, true],
  ['exits', 5, true],
  ['access', 3, false],
  ['equipment', 3, false],
  ['procedures', 3, false],
  ['log', 2, false],
  ['uniform', 2, false],
  ['tidy', 1, false],
] as const;

export const createDefaultChecklist = (t: Translate): z.infer<typeof checklistDetails> => ({
  name: t('inspections.default.name'),
  items: defaultItems.map(([name, weight, isCritical]) => ({
    title: t(`inspections.default.${name}`),
    weight,
    isCritical,
  })),
});
