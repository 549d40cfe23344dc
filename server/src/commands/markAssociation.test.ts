import { memberRoutes } from '@watchround/core/routes/members';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { test } from '../../../test/support/serverTest';

async function runCommand(member) {
  const { email } = await member.call(memberRoutes.me, {});
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/src/commands/markAssociation.ts', email],
    {
      env: { ...process.env, DATABASE_URL: member.server.options.databaseUrl },
    },
  );
}

test('an admin can appoint editors only after the command', async ({
  company: { admin, guard },
}) => {
  const appointEditor = () =>
    admin.send(memberRoutes.setRole, { memberId: guard.id, role: 'editor' });
  expect((await appointEditor()).statusCode).toBe(422);
  expect((await runCommand(admin)).stdout).toBe('Harbour Guard is now an association.\n');
  expect((await appointEditor()).statusCode).toBe(200);
});

test("the command refuses a guard's contact", async ({ company: { guard } }) => {
  await expect(runCommand(guard)).rejects.toThrow('has the role guard, expected admin');
});
