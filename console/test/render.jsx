import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { MemoryRouter, Route, Routes } from 'react-router-dom';
import App from '../src/App';
import ClockGate from '../src/components/layout/ClockGate';
import Toasts from '../src/components/layout/Toasts';
import { createQueryClient } from '../src/services/queryClient';
import { installFakeApi } from './fakeApi';

function renderWithProviders(element, { api, url = '/' }) {
  const requests = installFakeApi(api);
  const queryClient = createQueryClient();
  const defaultOptions = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaultOptions,
    queries: { ...defaultOptions.queries, retry: false },
  });
  render(
    <QueryClientProvider client={queryClient}>
      <MemoryRouter initialEntries={[url]}>{element}</MemoryRouter>
    </QueryClientProvider>,
  );
  const getRequests = (route) => requests.filter((request) => request.route === route);
  return { user: userEvent.setup(), getRequests };
}

/** Renders one page or component at `url`, matched by `path`. `api` is for `installFakeApi`. */
export function renderPage(element, { path = '*', ...options } = {}) {
  return renderWithProviders(
    <ClockGate>
      <Routes>
        <Route path={path} element={element} />
      </Routes>
      <Toasts />
    </ClockGate>,
    options,
  );
}

/** Renders the whole console, with its sign-in, layout and routes. */
export function renderApp(options = {}) {
  return renderWithProviders(<App />, options);
}
