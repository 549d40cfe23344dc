import type { Input } from '@watchround/core/route';
import { inspectionRoutes } from '@watchround/core/routes/inspections';
import { plusDays } from '@watchround/core/time';
import type { ApiClient } from '../server/apiClient';
import { createPosition } from './duty';

type Report = Input<typeof inspectionRoutes.submit>;

/** Submits from the post. Items without an entry in `answersByIndex` pass. */
export async function completeInspection(
  inspector: ApiClient,
  inspectionId: string,
  answersByIndex: Record<number, Report['answers'][number]> = {},
  overrides: Partial<Report> = {},
): Promise<void> {
  const { items, post, plannedOn } = await inspector.call(inspectionRoutes.get, { inspectionId });
  await inspector.call(inspectionRoutes.submit, {
    inspectionId,
    answers: items.map((_, index) => answersByIndex[index] ?? { result: 'pass' as const }),
    dueOn: plusDays(plannedOn, 7),
    at: inspector.server.getTime(),
    position: createPosition(post),
    ...overrides,
  });
}
