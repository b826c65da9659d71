import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../utils/formatters';
import { Badge, Button, Notice } from '../common';
import { formatMinutes } from './tripText';

function OptionRow({ trip, option, assignment, onAssigned }) {
  const { t } = useTranslation('dispatch');
  const isCurrent = option.vehicle_id === trip.vehicle_id;
  const canAssign = option.delay_min !== null && !(isCurrent && trip.is_assigned);
  const label =
    option.delay_min > 0
      ? t('trip.assignLate', { duration: formatMinutes(option.delay_min) })
      : t('trip.assign');
  return (
    <li
      aria-label={option.vehicle_name}
      className="flex min-h-14 items-center gap-3 border-t border-divider py-2"
    >
      <div className="min-w-0 grow">
        <p className="flex flex-wrap items-center gap-2 font-semibold wrap-anywhere">
          {option.vehicle_name}
          {isCurrent && (
            <Badge tone="primary">
              {t(trip.is_assigned ? 'timeline.assigned' : 'timeline.reserved')}
            </Badge>
          )}
          {option.has_declined && <Badge tone="warning">{t('trip.hasDeclined')}</Badge>}
        </p>
        <p className={`text-xs ${option.conflict ? 'text-warning' : 'text-success'}`}>
          {option.conflict
            ? t(`conflicts.${option.conflict}`)
            : t('trip.fits', { distance: formatDistance(option.approach_m) })}
        </p>
      </div>
      {canAssign && (
        <Button
          size="small"
          variant={option.conflict ? 'secondary' : 'outline'}
          disabled={assignment.isPending}
          isLoading={assignment.isPending && assignment.variables.vehicle_id === option.vehicle_id}
          onClick={() => assignment.mutate(option, { onSuccess: onAssigned })}
        >
          {label}
        </Button>
      )}
    </li>
  );
}

/** Every vehicle in service, with the reason why it does not fit `trip`, if any. */
export default function VehicleOptions({ trip, ...rowProps }) {
  const { t } = useTranslation('dispatch');
  if (trip.options.length === 0) return <Notice tone="warning">{t('trip.noVehicles')}</Notice>;
  return (
    <section>
      <h3 className="mb-2 text-base font-semibold">
        {t(trip.is_assigned ? 'trip.reassign' : 'trip.choose')}
      </h3>
      <ul>
        {trip.options.map((option) => (
          <OptionRow key={option.vehicle_id} trip={trip} option={option} {...rowProps} />
        ))}
      </ul>
    </section>
  );
}
