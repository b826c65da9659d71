import { fireEvent, screen } from '@testing-library/react-native';
import { SESSION_TOKEN, SIGN_IN_CODE, buildProfile } from '../../../../test/fixtures/accounts';
import { advanceTime, renderApp } from '../../../../test/renderApp';

async function requestCode(user, email = 'camille@example.com') {
  await user.paste(screen.getByLabelText('E-mail'), email);
  await user.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

test('a correct code stores the token and opens the app', async () => {
  const { adapters, user } = await renderApp({ token: null });

  await requestCode(user);
  await enterCode(SIGN_IN_CODE);

  expect(await screen.findByRole('tab', { name: 'My rides' })).toBeOnTheScreen();
  expect(await adapters.tokenStore.read()).toBe(SESSION_TOKEN);
});

test('a code pasted with a space is accepted', async () => {
  const { user } = await renderApp({ token: null });

  await requestCode(user);
  await enterCode('040 721');

  expect(await screen.findByRole('tab', { name: 'My rides' })).toBeOnTheScreen();
});

test('a wrong code shows the message of the server', async () => {
  const { user } = await renderApp({ token: null });

  await requestCode(user);
  await enterCode('111111');

  expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  const { user } = await renderApp({ token: null });
  await requestCode(user);
  expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();

  await advanceTime(31_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('a timeout offers Retry', async () => {
  const { server, user } = await renderApp({ token: null });
  server.timeOutOnce('POST /auth/code');
  await requestCode(user);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

test('a new user gives a name and a phone number before the app opens', async () => {
  const profile = buildProfile({ name: '', phone: null, is_profile_complete: false });
  const { server, user } = await renderApp({ state: { profile } });

  await user.paste(screen.getByLabelText('Full name'), 'Noah Petit');
  await user.paste(screen.getByLabelText('Mobile number'), '06 39 98 12 34');
  await user.press(screen.getByRole('button', { name: 'Create my account' }));

  expect(await screen.findByRole('tab', { name: 'My rides' })).toBeOnTheScreen();
  expect(server.state.profile).toMatchObject({ name: 'Noah Petit', phone: '06 39 98 12 34' });
});
