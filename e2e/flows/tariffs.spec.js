import { expect, test } from '../support/fixtures.js';
import { BRIANCON_STATION, CHANTEMERLE, PICKUP_TIME } from '../support/rides.js';

async function fetchOption(server, service, scheduledAt) {
  const rider = await server.signIn({ role: 'rider' });
  const request = { pickup: CHANTEMERLE, dropoff: BRIANCON_STATION, scheduled_at: scheduledAt };
  const { options } = await rider.post('/quotes', request);
  return options.find((option) => option.service === service);
}

test('a price edited in the console is quoted at once', async ({ server, openConsole }) => {
  const page = await openConsole(await server.signIn({ role: 'operator' }), { path: '/prices' });

  await page.getByRole('button', { name: 'Edit the Private price' }).click();
  await page.getByLabel('Base price').fill('20');
  await page.getByLabel('Per kilometre').fill('0');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Private price saved').waitFor();

  expect((await fetchOption(server, 'private', PICKUP_TIME)).price.total_cents).toBe(2000);
});

test('a holiday added in the console opens its Tuesday night', async ({ server, openConsole }) => {
  const page = await openConsole(await server.signIn({ role: 'operator' }), { path: '/calendar' });

  await page.getByRole('button', { name: 'Add a period' }).click();
  await page.getByLabel('First day').fill('2027-01-18');
  await page.getByLabel('Last day').fill('2027-01-24');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Period saved').waitFor();

  const option = await fetchOption(server, 'night', '2027-01-19T12:00:00+01:00');
  expect(option.opens_at).toBe('2027-01-19T19:00:00Z');
});
