import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useServerTime';
import { Badge, Button, Dialog, DialogActions, Notice } from '../common';
import { formatPickupTime, formatRoute } from '../dispatch/tripText';

/** Lists the `trips` that an edit would take from a vehicle, before it is saved. */
export default function AffectedTripsDialog({ trips, isSaving, error, onConfirm, onClose }) {
  const { t } = useTranslation('fleet');
  const today = useToday();
  const strandedCount = trips.filter((trip) => !trip.replacement_vehicle_name).length;
  return (
    <Dialog
      title={t('affected.title', { count: trips.length })}
      description={t('affected.description')}
      onClose={onClose}
    >
      {strandedCount > 0 && (
        <Notice tone="warning">{t('affected.stranded', { count: strandedCount })}</Notice>
      )}
      <ul>
        {trips.map((trip) => (
          <li key={trip.id} className="flex items-center gap-3 border-t border-divider py-2.5">
            <div className="min-w-0 grow wrap-anywhere">
              <p className="font-semibold">
                {formatPickupTime(trip.starts_at, today)} · {formatRoute(trip)}
              </p>
              {trip.rides.map((ride) => (
                <p key={ride.id} className="text-xs text-secondary">
                  {ride.reference} · {ride.rider_name}
                </p>
              ))}
            </div>
            {trip.replacement_vehicle_name ? (
              <Badge tone="success">
                {t('affected.movesTo', { vehicle: trip.replacement_vehicle_name })}
              </Badge>
            ) : (
              <Badge tone="danger">{t('affected.noVehicle')}</Badge>
            )}
          </li>
        ))}
      </ul>
      {error && <Notice tone="danger">{error.message}</Notice>}
      <DialogActions>
        <Button variant="secondary" data-autofocus onClick={onClose}>
          {t('common:discard.cancel')}
        </Button>
        <Button
          variant={strandedCount > 0 ? 'danger' : 'primary'}
          isLoading={isSaving}
          onClick={onConfirm}
        >
          {t('affected.confirm')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
