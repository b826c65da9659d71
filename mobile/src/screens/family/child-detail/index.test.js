import { fireEvent, screen } from '@testing-library/react-native';
import { buildChild } from '../../../../test/fixtures/family';
import { advanceTime, navigateTo, renderApp } from '../../../../test/renderApp';

const CHILD_ROUTE = '/family/children/{child_id}';

async function renderDetail(overrides) {
  const child = buildChild(overrides);
  const app = await renderApp({ state: { children: [child] }, route: ['Family'] });
  await navigateTo('ChildDetail', { childId: child.id });
  return app;
}

async function allowSharedRides() {
  fireEvent(screen.getByLabelText('Shared rides'), 'valueChange', true);
  await advanceTime(100);
}

test('a switch saves the permission', async () => {
  const { server } = await renderDetail();

  await allowSharedRides();

  expect(server.state.children[0].allows_shared_rides).toBe(true);
});

test('a switch returns to its value when the save fails', async () => {
  const { server } = await renderDetail();
  server.refuseOnce(`PATCH ${CHILD_ROUTE}`, 503, 'service_unavailable', 'Not responding.');

  await allowSharedRides();

  expect(screen.getByText('Not responding.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shared rides')).not.toBeChecked();
});

test('disconnecting the phone offers to connect one', async () => {
  const { user } = await renderDetail({ paired_at: '2027-01-10T09:00:00Z' });

  await user.press(screen.getByText('Disconnect the phone'));
  await user.press(screen.getByRole('button', { name: 'Disconnect' }));

  expect(await screen.findByText('Connect a phone')).toBeOnTheScreen();
});

test('the removal sheet states where the credit goes', async () => {
  const { user } = await renderDetail();

  await user.press(screen.getByText('Remove from family'));

  expect(screen.getByText(/The remaining 13.40\s€ goes to your own credit/)).toBeOnTheScreen();
});

test('a removed child leaves the family', async () => {
  const { user } = await renderDetail();

  await user.press(screen.getByText('Remove from family'));
  await user.press(screen.getByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('Let your children ride on their own')).toBeOnTheScreen();
});

test('a refused removal shows the reason', async () => {
  const { server, user } = await renderDetail();
  server.refuseOnce(`DELETE ${CHILD_ROUTE}`, 409, 'child_has_open_rides', 'A ride is booked.');

  await user.press(screen.getByText('Remove from family'));
  await user.press(screen.getByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('A ride is booked.')).toBeOnTheScreen();
});

test('the ride history requests the rides of the child', async () => {
  const { server, user } = await renderDetail();

  await user.press(screen.getByText('Rides'));
  await screen.findByText('Léa’s rides');

  expect(server.getRequests('GET /rides').at(-1).query.rider_id).toBe(buildChild().id);
});
