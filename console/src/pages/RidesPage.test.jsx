import { screen, waitFor } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { createPage, failNetwork } from '../../test/fakeApi';
import { buildRideRow } from '../../test/fixtures';
import { renderPage } from '../../test/render';
import RidesPage from './RidesPage';

const ROUTE = 'GET /operator/rides';

function answerTwoPages({ params }) {
  return params.cursor
    ? createPage([buildRideRow({ id: 'ride-2', reference: 'SECOND' })])
    : createPage([buildRideRow()], 'cursor-1');
}

const renderRides = (handler, url) => renderPage(<RidesPage />, { api: { [ROUTE]: handler }, url });
const clickButton = async (user, name) => user.click(await screen.findByRole('button', { name }));

test('a row has the local time and the amount', async () => {
  renderRides(createPage([buildRideRow()]));

  expect((await screen.findByRole('row', { name: /K7M2QX/ })).textContent).toMatch(
    /12:00.*19\.14\s€/,
  );
});

test('filters in the URL are sent to the server', async () => {
  const { getRequests } = renderRides(createPage([]), '/?state=no_show&from_date=2027-01-01');

  await screen.findByText('No results');

  expect(getRequests(ROUTE)[0].params).toEqual({ state: 'no_show', from_date: '2027-01-01' });
});

test('Next and Previous move between pages', async () => {
  const { user } = renderRides(answerTwoPages);

  await clickButton(user, 'Next');
  await screen.findByText('SECOND');
  await clickButton(user, 'Previous');

  expect(await screen.findByText('K7M2QX')).toBeTruthy();
});

test('a search starts from the first page', async () => {
  const { user, getRequests } = renderRides(answerTwoPages);
  await clickButton(user, 'Next');

  await user.type(screen.getByRole('searchbox'), 'faure');

  await waitFor(() => expect(getRequests(ROUTE).at(-1).params).toEqual({ q: 'faure' }));
});

test('clearing the filters empties the search box', async () => {
  const { user } = renderRides(createPage([]), '/?q=nobody');

  await user.click((await screen.findAllByRole('button', { name: 'Clear filters' }))[0]);

  await screen.findByText('No rides yet');
  expect(screen.getByRole('searchbox').value).toBe('');
});

test('Retry loads the list after a failure', async () => {
  const { user } = renderRides(
    vi.fn(() => createPage([buildRideRow()])).mockImplementationOnce(failNetwork),
  );

  await clickButton(user, 'Retry');

  expect(await screen.findByText('K7M2QX')).toBeTruthy();
});
