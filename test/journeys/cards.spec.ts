import { expect } from '@playwright/test';
import { cardGatewayRoutes } from '@watchround/core/routes/cardGateway';
import { cardRoutes } from '@watchround/core/routes/cards';
import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { feedbackRoutes } from '@watchround/core/routes/feedback';
import { memberRoutes } from '@watchround/core/routes/members';
import { profileRoutes } from '@watchround/core/routes/profiles';
import { pushRoutes } from '@watchround/core/routes/push';
import { decrypt } from 'http_ece';
import { createECDH, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { createCompany } from '../../dev/actions/accounts';
import { addPhoneNumber, createGateway } from '../../dev/actions/cards';
import { createWebPushSender } from '../../server/src/adapters/webPushSender';
import { test as browserTest } from '../support/browser/browserTest';
import { setCameraImage } from '../support/browser/camera';
import {
  clickButton,
  downloadFile,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';
import { chooseRadio, submitReason } from '../support/browser/officeControls';

const PHONE = '+358401234567';

const test = browserTest.extend({
  /** The decrypted Web Push messages that reach the supervisor's endpoint on loopback. */
  async supervisorPushes({ server, company }, provide) {
    const privateKey = createECDH('prime256v1');
    const keys = {
      p256dh: privateKey.generateKeys('base64url'),
      auth: randomBytes(16).toString('base64url'),
    };
    const pushes = [];
    const pushServer = createServer(async (request, response) => {
      pushes.push(
        JSON.parse(
          decrypt(await buffer(request), {
            version: 'aes128gcm',
            privateKey,
            authSecret: keys.auth,
          }),
        ),
      );
      response.writeHead(201).end();
    });
    await once(pushServer.listen(0, '127.0.0.1'), 'listening');
    const origin = `http://127.0.0.1:${pushServer.address().port}`;
    server.runtime.pushSender = createWebPushSender({
      allowedOrigins: [origin],
      appSecret: 'secret',
      publicUrl: 'https://watchround.invalid',
    });
    await company.supervisor.call(pushRoutes.subscribe, {
      platform: 'android',
      endpoint: `${origin}/device`,
      keys,
    });
    await provide(pushes);
    pushServer.close();
  },
});

const bindCard = ({ admin, guard, post }) =>
  admin.call(cardRoutes.bind, { deviceId: 'WR1001', memberId: guard.id, postId: post.id });

/** Renders the 200-point square of the page that contains the card's QR code. */
async function renderCardImage(pdf) {
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const page = await document.getPage(1);
  const { canvas } = document.canvasFactory.create(800, 800);
  await page.render({
    canvas,
    viewport: page.getViewport({ scale: 4, offsetX: -400, offsetY: -280 }),
  }).promise;
  return canvas.toBuffer('image/png');
}

test('6: an alarm from a bound card gives a push and an open incident @acceptance', async ({
  server,
  company,
  openApp,
  supervisorPushes,
}) => {
  const office = await openApp({ member: company.admin, device: 'desktop', path: '/cards' });
  await clickButton(office, 'Bind a card');
  await fillField(office, 'What is its device ID?', 'wr 1001');
  await clickButton(office, /^Who wears it/);
  await clickButton(office, /^Gia Guard/);
  await office.getByLabel("Which post's geofence does it keep?").selectOption('North Gate');
  await clickButton(office, 'Save');
  await clickButton(office, 'Card gateway');
  await clickButton(office, 'Create a key');
  const key = await getText(office, /^card-gateway\./).innerText();
  const dispatch = await openApp({
    member: company.supervisor,
    device: 'desktop',
    path: '/dispatch',
  });
  await expect(getText(dispatch, 'Nobody is on duty')).toBeVisible();

  await fetch(`${server.origin}/card-gateway/events`, {
    method: 'POST',
    headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
    body: JSON.stringify({ deviceId: 'WR1001', id: '1', type: 'alarm', at: server.getTime() }),
  });

  await expect
    .poll(() => supervisorPushes, { timeout: 10_000 })
    .toContainEqual(
      expect.objectContaining({
        type: 'alarm',
        body: expect.stringMatching(/Card alarm.*Gia Guard/),
      }),
    );
  const incidents = await company.supervisor.call(dispatchRoutes.incidents, {});
  expect(incidents).toMatchObject([{ state: 'open' }]);
  await expect(getButton(dispatch, 'Acknowledge alarm')).toBeVisible();
  await expect(dispatch.getByTestId(`marker-${incidents[0].id}`)).toBeVisible();
});

test("8: a scanned card shows another company's user the score and duty years, but no phone number @acceptance", async ({
  server,
  company,
  openApp,
}) => {
  const card = await bindCard(company);
  await addPhoneNumber(company.guard, PHONE);
  await server.querySql("update members set hired_on = current_date - interval '7 years 1 month'");
  const office = await openApp({ member: company.admin, path: `/cards/${card.id}` });
  const cardImage = await renderCardImage(await downloadFile(office, 'Print card'));

  const page = await openApp({
    member: await createCompany(server, { name: 'Mall Services' }),
    path: '/scan',
  });
  await setCameraImage(page, cardImage);
  const [response] = await Promise.all([
    page.waitForResponse(/\/profiles\//),
    clickButton(page, 'Scan a card'),
  ]);
  await expect(getText(page, 'Gia Guard')).toBeVisible();
  await expect(getText(page, /100Credit score$/)).toBeVisible();
  await expect(getText(page, /7Duty years$/)).toBeVisible();
  expect((await response.text()) + (await page.locator('body').innerText())).not.toContain(
    PHONE.slice(-7),
  );

  await clickButton(page, 'Give feedback');
  await chooseRadio(page, 'Praise');
  await page.getByRole('dialog').getByRole('textbox').fill('Found my keys');
  await clickButton(page, /^Send/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await company.supervisor.call(feedbackRoutes.list, {})).items).toMatchObject([
    { text: 'Found my keys' },
  ]);
});

test('listen-in waits until the gateway confirms the tone', async ({ company, openApp }) => {
  const card = await bindCard(company);
  const gateway = await createGateway(company.admin);
  await addPhoneNumber(company.supervisor, PHONE);
  const page = await openApp({ member: company.supervisor, path: `/cards/${card.id}` });
  await submitReason(page, 'Listen in', 'No answer');
  await expect(getText(page, 'Waiting for the card')).toBeVisible();
  const [command] = await gateway.call(cardGatewayRoutes.listCommands, {});
  await gateway.call(cardGatewayRoutes.confirmCommand, {
    cardCommandId: command.id,
    hasPlayedTone: true,
  });
  await expect(getText(page, 'Tone played')).toBeVisible();
});

test("a leaver's profile says that they are no longer employed", async ({
  company: { admin, guard, secondGuard },
  openApp,
}) => {
  const code = await admin.call(profileRoutes.getCode, { memberId: guard.id });
  await admin.call(memberRoutes.remove, { memberId: guard.id });
  const page = await openApp({ member: secondGuard, path: `/scan/${code.id}` });
  await expect(getText(page, 'No longer employed')).toBeVisible();
});
