import { CircleCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState } from '../common';
import AutoAssignSelect from './AutoAssignSelect';
import TripQueueRow from './TripQueueRow';

export default function TripQueue({ trips, totalCount, selectedTripId, onSelect, onOpen }) {
  const { t } = useTranslation('dispatch');
  return (
    <Card
      title={t('queue.title')}
      actions={<AutoAssignSelect />}
      isFlush
      className="max-h-95 xl:h-95"
    >
      {trips.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
        />
      ) : (
        <div className="relative max-h-81 overflow-y-auto px-4 pt-px pb-4">
          <ul aria-label={t('queue.title')} className="flex flex-col gap-2">
            {trips.map((trip) => (
              <TripQueueRow
                key={trip.id}
                trip={trip}
                isSelected={trip.id === selectedTripId}
                onSelect={() => onSelect(trip.id)}
                onOpen={() => onOpen(trip.id)}
              />
            ))}
          </ul>
          {totalCount > trips.length && (
            <p className="mt-3 text-center text-xs text-secondary">
              {t('queue.later', { count: totalCount - trips.length })}
            </p>
          )}
        </div>
      )}
    </Card>
  );
}
