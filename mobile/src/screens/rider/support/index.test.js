import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/buttons';
import { buildNotification, buildSupportMessage } from '../../../../test/fixtures/messages';
import { advanceTime, navigateTo, renderApp, restartApp } from '../../../../test/renderApp';

const SEND_ROUTE = 'POST /support/messages';
const QUESTION = 'Do you carry skis?';
const route = ['Support'];

async function sendQuestion(user) {
  await user.paste(screen.getByLabelText('Message'), QUESTION);
  await pressButton(user, 'Send');
}

async function renderFailedMessage() {
  const app = await renderApp({ route });
  app.server.refuseOnce(SEND_ROUTE, 503, 'service_unavailable', 'Not responding.');
  await sendQuestion(app.user);
  await screen.findByText('Not sent');
  return app;
}

async function announceChange(server, type) {
  await act(async () => server.publishEvent({ type }));
  await advanceTime(100);
}

test('a common question opens its answer', async () => {
  const { user } = await renderApp({ route });

  await user.press(await screen.findByText('Can I cancel a ride?'));

  expect(screen.getByText(/free until a driver is assigned/)).toBeOnTheScreen();
});

test('a blank message cannot be sent', async () => {
  const { user } = await renderApp({ route });

  await user.paste(screen.getByLabelText('Message'), '  ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a message shows as sending until the server answers', async () => {
  const { server, user } = await renderApp({ route });
  server.overrideOnce(SEND_ROUTE, () => new Promise(() => {}));

  await sendQuestion(user);

  expect(await screen.findByText('Sending…')).toBeOnTheScreen();
});

test('a stored message is shown once, as sent', async () => {
  const { user } = await renderApp({ route });

  await sendQuestion(user);

  await screen.findByText('Sent · 09:30');
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

test('a message written from a ride refers to that ride', async () => {
  const rideId = buildNotification().ride_id;
  const { server, user } = await renderApp({ route: ['Support', { rideId, reference: 'K7M4QD' }] });

  await sendQuestion(user);

  expect(server.state.supportMessages[0].ride_id).toBe(rideId);
});

test('Retry reuses the idempotency key', async () => {
  const { server, user } = await renderFailedMessage();

  await pressButton(user, 'Retry');
  await screen.findByText('Sent · 09:30');

  const [firstRequest, secondRequest] = server.getRequests(SEND_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a message whose response was lost shows as sent after a reload', async () => {
  const { server, user } = await renderApp({ route });
  server.timeOutOnce(SEND_ROUTE);
  await sendQuestion(user);

  await announceChange(server, 'support_changed');

  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('a failed message survives a restart', async () => {
  await renderFailedMessage();

  await restartApp({ route });

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('a failed message can be deleted', async () => {
  const { user } = await renderFailedMessage();

  await pressButton(user, 'Delete');

  expect(await screen.findByText('Ask the local team')).toBeOnTheScreen();
});

test('a draft survives leaving the screen', async () => {
  const { user } = await renderApp({ route });
  await user.paste(screen.getByLabelText('Message'), QUESTION);

  await pressButton(user, 'Back');
  await navigateTo(...route);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(QUESTION);
});

test('a reply appears without a refresh', async () => {
  const { server } = await renderApp({ route });
  server.state.supportMessages = [buildSupportMessage()];

  await announceChange(server, 'support_changed');

  expect(screen.getByText('Yes, up to eight pairs.')).toBeOnTheScreen();
});

test('opening the thread marks only support notifications as read', async () => {
  const notifications = [buildNotification({ kind: 'support_replied' }), buildNotification()];

  await renderApp({ state: { notifications }, route });
  await advanceTime(100);

  expect(notifications.map(({ read_at }) => read_at !== null)).toEqual([true, false]);
});
