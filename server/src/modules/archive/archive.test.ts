import { inboxRoutes } from '@watchround/core/routes/inbox';
import { inviteRoutes } from '@watchround/core/routes/invites';
import { memberRoutes } from '@watchround/core/routes/members';
import { staffRoutes, staffSubmissionRoutes } from '@watchround/core/routes/staff';
import { getLicenceStatus } from '@watchround/core/rules/licence';
import { describe, expect } from 'vitest';
import { inviteMember, signIn } from '../../../../dev/actions/accounts';
import { test } from '../../../../test/support/serverTest';

const TODAY = '2027-02-01';
const ID_NUMBER = '11010519491231002X';

const addPerson = async (admin, details) =>
  (
    await admin.call(staffRoutes.create, {
      name: 'Nia New',
      role: 'guard',
      hiredOn: TODAY,
      ...details,
    })
  ).id;
const listNames = async (admin, filters) =>
  (await admin.call(memberRoutes.list, filters)).items.map(({ name }) => name);
const submitDetails = async (member, details) => ({
  staffSubmissionId: (await member.call(staffSubmissionRoutes.submit, details)).id,
});

describe('staff records', () => {
  test('an invite joins an account to a record that was added earlier', async ({
    server,
    company: { admin },
  }) => {
    const memberId = await addPerson(admin, { licenceNo: 'VK-1' });
    const { code } = await admin.call(inviteRoutes.create, {
      name: 'Nia New',
      role: 'guard',
      memberId,
    });
    const member = await signIn(server);
    member.tokens = await member.call(inviteRoutes.accept, { code });
    expect((await member.call(staffSubmissionRoutes.getOwn, {})).record).toMatchObject({
      id: memberId,
      licenceNo: 'VK-1',
      hasAccount: true,
    });
  });

  test('an admin who has not signed in does not let the last admin leave', async ({
    company: { admin },
  }) => {
    await addPerson(admin, { role: 'admin' });
    expect((await admin.send(memberRoutes.remove, { memberId: admin.id })).json().code).toBe(
      'people.lastAdmin',
    );
  });

  test("an admin cannot change an account's contacts", async ({ company: { admin, guard } }) => {
    await admin.call(staffRoutes.update, {
      memberId: guard.id,
      name: 'Gia',
      hiredOn: TODAY,
      phone: '13800138000',
    });
    expect(await guard.call(memberRoutes.me, {})).toMatchObject({ name: 'Gia', phone: null });
  });

  test('an employee number is unique in any letter case', async ({ company: { admin } }) => {
    await addPerson(admin, { employeeNo: 'a-1' });
    await expect(addPerson(admin, { employeeNo: 'A-1' })).rejects.toThrow(
      'Already used by Nia New',
    );
  });

  test('search covers licence numbers', async ({ company: { admin } }) => {
    await addPerson(admin, { licenceNo: 'VK-4471' });
    expect(await listNames(admin, { search: 'vk-44' })).toEqual(['Nia New']);
  });

  test('a supervisor sees neither address nor ID data', async ({
    company: { admin, supervisor },
  }) => {
    const memberId = await addPerson(admin, { address: 'Home 1', idNumber: ID_NUMBER });
    expect(await supervisor.call(memberRoutes.get, { memberId })).toMatchObject({
      address: null,
      idLastFour: null,
    });
    expect((await supervisor.send(memberRoutes.list, {})).body).not.toMatch(/Home 1|002X/);
  });

  test.for([
    ['2027-01-31', 'expired'],
    [TODAY, 'expiring'],
    ['2027-03-03', 'expiring'],
    ['2027-03-04', 'valid'],
    [null, 'valid'],
  ])(
    'a licence that expires on %s is %s in the rule and in the list',
    async ([licenceExpiresOn, licence], { company: { admin } }) => {
      const details = { licenceNo: 'VK-1', licenceExpiresOn };
      await addPerson(admin, details);
      expect(getLicenceStatus(details, TODAY)).toBe(licence);
      expect(await listNames(admin, { licence })).toEqual(['Nia New']);
    },
  );

  test('statistics count employed staff only', async ({ company: { admin, guard } }) => {
    await addPerson(admin, { hiredOn: '2024-02-01', licenceNo: 'VK-1' });
    await admin.call(memberRoutes.remove, { memberId: guard.id });
    const { byRole, byService, byLicence } = await admin.call(staffRoutes.getStatistics, {});
    expect(byRole).toContainEqual({ value: 'guard', count: 2 });
    expect(byService.map(({ count }) => count)).toEqual([3, 0, 1, 0, 0]);
    expect(byLicence.map(({ count }) => count)).toEqual([1, 0, 0, 3]);
  });
});

describe('submissions', () => {
  test('the record changes only on acceptance', async ({ company: { admin, guard } }) => {
    const submission = await submitDetails(guard, { licenceNo: 'VK-1', idNumber: ID_NUMBER });
    expect(await admin.call(memberRoutes.get, { memberId: guard.id })).toMatchObject({
      licenceNo: null,
      idLastFour: null,
    });
    await admin.call(staffSubmissionRoutes.accept, submission);
    expect(await admin.call(memberRoutes.get, { memberId: guard.id })).toMatchObject({
      licenceNo: 'VK-1',
      idLastFour: '002X',
    });
  });

  test('a pending submission holds no ID number in clear', async ({
    server,
    company: { guard },
  }) => {
    await submitDetails(guard, { idNumber: ID_NUMBER });
    const [row] = await server.querySql('select * from staff_submissions');
    expect(row.id_last_four).toBe('002X');
    expect(JSON.stringify(row)).not.toContain(ID_NUMBER.slice(0, 14));
  });

  test('a replaced submission cannot be accepted', async ({ company: { admin, guard } }) => {
    const firstSubmission = await submitDetails(guard, { address: 'First' });
    await submitDetails(guard, { address: 'Second' });
    expect((await admin.send(staffSubmissionRoutes.accept, firstSubmission)).statusCode).toBe(409);
  });

  test('a rejection reaches the member with its reason', async ({ company: { admin, guard } }) => {
    await admin.call(staffSubmissionRoutes.reject, {
      ...(await submitDetails(guard, { address: 'Home' })),
      reason: 'Add the street',
    });
    expect((await guard.call(inboxRoutes.list, {})).items).toMatchObject([{ link: '/my-details' }]);
    expect((await guard.call(staffSubmissionRoutes.getOwn, {})).submission.rejectionReason).toBe(
      'Add the street',
    );
  });

  test('an admin cannot accept their own details while there is another admin', async ({
    company: { admin },
  }) => {
    await inviteMember(admin, 'admin', 'Second Admin');
    expect(
      (
        await admin.send(
          staffSubmissionRoutes.accept,
          await submitDetails(admin, { address: 'Home' }),
        )
      ).statusCode,
    ).toBe(403);
  });
});
