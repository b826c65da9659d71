import { defineAppScreen } from '../support/capture.js';
import { createChild } from '../support/family.js';
import { navigateTo, openTab } from '../support/page.js';

const user = { email: 'camille@example.com' };
const openAccount = ({ page }) => openTab(page, 'Account');

defineAppScreen('account', { user, open: openAccount });

defineAppScreen('account-driver', {
  user: { role: 'driver', name: 'Jean-Baptiste de La Rochefoucauld-Montbel' },
  open: openAccount,
});

defineAppScreen('account-child', {
  arrange: async ({ server, user }) => ({ user: await createChild(server, user) }),
  open: openAccount,
});

defineAppScreen('account-operator', { user: { role: 'operator', name: 'Hélène Roux' } });

defineAppScreen('account-delete', {
  user,
  async open({ page }) {
    await openAccount({ page });
    await page.getByRole('button', { name: 'Delete account' }).click();
  },
});

defineAppScreen('edit-profile', { user, open: ({ page }) => navigateTo(page, 'EditProfile') });
