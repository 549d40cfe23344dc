import { contractRoutes } from '@watchround/core/routes/contracts';
import { expect, vi } from 'vitest';
import { createDraft, createTextPdf } from '../../../../dev/actions/contracts';
import { getContract, test } from '../../../../test/support/contractFixtures';
import { createDocx, createParagraph } from '../../../../test/support/documents';
import { createStubPhoto } from '../../../../test/support/faceStub';
import { createLibreOfficeConverter } from '../../adapters/libreOfficeConverter';

const docx = createDocx(createParagraph('Terms'));

test('a refused file leaves a draft that names the problem', async ({ company: { admin } }) => {
  const contractId = await createDraft(admin, [], { file: await createStubPhoto('own') });
  expect(await getContract(admin, contractId)).toMatchObject({
    state: 'draft',
    document: { problem: 'wrong_type' },
    pdf: null,
  });
});

test('without LibreOffice, a Word upload names it as missing', async ({
  server,
  company: { admin },
}) => {
  server.runtime.wordConverter = createLibreOfficeConverter({
    command: 'watchround-missing-program',
  });
  const contractId = await createDraft(admin, [], { file: docx });
  expect((await getContract(admin, contractId)).document.problem).toBe('converter_missing');
});

test('a conversion that timed out can be retried', async ({ server, company: { admin } }) => {
  const convert = vi
    .fn()
    .mockResolvedValueOnce({ problem: 'timeout' })
    .mockResolvedValueOnce({ file: await createTextPdf('Terms') });
  server.runtime.wordConverter = { convert };
  const contractId = await createDraft(admin, [], { file: docx });
  expect((await getContract(admin, contractId)).document.problem).toBe('timeout');

  await admin.call(contractRoutes.retryConversion, { contractId });
  expect((await getContract(admin, contractId)).document.state).toBe('queued');
  await server.runDueJobs();
  expect((await getContract(admin, contractId)).document).toMatchObject({
    state: 'ready',
    problem: null,
    pageCount: 1,
  });
});
