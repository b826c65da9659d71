import { fireEvent, screen } from '@testing-library/react-native';
import { getLastBody } from '../../../../test/bookingSteps';
import { findButton, pressButton } from '../../../../test/buttons';
import { SIGN_IN_CODE } from '../../../../test/fixtures/accounts';
import { buildInvitation } from '../../../../test/fixtures/quotes';
import { buildRide } from '../../../../test/fixtures/rides';
import { createInMemoryServer } from '../../../../test/inMemoryServer';
import { renderApp } from '../../../../test/renderApp';

const INVITATION_URL = 'reinette://join/abc123';

function renderInvitation(overrides) {
  return renderApp({
    state: { invitation: buildInvitation(overrides) },
    initialUrl: INVITATION_URL,
  });
}

test('a link opened while signed out shows the invitation after sign-in', async () => {
  const { user } = await renderApp({ token: null, initialUrl: INVITATION_URL });

  await user.paste(screen.getByLabelText('E-mail'), 'camille@example.com');
  await pressButton(user, 'Send me a code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), SIGN_IN_CODE);

  expect(await screen.findByText('Saint-Chaffrey → Briançon')).toBeOnTheScreen();
});

test('joining quotes a shared ride at the time of the invitation', async () => {
  const { server, user } = await renderInvitation();

  await pressButton(user, 'Join this ride');

  expect(getLastBody(server, 'POST /quotes')).toMatchObject({
    shared: true,
    scheduled_at: '2027-01-14T16:30:00Z',
    invitation_token: 'abc123',
  });
});

test('joining asks for the pickup point when none is suggested', async () => {
  const { user } = await renderInvitation({ suggested_pickup: null });

  await pressButton(user, 'Join this ride');

  expect(await screen.findByText('Where do we pick you up?')).toBeOnTheScreen();
});

test.each([
  ['full', 'This ride is full'],
  ['expired', 'This invitation has expired'],
  ['cancelled', 'This ride was cancelled'],
])('a %s invitation offers a separate booking', async (status, expectedTitle) => {
  await renderInvitation({ status });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(await findButton('Book my own ride')).toBeEnabled();
});

test('a member of the group is offered their ride', async () => {
  await renderInvitation({ own_ride_id: buildRide().id });

  expect(await findButton('View my ride')).toBeOnTheScreen();
});

test('an unknown token says that the link may be incomplete', async () => {
  const server = createInMemoryServer();
  server.refuseOnce('GET /invitations/{token}', 404, 'not_found', 'We could not find this.');

  await renderApp({ server, initialUrl: INVITATION_URL });

  expect(await screen.findByText('We cannot find this invitation')).toBeOnTheScreen();
});
