import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { formatLongDate, formatTime } from '../i18n/format';
import { cancelRide, createInvitation, fetchRidePosition } from '../services/rideStatusApi';
import { ACTIVE_STATES } from '../utils/rideStates';
import { useAdapters } from './adapters';
import { useNow } from './clock';
import { useIsLiveConnected, useLiveEvent } from './live';
import { getRideKey } from './rides';

const POSITION_DELAY_THRESHOLD_S = 60;
const POLLING_INTERVAL_MS = 10_000;
// After a change of network a socket can stay open and silent. Each event restarts this timer.
const LIVE_EVENT_TIMEOUT_MS = 30_000;

/**
 * Returns `{ position, ageS, isDelayed, etaS, isServingOtherTrip }`, or `{}` while nothing is known.
 * `ageS` is the server's figure plus the time since it arrived, so a wrong phone clock is harmless.
 */
export function useRideTracking(ride) {
  const { clock } = useAdapters();
  const queryClient = useQueryClient();
  const isLiveConnected = useIsLiveConnected();
  const isTracked = ACTIVE_STATES.includes(ride.state);
  const now = useNow(isTracked ? 1000 : undefined);
  const queryKey = ['rides', 'position', ride.id];
  const addReceiptTime = (update) => ({ ...update, receivedAtMs: clock.now().getTime() });

  const { data } = useQuery({
    queryKey,
    queryFn: async () => addReceiptTime(await fetchRidePosition(ride.id)),
    enabled: isTracked,
    staleTime: 0,
    refetchInterval: isLiveConnected ? LIVE_EVENT_TIMEOUT_MS : POLLING_INTERVAL_MS,
  });
  useLiveEvent('position', (event) => {
    if (event.ride_id === ride.id) queryClient.setQueryData(queryKey, addReceiptTime(event));
  });

  if (!isTracked || !data || data.position_age_s === null) return {};
  const ageS = data.position_age_s + Math.max(0, now - data.receivedAtMs) / 1000;
  const isDelayed = ageS > POSITION_DELAY_THRESHOLD_S;
  return {
    position: data.position,
    ageS,
    isDelayed,
    etaS: isDelayed ? null : data.eta_s,
    isServingOtherTrip: data.is_serving_other_trip,
  };
}

export function useCancelRide(ride) {
  const { haptics } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelRide(ride.id, { expected_fee_cents: ride.cancellation_fee_cents }),
    onSuccess: (cancelledRide) => {
      haptics.notifySuccess();
      queryClient.setQueryData(getRideKey(ride.id), cancelledRide);
    },
    onError: () => haptics.notifyError(),
    // After `fee_changed`, this also loads the new fee.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: ['rides'] });
    },
  });
}

/** Shares an invitation if others can join, and otherwise only the communes and the time. */
export function useShareRide(ride) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();

  async function buildMessage() {
    if (ride.can_invite) return (await createInvitation(ride.id)).message;
    return t('rideStatus.shareMessage', {
      from: ride.pickup.commune,
      to: ride.dropoff.commune,
      date: formatLongDate(ride.planned_pickup_at),
      time: formatTime(ride.planned_pickup_at),
    });
  }

  return useMutation({ mutationFn: async () => sharing.shareText(await buildMessage()) });
}
