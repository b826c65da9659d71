import { EllipsisVertical } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useTripAssignment } from '../../hooks/useDispatch';
import { useToday } from '../../hooks/useServerTime';
import { formatTime } from '../../utils/formatters';
import { toDateInput } from '../../utils/localTime';
import { Button, IconButton } from '../common';
import { describeTrip, formatMinutes, formatRoute, formatShortDay } from './tripText';

export default function TripQueueRow({ trip, isSelected, onSelect, onOpen }) {
  const { t } = useTranslation('dispatch');
  const assignment = useTripAssignment(trip);
  const isToday = toDateInput(trip.starts_at) === useToday();
  const { suggestion } = trip;
  const remarks = [
    trip.is_declined && t('queue.declined'),
    suggestion?.delay_min > 0 && t('delay', { duration: formatMinutes(suggestion.delay_min) }),
  ].filter(Boolean);

  return (
    <li
      className={`flex items-center rounded-xl border pr-1 ${isSelected ? 'border-primary bg-primary-tint/50 ring-1 ring-primary' : 'border-track hover:bg-page'}`}
    >
      <button
        type="button"
        aria-pressed={isSelected}
        onClick={onSelect}
        className="flex min-h-14 min-w-0 grow items-center gap-3.5 rounded-xl px-3 py-2 text-left -outline-offset-2"
      >
        <span className="shrink-0">
          <span className="block text-base font-semibold tabular-nums">
            {formatTime(trip.starts_at)}
          </span>
          {!isToday && (
            <span className="block text-xs text-secondary">{formatShortDay(trip.starts_at)}</span>
          )}
        </span>
        <span className="min-w-0">
          <span className="line-clamp-2 font-semibold wrap-anywhere">{formatRoute(trip)}</span>
          <span className="block text-xs text-secondary">{describeTrip(t, trip)}</span>
          {remarks.length > 0 && (
            <span className="block text-xs font-medium text-warning">{remarks.join(' · ')}</span>
          )}
        </span>
      </button>
      {suggestion ? (
        <Button
          size="small"
          variant={isSelected ? 'primary' : 'outline'}
          isLoading={assignment.isPending}
          onClick={() => assignment.run(suggestion)}
        >
          <span className="max-w-36 truncate">
            {t('queue.assign', { vehicle: suggestion.vehicle_name })}
          </span>
        </Button>
      ) : (
        <Button size="small" variant="dangerOutline" onClick={onOpen}>
          {t('queue.noVehicle')}
        </Button>
      )}
      <IconButton
        icon={EllipsisVertical}
        label={t('queue.open', { time: formatTime(trip.starts_at) })}
        className="ml-1 w-7!"
        onClick={onOpen}
      />
    </li>
  );
}
