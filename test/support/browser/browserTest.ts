import { test as baseTest, expect, type Browser, type Page } from '@playwright/test';
import type { Place } from '@watchround/core/fields';
import path from 'node:path';
import type { ApiClient } from '../../../dev/server/apiClient';
import type {
  ControlledServer,
  ControlledServerOptions,
} from '../../../dev/server/controlledServer';
import { createTestCompany, createTestServer, type TestCompany } from '../testServer';
import { installCanvasCamera } from './camera';

export const viewports = {
  phone: { width: 360, height: 740 },
  desktop: { width: 1440, height: 900 },
};
const LOCAL_URL = /^(blob:|data:|\w+:\/\/(127\.0\.0\.1|localhost)[:/])/;

interface AppOptions {
  /** Starts signed in as this member. */
  member?: ApiClient;
  device?: keyof typeof viewports;
  path?: string;
  location?: Place;
  permissions?: string[];
  /** Off by default, because precaching the app doubles the cost of opening it. */
  hasServiceWorker?: boolean;
}

export const toGeolocation = ({ lat, lng }: Place) => ({
  latitude: lat,
  longitude: lng,
  accuracy: 5,
});

/** Opens the web app in a new context. Page errors and non-loopback requests are added to `problems`. */
export async function openAppPage(
  browser: Browser,
  origin: string,
  problems: string[],
  options: AppOptions = {},
): Promise<Page> {
  const {
    member,
    device = 'phone',
    location = { lat: 60.1712, lng: 24.944 },
    permissions = ['geolocation', 'camera', 'microphone'],
  } = options;
  const localStorage = member
    ? [{ name: 'session/v1/tokens', value: JSON.stringify(member.tokens) }]
    : [];
  const context = await browser.newContext({
    baseURL: origin,
    viewport: viewports[device],
    locale: 'en-GB',
    serviceWorkers: options.hasServiceWorker ? 'allow' : 'block',
    timezoneId: 'Europe/Helsinki',
    geolocation: toGeolocation(location),
    permissions,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  context.on(
    'request',
    (request) => LOCAL_URL.test(request.url()) || problems.push(`Request to ${request.url()}`),
  );
  context.on('weberror', (error) => problems.push(String(error.error().stack || error.error())));
  await context.addInitScript(installCanvasCamera);
  const page = await context.newPage();
  await page.goto(`/app${options.path ?? '/'}`);
  return page;
}

interface Fixtures {
  serverOptions: Partial<ControlledServerOptions>;
  server: ControlledServer & { origin: string };
  company: TestCompany;
  openApp(options?: AppOptions): Promise<Page>;
}

/** Playwright's `test`, with the real server, job runner and face engine behind the production web build. */
export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, provide) {
    const server = await createTestServer({
      webAppDirectory: path.resolve('mobile/dist'),
      ...serverOptions,
    });
    await provide({ ...server, origin: await server.start() });
    await server.stop();
  },
  company: async ({ server }, provide) => provide(await createTestCompany(server)),
  async openApp({ browser, server }, provide) {
    const problems = [];
    await provide((options) => openAppPage(browser, server.origin, problems, options));
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
