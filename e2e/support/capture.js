// Checks each screen with axe. With CAPTURE=1, also saves a picture of each of its states.
import { AxeBuilder } from '@axe-core/playwright';
import { ROOT_DIRECTORY } from '../../scripts/environment.mjs';
import { expect, setSafeAreaInsets, test } from './fixtures.js';

const IS_CAPTURING = process.env.CAPTURE === '1';
const OUTPUT_DIRECTORY = `${ROOT_DIRECTORY}e2e/screenshots`;
const ANIMATION_DURATION_MS = 700;
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };
const HIDE_DEBUG_PANEL = '[aria-label="Debug panel"] { display: none !important }';
const SERVER_ERROR = {
  status: 500,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'internal_error', message: 'Something went wrong on our side. Please try again.' },
};

const CLIENTS = {
  app: {
    role: 'rider',
    name: 'Camille Faure',
    narrowViewport: { width: 320, height: 640 },
    switchToFrench: () => window.preview.i18n.changeLanguage('fr'),
  },
  console: {
    role: 'operator',
    name: 'Hélène Roux',
    narrowViewport: { width: 900, height: 900 },
    // The console follows the language chosen in another tab.
    switchToFrench: () =>
      window.dispatchEvent(
        new StorageEvent('storage', { key: 'reinette.language', newValue: 'fr' }),
      ),
  },
};

/** Waits for skeletons and spinners to end. A map sets `aria-busy` until it is idle. */
async function waitUntilLoaded(page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await expect(page.locator('[aria-busy="true"]').filter({ visible: true })).toHaveCount(0);
  const skeletons = page.getByRole('progressbar', { name: /^(Loading|Chargement)/ });
  await expect(skeletons).toHaveCount(0);
}

async function checkAccessibility(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(seriousViolations).toEqual([]);
}

/**
 * Declares one screen, or one variant of it. All fields of `screen` are optional:
 * - `user`: fields for `server.signIn`, or null for a signed-out screen.
 * - `arrange({ server, user })`: creates the content, and returns `data`. `data.user` replaces
 *   the signed-in user, and `data.path` replaces `path`.
 * - `path`: the URL to load. `open({ page, data, server })`: the steps that follow, in English.
 * - `dataPath`: a RegExp for the API path that fills the screen. Adds loading and error states.
 * - `hasEmptyState`: adds the state before `arrange`, in which `data` is empty.
 */
function defineScreen(clientName, screenName, screen) {
  const client = CLIENTS[clientName];

  test(`${clientName}: ${screenName}`, async ({ server, openApp, openConsole }) => {
    const { role, name } = client;
    const user = screen.user === null ? null : await server.signIn({ role, name, ...screen.user });

    async function openScreen(data, handleDataRequest) {
      const isDataUrl = (url) => url.origin === server.url && screen.dataPath.test(url.pathname);
      const page = await (clientName === 'app' ? openApp : openConsole)(data.user ?? user, {
        path: data.path ?? screen.path,
        beforeLoad: (page) => handleDataRequest && page.route(isDataUrl, handleDataRequest),
      });
      await screen.open?.({ page, data, server });
      return page;
    }

    async function savePicture(page, state) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const path = `${OUTPUT_DIRECTORY}/${clientName}/${screenName}--${state}.png`;
      await page.screenshot({ path, style: clientName === 'app' ? HIDE_DEBUG_PANEL : undefined });
    }

    if (IS_CAPTURING && screen.hasEmptyState) {
      const emptyPage = await openScreen({});
      await waitUntilLoaded(emptyPage);
      await savePicture(emptyPage, 'empty');
      await emptyPage.close();
    }

    const data = (await screen.arrange?.({ server, user })) ?? {};

    if (IS_CAPTURING && screen.dataPath) {
      let isDataRequested = false;
      const loadingPage = await openScreen(data, () => (isDataRequested = true));
      await expect.poll(() => isDataRequested).toBe(true);
      await savePicture(loadingPage, 'loading');
      await loadingPage.close();
      const errorPage = await openScreen(data, (route) => route.fulfill(SERVER_ERROR));
      await errorPage.getByRole('button', { name: 'Retry' }).first().waitFor();
      await savePicture(errorPage, 'error');
      await errorPage.close();
    }

    const page = await openScreen(data);
    await waitUntilLoaded(page);
    await checkAccessibility(page);
    if (!IS_CAPTURING) return;
    await savePicture(page, 'filled');

    if (clientName === 'app') {
      await page.emulateMedia({ colorScheme: 'dark' });
      await waitUntilLoaded(page);
      await savePicture(page, 'dark');
      await checkAccessibility(page);
      await page.emulateMedia({ colorScheme: 'light' });
    }

    await page.context().setOffline(true);
    await savePicture(page, 'offline');
    await page.context().setOffline(false);

    await setSafeAreaInsets(page, SMALL_PHONE_INSETS);
    await page.setViewportSize(client.narrowViewport);
    await page.evaluate(client.switchToFrench);
    await waitUntilLoaded(page);
    await savePicture(page, 'french');
  });
}

export const defineAppScreen = (name, screen) => defineScreen('app', name, screen);
export const defineConsoleScreen = (name, screen) => defineScreen('console', name, screen);
