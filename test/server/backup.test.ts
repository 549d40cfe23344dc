import { contractRoutes } from '@watchround/core/routes/contracts';
import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { describe, expect, onTestFinished } from 'vitest';
import { ApiClient } from '../../dev/server/apiClient';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { completeContract, downloadPdf, signContract, test } from '../support/contractFixtures';
import { verifyPdfSignatures } from '../support/documents';
import { isProgramMissing } from '../support/programs';
import { createTestServer } from '../support/testServer';

/** Restores a dump and a copy of the media on a new server, and returns `member`'s client for it. */
async function restoreBackup(member) {
  const { options } = member.server;
  const databaseUrl = await createTemporaryDatabase();
  const dump = execFileSync('pg_dump', ['--format', 'custom', options.databaseUrl], {
    maxBuffer: Infinity,
  });
  execFileSync('pg_restore', ['--no-owner', '--dbname', databaseUrl], { input: dump });
  const server = await createTestServer({
    databaseUrl,
    startTime: member.server.getTime(),
    overrides: options.overrides,
  });
  onTestFinished(() => server.stop());
  await cp(options.mediaDirectory, server.options.mediaDirectory, { recursive: true });
  return new ApiClient(server, member.tokens);
}

describe.skipIf(isProgramMissing('pg_dump') || isProgramMissing('pdfsig'))(
  'after a restore',
  () => {
    test('a completed contract still verifies', async ({ signers, contractId }) => {
      await completeContract(signers, contractId);
      const signer = await restoreBackup(signers[0]);
      const fileId = await signer.uploadFile(await downloadPdf(signer, contractId), 'pdf');
      expect(await signer.call(contractRoutes.checkFile, { fileId })).toMatchObject({
        result: 'completed',
      });
    });

    test('a half-signed contract completes with valid signatures', async ({
      signers,
      contractId,
    }) => {
      await signContract([signers[0]], contractId);
      const signer = await restoreBackup(signers[1]);
      await completeContract([signer], contractId);
      expect(verifyPdfSignatures(await downloadPdf(signer, contractId))).toMatchObject(
        Array(3).fill({ validation: 'Signature is Valid.' }),
      );
    });
  },
);
