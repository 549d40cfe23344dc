import { expect } from '@playwright/test';
import { pushRoutes } from '@watchround/core/routes/push';
import { tenderRoutes } from '@watchround/core/routes/tenders';
import ece from 'http_ece';
import { createECDH, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';
import { createTitlePdf } from '../../dev/actions/documents';
import { createAssociationEditor, publishTender } from '../../dev/actions/publishing';
import { createWebPushSender } from '../../server/src/adapters/webPushSender';
import { test as browserTest } from '../support/browser/browserTest';
import {
  chooseFiles,
  clickButton,
  downloadFile,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';

const test = browserTest.extend({
  editor: async ({ server }, provide) => provide(await createAssociationEditor(server)),

  /** The decrypted payloads that the real Web Push sender delivers to the guard's endpoint. */
  async guardPushes({ server, company }, provide) {
    const curve = createECDH('prime256v1');
    const keys = {
      p256dh: curve.generateKeys('base64url'),
      auth: randomBytes(16).toString('base64url'),
    };
    const payloads = [];
    const pushService = createServer(async (request, response) => {
      payloads.push(
        JSON.parse(
          ece.decrypt(await readBuffer(request), {
            version: 'aes128gcm',
            privateKey: curve,
            authSecret: keys.auth,
          }),
        ),
      );
      response.writeHead(201).end();
    }).listen(0, '127.0.0.1');
    await once(pushService, 'listening');
    const endpoint = `http://127.0.0.1:${pushService.address().port}`;
    server.runtime.pushSender = createWebPushSender({
      allowedOrigins: [endpoint],
      appSecret: 'secret',
      publicUrl: 'https://watchround.invalid',
    });
    await company.guard.call(pushRoutes.subscribe, { platform: 'web', endpoint, keys });
    await provide(payloads);
    pushService.close();
  },
});

async function saveAndPublish(page) {
  await clickButton(page, 'Save draft');
  await clickButton(page, 'Publish');
  await expect(getText(page, 'Everyone in every company')).toBeVisible();
  await clickButton(page, 'Publish');
  await expect(getButton(page, 'Withdraw')).toBeVisible();
}

test(
  'a keyword subscriber gets a push for a matching tender',
  { tag: '@acceptance' },
  async ({ company, editor, guardPushes, openApp }) => {
    const guardPage = await openApp({ member: company.guard, path: '/tenders' });
    await clickButton(guardPage, 'Subscribe to keywords');
    await fillField(guardPage, 'Which keywords?', 'campus');
    await clickButton(guardPage, 'Save');
    await expect(getButton(guardPage, 'Subscribed to: campus')).toBeVisible();

    const editorPage = await openApp({ member: editor, device: 'desktop', path: '/tenders' });
    await clickButton(editorPage, 'Write a tender');
    await fillField(editorPage, 'What is the title?', 'North Campus guarding');
    await fillField(editorPage, 'Which region?', 'Helsinki');
    await fillField(editorPage, 'What does it say?', 'Three posts for two years.');
    await saveAndPublish(editorPage);

    await expect
      .poll(() => guardPushes)
      .toMatchObject([{ body: 'New tender: North Campus guarding', type: 'publications' }]);
    await guardPage.goto(guardPushes[0].url);
    await expect(getText(guardPage, 'Three posts for two years.')).toBeVisible();
  },
);

test('a reader filters tenders by region', async ({ company, editor, openApp }) => {
  await publishTender(editor);
  await publishTender(editor, { title: 'Metro patrols', region: 'Espoo' });
  const page = await openApp({ member: company.guard, path: '/tenders' });
  await expect(getText(page, 'Campus guarding')).toBeVisible();
  await page.getByLabel('Which region?').selectOption('Espoo');
  await expect(getText(page, 'Campus guarding')).toBeHidden();
  await expect(getText(page, 'Metro patrols')).toBeVisible();
});

test('the link to a withdrawn tender says that it is gone', async ({
  company,
  editor,
  openApp,
}) => {
  const tenderId = await publishTender(editor);
  await editor.call(tenderRoutes.setState, { tenderId, state: 'withdrawn' });
  const page = await openApp({ member: company.guard, path: `/tenders/${tenderId}` });
  await expect(getText(page, 'This is no longer published')).toBeVisible();
});

test('the preview renders Markdown, but no HTML, image or script link', async ({
  editor,
  openApp,
}) => {
  const page = await openApp({ member: editor, path: '/culture/new' });
  await fillField(
    page,
    'What does it say?',
    '## Keys & radios\n\n<b>raw</b> ![plan](https://images.invalid/a.png) [run](javascript:alert(1))',
  );
  await page.getByRole('radio', { name: 'Preview' }).click();
  await expect(page.getByRole('heading', { name: 'Keys & radios' })).toBeVisible();
  await expect(
    getText(page, '<b>raw</b> [Picture: plan] [run](javascript:alert(1))'),
  ).toBeVisible();
});

test('another company downloads a library document', async ({ company, editor, openApp }) => {
  const buffer = await createTitlePdf('Guide');
  const editorPage = await openApp({ member: editor, path: '/culture/new' });
  await editorPage.getByRole('radio', { name: 'Library' }).click();
  await fillField(editorPage, 'What is the title?', 'Lone working');
  await chooseFiles(editorPage, 'Choose a file', [
    { name: 'guide.pdf', mimeType: 'application/pdf', buffer },
  ]);
  await expect(getText(editorPage, 'guide.pdf')).toBeVisible();
  await saveAndPublish(editorPage);

  const guardPage = await openApp({ member: company.guard, path: '/culture' });
  await guardPage.getByRole('tab', { name: 'Library' }).click();
  await clickButton(guardPage, /Lone working/);
  expect(await downloadFile(guardPage, 'Download')).toEqual(buffer);
});
