import { defineConsoleScreen } from '../support/capture.js';

defineConsoleScreen('prices', { path: '/prices', dataPath: /^\/operator\/service-types$/ });

defineConsoleScreen('prices-edit', {
  path: '/prices',
  open: ({ page }) => page.getByRole('button', { name: 'Edit the Airport price' }).click(),
});

defineConsoleScreen('calendar', { path: '/calendar', dataPath: /^\/operator\/calendar$/ });

defineConsoleScreen('calendar-edit', {
  path: '/calendar',
  open: ({ page }) => page.getByRole('button', { name: /^Edit Sat 6 Feb/ }).click(),
});

defineConsoleScreen('calendar-exhausted', {
  path: '/calendar',
  async arrange({ user }) {
    const { entries } = await user.get('/operator/calendar');
    await Promise.all(entries.map(({ id }) => user.delete(`/operator/calendar/${id}`)));
  },
});
