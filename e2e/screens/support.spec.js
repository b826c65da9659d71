import { defineAppScreen, defineConsoleScreen } from '../support/capture.js';
import { createVehicle } from '../support/fleet.js';
import { getButton, navigateTo } from '../support/page.js';
import { bookRide } from '../support/rides.js';

const sendMessage = (user, body, ride) =>
  user.post('/support/messages', { body, ride_id: ride?.id });

const sendReply = (operator, user, body) =>
  operator.post(`/operator/support/threads/${user.id}/messages`, { body });

async function arrangeThread(server, rider, operator) {
  await createVehicle(server);
  const ride = await bookRide(rider);
  await sendMessage(
    rider,
    'Hello! We have two pairs of skis and a pushchair. Will they fit?',
    ride,
  );
  await server.setClock('2027-01-14T09:04:00Z');
  await sendReply(operator, rider, 'Hello Camille. Yes, the van has a ski rack and a large boot.');
  await sendMessage(rider, 'Great. Where exactly does it stop in Chantemerle?');
  return { rideId: ride.id, reference: ride.reference };
}

async function arrangeAppThread({ server, user }) {
  return arrangeThread(
    server,
    user,
    await server.signIn({ role: 'operator', name: 'Hélène Roux' }),
  );
}

defineAppScreen('support', {
  arrange: arrangeAppThread,
  open: ({ page, data }) => navigateTo(page, 'Support', data),
  dataPath: /^\/support\/messages$/,
  hasEmptyState: true,
});

defineAppScreen('support-failed', {
  arrange: arrangeAppThread,
  async open({ page }) {
    await navigateTo(page, 'Support');
    await page.route('**/support/messages', (route) =>
      route.request().method() === 'POST' ? route.abort() : route.fallback(),
    );
    await page.getByRole('textbox', { name: 'Message' }).fill('We may be five minutes late.');
    await getButton(page, 'Send').click();
    await page.getByText('Not sent').waitFor();
  },
});

defineAppScreen('support-questions', {
  async open({ page }) {
    await navigateTo(page, 'Support');
    await getButton(page, 'Common questions').click();
    await page.getByRole('dialog').getByText('How do shared rides work?').click();
  },
});

defineConsoleScreen('support-inbox', {
  path: '/support',
  async arrange({ server, user: operator }) {
    const answeredRider = await server.signIn({ name: 'Oliver Bennett' });
    await sendMessage(answeredRider, 'I left a glove in the van last night.');
    await sendReply(operator, answeredRider, 'We found it. It is at our desk in Briançon.');
    const waitingRider = await server.signIn({ name: 'Noah Petit' });
    await sendMessage(waitingRider, 'Bonjour, acceptez-vous les chiens à bord ?');
    const rider = await server.signIn({ name: 'Camille Faure' });
    await arrangeThread(server, rider, operator);
    return { path: `/support/${rider.id}` };
  },
  dataPath: /^\/operator\/support\/threads/,
  hasEmptyState: true,
});
