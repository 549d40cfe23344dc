import { auditRoutes } from '@watchround/core/routes/audit';
import { faceRoutes } from '@watchround/core/routes/faces';
import { inviteRoutes } from '@watchround/core/routes/invites';
import { memberRoutes } from '@watchround/core/routes/members';
import { DAY } from '@watchround/core/time';
import { expect } from 'vitest';
import { signIn } from '../../../../dev/actions/accounts';
import { createStubPhoto } from '../../../../test/support/faceStub';
import { test } from '../../../../test/support/serverTest';

async function acceptInvite(server, code) {
  const client = await signIn(server);
  client.tokens = await client.call(inviteRoutes.accept, { code });
  return client.call(memberRoutes.me, {});
}

const reinviteGuard = ({ admin, guard }) =>
  admin.call(inviteRoutes.create, { name: 'Gia Guard', role: 'guard', memberId: guard.id });

const addFace = async ({ admin, guard }, face) =>
  admin.call(faceRoutes.add, {
    memberId: guard.id,
    photoId: await admin.uploadFile(await createStubPhoto(face)),
  });

test('an invite fixes the role and works once', async ({ server, company: { admin } }) => {
  const { code } = await admin.call(inviteRoutes.create, { name: 'Nia', role: 'gate' });
  expect(await acceptInvite(server, code.toLowerCase())).toMatchObject({
    name: 'Nia',
    role: 'gate',
  });
  await expect(acceptInvite(server, code)).rejects.toThrow('people.badInvite');
});

test('an invite expires after 7 days', async ({ server, company: { admin } }) => {
  const { code } = await admin.call(inviteRoutes.create, { name: 'Nia', role: 'guard' });
  await server.advanceTime(7 * DAY);
  await expect(acceptInvite(server, code)).rejects.toThrow('people.badInvite');
});

test('a rehire joins the existing record', async ({ server, company }) => {
  const { admin, guard } = company;
  await admin.call(memberRoutes.remove, { memberId: guard.id });
  const { code } = await reinviteGuard(company);
  expect(await acceptInvite(server, code)).toMatchObject({ id: guard.id, status: 'active' });
});

test('a revoked invite is refused', async ({ server, company: { admin } }) => {
  const { id, code } = await admin.call(inviteRoutes.create, { name: 'Nia', role: 'guard' });
  await admin.call(inviteRoutes.revoke, { inviteId: id });
  await expect(acceptInvite(server, code)).rejects.toThrow('people.badInvite');
});

test('an invite from before a member left does not rehire them', async ({ server, company }) => {
  const { code } = await reinviteGuard(company);
  await company.admin.call(memberRoutes.remove, { memberId: company.guard.id });
  await expect(acceptInvite(server, code)).rejects.toThrow('people.badInvite');
});

test('a new invite for a record revokes the previous one', async ({ server, company }) => {
  const { code } = await reinviteGuard(company);
  await reinviteGuard(company);
  await expect(acceptInvite(server, code)).rejects.toThrow('people.badInvite');
});

test('the last admin cannot leave', async ({ company: { admin } }) => {
  await expect(admin.call(memberRoutes.remove, { memberId: admin.id })).rejects.toThrow(
    'people.lastAdmin',
  );
});

test('only an association can have editors', async ({ company: { admin, guard } }) => {
  await expect(
    admin.call(memberRoutes.setRole, { memberId: guard.id, role: 'editor' }),
  ).rejects.toThrow('people.editorsNeedAssociation');
});

test('a role change is audited', async ({ company: { admin, guard } }) => {
  await admin.call(memberRoutes.setRole, { memberId: guard.id, role: 'supervisor' });
  expect((await admin.call(auditRoutes.list, {})).items).toContainEqual(
    expect.objectContaining({ text: 'audit.roleChanged', actorName: 'Anna Admin' }),
  );
});

test('a search treats % as text', async ({ company: { admin } }) => {
  expect((await admin.call(memberRoutes.list, { search: '%' })).items).toEqual([]);
});

test('a photo without a face is not added to the face library', async ({ company }) => {
  await expect(addFace(company, 'none')).rejects.toThrow('faces.retake.no_face');
});

test('a removed photo leaves the face library', async ({ company }) => {
  const { id: faceId } = await addFace(company, 'own');
  await company.admin.call(faceRoutes.remove, { faceId });
  expect(await company.admin.call(faceRoutes.list, { memberId: company.guard.id })).toEqual([]);
});

test('withdrawing consent deletes the face photos', async ({ company }) => {
  await addFace(company, 'own');
  await company.guard.call(memberRoutes.consent, { faceConsent: false, trackConsent: true });
  expect(await company.admin.call(faceRoutes.list, { memberId: company.guard.id })).toEqual([]);
});

test('the colleague search can be limited to supervisors and admins', async ({ company }) => {
  const { items } = await company.guard.call(memberRoutes.colleagues, { role: 'overseers' });
  expect(items.map(({ role }) => role)).toEqual(['admin', 'supervisor']);
});
