import { contractRoutes } from '@watchround/core/routes/contracts';
import { signingRoutes } from '@watchround/core/routes/signing';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { beforeEach, expect, vi } from 'vitest';
import { createCompany } from '../../../../dev/actions/accounts';
import { requestSigningCode, sampleStrokes } from '../../../../dev/actions/contracts';
import {
  completeContract,
  countNotices,
  downloadPdf,
  getContract,
  signContract,
  test,
  verifySigner,
} from '../../../../test/support/contractFixtures';
import { changeOneByte, hashFile } from '../../../../test/support/documents';
import { reuseKeyPairs } from '../../../../test/support/keyPairCache';
import { runJob } from '../../platform/jobRunner';
import { sealContractJob } from './sealing';

const checkFile = async (member, pdf) =>
  member.call(contractRoutes.checkFile, { fileId: await member.uploadFile(pdf, 'pdf') });

async function failSealingOnce(server, signers, contractId) {
  const { documentEngine } = server.runtime;
  server.runtime.documentEngine = {
    ...documentEngine,
    sealPdf: vi.fn(documentEngine.sealPdf).mockRejectedValueOnce(new Error('Worker crashed')),
  };
  await expect(completeContract(signers, contractId)).rejects.toThrow('Worker crashed');
}

beforeEach(reuseKeyPairs);

test('two simultaneous signatures give one final PDF, whose hash is stored', async ({
  server,
  signers,
  contractId,
}) => {
  for (const signer of signers) await verifySigner(signer, contractId);
  const codes = await Promise.all(signers.map((signer) => requestSigningCode(signer, contractId)));
  await Promise.all(
    signers.map((signer, index) =>
      signer.call(signingRoutes.sign, { contractId, strokes: sampleStrokes, code: codes[index] }),
    ),
  );
  await server.runDueJobs();
  expect(await getContract(signers[0], contractId)).toMatchObject({
    state: 'completed',
    hash: hashFile(await downloadPdf(signers[1], contractId)),
    signers: [{ state: 'signed' }, { state: 'signed' }],
  });
});

test('two concurrent sealing jobs complete the contract once', async ({
  server,
  company: { admin },
  signers,
  contractId,
}) => {
  await signContract(signers, contractId);
  const queuedJob = {
    companyId: admin.companyId,
    dueAt: server.getTime(),
    payload: { contractId },
  };
  await Promise.all([server.runDueJobs(), runJob(server.runtime, sealContractJob, queuedJob, 1)]);
  expect(await countNotices(admin, 'completed')).toBe(1);
  expect((await getContract(admin, contractId)).hash).toBe(
    hashFile(await downloadPdf(admin, contractId)),
  );
});

test('a failed sealing shows, and the queue retries it', async ({
  server,
  company: { admin },
  signers,
  contractId,
}) => {
  await failSealingOnce(server, signers, contractId);
  expect(await getContract(admin, contractId)).toMatchObject({
    state: 'signing',
    sealingState: 'failed',
  });
  await server.runDueJobs();
  expect(await getContract(admin, contractId)).toMatchObject({
    state: 'completed',
    sealingState: null,
  });
});

test('an admin can retry a sealing that has no attempts left', async ({
  server,
  company: { admin },
  signers,
  contractId,
}) => {
  await failSealingOnce(server, signers, contractId);
  await server.querySql('update graphile_worker._private_jobs set attempts = max_attempts');
  await admin.call(contractRoutes.retrySealing, { contractId });
  await server.runDueJobs();
  expect((await getContract(admin, contractId)).state).toBe('completed');
});

test('a contract voided before sealing is not completed', async ({
  server,
  company: { admin },
  signers,
  contractId,
}) => {
  await signContract(signers, contractId);
  await admin.call(contractRoutes.void, { contractId, reason: 'Wrong rate' });
  await server.runDueJobs();
  expect(await getContract(admin, contractId)).toMatchObject({ state: 'voided', hash: null });
});

test('the database refuses every change to a completed contract but voiding by an admin with a reason', async ({
  server,
  company: { admin, guard },
  signers,
  contractId,
}) => {
  await completeContract(signers, contractId);
  const createVoiding = (voider, reason) =>
    `update contracts set state = 'voided', voided_at = now(), voider_id = '${voider.id}', void_reason = '${reason}'`;
  const statements = [
    `update contracts set hash = 'other'`,
    `update contracts set state = 'signing'`,
    'delete from contracts',
    'truncate contracts cascade',
    'update contract_signers set signed_at = now()',
    'delete from contract_signers',
    createVoiding(guard, 'Wrong rate'),
  ];
  for (const statement of statements)
    await expect(server.querySql(statement), statement).rejects.toThrow(
      'cannot be changed this way',
    );
  await expect(server.querySql(createVoiding(admin, ''))).rejects.toThrow(
    'violates check constraint',
  );
});

test('a voided contract keeps its file, which checks as voided', async ({
  company: { admin, guard },
  signers,
  contractId,
}) => {
  await completeContract(signers, contractId);
  await admin.call(contractRoutes.void, { contractId, reason: 'Replaced' });
  expect(await checkFile(guard, await downloadPdf(guard, contractId))).toMatchObject({
    result: 'voided',
    contract: { id: contractId },
  });
});

test('the check gives no title to a member who may not read the contract', async ({
  company: { supervisor, guard },
  signers,
  contractId,
}) => {
  await completeContract(signers, contractId);
  expect(await checkFile(supervisor, await downloadPdf(guard, contractId))).toEqual({
    result: 'completed',
    contract: null,
  });
});

test("the check knows neither a changed file nor another company's contract", async ({
  server,
  company: { guard },
  signers,
  contractId,
}) => {
  await completeContract(signers, contractId);
  const pdf = await downloadPdf(guard, contractId);
  expect((await checkFile(guard, changeOneByte(pdf))).result).toBe('unknown');
  expect((await checkFile(await createCompany(server), pdf)).result).toBe('unknown');
});

test("every certificate verifies against the company's downloaded authority", async ({
  server,
  company: { guard },
  signers,
  contractId,
}) => {
  await completeContract(signers, contractId);
  const authority = new X509Certificate(
    (await guard.send(contractRoutes.downloadAuthority, {})).body,
  );
  const rows = await server.querySql('select certificate from signing_certificates');
  expect(
    rows.map(({ certificate }) => new X509Certificate(certificate).verify(authority.publicKey)),
  ).toEqual([true, true, true, true]);
});

test('a stored key cannot be read without its passphrase', async ({
  server,
  company: { guard },
}) => {
  await guard.send(contractRoutes.downloadAuthority, {});
  const [{ key }] = await server.querySql('select encrypted_key as key from signing_certificates');
  expect(key).toContain('BEGIN ENCRYPTED PRIVATE KEY');
  expect(() => createPrivateKey({ key, passphrase: '' })).toThrow();
});
