import { act, fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';
import { renderApp } from '../../test/renderApp';

const getKeyboardOffset = () =>
  screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset;

async function renderUnderBanner(height) {
  const app = await renderApp({ token: null, isOnline: false });
  fireEvent(screen.getByText('You are offline.'), 'layout', {
    nativeEvent: { layout: { height } },
  });
  return app;
}

test('the keyboard offset equals the height of the offline banner', async () => {
  await renderUnderBanner(83);

  expect(getKeyboardOffset()).toBe(83);
});

test('the keyboard offset returns to zero with the connection', async () => {
  const { adapters } = await renderUnderBanner(83);

  await act(async () => adapters.connectivity.setOnline(true));

  expect(getKeyboardOffset()).toBe(0);
});
