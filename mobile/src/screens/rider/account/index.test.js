import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/fixtures/accounts';
import { advanceTime, renderApp } from '../../../../test/renderApp';

const renderAccount = (options) =>
  renderApp({ route: ['Tabs', { screen: 'Account' }], ...options });

const pressLastButton = async (user, name) =>
  user.press((await screen.findAllByRole('button', { name })).at(-1));

test('a new name shows after saving', async () => {
  const { user } = await renderAccount();

  await pressLastButton(user, 'Edit profile');
  await user.paste(screen.getByLabelText('Full name'), 'Camille Petit');
  await pressLastButton(user, 'Save');

  expect(await screen.findByText('Camille Petit')).toBeOnTheScreen();
});

test('a refused phone number keeps the typed text and shows the reason', async () => {
  const { server, user } = await renderApp({ route: ['EditProfile'] });
  server.refuseOnce('PATCH /me', 422, 'invalid_phone', 'Check this phone number.');

  await user.paste(screen.getByLabelText('Mobile number'), '06 39');
  await pressLastButton(user, 'Save');

  expect(await screen.findByText('Check this phone number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('06 39');
});

test('choosing French translates the app', async () => {
  const { user } = await renderAccount();

  await user.press(screen.getByRole('radio', { name: 'Français' }));

  expect(await screen.findByRole('tab', { name: 'Trajets' })).toBeOnTheScreen();
});

test('the data export opens the share sheet', async () => {
  const { adapters, user } = await renderAccount();

  await pressLastButton(user, /Export my data/);
  await advanceTime(100);

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'reinette-data.json', mimeType: 'application/json' }),
  );
});

test('signing out removes the token and the cached data', async () => {
  const { adapters, user } = await renderAccount();

  await pressLastButton(user, 'Sign out');
  await pressLastButton(user, 'Sign out');
  await advanceTime(1000);

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(await adapters.tokenStore.read()).toBeNull();
  expect(JSON.stringify(storedItems)).not.toContain('Camille');
});

test('deleting the account returns to sign-in', async () => {
  const { user } = await renderAccount();

  await pressLastButton(user, 'Delete account');
  await pressLastButton(user, 'Delete for good');

  expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
});

test('a refused deletion says what to settle', async () => {
  const { server, user } = await renderAccount();
  server.refuseOnce('DELETE /me', 409, 'account_has_credit', 'You still have credit.');

  await pressLastButton(user, 'Delete account');
  await pressLastButton(user, 'Delete for good');

  expect(await screen.findByText('You still have credit.')).toBeOnTheScreen();
});

test('a child has no card, profile editing or deletion', async () => {
  await renderAccount({ state: { profile: buildProfile({ role: 'child', email: null }) } });

  const name = /Payment methods|Edit profile|Delete account/;
  expect(screen.queryAllByRole('button', { name })).toEqual([]);
});
