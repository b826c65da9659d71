import { addDays, eachWeekOfInterval, endOfMonth, isSameMonth } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { formatLocal } from '../../utils/formatters';
import { toDateInput } from '../../utils/localTime';

const MONDAY = 1;

function listWeeks(month) {
  const interval = { start: month, end: endOfMonth(month) };
  return eachWeekOfInterval(interval, { weekStartsOn: MONDAY }).map((monday) =>
    Array.from({ length: 7 }, (_, index) => addDays(monday, index)),
  );
}

function DayCell({ day, calendar }) {
  const { t } = useTranslation('calendar');
  const date = toDateInput(day);
  const hasNightService = calendar.night_dates.includes(date);
  const isHoliday = calendar.entries.some(
    (entry) => entry.period === 'holiday' && entry.from_date <= date && date <= entry.to_date,
  );
  const classNames = [
    'mx-auto flex size-7 items-center justify-center rounded-full text-xs tabular-nums',
    hasNightService ? 'bg-primary font-semibold text-white' : '',
    date < calendar.today ? 'text-secondary line-through' : '',
    date === calendar.today ? 'outline-2 outline-offset-1 outline-deep' : '',
  ];
  return (
    <td
      aria-current={date === calendar.today ? 'date' : undefined}
      className={`relative py-0.5 ${isHoliday ? 'bg-warning-tint' : ''}`}
    >
      <span className={classNames.join(' ')}>{day.getDate()}</span>
      {hasNightService && <span className="sr-only">, {t('nightService')}</span>}
      {isHoliday && <span className="sr-only">, {t('periods.holiday')}</span>}
    </td>
  );
}

export default function MonthGrid({ month, calendar }) {
  const weeks = listWeeks(month);
  return (
    <table className="w-full table-fixed">
      <caption className="pb-2 text-left font-semibold capitalize">
        {formatLocal(month, 'LLLL yyyy')}
      </caption>
      <thead>
        <tr className="text-xs text-secondary">
          {weeks[0].map((day) => (
            <th key={day.getDay()} scope="col" className="pb-1 font-medium capitalize">
              {formatLocal(day, 'EEEEEE')}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {weeks.map((days) => (
          <tr key={days[0].getTime()}>
            {days.map((day) =>
              isSameMonth(day, month) ? (
                <DayCell key={day.getDay()} day={day} calendar={calendar} />
              ) : (
                <td key={day.getDay()} />
              ),
            )}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
