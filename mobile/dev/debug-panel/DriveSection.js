import { useMutation, useQuery } from '@tanstack/react-query';
import { ErrorNotice, ListRow, Text } from '../../src/components';
import { useNow } from '../../src/hooks/clock';
import { formatDateTime, formatReference } from '../../src/i18n/format';
import { api } from '../../src/services/apiClient';
import { DebugSection } from './DebugSection';

export function DriveSection({ onClose }) {
  const now = useNow();
  const rides = useQuery({
    queryKey: ['dev', 'drive'],
    queryFn: () => api.get('/dev/drive'),
    staleTime: 0,
  });
  const drive = useMutation({
    mutationFn: (rideId) => api.post('/dev/drive', { ride_id: rideId }),
    onSuccess: onClose,
  });
  return (
    <DebugSection title="Drive a vehicle">
      <Text variant="caption" color="textSecondary">
        Book a ride, then choose it here. It is assigned and driven to its end at 20 times the
        speed.
      </Text>
      <ErrorNotice error={rides.error ?? drive.error} />
      {rides.data?.map((ride) => (
        <ListRow
          key={ride.id}
          icon="play-circle"
          title={`${ride.pickup_label} → ${ride.dropoff_label}`}
          subtitle={`${formatReference(ride.reference)} · ${formatDateTime(ride.planned_pickup_at, now)}`}
          onPress={() => drive.mutate(ride.id)}
        />
      ))}
    </DebugSection>
  );
}
