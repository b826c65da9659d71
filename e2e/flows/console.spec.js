import { readFile } from 'node:fs/promises';
import { enterCallerRide, enterRoute } from '../support/callerBooking.js';
import { expect, test } from '../support/fixtures.js';
import { createVehicle } from '../support/fleet.js';
import { saveCard, setPaymentMode, topUp } from '../support/money.js';
import { clickButton } from '../support/page.js';
import { bookRide, setFlatPrice } from '../support/rides.js';

let operator;
let rider;

test.beforeEach(async ({ server }) => {
  operator = await server.signIn({ role: 'operator', name: 'Hélène Roux' });
  rider = await server.signIn({ name: 'Camille Faure', phone: '+33639987788' });
  await createVehicle(server);
});

test('an operator signs in with the e-mailed code', async ({ server, openConsole }) => {
  const page = await openConsole(null, { path: '/staff' });

  await page.getByLabel('E-mail').fill(operator.email);
  await clickButton(page, 'Send the code');
  await page.getByLabel('Code').waitFor();
  const [mail] = await server.get('/dev/mail');
  await page.getByLabel('Code').fill(mail.body.match(/\d{6}/)[0]);
  await clickButton(page, 'Sign in');

  await expect(page.getByRole('heading', { name: 'Staff' })).toBeVisible();
});

test('a new caller is added, credited and booked in one dialog', async ({ openConsole }) => {
  const page = await openConsole(operator);

  await clickButton(page, 'Book for a caller');
  await clickButton(page, 'New customer');
  await page.getByLabel('Name').fill('Odile Rey');
  await page.getByLabel('Phone').fill('04 65 71 12 34');
  await clickButton(page, 'Save');
  await enterRoute(page);
  await clickButton(page, 'Adjust credit');
  await page.getByLabel('Amount').fill('50');
  await page.getByLabel('Reason').fill('Cash at the desk');
  await page.getByLabel('Reason').press('Enter');
  await clickButton(page, /^Book · /);

  await expect(page.getByRole('link', { name: 'Odile Rey' })).toBeVisible();
  await expect(page.getByText('To assign')).toBeVisible();
});

test('a time is entered in the valley’s zone from a browser in London', async ({ openConsole }) => {
  await saveCard(rider);
  const page = await openConsole(operator, { timezoneId: 'Europe/London' });

  await enterCallerRide(page, '06 39 98 77');
  await page.getByLabel('When').selectOption('later');
  await page.getByLabel('Date and time').fill('2027-03-28T10:00');
  await clickButton(page, /^Book · /);

  await expect(page.getByText('Sunday 28 March · 10:00')).toBeVisible();
  expect((await rider.get('/rides')).items[0].scheduled_at).toBe('2027-03-28T08:00:00Z');
});

test('a caller whose card is declined pays from credit', async ({ server, openConsole }) => {
  await saveCard(rider);
  await topUp(rider, 5000);
  await setPaymentMode(server, 'decline');
  const page = await openConsole(operator);

  await enterCallerRide(page, 'camille');
  await page.getByRole('radio', { name: /Saved card/ }).click();
  await clickButton(page, /^Book · /);
  await clickButton(page, /^Pay from credit/);

  await expect(page.getByText('To assign')).toBeVisible();
});

test('a booking appears in the list without a reload', async ({ openConsole }) => {
  const page = await openConsole(operator, { path: '/rides' });
  await page.getByText('No rides yet').waitFor();

  const ride = await bookRide(rider);

  await expect(page.getByRole('link', { name: ride.reference })).toBeVisible();
});

test('a cancellation is in the audit log with its reason as text', async ({ openConsole }) => {
  const ride = await bookRide(rider);
  const page = await openConsole(operator, { path: `/rides/${ride.id}` });

  await clickButton(page, 'Cancel the ride');
  await page.getByLabel('Reason').fill('<b>Road closed</b>');
  await clickButton(page.getByRole('dialog'), 'Cancel the ride');
  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByRole('row', { name: /Ride cancelled/ })).toContainText(
    '<b>Road closed</b>',
  );
});

test('the list of rides downloads as a CSV file', async ({ openConsole }) => {
  await setFlatPrice(operator, 'private', 2050);
  await bookRide(rider);
  const page = await openConsole(operator, { path: '/rides' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Export CSV'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffReference;.*Camille Faure.*;20,50;/s,
  );
});

test('a deactivated operator is signed out at once', async ({ server, openConsole }) => {
  const colleague = await server.signIn({ role: 'operator', name: 'Odile Rey' });
  const colleaguePage = await openConsole(colleague, { path: '/staff' });
  const page = await openConsole(operator, { path: '/staff' });

  await clickButton(page.getByRole('row', { name: /Odile Rey/ }), 'Deactivate');
  await clickButton(page.getByRole('dialog'), 'Deactivate');

  await expect(colleaguePage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('no page logs an error under the content security policy', async ({ openConsole }) => {
  const ride = await bookRide(rider);
  const errors = [];
  const collectErrors = (page) =>
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(`${page.url()}: ${message.text()}`);
    });
  const page = await openConsole(operator, {
    path: `/rides/${ride.id}`,
    beforeLoad: collectErrors,
  });
  await page.locator('[data-map-state="idle"]').waitFor();

  for (const link of await page.getByRole('navigation').getByRole('link').all()) {
    await link.click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(
      await link.locator('span').first().innerText(),
    );
    await expect(page.locator('[aria-busy="true"], [aria-label="Loading…"]')).toHaveCount(0);
  }

  expect(errors).toEqual([]);
});
