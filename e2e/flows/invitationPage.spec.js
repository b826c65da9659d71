import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/fixtures.js';
import { createVehicle } from '../support/fleet.js';
import { bookRide } from '../support/rides.js';

const SMALL_PHONE = { width: 320, height: 640 };

for (const colorScheme of ['light', 'dark']) {
  test(`the invitation page is accessible in ${colorScheme} mode`, async ({
    server,
    createPage,
  }) => {
    await createVehicle(server);
    const rider = await server.signIn({ role: 'rider' });
    const ride = await bookRide(rider, { shared: true });
    const { url } = await rider.post(`/rides/${ride.id}/invitation`);
    const page = await createPage({ viewport: SMALL_PHONE, colorScheme, locale: 'fr-FR' });

    await page.goto(url);

    await expect(page.getByText('Saint-Chaffrey → Briançon')).toBeVisible();
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}
