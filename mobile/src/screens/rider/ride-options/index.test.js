import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLastBody, renderRideOptions } from '../../../../test/bookingSteps';
import { findButton, pressButton } from '../../../../test/buttons';
import { CHANTEMERLE, TURIN_AIRPORT, buildRideLocation } from '../../../../test/fixtures/area';
import { buildQuote } from '../../../../test/fixtures/quotes';
import { buildPrice } from '../../../../test/fixtures/rides';
import { advanceTime } from '../../../../test/renderApp';

const NIGHT_OPTION = { price: buildPrice({ total_cents: 1700, private_total_cents: 1700 }) };
const WRONG_SERVICE = { unavailable_reason: 'wrong_service' };
const AIRPORT_LOCATION = {
  ...buildRideLocation({ ...TURIN_AIRPORT, commune: TURIN_AIRPORT.name }),
  meeting_point_id: null,
};

const renderQuote = (fields) => renderRideOptions({ state: { quote: buildQuote(fields) } });
const findService = (name) => screen.findByRole('radio', { name: new RegExp(`^${name},`) });

test('Now shows the real pickup time', async () => {
  await renderRideOptions();

  expect(await screen.findByText('Earliest pickup: 10:12, in 12 min')).toBeOnTheScreen();
});

test('a picked time is quoted as an instant and shown in the valley zone', async () => {
  const { server, user } = await renderRideOptions();

  await user.press(screen.getByRole('radio', { name: 'Later' }));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2027-03-28T08:00:00Z'));

  expect(await screen.findByRole('radio', { name: 'Sun 28 Mar, 10:00' })).toBeChecked();
  expect(getLastBody(server, 'POST /quotes').scheduled_at).toBe('2027-03-28T08:00:00.000Z');
});

test('a deferred service is disabled and shows its start date', async () => {
  await renderRideOptions();

  expect(await screen.findByRole('radio', { name: 'Airport, from 1 Feb' })).toBeDisabled();
});

test('a closed night service says when it opens', async () => {
  await renderRideOptions();

  expect(await screen.findByRole('radio', { name: 'Night, from 20:00' })).toBeDisabled();
});

test('the cheapest available service is selected', async () => {
  await renderQuote({ options: { night: NIGHT_OPTION } });

  expect(await findService('Night')).toBeChecked();
});

test('choosing another service changes the price on Continue', async () => {
  const { user } = await renderQuote({ options: { night: NIGHT_OPTION } });

  await user.press(await findService('Private'));

  expect(await findButton('Continue · 20.00 €')).toBeEnabled();
});

test('Continue is disabled while no vehicle is available', async () => {
  await renderQuote({ options: { private: { unavailable_reason: 'no_vehicle_available' } } });

  expect(await findButton('Continue')).toBeDisabled();
});

test('an alternative time is quoted after one press', async () => {
  const { server, user } = await renderQuote({
    options: { private: { unavailable_reason: 'no_vehicle_available' } },
    alternative_times: ['2027-01-14T09:40:00Z', '2027-01-14T10:05:00Z'],
  });

  await pressButton(user, 'Today, 11:05');

  expect(getLastBody(server, 'POST /quotes').scheduled_at).toBe('2027-01-14T10:05:00Z');
});

test('a matching ride is offered when no vehicle is free', async () => {
  const { server, user } = await renderQuote({
    options: { private: { unavailable_reason: 'no_vehicle_available', matching_ride_count: 1 } },
  });

  await pressButton(user, 'Share a ride that is already going');

  expect(getLastBody(server, 'POST /quotes').shared).toBe(true);
});

test('an airport route before the start date names that date', async () => {
  await renderQuote({ dropoff: AIRPORT_LOCATION, options: { private: WRONG_SERVICE } });

  expect(await screen.findByText(/open on 1 February 2027/)).toBeOnTheScreen();
});

test('the flight number is sent with an airport booking', async () => {
  const { server, user } = await renderQuote({ options: { private: WRONG_SERVICE, airport: {} } });

  await user.paste(await screen.findByLabelText('Flight number'), 'EZY8291');
  await pressButton(user, /^Continue ·/);
  await pressButton(user, /^Book ·/);

  expect(getLastBody(server, 'POST /rides')).toMatchObject({
    service: 'airport',
    transport_number: 'EZY8291',
  });
});

test('skis, bags, child seats and the note are sent with the booking', async () => {
  const { server, user } = await renderRideOptions();

  await pressButton(user, /Skis, bags and note/);
  await pressButton(user, 'More: Skis or snowboards');
  await pressButton(user, 'More: Bags');
  await pressButton(user, 'More: Child seats');
  await user.paste(screen.getByLabelText('Note for the driver'), 'Red jacket');
  await pressButton(user, 'Done');
  await pressButton(user, /^Continue ·/);
  await pressButton(user, /^Book ·/);

  expect(getLastBody(server, 'POST /rides')).toMatchObject({
    ski_count: 1,
    bag_count: 1,
    child_seat_count: 1,
    note: 'Red jacket',
  });
});

test('the count of matching rides refreshes by itself', async () => {
  const { server } = await renderRideOptions();
  server.state.quote = buildQuote({ options: { private: { matching_ride_count: 2 } } });

  await advanceTime(21_000);

  expect(screen.getByText('2 matching rides')).toBeOnTheScreen();
});

test('a shared price comes with the private price and its deadline', async () => {
  const price = buildPrice({ shared_discount_cents: 600, total_cents: 1400 });
  await renderQuote({ options: { private: { price, fallback_at: '2027-01-14T16:00:00Z' } } });

  expect(await screen.findByText('20.00 € if nobody shares by 17:00')).toBeOnTheScreen();
});

test('sharing is disabled when it is too late to find a match', async () => {
  await renderQuote({ options: { private: { sharing_unavailable_reason: 'too_late_to_share' } } });

  expect(await screen.findByRole('switch', { name: 'Share this ride' })).toHaveProp(
    'disabled',
    true,
  );
});

test('a refused quote shows the message and keeps the time editable', async () => {
  const { server, user } = await renderRideOptions();
  server.refuseOnce('POST /quotes', 422, 'time_in_past', 'This time has passed.');

  await pressButton(user, 'More: Passengers');

  expect(await screen.findByText('This time has passed.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Later' })).toBeEnabled();
});

test('a quote that times out offers Retry', async () => {
  const { server, user } = await renderRideOptions();
  server.timeOutOnce('POST /quotes');
  await pressButton(user, 'More: Passengers');

  await pressButton(user, 'Retry');

  expect(await findButton('Continue · 20.00 €')).toBeEnabled();
});

test('Continue is disabled offline', async () => {
  const { adapters } = await renderRideOptions();

  await act(async () => adapters.connectivity.setOnline(false));

  expect(await findButton(/^Continue/)).toBeDisabled();
});

test('the route can be reversed without leaving the screen', async () => {
  const { server, user } = await renderRideOptions();

  await user.press(screen.getByHintText('Change the route'));
  await pressButton(user, 'Swap From and To');

  expect(getLastBody(server, 'POST /quotes').dropoff.meeting_point_id).toBe(CHANTEMERLE.id);
});
