import { approvalRoutes } from '@watchround/core/routes/approvals';
import { DAY, dayOf, HOUR, plus, plusDays } from '@watchround/core/time';
import { decideRequest, requestLeave, submitRequest } from '../../actions/approvals';
import { drawScenePhoto } from '../../actions/photos';
import type { ApiClient } from '../../server/apiClient';
import type { SampleCompany } from '../company';

const listShifts = (member: ApiClient) =>
  member.call(approvalRoutes.listShiftOptions, { memberId: member.id });

export async function seedRecords({ server, now, admin, guards }: SampleCompany): Promise<void> {
  const [guard, colleague, absentGuard] = guards as [ApiClient, ApiClient, ApiClient];
  const today = dayOf(now, 'Europe/Helsinki');

  server.setTime(plus(now, -2 * DAY));
  await requestLeave(guard, plusDays(today, 2), plusDays(today, 3), "My sister's wedding in Oulu");
  await decideRequest(
    admin,
    await requestLeave(absentGuard, plusDays(today, 2), plusDays(today, 6), 'Family visit'),
  );
  const overtimeId = await submitRequest(
    guard,
    { kind: 'overtime', startsAt: plus(now, -4 * DAY), endsAt: plus(now, 2 * HOUR - 4 * DAY) },
    { reason: 'Waited for the glazier after the break-in' },
  );
  await decideRequest(admin, overtimeId, 'approved', 'Thank you for staying.');

  server.setTime(plus(now, -3 * HOUR));
  const lines = [
    { description: 'Taxi after the night call-out', amount: '34.80' },
    { description: 'Torch batteries', amount: '8.95' },
  ];
  await submitRequest(
    guard,
    { kind: 'expense', lines },
    { photoIds: [await guard.uploadFile(await drawScenePhoto(11))] },
  );
  await submitRequest(
    colleague,
    {
      kind: 'swap',
      shiftId: (await listShifts(colleague))[2]!.id,
      colleagueId: guard.id,
      colleagueShiftId: (await listShifts(guard))[2]!.id,
    },
    { reason: 'Your post is next to my evening class' },
  );
}
