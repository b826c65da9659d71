import { act, screen } from '@testing-library/react-native';
import { PUSH_TOKEN, createFakePush } from '../../../test/fakes/fakePush';
import { buildProfile } from '../../../test/fixtures/accounts';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const REPLY_DATA = { kind: 'support_replied', user_id: buildProfile().id };

async function renderWithPush(pushOptions, options) {
  const push = createFakePush(pushOptions);
  const app = await renderApp({ adapters: { push }, ...options });
  await advanceTime(100);
  return { ...app, push };
}

const getRouteName = () => navigationRef.getCurrentRoute().name;

test('the token is registered when notifications are allowed', async () => {
  const { server } = await renderWithPush();

  expect(server.state.pushToken).toEqual(PUSH_TOKEN);
});

test('a rotated token is registered', async () => {
  const { push, server } = await renderWithPush();

  act(() => push.rotateToken({ ...PUSH_TOKEN, token: 'rotated' }));
  await advanceTime(100);

  expect(server.state.pushToken.token).toBe('rotated');
});

test('the token is unregistered when notifications are blocked', async () => {
  const state = { pushToken: PUSH_TOKEN };

  const { server } = await renderWithPush({ permission: 'blocked' }, { state });

  expect(server.state.pushToken).toBeNull();
});

test('the permission is not requested at launch', async () => {
  const { push } = await renderWithPush({ permission: 'requestable' });

  expect(push.requestPermission).not.toHaveBeenCalled();
});

test('accepting the prompt registers the token', async () => {
  const { server, user } = await renderWithPush(
    { permission: 'requestable' },
    { route: ['Inbox'] },
  );

  await user.press(screen.getByText('Turn on notifications'));
  await advanceTime(100);

  expect(server.state.pushToken).toEqual(PUSH_TOKEN);
});

test('the prompt opens Settings when notifications are blocked', async () => {
  const { adapters, user } = await renderWithPush({ permission: 'blocked' }, { route: ['Inbox'] });

  await user.press(screen.getByText('Turn on notifications in Settings'));

  expect(adapters.links.openSettings).toHaveBeenCalled();
});

test('a tap opens the screen of the notification', async () => {
  const { push } = await renderWithPush();

  await act(async () => push.tapNotification(REPLY_DATA));

  expect(getRouteName()).toBe('Support');
});

test('a tap that launches the app opens the screen of the notification', async () => {
  await renderWithPush({ launchData: REPLY_DATA });

  expect(getRouteName()).toBe('Support');
});

test('a notification of another user opens nothing', async () => {
  await renderWithPush({ launchData: { ...REPLY_DATA, user_id: 'previous-user' } });

  expect(getRouteName()).toBe('Home');
});

test('the end of the session dismisses delivered notifications', async () => {
  const { push, server } = await renderWithPush();

  await act(async () => server.publishEvent({ type: 'session_revoked' }));

  expect(push.dismissAll).toHaveBeenCalled();
});
