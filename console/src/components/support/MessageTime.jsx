import { useToday } from '../../hooks/useServerTime';
import { formatLocal, formatTime } from '../../utils/formatters';
import { toDateInput } from '../../utils/localTime';

export default function MessageTime({ value }) {
  const isToday = toDateInput(value) === useToday();
  return (
    <time dateTime={value} className="whitespace-nowrap">
      {isToday ? formatTime(value) : formatLocal(value, 'd MMM, HH:mm')}
    </time>
  );
}
