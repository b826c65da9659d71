import { act, screen } from '@testing-library/react-native';
import { buildChild } from '../../../../test/fixtures/family';
import { advanceTime, renderApp } from '../../../../test/renderApp';

async function renderCode(overrides) {
  const child = buildChild(overrides);
  const route = ['PairingCode', { childId: child.id }];
  const app = await renderApp({ state: { children: [child] }, route });
  await screen.findByText('K7M4 QD9X');
  return app;
}

test('the code is shown with its expiry time', async () => {
  await renderCode();

  expect(screen.getByText('Works once, until 10:15')).toBeOnTheScreen();
});

test('an expired code says so', async () => {
  await renderCode();

  await advanceTime(16 * 60_000);

  expect(screen.getByText('This code has expired.')).toBeOnTheScreen();
});

test('a reconnection does not replace the code', async () => {
  const { server } = await renderCode();

  await act(async () => server.publishEvent({ type: 'resync' }));
  await advanceTime(100);

  expect(server.getRequests('POST /family/children/{child_id}/pairing-code')).toHaveLength(1);
});

test('the replacement of a paired phone is confirmed live', async () => {
  const { server } = await renderCode({ paired_at: '2027-01-10T09:00:00Z' });
  server.state.children[0].paired_at = '2027-01-14T09:01:00Z';

  await act(async () => server.publishEvent({ type: 'family_changed' }));

  expect(await screen.findByText('Phone connected')).toBeOnTheScreen();
});
