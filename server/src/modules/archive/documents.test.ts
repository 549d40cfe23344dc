import { companyDocumentRoutes } from '@watchround/core/routes/companyDocuments';
import { expect } from 'vitest';
import { createTitlePdf } from '../../../../dev/actions/documents';
import { test as serverTest } from '../../../../test/support/serverTest';

const details = { title: 'Policy', fileName: 'policy.pdf' };

const uploadPdf = async (admin) => admin.uploadFile(await createTitlePdf('Policy'), 'document');
const getFileStatus = async (admin, { url }) => (await admin.inject({ url })).statusCode;

const test = serverTest.extend({
  async document({ company: { admin } }, provide) {
    const { id } = await admin.call(companyDocumentRoutes.create, {
      ...details,
      fileId: await uploadPdf(admin),
    });
    await provide(await admin.call(companyDocumentRoutes.get, { documentId: id }));
  },
});

test('renaming a document keeps its file', async ({
  company: { admin },
  document: { id, file },
}) => {
  await admin.call(companyDocumentRoutes.update, {
    ...details,
    documentId: id,
    title: 'Insurance',
    fileId: file.id,
  });
  expect(await getFileStatus(admin, file)).toBe(200);
});

test("replacing a document's file deletes the previous one", async ({
  company: { admin },
  document: { id, file },
}) => {
  await admin.call(companyDocumentRoutes.update, {
    ...details,
    documentId: id,
    fileId: await uploadPdf(admin),
  });
  expect(await getFileStatus(admin, file)).toBe(404);
});

test('deleting a document deletes its file', async ({
  company: { admin },
  document: { id, file },
}) => {
  await admin.call(companyDocumentRoutes.remove, { documentId: id });
  expect(await getFileStatus(admin, file)).toBe(404);
});
