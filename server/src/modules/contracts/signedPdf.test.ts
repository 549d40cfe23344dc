import { signingRoutes } from '@watchround/core/routes/signing';
import { beforeEach, describe, expect } from 'vitest';
import { createCompany, inviteMember } from '../../../../dev/actions/accounts';
import {
  createTextPdf,
  sendContract,
  setIdNumber,
  submitSignature,
} from '../../../../dev/actions/contracts';
import {
  completeContract,
  downloadPdf,
  enrolSigner,
  getIdNumber,
  rejoinMember,
  test,
  verifySigner,
} from '../../../../test/support/contractFixtures';
import { hashFile, verifyPdfSignatures } from '../../../../test/support/documents';
import { reuseKeyPairs } from '../../../../test/support/keyPairCache';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';

beforeEach(reuseKeyPairs);

describe.skipIf(isProgramMissing('pdfsig'))('with poppler', () => {
  test('every signature is valid, and the seal comes last and covers the whole file', async ({
    signers,
    contractId,
  }) => {
    await completeContract(signers, contractId);
    const expected = { type: 'ETSI.CAdES.detached', validation: 'Signature is Valid.' };
    expect(verifyPdfSignatures(await downloadPdf(signers[0], contractId))).toMatchObject([
      { ...expected, name: 'Gia Guard' },
      { ...expected, name: 'Otto Other' },
      { ...expected, name: 'Harbour Guard', coversWholeFile: true },
    ]);
  });

  test("the evidence holds a Chinese title, a name with a middle dot and the original's hash", async ({
    company: { admin },
  }) => {
    const signer = await inviteMember(admin, 'guard', '买买提·艾力');
    await enrolSigner(admin, signer);
    const file = await createTextPdf('Terms');
    const contractId = await sendContract(admin, [signer], { title: '劳动合同', file });
    await completeContract([signer], contractId);
    const text = extractPdfText(await downloadPdf(signer, contractId));
    for (const expected of ['劳动合同', '买买提·艾力', hashFile(file), 'Face check: matches'])
      expect(text).toContain(expected);
  });

  test('the evidence names a sole admin who vouched, and says that nobody else reviewed it', async ({
    server,
  }) => {
    const admin = await createCompany(server);
    await setIdNumber(admin, admin, getIdNumber(admin));
    const contractId = await sendContract(admin, [admin]);
    await verifySigner(admin, contractId, null);
    await admin.call(signingRoutes.vouch, {
      contractId,
      memberId: admin.id,
      isConfirmed: true,
      reason: 'Owner',
    });
    await submitSignature(admin, contractId);
    await server.runDueJobs();
    expect(extractPdfText(await downloadPdf(admin, contractId))).toMatch(
      /Vouched for by Anna Admin.*Owner\s+Nobody else reviewed/,
    );
  });

  test('the evidence shows that a signer had rejoined by invite', async ({
    company: { admin, guard, secondGuard },
    contractId,
  }) => {
    await completeContract([await rejoinMember(admin, guard), secondGuard], contractId);
    expect(extractPdfText(await downloadPdf(admin, contractId))).toContain(
      'by a new invite: 1 Feb 2027 08:01:00',
    );
  });
});
