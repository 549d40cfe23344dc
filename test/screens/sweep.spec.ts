// SCREENS=<regular expression> limits the sweep to matching paths.
import { expect } from '@playwright/test';
import { allRoutes } from '@watchround/core/api';
import { roles } from '@watchround/core/roles';
import { pathFields } from '@watchround/core/route';
import { memberRoutes } from '@watchround/core/routes/members';
import { texts } from '@watchround/core/texts';
import { languages } from '@watchround/core/translate';
import axe from 'axe-core';
import { createRequire } from 'node:module';
import { loadSampleCompany } from '../../dev/sample/company';
import { loadRecordIds } from '../../dev/server/recordIds';
import { test, viewports } from '../support/browser/browserTest';
import { createStubFaceEngine } from '../support/faceStub';
import { listScreenPaths } from '../support/screenPaths';

// The mobile workspace is CommonJS.
const { getSectionRoles } = createRequire(import.meta.url)('../../mobile/constants/sections.ts');

const RAW_VALUE = new RegExp(
  `\\b(${Object.keys(texts).join('|')})\\.(?!pdf|csv|docx)[a-z]\\w+|\\{\\{|\\d{4}-\\d\\d-\\d\\dT|\\b(undefined|NaN)\\b`,
);
const pathFilter = new RegExp(process.env.SCREENS ?? '');

test.use({ serverOptions: { overrides: { faceEngine: createStubFaceEngine() } } });

/** Returns an id for the path parameter `name` whose record `member` may read. */
async function findReadableId(member, role, name, candidateIds) {
  const routes = allRoutes.filter(
    (route) =>
      route.method === 'GET' &&
      String(pathFields(route)) === name &&
      route.audience.includes(role) &&
      !route.path.includes('.'),
  );
  // Any colleague's name is readable, so a member id defaults to the member's own.
  if (name === 'memberId' && !['admin', 'supervisor'].includes(role)) return member.id;
  const [route] = routes.sort((a, b) => a.path.length - b.path.length);
  for (const id of route ? candidateIds : []) {
    if ((await member.send(route, { [name]: id })).statusCode === 200) return id;
  }
}

async function listRolePaths(member, role) {
  const listIds = await loadRecordIds(member.server.options.databaseUrl, member.companyId);
  const paths = [];
  for (const pattern of listScreenPaths()) {
    if (!pathFilter.test(pattern) || !getSectionRoles(pattern.split('/')[1]).includes(role))
      continue;
    const name = /\[(\w+)\]/.exec(pattern)?.[1];
    if (name) expect(listIds(name), `sample records for ${pattern}`).not.toEqual([]);
    const id = name && (await findReadableId(member, role, name, listIds(name)));
    if (!name || id) paths.push({ pattern, path: pattern.replace(`[${name}]`, id) });
  }
  return paths;
}

/** Runs in the page. Lists text that extends past the viewport outside a horizontal scroller or a map. */
function listOverflowingTexts() {
  const isInScroller = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], input, select, button')]
    .filter(
      (element) =>
        element.getBoundingClientRect().right > innerWidth + 1 &&
        !isInScroller(element.parentElement),
    )
    .map((element) => element.textContent);
}

/** Runs in the page. Replaces the whole navigation state, as a reload would, at a tenth of the cost. */
async function navigateInApp(path) {
  history.pushState(null, '', `/app${path}`);
  dispatchEvent(new PopStateEvent('popstate'));
  for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
}

async function checkScreen(page, screenshotName) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|正在加载)$/ })).toHaveCount(0);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  await page.screenshot({ path: `test-results/screens/${screenshotName}.png` });
  const seriousViolations = violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
  expect
    .soft(
      seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      screenshotName,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(listOverflowingTexts), screenshotName).toEqual([]);
  expect
    .soft((await page.locator('body').innerText()).match(RAW_VALUE)?.[0], screenshotName)
    .toBeUndefined();
}

for (const device of Object.keys(viewports)) {
  test(`sign-in on ${device}`, async ({ openApp }) => {
    await checkScreen(await openApp(), `${device}-en/sign-in`);
  });

  for (const language of languages) {
    for (const role of roles) {
      test(`${role} on ${device} in ${language}`, async ({ server, openApp }) => {
        const sample = await loadSampleCompany(server);
        const member = { ...sample, guard: sample.guards[0] }[role];
        await member.call(memberRoutes.updateMe, {
          ...(await member.call(memberRoutes.me, {})),
          language,
        });
        const paths = await listRolePaths(member, role);
        const page = await openApp({ member, device });
        const consoleErrors = [];
        page.on(
          'console',
          (message) =>
            message.type() === 'error' &&
            consoleErrors.push(`${page.url()}: ${message.text()} ${message.location().url}`),
        );

        await expect(page.getByRole('heading').first()).toBeVisible();
        for (const { pattern, path } of paths) {
          await page.evaluate(navigateInApp, path);
          await checkScreen(
            page,
            `${device}-${language}/${role}${pattern.replaceAll('/', '_').replace(/\[\w+\]/, 'id')}`,
          );
        }
        expect(consoleErrors).toEqual([]);
      });
    }
  }
}
