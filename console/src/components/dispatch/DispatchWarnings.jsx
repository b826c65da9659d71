import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useServerTime';
import { Button, Notice } from '../common';
import { formatMinutes, formatPickupTime } from './tripText';

const COLLAPSED_COUNT = 3;
const DANGER_KINDS = ['no_vehicle', 'silent_vehicle'];

function WarningNotice({ warning, onOpenTrip }) {
  const { t } = useTranslation('dispatch');
  const time = formatPickupTime(warning.pickup_at, useToday());
  const target = warning.trip_id
    ? { onClick: () => onOpenTrip(warning.trip_id) }
    : { to: `/rides/${warning.ride_id}` };
  const hasNoPosition = warning.kind === 'silent_vehicle' && warning.duration_min === null;
  return (
    <Notice
      tone={DANGER_KINDS.includes(warning.kind) ? 'danger' : 'warning'}
      action={
        <Button variant="secondary" size="small" className="-my-1.5" {...target}>
          {t('warnings.open')}
        </Button>
      }
    >
      {t(`warnings.${hasNoPosition ? 'no_position' : warning.kind}`, {
        time,
        pickup: warning.pickup_label,
        reference: warning.ride_reference,
        vehicle: warning.vehicle_name,
        driver: warning.driver_name,
        duration: formatMinutes(warning.duration_min),
      })}
    </Notice>
  );
}

export default function DispatchWarnings({ warnings, onOpenTrip }) {
  const { t } = useTranslation('dispatch');
  const [isExpanded, setIsExpanded] = useState(false);
  if (warnings.length === 0) return null;
  return (
    <section aria-label={t('warnings.title')} className="flex flex-col gap-2">
      {warnings.slice(0, isExpanded ? undefined : COLLAPSED_COUNT).map((warning) => (
        <WarningNotice
          key={warning.kind + warning.ride_id}
          warning={warning}
          onOpenTrip={onOpenTrip}
        />
      ))}
      {warnings.length > COLLAPSED_COUNT && (
        <button
          type="button"
          aria-expanded={isExpanded}
          className="link self-start"
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? t('warnings.showFewer') : t('warnings.showAll', { total: warnings.length })}
        </button>
      )}
    </section>
  );
}
