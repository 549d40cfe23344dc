import { expect } from '@playwright/test';
import { faceRoutes } from '@watchround/core/routes/faces';
import { memberRoutes } from '@watchround/core/routes/members';
import { createHash } from 'node:crypto';
import { inviteMember, takeOneTimeCode } from '../../dev/actions/accounts';
import { createDraft, sampleStrokes, setIdNumber } from '../../dev/actions/contracts';
import { readFacePhoto } from '../../dev/actions/photos';
import { test } from '../support/browser/browserTest';
import { setCameraImage } from '../support/browser/camera';
import {
  chooseFiles,
  choosePhotos,
  clickButton,
  downloadFile,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';
import { createDocx, createParagraph, verifyPdfSignatures } from '../support/documents';
import { extractPdfText, isProgramMissing } from '../support/programs';

async function verifyOnScreen(page, idNumber) {
  await clickButton(page, 'Read and sign');
  await expect(page.locator('canvas').first()).not.toBeEmpty();
  await clickButton(page, 'Agree and continue');
  await fillField(page, 'What is your ID number?', idNumber);
  await setCameraImage(page, await readFacePhoto());
  await clickButton(page, 'Take a face photo');
  await clickButton(page, 'Take photo');
  await expect(getText(page, 'Photo taken')).toBeVisible();
  await clickButton(page, 'Verify');
}

async function drawAndConfirm(page, signer) {
  const pad = await page.getByRole('img', { name: 'Your signature' }).boundingBox();
  const moveMouse = ([x, y]) => page.mouse.move(pad.x + x / 2, pad.y + y / 2);
  const [firstPoint, ...otherPoints] = sampleStrokes[0].slice(0, 30);
  await moveMouse(firstPoint);
  await page.mouse.down();
  for (const point of otherPoints) await moveMouse(point);
  await page.mouse.up();
  await clickButton(page, 'Continue');
  await expect(getButton(page, 'Send a new code')).toBeVisible();
  const { email } = await signer.call(memberRoutes.me, {});
  await page.getByRole('textbox').last().fill(takeOneTimeCode(signer.server, email));
  await clickButton(page, 'Sign');
}

test('7: a contract with two signers is completed by the second signature @acceptance', async ({
  company: { admin, guard, secondGuard },
  openApp,
}) => {
  await setIdNumber(admin, guard, 'E11111111');
  await setIdNumber(admin, secondGuard, 'E22222222');
  await admin.call(faceRoutes.add, {
    memberId: guard.id,
    photoId: await admin.uploadFile(await readFacePhoto()),
  });
  const path = `/contracts/${await createDraft(admin, [guard, secondGuard])}`;
  const adminPage = await openApp({ member: admin, device: 'desktop', path });
  await expect(getButton(adminPage, 'Edit draft')).toBeVisible();
  await clickButton(adminPage, 'Send for signing');
  await clickButton(adminPage, 'Send');

  const firstPage = await openApp({ member: guard, path });
  await verifyOnScreen(firstPage, 'e1111 1111');
  await clickButton(firstPage, 'Sign');
  await drawAndConfirm(firstPage, guard);
  await expect(getText(adminPage, /^Signed$/)).toBeVisible();
  await expect(getText(adminPage, /^Signing$/)).toBeVisible();

  const secondPage = await openApp({ member: secondGuard, path });
  await verifyOnScreen(secondPage, 'E22222222');
  await clickButton(adminPage, 'Vouch');
  await fillField(adminPage, 'How did you confirm who this is?', 'He is in my office');
  await clickButton(adminPage, 'Vouch');
  await clickButton(secondPage, 'Sign');
  await drawAndConfirm(secondPage, secondGuard);

  await expect(getText(adminPage, /^Completed$/)).toBeVisible();
  await expect(getButton(adminPage, 'Edit draft')).toBeHidden();
});

test('a Word upload becomes a signed PDF that poppler verifies', async ({
  company: { admin },
  openApp,
}) => {
  test.skip(
    isProgramMissing('soffice') || isProgramMissing('pdfsig'),
    'Needs LibreOffice and poppler',
  );
  const signer = await inviteMember(admin, 'guard', '买买提·艾力');
  const adminPage = await openApp({ member: admin, device: 'desktop', path: '/contracts' });
  await clickButton(adminPage, 'New contract');
  await chooseFiles(adminPage, 'Choose a file', [
    {
      name: '劳动合同.docx',
      mimeType: 'application/octet-stream',
      buffer: createDocx(createParagraph('月工资伍仟元')),
    },
  ]);
  await clickButton(adminPage, 'Add a person');
  await adminPage.getByRole('checkbox', { name: '买买提·艾力' }).check();
  await clickButton(adminPage, 'Done');
  await clickButton(adminPage, 'Save draft');
  await clickButton(adminPage, 'Add ID number');
  await fillField(adminPage, 'ID number', '11010519491231002X');
  await clickButton(adminPage, 'Save');
  await clickButton(adminPage, 'Add face photo');
  await choosePhotos(adminPage, [await readFacePhoto()]);
  await expect(getButton(adminPage, 'Open photo')).toBeVisible();
  await clickButton(adminPage, 'Done');
  await expect(getButton(adminPage, 'Open the PDF')).toBeVisible();
  await clickButton(adminPage, 'Open the PDF');
  await expect(adminPage.locator('canvas')).toContainText('月工资伍仟元');
  await clickButton(adminPage, 'Close');
  await clickButton(adminPage, 'Send for signing');
  await clickButton(adminPage, 'Send');

  const signerPage = await openApp({ member: signer, path: '/contracts' });
  await clickButton(signerPage, /^劳动合同/);
  await verifyOnScreen(signerPage, '110105 19491231 002x');
  await clickButton(signerPage, 'Sign');
  await clickButton(signerPage, 'Continue');
  await expect(getText(signerPage, 'Draw your signature first')).toBeVisible();
  await drawAndConfirm(signerPage, signer);
  await expect(getButton(signerPage, 'Download signed PDF')).toBeVisible();
  const pdf = await downloadFile(signerPage, 'Download signed PDF');

  await expect(getText(signerPage, createHash('sha256').update(pdf).digest('hex'))).toBeVisible();
  expect(extractPdfText(pdf)).toMatch(/月工资伍仟元.*劳动合同.*买买提·艾力/s);
  expect(verifyPdfSignatures(pdf)).toMatchObject([
    { name: '买买提·艾力', validation: 'Signature is Valid.' },
    { name: 'Harbour Guard', validation: 'Signature is Valid.', coversWholeFile: true },
  ]);

  await clickButton(signerPage, 'Back');
  await clickButton(signerPage, 'Check a PDF');
  await chooseFiles(signerPage, 'Choose a file', [
    { name: 'copy.pdf', mimeType: 'application/pdf', buffer: pdf },
  ]);
  await expect(getText(signerPage, 'This is one of our completed contracts')).toBeVisible();
});
