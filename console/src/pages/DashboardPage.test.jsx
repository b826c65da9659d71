import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderPage } from '../../test/render';
import DashboardPage from './DashboardPage';

function renderDashboard(overrides) {
  const dashboard = {
    days: [
      { local_date: '2027-01-13', ride_count: 40, passenger_count: 90, revenue_cents: 80_000 },
      { local_date: '2027-01-14', ride_count: 12, passenger_count: 30, revenue_cents: 19_140 },
    ],
    today_counts_by_state: { confirmed: 4, assigned: 1, completed: 7 },
    today_counts_by_service: { private: 12, night: 0, airport: 0, station: 0 },
    today_counts_by_hour: Array(24).fill(0),
    in_progress_count: 0,
    warnings: [],
    ...overrides,
  };
  renderPage(<DashboardPage />, { api: { 'GET /operator/dashboard': dashboard } });
}

test('the date is the server’s', async () => {
  renderDashboard();

  expect(await screen.findByText('Thursday 14 January')).toBeTruthy();
});

test('today’s revenue is that of the last day', async () => {
  renderDashboard();

  expect((await screen.findByRole('link', { name: /Revenue today/ })).textContent).toMatch(
    /191\.40/,
  );
});

test('a warning links to the page that resolves it', async () => {
  renderDashboard({ warnings: ['no_vehicle'] });

  expect((await screen.findByText('Set up the fleet')).getAttribute('href')).toBe('/fleet');
});
