import {
  choosePickup,
  selectMeetingPoint,
  tapMapNearSelection,
  tapMapOutsideArea,
} from '../support/bookingFlow.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getVisibleText } from '../support/page.js';

async function openDropoffPicker({ server, openApp }) {
  const page = await openApp(await server.signIn());
  await getButton(page, 'Where to?').click();
  return page;
}

test('check 1: a destination outside the area is refused', async ({ server, openApp }) => {
  const page = await openApp(await server.signIn());
  await choosePickup(page);

  await tapMapOutsideArea(page);

  await expect(getVisibleText(page, 'Outside the served area.')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('check 2: a meeting point 100 m away is listed first', async ({ server, openApp }) => {
  const page = await openDropoffPicker({ server, openApp });
  await selectMeetingPoint(page, 'Briançon station');

  await tapMapNearSelection(page, { northM: 100 });

  await expect(page.getByRole('radio').first()).toContainText(
    /Briançon station.*(9[7-9]|10[0-3])\sm/,
  );
});

test('check 3: the address field is offered without a meeting point', async ({
  server,
  openApp,
}) => {
  const page = await openDropoffPicker({ server, openApp });
  await selectMeetingPoint(page, 'Chantemerle');

  await tapMapNearSelection(page, { northM: 60, eastM: 200 });

  await expect(page.getByRole('textbox', { name: 'Address', exact: true })).toBeVisible();
});

test('a typed address becomes the destination', async ({ server, openApp }) => {
  const page = await openDropoffPicker({ server, openApp });
  await selectMeetingPoint(page, 'Chantemerle');
  await tapMapNearSelection(page, { northM: 60, eastM: 200 });

  await page.getByRole('textbox', { name: 'Address', exact: true }).fill('ch. des faisses');
  await getButton(page, 'Find this address').click();
  await getButton(page, /^Chemin des Faïsses/).click();

  await expect(page.getByRole('radio', { name: /Chemin des Faïsses/ })).toBeChecked();
});
