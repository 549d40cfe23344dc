import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { startMailServer } from '../../bench/faults/dependencies';
import { findFreePorts } from '../../dev/server/freePorts';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases';
import { startProductionServer } from '../../dev/server/productionServer';
import { readFacePhoto } from '../../dev/actions/photos';
import { openAppPage } from '../support/browser/browserTest';
import {
  choosePhotos,
  clickButton,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';

/** Resolves to the server's exit code. */
async function runWithProductionServer(environment, runScenario) {
  const databaseUrl = await createTemporaryDatabase();
  const server = await startProductionServer({ DATABASE_URL: databaseUrl, ...environment });
  let exitCode;
  try {
    await runScenario(server);
  } finally {
    exitCode = await server.stop('SIGTERM');
    await dropDatabase(databaseUrl);
  }
  return exitCode;
}

test('the production build runs from an empty database, with real SMTP and face engine', async ({
  browser,
}) => {
  const mails = [];
  const problems = [];
  const mailServer = await startMailServer((mail) => mails.push(mail));
  await runWithProductionServer({ SMTP_URL: mailServer.url }, async (server) => {
    const page = await openAppPage(browser, server.origin, problems);
    await expect(getText(page, 'Use your e-mail address')).toBeVisible();
    await fillField(page, 'E-mail', 'owner@example.test');
    await clickButton(page, 'Send code');
    await expect(page.getByLabel('One-time code')).toBeVisible();
    await fillField(page, 'One-time code', mails[0].match(/(\d{6}) is your/)[1]);
    await clickButton(page, 'Sign in');
    await clickButton(page, 'Set up a new company');
    await fillField(page, 'Your name', 'Olli Owner');
    await fillField(page, 'Company name', 'First Company');
    await fillField(page, 'Licence number', '1');
    await clickButton(page, 'Create company');
    await clickButton(page, 'Settings');
    await page.getByRole('checkbox', { name: 'I agree to face checks' }).click();
    await clickButton(page, 'Back');
    await clickButton(page, 'People');
    await clickButton(page, /^Olli Owner/);
    await choosePhotos(page, [await readFacePhoto()]);
    await expect(getButton(page, 'Open photo')).toBeVisible();
    expect(problems).toEqual([]);
    await page.context().close();
  }).finally(mailServer.close);
});

test('a missing setting stops the start and is named', () => {
  const { status, stderr } = spawnSync(process.execPath, ['server/dist/main.js'], {
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toContain('APP_SECRET is not set');
});

for (const directory of ['server/dist', 'mobile/dist']) {
  test(`${directory} contains no stand-in or sample login`, async () => {
    const scripts = (await readdir(directory, { recursive: true })).filter((file) =>
      file.endsWith('.js'),
    );
    expect(scripts.length).toBeGreaterThan(0);
    for (const file of scripts) {
      const source = await readFile(`${directory}/${file}`, 'utf8');
      expect(
        source.match(/example\.test|Station Arcade|Simulate position|development-secret/)?.[0],
        file,
      ).toBeUndefined();
    }
  });
}

test('metrics are served on their own port only', async () => {
  const [metricsPort] = await findFreePorts(1);
  await runWithProductionServer({ METRICS_PORT: String(metricsPort) }, async ({ origin }) => {
    expect((await fetch(`${origin}/readyz`)).status).toBe(200);
    expect((await fetch(`${origin}/metrics`)).status).toBe(404);
    expect(await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text()).toContain(
      'route="/readyz"',
    );
  });
});

test('SIGTERM stops the server with exit code 0', async () => {
  expect(await runWithProductionServer({}, async () => {})).toBe(0);
});
