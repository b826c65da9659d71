import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  return new QueryClient({
    // `always` makes a request fail while offline, instead of waiting without a message.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (retryCount, error) =>
          retryCount < 1 && !error.isRefusal && error.code !== 'timeout',
      },
      mutations: { networkMode: 'always' },
    },
  });
}
