import { expect } from './fixtures.js';

export const STOPS_CSV = [
  'Nom;Latitude;Longitude',
  'BRIANCON- LE LAVOIR;44,9100;6,6400',
  'LAVOIR NORD;44,9102;6,6401',
  'NEVACHE- ECOLE;45,0185;6,6150',
  'Gap;44,5594;6,0786',
  '',
].join('\n');

/** Chooses `text` as a meeting-point file on the Area data page. */
export function chooseStopsFile(page, text) {
  const file = { name: 'arrets-hiver.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  return page.getByLabel('Meeting points', { exact: true }).setInputFiles(file);
}

export async function importStopsFile(page, text) {
  await chooseStopsFile(page, text);
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText(/^The file was (not )?imported/)).toBeVisible({ timeout: 60_000 });
}
