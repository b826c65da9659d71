import { expect, test } from '../support/fixtures.js';
import { signUp } from '../support/signIn.js';

test('a new rider stays signed in after a restart', async ({ openApp, server }) => {
  const page = await openApp(null);
  await signUp(page, server, { email: 'noah@example.com', name: 'Noah', phone: '+447700900123' });
  await page.getByRole('tab', { name: 'My rides' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'My rides' })).toBeVisible();
});
