import { screen, within } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createRefusal } from '../../test/fakeApi';
import { renderPage } from '../../test/render';
import CalendarPage from './CalendarPage';

const HOLIDAY = { id: 3, period: 'holiday', from_date: '2027-02-06', to_date: '2027-03-07' };
const CALENDAR = {
  today: '2027-01-14',
  entries: [HOLIDAY],
  night_dates: ['2027-01-14', '2027-02-09'],
  last_date: '2027-03-07',
  is_running_out: false,
};

function renderCalendar(api, calendarFields) {
  return renderPage(<CalendarPage />, {
    api: { 'GET /operator/calendar': { ...CALENDAR, ...calendarFields }, ...api },
  });
}

async function addPeriod(user, firstDay, lastDay) {
  await user.click(await screen.findByText('Add a period'));
  await user.type(screen.getByLabelText('First day'), firstDay);
  await user.type(screen.getByLabelText('Last day'), lastDay);
  await user.click(screen.getByText('Save'));
}

test('a holiday evening with night service is marked as both', async () => {
  renderCalendar();

  const february = (await screen.findByText('February 2027')).closest('table');

  expect(within(february).getByText('9').closest('td').textContent).toBe(
    '9, Night service, School holidays',
  );
});

test('later months can be shown', async () => {
  const { user } = renderCalendar();

  await user.click(await screen.findByLabelText('Later months'));

  expect(screen.getByText('May 2027')).toBeTruthy();
});

test('a calendar that is running out shows a warning', async () => {
  renderCalendar({}, { is_running_out: true });

  expect(await screen.findByText(/The calendar ends on 7 Mar 2027/)).toBeTruthy();
});

test('a new period is sent with its dates', async () => {
  const { user, getRequests } = renderCalendar({ 'POST /operator/calendar': HOLIDAY });

  await addPeriod(user, '2027-01-18', '2027-01-24');

  await screen.findByText('Period saved');
  expect(getRequests('POST /operator/calendar')[0].body).toEqual({
    period: 'holiday',
    from_date: '2027-01-18',
    to_date: '2027-01-24',
  });
});

test('reversed dates are explained', async () => {
  const { user } = renderCalendar();

  await addPeriod(user, '2027-01-24', '2027-01-18');

  expect(await screen.findByText('Choose a day on or after the first day.')).toBeTruthy();
});

test('a refused period keeps what was typed', async () => {
  const refusal = createRefusal('calendar_overlap', 'These dates overlap.');
  const { user } = renderCalendar({ 'POST /operator/calendar': refusal });

  await addPeriod(user, '2027-02-01', '2027-02-10');

  await screen.findByText('These dates overlap.');
  expect(screen.getByLabelText('First day').value).toBe('2027-02-01');
});

test('an edited period is sent to its own URL', async () => {
  const { user, getRequests } = renderCalendar({ 'PUT /operator/calendar/3': HOLIDAY });
  await user.click(await screen.findByLabelText(/^Edit Sat 6 Feb/));

  await user.selectOptions(screen.getByLabelText('Period'), 'School term');
  await user.click(screen.getByText('Save'));

  await screen.findByText('Period saved');
  expect(getRequests('PUT /operator/calendar/3')[0].body.period).toBe('school');
});

test('a period is deleted after confirmation', async () => {
  const { user, getRequests } = renderCalendar({ 'DELETE /operator/calendar/3': '' });
  await user.click(await screen.findByLabelText(/^Delete Sat 6 Feb/));

  await user.click(screen.getByText('Delete'));

  await screen.findByText('Period deleted');
  expect(getRequests('DELETE /operator/calendar/3')).toHaveLength(1);
});

test('adding the official holidays reports their count', async () => {
  const { user } = renderCalendar({
    'POST /operator/calendar/official-holidays': { added_count: 2 },
  });

  await user.click(await screen.findByText('Add official holidays'));

  expect(await screen.findByText('2 holiday periods added')).toBeTruthy();
});
