import { STOPS_CSV, chooseStopsFile, importStopsFile } from '../support/area.js';
import { defineConsoleScreen } from '../support/capture.js';

defineConsoleScreen('meeting-points', {
  path: '/meeting-points',
  dataPath: /^\/operator\/meeting-points$/,
});

defineConsoleScreen('meeting-point-form', {
  path: '/meeting-points',
  open: ({ page }) => page.getByRole('button', { name: 'Edit Chantemerle' }).click(),
});

defineConsoleScreen('destinations', {
  path: '/destinations',
  dataPath: /^\/operator\/destinations$/,
});

defineConsoleScreen('destination-form', {
  path: '/destinations',
  open: ({ page }) => page.getByRole('button', { name: 'Edit Turin airport' }).click(),
});

defineConsoleScreen('area-data', {
  path: '/area-data',
  dataPath: /^\/operator\/(area-data|imports)$/,
});

defineConsoleScreen('area-data-upload', {
  path: '/area-data',
  open: ({ page }) => chooseStopsFile(page, STOPS_CSV),
});

defineConsoleScreen('area-data-summary', {
  path: '/area-data',
  open: ({ page }) => importStopsFile(page, STOPS_CSV),
});

defineConsoleScreen('area-data-history', {
  path: '/area-data',
  async open({ page }) {
    await importStopsFile(page, STOPS_CSV);
    await page.keyboard.press('Escape');
    await importStopsFile(page, 'Nom;Latitude\nLe Lavoir;44,91\n');
    await page.keyboard.press('Escape');
  },
});
