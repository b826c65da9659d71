import { act, screen } from '@testing-library/react-native';
import { buildNotification } from '../../../../test/fixtures/messages';
import { advanceTime, navigateTo, renderApp, restartApp } from '../../../../test/renderApp';

const ARRIVAL_TEXT = buildNotification().body;
const route = ['Inbox'];

async function renderInbox(...notifications) {
  const app = await renderApp({ state: { notifications }, route });
  await advanceTime(100);
  return app;
}

async function receiveArrival(server) {
  server.state.notifications = [buildNotification()];
  await act(async () => server.publishEvent({ type: 'inbox_changed' }));
  await advanceTime(100);
}

test('an empty inbox says what will appear', async () => {
  await renderInbox();

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('a new message appears without a refresh', async () => {
  const { server } = await renderInbox();

  await receiveArrival(server);

  expect(screen.getByText(ARRIVAL_TEXT)).toBeOnTheScreen();
});

test('a shown message is marked as read and stays highlighted', async () => {
  const { server } = await renderInbox(buildNotification());

  expect(server.state.notifications[0].read_at).not.toBeNull();
  expect(screen.getByText('New · 09:30')).toBeOnTheScreen();
});

test('a message stays unread while another screen covers the inbox', async () => {
  const { server } = await renderInbox();
  await navigateTo('Support');

  await receiveArrival(server);

  expect(server.state.notifications[0].read_at).toBeNull();
});

test('pressing a message opens its screen', async () => {
  const reply = buildNotification({ kind: 'support_replied', body: 'Hello', ride_id: null });
  const { user } = await renderInbox(reply);

  await user.press(screen.getByText('Hello'));

  expect(await screen.findByText('Ask the local team')).toBeOnTheScreen();
});

test('messages are readable offline after a restart', async () => {
  await renderInbox(buildNotification());

  await restartApp({ isOnline: false, route });

  expect(screen.getByText(ARRIVAL_TEXT)).toBeOnTheScreen();
});
