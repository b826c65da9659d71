import { screen, waitFor, within } from '@testing-library/react';
import { afterEach, expect, test } from 'vitest';
import { createPage, failNetwork, NOW } from '../../test/fakeApi';
import { renderPage } from '../../test/render';
import SupportPage from './SupportPage';

const CAMILLE = {
  user_id: 'camille',
  name: 'Camille Faure',
  role: 'rider',
  phone: '+33639980001',
  language: 'en',
  last_message_body: 'Do you carry skis?',
  last_message_from_role: 'rider',
  last_message_at: NOW,
  unanswered_since: NOW,
};
const NOAH = { ...CAMILLE, user_id: 'noah', name: 'Noah Petit', unanswered_since: null };
const MESSAGE = {
  id: 'message-1',
  from_role: 'rider',
  author_first_name: 'Camille',
  body: '<b>Do you carry skis?</b>',
  ride_id: 'ride-1',
  ride_reference: 'K7M4QD',
  sent_at: NOW,
};
const RIDE = {
  id: 'ride-1',
  reference: 'K7M4QD',
  state: 'confirmed',
  rider_name: 'Camille Faure',
  pickup_label: 'Chantemerle',
  dropoff_label: 'Briançon station',
  scheduled_at: NOW,
  amount_cents: 1400,
};
const REPLY_ROUTE = 'POST /operator/support/threads/camille/messages';

function renderSupport(api = {}) {
  return renderPage(<SupportPage />, {
    url: '/support/camille',
    path: '/support/:userId',
    api: {
      'GET /operator/support/threads': ({ params }) =>
        createPage([params.status === 'unanswered' ? CAMILLE : NOAH]),
      'GET /operator/support/threads/camille': CAMILLE,
      'GET /operator/support/threads/noah': NOAH,
      'GET /operator/support/threads/camille/messages': createPage([MESSAGE]),
      'GET /operator/support/threads/noah/messages': createPage([]),
      'GET /operator/rides': createPage([RIDE]),
      [REPLY_ROUTE]: {},
      ...api,
    },
  });
}

const findReplyField = () => screen.findByRole('textbox', { name: 'Reply' });

async function sendReply(user) {
  await user.type(await findReplyField(), 'Yes');
  await user.click(screen.getByRole('button', { name: 'Send' }));
}

afterEach(() => sessionStorage.clear());

test('lists unanswered threads before answered threads', async () => {
  renderSupport();
  await screen.findByRole('link', { name: /Noah Petit/ });

  const links = screen.getAllByRole('link', { name: /Do you carry skis/ });

  expect(links.map((link) => link.pathname)).toEqual(['/support/camille', '/support/noah']);
});

test('shows markup in a message as text', async () => {
  renderSupport();

  expect(await within(await screen.findByRole('log')).findByText(MESSAGE.body)).toBeTruthy();
});

test('links a message to its ride', async () => {
  renderSupport();

  const link = await screen.findByRole('link', { name: /^Ride K7M/ });

  expect(link.pathname).toBe('/rides/ride-1');
});

test('shows the rides of the customer beside the thread', async () => {
  const { getRequests } = renderSupport();

  await screen.findByText('Chantemerle → Briançon station');

  expect(getRequests('GET /operator/rides')[0].params.customer_id).toBe('camille');
});

test('clears the field after a reply is sent', async () => {
  const { user, getRequests } = renderSupport();

  await sendReply(user);

  await waitFor(async () => expect((await findReplyField()).value).toBe(''));
  expect(getRequests(REPLY_ROUTE)[0].body.body).toBe('Yes');
});

test('retries a failed reply with the same idempotency key and text', async () => {
  const { user, getRequests } = renderSupport({ [REPLY_ROUTE]: failNetwork });
  await sendReply(user);

  await user.click(await screen.findByRole('button', { name: 'Retry' }));

  const [firstRequest, secondRequest] = getRequests(REPLY_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('keeps a draft while another thread is open', async () => {
  const { user } = renderSupport();
  await user.type(await findReplyField(), 'Yes');
  await user.click(screen.getByRole('link', { name: /Noah Petit/ }));
  await screen.findByText('No messages yet');

  await user.click(screen.getByRole('link', { name: /^Camille Faure/ }));

  expect((await findReplyField()).value).toBe('Yes');
});

test('marks a thread as answered', async () => {
  const { user } = renderSupport({ 'POST /operator/support/threads/camille/resolve': {} });

  await user.click(await screen.findByRole('button', { name: 'Mark as answered' }));

  expect(await screen.findByText('Marked as answered.')).toBeTruthy();
});
