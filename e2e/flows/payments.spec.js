import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures.js';
import { buyPlan, enterNewCard, saveCard, setPaymentMode, topUp } from '../support/money.js';
import { openTab } from '../support/page.js';

async function openAccountItem(page, name) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name }).click();
}

async function openPurchaseSheet(page) {
  await openTab(page, 'Membership');
  await page.getByRole('button', { name: 'Choose 30 days' }).click();
}

async function readDownload(page, buttonName) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a rider saves a card and removes it', async ({ server, openApp }) => {
  const page = await openApp(await server.signIn({ name: 'Camille Faure' }));
  await openAccountItem(page, 'Payment methods');

  await page.getByRole('button', { name: 'Add a card' }).click();
  await page.getByRole('button', { name: 'Test Visa' }).click();
  await expect(page.getByText('Expires 12/30')).toBeVisible();
  await page.getByRole('button', { name: 'Remove card' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No saved card')).toBeVisible();
});

test('a top-up retried after a lost response is charged once', async ({ server, openApp }) => {
  const rider = await server.signIn({ name: 'Camille Faure' });
  await saveCard(rider);
  const page = await openApp(rider);
  await page.route(
    (url) => url.pathname === '/wallet/topups',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await openAccountItem(page, 'Wallet');
  await page.getByRole('button', { name: 'Top up' }).click();

  await page.getByRole('button', { name: /Top up · 20.00/ }).click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('20.00 € added.')).toBeVisible();
  await expect(page.getByText('+20.00 €')).toHaveCount(1);
  expect((await server.get('/dev/payments')).charges).toMatchObject([{ captured_cents: 2000 }]);
});

test('a rider buys a plan with another card after a decline', async ({ server, openApp }) => {
  const page = await openApp(await server.signIn({ name: 'Camille Faure' }));
  await openPurchaseSheet(page);
  await enterNewCard(page, 'Declined test card');
  await page.getByRole('button', { name: /Pay · 12.00/ }).click();
  await expect(page.getByText('Your card was declined.')).toBeVisible();

  await enterNewCard(page, 'Test Visa');
  await page.getByRole('button', { name: /Pay · 12.00/ }).click();

  await expect(page.getByText('Valid until 13 February 2027')).toBeVisible();
});

test('a plan whose payment timed out activates by itself', async ({ server, openApp }) => {
  const rider = await server.signIn({ name: 'Camille Faure' });
  await saveCard(rider);
  await setPaymentMode(server, 'timeout');
  const page = await openApp(rider);
  await openPurchaseSheet(page);
  await page.getByRole('button', { name: /Pay · 12.00/ }).click();
  await expect(page.getByText('Your bank has not answered yet.')).toBeVisible();

  await setPaymentMode(server, 'approve');
  await server.setClock('2027-01-14T09:10:00Z');

  await expect(page.getByText('Valid until 13 February 2027')).toBeVisible();
  await expect(page.getByRole('button', { name: /Pay · 12.00/ })).toBeHidden();
});

test('a member sees that the gift folder was sent', async ({ server, openApp, openConsole }) => {
  const rider = await server.signIn({ name: 'Camille Faure' });
  await buyPlan(rider);
  const app = await openApp(rider);
  await openTab(app, 'Membership');
  await expect(app.getByText('Being prepared')).toBeVisible();
  const operator = await server.signIn({ role: 'operator', name: 'Hélène Roux' });
  const page = await openConsole(operator, { path: '/memberships' });

  await page.getByRole('button', { name: 'Mark as sent' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as sent' }).click();

  await expect(app.getByText('Sent', { exact: true })).toBeVisible();
});

test("an operator's refund appears in the export", async ({ server, openConsole }) => {
  await topUp(await server.signIn({ name: 'Camille Faure' }), 2000);
  const operator = await server.signIn({ role: 'operator', name: 'Hélène Roux' });
  const page = await openConsole(operator, { path: '/payments' });

  await page.getByRole('button', { name: 'Refund' }).click();
  await page.getByLabel('Amount').fill('5');
  await page.getByLabel('Reason').fill('Left the valley early');
  await page.getByRole('dialog').getByRole('button', { name: 'Refund' }).click();
  await expect(page.getByRole('row', { name: /5.00.€ refunded/ })).toBeVisible();

  expect(await readDownload(page, 'Export CSV')).toContain(';20,00;5,00;15,00;');
});

test('an operator downloads a receipt', async ({ server, openConsole }) => {
  await buyPlan(await server.signIn({ name: 'Camille Faure' }));
  const operator = await server.signIn({ role: 'operator', name: 'Hélène Roux' });
  const page = await openConsole(operator, { path: '/payments' });

  expect(await readDownload(page, '2027-000001')).toMatch(/^%PDF-/);
});
