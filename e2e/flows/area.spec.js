import { STOPS_CSV, importStopsFile } from '../support/area.js';
import { expect, test } from '../support/fixtures.js';

async function searchNames(server, text) {
  const rider = await server.signIn();
  const { results } = await rider.get(`/locations/search?q=${text}`);
  return results.map((result) => result.name);
}

test('an uploaded spreadsheet adds meeting points that riders find', async ({
  server,
  openConsole,
}) => {
  const page = await openConsole(await server.signIn({ role: 'operator' }), { path: '/area-data' });

  await importStopsFile(page, STOPS_CSV);

  await expect(page.getByRole('dialog').getByText('Outside the served area')).toBeVisible();
  expect(await searchNames(server, 'lavoir')).toEqual(['Le Lavoir']);
});

test('a point placed on the map is offered to riders', async ({ server, openConsole }) => {
  const operator = await server.signIn({ role: 'operator' });
  const page = await openConsole(operator, { path: '/meeting-points?commune=Briançon' });

  await page.getByRole('heading', { name: '10 meeting points' }).waitFor();
  await page.locator('[data-map-state="idle"]').click();
  await page.getByLabel('Name', { exact: true }).fill('Le Lavoir');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: '11 meeting points' })).toBeVisible();
  expect(await searchNames(server, 'lavoir')).toEqual(['Le Lavoir']);
});
