import { expect, test } from '../support/fixtures.js';
import { createVehicle } from '../support/fleet.js';
import { getButton, getVisibleText, navigateTo } from '../support/page.js';
import { bookRide } from '../support/rides.js';

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

test('a question about a ride is answered live', async ({ openApp, openConsole, server }) => {
  await createVehicle(server);
  const rider = await server.signIn({ name: 'Camille Faure' });
  const ride = await bookRide(rider);
  const operator = await server.signIn({ role: 'operator' });
  const consolePage = await openConsole(operator, { path: '/support' });
  const page = await openApp(rider);
  await navigateTo(page, 'RideStatus', { rideId: ride.id });

  await getButton(page, 'Support').click();
  await sendMessage(page, 'Do you carry skis?');
  await consolePage.getByRole('link', { name: /Do you carry skis/ }).click();
  await consolePage.getByRole('link', { name: `Ride ${ride.reference}` }).waitFor();
  await consolePage.getByRole('textbox', { name: 'Reply' }).fill('Yes, up to eight pairs.');
  await getButton(consolePage, 'Send').click();

  await expect(getVisibleText(page, 'Yes, up to eight pairs.')).toBeVisible();
});

test('a message written offline is sent after a restart', async ({ openApp, server }) => {
  const rider = await server.signIn();
  const page = await openApp(rider);
  await navigateTo(page, 'Support');
  await page.context().setOffline(true);
  await sendMessage(page, 'I am running late');
  await getVisibleText(page, 'Not sent').waitFor();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('I am running late'));
  await page.context().setOffline(false);
  await page.reload();
  await page.getByRole('tab', { name: 'Account' }).waitFor();
  await navigateTo(page, 'Support');

  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, /^Sent ·/)).toBeVisible();
  expect((await rider.get('/support/messages')).items).toHaveLength(1);
});
