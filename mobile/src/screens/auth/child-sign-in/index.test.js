import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/fixtures/accounts';
import { renderApp } from '../../../../test/renderApp';

async function enterCode(code) {
  const profile = buildProfile({ role: 'child', email: null });
  await renderApp({ token: null, state: { profile }, route: ['ChildSignIn'] });
  fireEvent.changeText(screen.getByLabelText('Code from your parent'), code);
}

test('a code in lower case with a space opens the app without the adult tabs', async () => {
  await enterCode('k7m4 qd9x');

  expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Family' })).toBeNull();
});

test('a wrong code shows the message of the server', async () => {
  await enterCode('AAAAAAAA');

  expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
});
