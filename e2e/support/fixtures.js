import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as baseTest, expect } from '@playwright/test';
import sirv from 'sirv';
import { ROOT_DIRECTORY } from '../../scripts/environment.mjs';
import { startServer } from './server.js';

const PREVIEW_DIRECTORY = `${ROOT_DIRECTORY}e2e/build/preview`;
const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
const DESKTOP = { viewport: { width: 1440, height: 900 } };
const PHONE_INSETS = { top: 47, bottom: 34 };

/** Stores `token` once, so that a reload after sign-out stays signed out. */
function buildStorageState(origin, name, token) {
  return {
    cookies: [],
    origins: token ? [{ origin, localStorage: [{ name, value: token }] }] : [],
  };
}

export async function setSafeAreaInsets(page, insets) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export const test = baseTest.extend({
  hasDemoData: [false, { option: true }],

  // Each test has its own server and database.
  server: async ({ hasDemoData }, use) => {
    const server = await startServer({ hasDemoData });
    await use(server);
    await server.stop();
  },

  previewUrl: [
    // Playwright requires a destructuring pattern here.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const fileServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true }));
      await once(fileServer.listen(0, '127.0.0.1'), 'listening');
      await use(`http://127.0.0.1:${fileServer.address().port}`);
      fileServer.close();
    },
    { scope: 'worker' },
  ],

  // Opens a page in its own browser context. An uncaught error in any page fails the test.
  createPage: async ({ browser, server }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async ({ beforeLoad, ...contextOptions }) => {
      const context = await browser.newContext({
        baseURL: server.url,
        locale: 'en-GB',
        timezoneId: 'Europe/Paris',
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await beforeLoad?.(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** `openApp(user, { path, beforeLoad, ...contextOptions })`. A null `user` is signed out. */
  openApp: async ({ createPage, previewUrl, server }, use) => {
    await use(async (user, { path = '/', ...options } = {}) => {
      const storageState = buildStorageState(previewUrl, 'reinette.preview.token', user?.token);
      const page = await createPage({ ...PHONE, storageState, ...options });
      await setSafeAreaInsets(page, PHONE_INSETS);
      await page.goto(`${previewUrl}${path}?api=${server.url}`);
      await page.waitForFunction(() => window.preview?.navigationRef.isReady());
      return page;
    });
  },

  /** `openConsole(user, { path, beforeLoad, ...contextOptions })`. `path` follows /console. */
  openConsole: async ({ createPage, server }, use) => {
    await use(async (user, { path = '/', ...options } = {}) => {
      const storageState = buildStorageState(server.url, 'reinette.token', user?.token);
      const page = await createPage({ ...DESKTOP, storageState, ...options });
      await page.goto(`/console${path}`);
      return page;
    });
  },
});

export { expect };
