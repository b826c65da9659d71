import { act, screen, waitFor, within } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createRefusal, failNetwork } from '../../test/fakeApi';
import { clickMap } from '../../test/fakeMaplibre';
import { renderPage } from '../../test/render';
import MeetingPointsPage from './MeetingPointsPage';

const CHURCH = {
  id: 'church',
  name: 'Église',
  commune: 'Névache',
  lat: 45.02,
  lng: 6.6,
  active: true,
};
const STATION = {
  ...CHURCH,
  lat: 44.89,
  id: 'station',
  name: 'Gare',
  commune: 'Briançon',
  active: false,
};
const CREATE_ROUTE = 'POST /operator/meeting-points';

function renderMeetingPoints({ api, url } = {}) {
  return renderPage(<MeetingPointsPage />, {
    url,
    api: { 'GET /operator/meeting-points': [CHURCH, STATION], [CREATE_ROUTE]: CHURCH, ...api },
  });
}

async function addPointOnMap(user) {
  await screen.findByTitle('Gare');
  act(() => clickMap({ lat: 44.91234567, lng: 6.64 }));
  await user.type(await screen.findByLabelText('Name'), 'Le Lavoir');
  await user.click(screen.getByRole('button', { name: 'Save' }));
}

test.each([
  ['q=eglise', 'Église'],
  ['commune=Briançon', 'Gare'],
  ['status=inactive', 'Gare'],
])('filter %s keeps only %s', async (search, expectedName) => {
  renderMeetingPoints({ url: `/?${search}` });

  const buttons = within(await screen.findByRole('table')).getAllByRole('button');

  expect(buttons.map((button) => button.getAttribute('aria-label'))).toEqual([
    `Edit ${expectedName}`,
  ]);
});

test('overlapping pins become one cluster with a count', async () => {
  const neighbour = { ...CHURCH, id: 'school', name: 'École', lat: 45.0201 };
  renderMeetingPoints({ api: { 'GET /operator/meeting-points': [CHURCH, neighbour] } });

  expect((await screen.findByTitle('Église, École')).textContent).toBe('2');
});

test('a click on the map adds a point at that position', async () => {
  const { user, getRequests } = renderMeetingPoints();

  await addPointOnMap(user);

  await screen.findByText('Meeting point saved.');
  expect(getRequests(CREATE_ROUTE)[0].body).toEqual({
    name: 'Le Lavoir',
    lat: 44.912346,
    lng: 6.64,
    active: true,
  });
});

test('a refused point keeps the form open with the reason', async () => {
  const refusal = createRefusal('outside_area', 'Outside the served area.');
  const { user } = renderMeetingPoints({ api: { [CREATE_ROUTE]: refusal } });

  await addPointOnMap(user);

  await screen.findByText('Outside the served area.');
  expect(screen.getByLabelText('Name').value).toBe('Le Lavoir');
});

test('a point can be deactivated', async () => {
  const route = 'PUT /operator/meeting-points/church';
  const { user, getRequests } = renderMeetingPoints({ api: { [route]: CHURCH } });

  await user.click(await screen.findByRole('button', { name: 'Edit Église' }));
  await user.click(screen.getByLabelText('Offered to riders'));
  await user.click(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getRequests(route)[0]?.body.active).toBe(false));
});

test('a failed load offers Retry', async () => {
  renderMeetingPoints({ api: { 'GET /operator/meeting-points': failNetwork } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeTruthy();
});
