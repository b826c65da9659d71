import { max } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../utils/formatters';
import { calculateBarStyle } from './timelineLayout';
import { formatRoute } from './tripText';

export const BAR_CLASSES = {
  assigned: 'border-primary bg-primary text-white',
  reserved: 'border-dashed border-primary bg-card text-primary',
  offDuty: 'border-track bg-track text-neutral',
};

function TripBar({ trip, timeline, now, onOpen }) {
  const { t } = useTranslation('dispatch');
  const kind = trip.is_assigned ? 'assigned' : 'reserved';
  // A trip that has not ended on time reaches up to the current time.
  const period = { starts_at: trip.starts_at, ends_at: max([trip.ends_at, now]) };
  const label = `${formatTime(trip.starts_at)}–${formatTime(trip.ends_at)} · ${formatRoute(trip)} · ${t(`timeline.${kind}`)}`;
  return (
    <button
      type="button"
      title={label}
      aria-label={label}
      onClick={onOpen}
      style={calculateBarStyle(timeline, period)}
      className={`@container absolute inset-y-1.5 z-10 min-w-6 rounded-md border text-left text-[11px] font-semibold hover:shadow-card ${BAR_CLASSES[kind]}`}
    >
      <span className="block truncate px-1.5">
        {trip.rides.length > 1 ? (
          t('timeline.shared', { total: trip.rides.length })
        ) : (
          <>
            <span className="hidden @min-[15rem]:inline">{trip.start_label} </span>→{' '}
            {trip.end_label}
          </>
        )}
      </span>
    </button>
  );
}

export default function TimelineRow({ vehicle, timeline, now, onOpenTrip }) {
  const { t } = useTranslation('dispatch');
  const name = [vehicle.name, vehicle.driver_first_name ?? t('timeline.noDriver')].join(' · ');
  return (
    <li aria-label={name} className="flex h-10 items-center border-t border-divider">
      <span title={name} className="w-43 shrink-0 truncate pr-3 text-[13px] font-semibold">
        {name}
      </span>
      <div className="relative h-full grow">
        {vehicle.off_duty_periods.map((period) => (
          <span
            key={period.starts_at + period.ends_at}
            style={calculateBarStyle(timeline, period)}
            className={`absolute inset-y-1.5 truncate rounded-md indent-2 text-[11px]/7 ${BAR_CLASSES.offDuty}`}
          >
            {t('timeline.offDuty')}
          </span>
        ))}
        {vehicle.trips.map((trip) => (
          <TripBar
            key={trip.id}
            trip={trip}
            now={now}
            timeline={timeline}
            onOpen={() => onOpenTrip(trip.id)}
          />
        ))}
      </div>
    </li>
  );
}
