import { contractRoutes } from '@watchround/core/routes/contracts';
import { expect } from 'vitest';
import { inviteMember } from '../../../../dev/actions/accounts';
import { createDraft, createTextPdf, sendContract } from '../../../../dev/actions/contracts';
import {
  enrolSigner,
  getContract,
  listSignerStates,
  signContract,
  test,
} from '../../../../test/support/contractFixtures';
import { createStubPhoto } from '../../../../test/support/faceStub';

async function sendUpdate(admin, contractId, changes) {
  const { title, mode, deadlineOn, startsOn, endsOn, document } = await getContract(
    admin,
    contractId,
  );
  return admin.send(contractRoutes.update, {
    contractId,
    title,
    mode,
    deadlineOn,
    startsOn,
    endsOn,
    fileId: document.uploadId,
    signerIds: [],
    ...changes,
  });
}

const getSendingError = async (admin, contractId) =>
  (await admin.send(contractRoutes.send, { contractId })).json().code;

test('a signer cannot read a draft', async ({ company: { admin, guard } }) => {
  const contractId = await createDraft(admin, [guard]);
  expect((await guard.send(contractRoutes.get, { contractId })).statusCode).toBe(404);
  expect((await guard.call(contractRoutes.list, {})).items).toEqual([]);
});

test('a draft tells whose ID number and face photo are missing', async ({
  company: { admin, guard, secondGuard },
}) => {
  await enrolSigner(admin, guard);
  const { signers } = await getContract(admin, await createDraft(admin, [guard, secondGuard]));
  expect(signers.map(({ readiness }) => readiness)).toMatchObject([
    { hasIdNumber: true, hasFacePhoto: true },
    { hasIdNumber: false, hasFacePhoto: false },
  ]);
});

test("sending needs each signer's ID number", async ({ company: { admin, guard } }) => {
  expect(await getSendingError(admin, await createDraft(admin, [guard]))).toBe(
    'contracts.idNumberNeeded',
  );
});

test.for([
  ['contracts.noSigners', { signerIds: [] }],
  ['contracts.deadlineInPast', { deadlineOn: '2027-01-31' }],
  ['contracts.documentNotReady', { file: await createStubPhoto('own') }],
])('sending is refused with %s', async ([code, details], { company: { admin }, signers }) => {
  expect(await getSendingError(admin, await createDraft(admin, signers, details))).toBe(code);
});

test('a refused file can be replaced in the same draft', async ({ server, company: { admin } }) => {
  const contractId = await createDraft(admin, [], { file: await createStubPhoto('own') });
  await sendUpdate(admin, contractId, {
    fileId: await admin.uploadFile(await createTextPdf('Terms'), 'document'),
  });
  await server.runDueJobs();
  expect((await getContract(admin, contractId)).document.state).toBe('ready');
});

test('a sent contract cannot be edited', async ({ company: { admin }, contractId }) => {
  expect((await sendUpdate(admin, contractId, { title: 'Other terms' })).statusCode).toBe(409);
});

test.for([
  'delete from contract_signers',
  'update contract_signers set seq = seq + 1',
  'update contract_documents set pdf_id = upload_id',
  `update contracts set title = 'Other terms'`,
  `update contracts set state = 'completed', hash = '', completed_at = now(), final_pdf_id = (select pdf_id from contract_documents)`,
])(
  'after sending, the database refuses: %s',
  async (statement, { server, company: { admin }, contractId }) => {
    await expect(server.querySql(statement)).rejects.toThrow('cannot be changed this way');
    expect(await listSignerStates(admin, contractId)).toEqual(['invited', 'invited']);
  },
);

test('separate mode gives each signer a contract of their own', async ({
  company: { admin },
  signers,
}) => {
  await sendContract(admin, signers, { mode: 'separate' });
  for (const signer of signers)
    expect((await signer.call(contractRoutes.list, {})).items).toMatchObject([
      { state: 'signing', signers: [{ memberId: signer.id }] },
    ]);
});

test('adding uncovered guards skips those with a contract to sign', async ({
  company: { admin },
  signers,
}) => {
  await sendContract(admin, signers);
  await inviteMember(admin, 'guard', 'Nia New');
  const contractId = await createDraft(admin, [], { mode: 'separate', addUncoveredGuards: true });
  expect((await getContract(admin, contractId)).signers).toMatchObject([{ name: 'Nia New' }]);
});

test('a copy of a voided contract starts without signatures', async ({
  company: { admin, guard },
  contractId,
}) => {
  await signContract([guard], contractId);
  await admin.call(contractRoutes.void, { contractId, reason: 'Wrong rate' });
  const copy = await admin.call(contractRoutes.copy, { contractId });
  await admin.call(contractRoutes.send, { contractId: copy.id });
  expect(await listSignerStates(admin, copy.id)).toEqual(['invited', 'invited']);
});

test("deleting a copy keeps the original's document", async ({
  company: { admin },
  contractId,
}) => {
  const copy = await admin.call(contractRoutes.copy, { contractId });
  await admin.call(contractRoutes.remove, { contractId: copy.id });
  expect((await getContract(admin, contractId)).pdf).not.toBeNull();
});

test('deleting a draft deletes its files', async ({ server, company: { admin, guard } }) => {
  await admin.call(contractRoutes.remove, { contractId: await createDraft(admin, [guard]) });
  expect(await server.querySql('select id from media')).toEqual([]);
});
