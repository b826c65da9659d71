import { defineAppScreen } from '../support/capture.js';
import { enterEmail, signInWithCode } from '../support/signIn.js';

defineAppScreen('sign-in', { user: null });

defineAppScreen('sign-in-code', {
  user: null,
  async open({ page }) {
    await enterEmail(page, 'camille@example.com');
    await page.getByLabel('6-digit code').fill('4072');
  },
});

defineAppScreen('complete-profile', {
  user: null,
  open: ({ page, server }) => signInWithCode(page, server, 'noah@example.com'),
});
