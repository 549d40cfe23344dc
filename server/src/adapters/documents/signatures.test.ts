import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createTextPdf, sampleStrokes } from '../../../../dev/actions/contracts';
import { changeOneByte, verifyPdfSignatures } from '../../../../test/support/documents';
import { isProgramMissing } from '../../../../test/support/programs';
import { issueCertificate } from './certificates';
import { preparePdf } from './preparation';
import { sealPdf } from './signatures';

// pdfsig validates certificates against the system clock.
const now = new Date().toISOString();
const passphrase = 'passphrase';

const issueCredential = (name, authority) =>
  issueCertificate({
    name,
    holder: name,
    companyName: 'Harbour Guard',
    issuedAt: now,
    authority,
    passphrase,
  });

const listValidations = (pdf) => verifyPdfSignatures(pdf).map(({ validation }) => validation);

/** Runs pdfsig with an NSS database that trusts only `authorityCertificate`. */
function listCertificateValidations(pdf, authorityCertificate) {
  const directory = mkdtempSync(path.join(tmpdir(), 'watchround-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const runCommand = (command, args) =>
    execFileSync(command, args.split(' '), { cwd: directory, encoding: 'utf8' });
  writeFileSync(path.join(directory, 'authority.crt'), authorityCertificate);
  writeFileSync(path.join(directory, 'signed.pdf'), pdf);
  runCommand('certutil', '-N -d sql:. --empty-password');
  runCommand('certutil', '-A -d sql:. -n company -t ,C, -i authority.crt');
  return runCommand('pdfsig', '-nssdir sql:. signed.pdf').match(/(?<=Certificate Validation: ).*/g);
}

describe.skipIf(isProgramMissing('pdfsig'))('a PDF with two signatures', () => {
  let request, signedPdf;

  beforeAll(async () => {
    const authority = await issueCredential('Authority', null);
    const blocks = [];
    for (const name of ['Gia Guard', '陈伟']) {
      const credential = await issueCredential(name, authority);
      blocks.push({ name, credential, evidenceLines: [], strokes: sampleStrokes });
    }
    request = {
      heading: 'Evidence',
      summaryLines: [],
      blocks,
      authorityCertificate: authority.certificate,
      passphrase,
      sealedAt: now,
    };
    signedPdf = await sealPdf({ ...request, pdf: await createTextPdf('Terms') });
  });

  test('has a digest mismatch in both after one byte is changed', () => {
    expect(listValidations(changeOneByte(signedPdf))).toEqual(Array(2).fill('Digest Mismatch.'));
  });

  test('keeps both valid when it is uploaded and signed again', async () => {
    const { file } = await preparePdf(signedPdf);
    expect(listValidations(await sealPdf({ ...request, pdf: file }))).toEqual(
      Array(4).fill('Signature is Valid.'),
    );
  });

  test.skipIf(isProgramMissing('certutil'))('is trusted once its authority is', () => {
    expect(listCertificateValidations(signedPdf, request.authorityCertificate)).toEqual(
      Array(2).fill('Certificate is Trusted.'),
    );
  });
});
