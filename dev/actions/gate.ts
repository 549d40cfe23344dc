import type { Input } from '@watchround/core/route';
import { visitorRoutes } from '@watchround/core/routes/visitors';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../server/apiClient';

/** Returns the visitor's id. */
export async function checkInVisitor(
  operator: ApiClient,
  postId: string,
  details: Partial<Input<typeof visitorRoutes.checkIn>> = {},
): Promise<string> {
  const { id } = await operator.call(visitorRoutes.checkIn, {
    id: randomUUID(),
    postId,
    name: 'Wei Chen',
    idLast4: '402X',
    host: 'Reception',
    purpose: 'Delivery',
    ...details,
  });
  return id;
}
