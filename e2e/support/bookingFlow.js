// Steps through the app's booking screens, in English.
import { expect } from '@playwright/test';
import { getButton, getVisibleText } from './page.js';

const TILE_SIZE_PX = 512;
const PICKER_ZOOM = 15.2;
const EARTH_CIRCUMFERENCE_M = 40_075_017;
const VALLEY_LATITUDE_RAD = (44.9 * Math.PI) / 180;
const PICKER_PIXELS_PER_METRE =
  (TILE_SIZE_PX * 2 ** PICKER_ZOOM) / (EARTH_CIRCUMFERENCE_M * Math.cos(VALLEY_LATITUDE_RAD));

export const getService = (page, name) =>
  page.getByRole('radio', { name: new RegExp(`^${name},`) });

export async function waitForMap(page) {
  await expect(page.locator('.maplibregl-map[aria-busy="false"]:visible')).toHaveCount(1);
}

export async function typeSearch(page, searchText) {
  await page.getByRole('textbox', { name: 'Search a place or an address' }).fill(searchText);
}

/** Searches for the meeting point `name` in Point picker and selects it, without confirming. */
export async function selectMeetingPoint(page, name) {
  await typeSearch(page, name);
  await getButton(page, new RegExp(`^${name} Meeting point`)).click();
  await page.getByRole('radio', { name, checked: true }).waitFor();
}

/** Taps Point picker's map at `northM` and `eastM` metres from the selected point. */
export async function tapMapNearSelection(page, { northM = 0, eastM = 0 }) {
  const marker = page.getByTestId('selection-marker');
  // The camera must have stopped, or the offset would be measured from a moving marker.
  await expect(async () => {
    const before = await marker.boundingBox();
    await page.waitForTimeout(600);
    await waitForMap(page);
    expect(await marker.boundingBox()).toEqual(before);
  }).toPass();
  const { x, y, width, height } = await marker.boundingBox();
  await page.mouse.click(
    x + width / 2 + eastM * PICKER_PIXELS_PER_METRE,
    y + height / 2 - northM * PICKER_PIXELS_PER_METRE,
  );
}

/** Taps the overview's bottom left corner, which is in the Écrins massif, outside the area. */
export async function tapMapOutsideArea(page) {
  await waitForMap(page);
  await page.mouse.click(10, 420);
}

export async function choosePickup(page, name = 'Chantemerle') {
  await getButton(page, 'Where from?').click();
  await selectMeetingPoint(page, name);
  await getButton(page, 'Set as pickup point').click();
  await page.getByRole('heading', { name: 'Where are you going?' }).waitFor();
}

/** Goes from Home to Ride options. */
export async function chooseRoute(page, from = 'Chantemerle', to = 'Briançon station') {
  await choosePickup(page, from);
  await selectMeetingPoint(page, to);
  await getButton(page, 'Set as destination').click();
}

/** `localTime` is the valley's wall-clock time, as in "2027-01-14T20:00". */
export async function choosePickupTime(page, localTime) {
  await page.getByRole('radiogroup', { name: 'Pickup time' }).getByRole('radio').last().click();
  await page.locator('input[type="datetime-local"]').fill(localTime);
  await getButton(page, 'Set this time').click();
}

export async function turnOnSharing(page) {
  await page.getByRole('switch', { name: 'Share this ride' }).click();
  await getVisibleText(page, 'Shared-ride discount').waitFor();
}

export const continueToPayment = (page) => getButton(page, /^Continue ·/).click();

export const pressBook = (page) => getButton(page, /^Book ·/).click();
