import { api } from '@watchround/core/api';
import { hasRole, overseers } from '@watchround/core/roles';
import { pathFields } from '@watchround/core/route';
import { memberRoutes } from '@watchround/core/routes/members';
import type { ApiClient } from '../../dev/server/apiClient';
import { getSectionRoles } from '../../mobile/constants/sections';
import { listScreenPaths } from './screenPaths';

const UUID = /[\da-f]{8}-[\da-f-]{27}/;
const PATH_PARAMETER = /\[(\w+)\]/;

/** Whether `link` names a screen of the member's role, and a record that the member may read. */
async function canOpenLink(member: ApiClient, link: string): Promise<boolean> {
  const { role } = await member.call(memberRoutes.me, {});
  const screenPath = listScreenPaths().find(
    (path) => path.replace(PATH_PARAMETER, ':id') === link.replace(UUID, ':id'),
  );
  if (!screenPath || !getSectionRoles(link.split('/')[1]).includes(role)) return false;
  const idField = PATH_PARAMETER.exec(screenPath)?.[1];
  if (!idField) return true;
  // A responder's screen reads their own assignments, not the emergency's record.
  if (idField === 'emergencyId' && !hasRole({ role }, overseers)) return true;
  const { get: recordRoute } = Object.values(api).find(
    ({ get }) => get && pathFields(get).includes(idField),
  );
  return (await member.send(recordRoute, { [idField]: UUID.exec(link)[0] })).statusCode === 200;
}

/** Tries the link of each notification that `member` has received. */
export async function checkNoticeLinks(member: ApiClient) {
  const notices = await member.server.querySql(
    'select distinct text, link from notices where member_id = $1',
    [member.id],
  );
  const results = [];
  for (const notice of notices)
    results.push({ ...notice, canOpen: await canOpenLink(member, notice.link) });
  return results;
}
