import { fireEvent, screen, within } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createPage } from '../../test/fakeApi';
import { renderPage } from '../../test/render';
import MembershipsPage from './MembershipsPage';

const UPDATE_SEASON = 'PUT /operator/plans/season';
const SEND_GIFT = 'POST /operator/memberships/membership-1/gift';
const SEASON_SETTINGS = {
  price_cents: 4900,
  discount_pct: 30,
  is_on_sale: true,
  starts: '2026-12-01',
  ends: '2027-04-30',
};
const MEMBER = {
  id: 'membership-1',
  user_id: 'rider-1',
  name: 'Camille Faure',
  plan: 'season',
  starts: '2027-01-14',
  ends: '2027-04-30',
  gift_status: 'pending',
};

function renderMemberships(planOverrides) {
  const plan = { code: 'season', active_member_count: 1, ...SEASON_SETTINGS, ...planOverrides };
  return renderPage(<MembershipsPage />, {
    api: {
      'GET /operator/plans': { plans: [plan], pending_gift_count: 1 },
      'GET /operator/memberships': createPage([MEMBER]),
      [UPDATE_SEASON]: '',
      [SEND_GIFT]: '',
    },
  });
}

async function submitLastDay(user, date) {
  await user.click(await screen.findByRole('button', { name: 'Edit: Season plan' }));
  fireEvent.change(screen.getByLabelText('Last day'), { target: { value: date } });
  await user.click(screen.getByRole('button', { name: 'Save' }));
}

test('saves new season dates', async () => {
  const { user, getRequests } = renderMemberships();

  await submitLastDay(user, '2027-04-18');

  await screen.findByText('Plan saved.');
  expect(getRequests(UPDATE_SEASON)[0].body).toEqual({ ...SEASON_SETTINGS, ends: '2027-04-18' });
});

test('refuses a season that ends before it starts', async () => {
  const { user, getRequests } = renderMemberships();

  await submitLastDay(user, '2026-11-30');

  expect((await screen.findByRole('alert')).textContent).toMatch(/cannot be before the first/);
  expect(getRequests(UPDATE_SEASON)).toEqual([]);
});

test('flags a season that is over', async () => {
  renderMemberships({ ends: '2027-01-13' });

  expect(await screen.findByText('Season over')).toBeTruthy();
});

test('marks a gift folder as sent after a confirmation', async () => {
  const { user, getRequests } = renderMemberships();
  await user.click(await screen.findByRole('button', { name: 'Mark as sent' }));

  await user.click(
    within(screen.getByRole('dialog')).getByRole('button', { name: 'Mark as sent' }),
  );

  await expect.poll(() => getRequests(SEND_GIFT)).toHaveLength(1);
});
