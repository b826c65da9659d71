import { screen, within } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createRefusal } from '../../test/fakeApi';
import { buildRideDetail } from '../../test/fixtures';
import { renderPage } from '../../test/render';
import RideDetailPage from './RideDetailPage';

const CANCEL_ROUTE = 'POST /operator/rides/ride-1/cancel';

function renderRide(overrides, api) {
  return renderPage(<RideDetailPage />, {
    path: '/rides/:rideId',
    url: '/rides/ride-1',
    api: { 'GET /operator/rides/ride-1': buildRideDetail(overrides), ...api },
  });
}

async function openCancellation(api) {
  const view = renderRide({}, api);
  await view.user.click(await screen.findByRole('button', { name: 'Cancel the ride' }));
  const submit = () =>
    view.user.click(within(screen.getByRole('dialog')).getByText('Cancel the ride'));
  return { ...view, submit };
}

test('the timeline names a job as automatic', async () => {
  renderRide({
    events: [
      { id: 1, kind: 'fallback_applied', occurred_at: '2027-01-14T10:30:00Z', actor_role: null },
    ],
  });

  expect(await screen.findByText('14 Jan 2027, 11:30 · Automatic')).toBeTruthy();
});

test('an ended ride cannot be cancelled or assigned', async () => {
  renderRide({ state: 'completed', ended_at: '2027-01-14T11:15:00Z' });

  await screen.findByText('Ride K7M2QX');

  expect(screen.queryByText(/Cancel the ride|Assign a vehicle|Change the vehicle/)).toBeNull();
});

test('an unknown ride offers the list instead of Retry', async () => {
  renderRide({}, { 'GET /operator/rides/ride-1': createRefusal('not_found', '', { status: 404 }) });

  await screen.findByText('Page not found');

  expect(screen.queryByText('Retry')).toBeNull();
});

test('a cancellation needs a reason', async () => {
  const { submit, getRequests } = await openCancellation();

  await submit();

  await screen.findByText('Fill in this field.');
  expect(getRequests(CANCEL_ROUTE)).toEqual([]);
});

test('a refused cancellation keeps the reason', async () => {
  const { user, submit } = await openCancellation({
    [CANCEL_ROUTE]: createRefusal('invalid_transition', 'This ride has ended.'),
  });
  await user.type(screen.getByLabelText('Reason'), 'Road closed');

  await submit();

  await screen.findByText('This ride has ended.');
  expect(screen.getByLabelText('Reason').value).toBe('Road closed');
});

test('Escape asks before it discards a typed reason', async () => {
  const { user } = await openCancellation();

  await user.type(screen.getByLabelText('Reason'), 'Road closed{Escape}');

  expect(await screen.findByText('Discard your changes?')).toBeTruthy();
});

test('an operator completes a ride with passengers on board', async () => {
  const { user } = renderRide(
    { state: 'picked_up' },
    { 'POST /operator/rides/ride-1/complete': buildRideDetail({ state: 'completed' }) },
  );
  await user.click(await screen.findByRole('button', { name: 'Mark as dropped off' }));

  await user.click(screen.getByRole('button', { name: 'Complete the ride' }));

  expect(await screen.findByText('Ride K7M2QX is completed.')).toBeTruthy();
});
