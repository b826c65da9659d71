import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FakeWebSocket } from '../../test/fakeWebSocket';
import { startLiveInvalidation } from './liveInvalidation';
import { createQueryClient } from './queryClient';

let fetchRides;
let socket;
let stop;

beforeEach(() => {
  vi.useFakeTimers();
  const queryClient = createQueryClient();
  fetchRides = vi.fn(async () => []);
  const query = { queryKey: ['rides'], queryFn: fetchRides, initialData: [], staleTime: Infinity };
  new QueryObserver(queryClient, query).subscribe(() => {});
  stop = startLiveInvalidation(queryClient, 'token-1');
  [socket] = FakeWebSocket.instances;
  socket.open();
});

afterEach(() => {
  stop();
  vi.useRealTimers();
});

test('the token is the first message', () => {
  expect(socket.sentMessages).toEqual(['token-1']);
});

test('a burst of events reloads its domain once', async () => {
  socket.receive({ type: 'rides_changed' });
  socket.receive({ type: 'rides_changed' });
  await vi.advanceTimersByTimeAsync(30_000);

  expect(fetchRides).toHaveBeenCalledTimes(1);
});

test('an event of another domain reloads nothing', async () => {
  socket.receive({ type: 'support_changed' });
  await vi.advanceTimersByTimeAsync(30_000);

  expect(fetchRides).not.toHaveBeenCalled();
});

test('an event during a reload causes another one after it', async () => {
  fetchRides.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 3_000, [])));
  socket.receive({ type: 'rides_changed' });
  await vi.advanceTimersByTimeAsync(1_000);

  socket.receive({ type: 'rides_changed' });
  await vi.advanceTimersByTimeAsync(5_000);

  expect(fetchRides).toHaveBeenCalledTimes(2);
});

test('queries are polled while the socket is closed', async () => {
  socket.close();
  await vi.advanceTimersByTimeAsync(21_000);

  expect(fetchRides).toHaveBeenCalledTimes(2);
});

test('a closed socket is reopened', async () => {
  socket.close();
  await vi.advanceTimersByTimeAsync(1_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});
