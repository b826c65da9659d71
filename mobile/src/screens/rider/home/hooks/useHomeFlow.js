import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useArea } from '../../../../hooks/area';
import { useDraft, useDraftActions } from '../../../../hooks/bookingDraft';
import { useCurrentPoint } from '../../../../hooks/location';
import { useRideList } from '../../../../hooks/rides';
import { useDefaultPickup } from './useDefaultPickup';
import { useRideInProgress } from './useRideInProgress';

/** Home books for the user, so a draft abandoned for a child or an invitation is discarded. */
function useOwnDraft() {
  const draft = useDraft();
  const isFocused = useIsFocused();
  const { startDraft } = useDraftActions();
  const discardForeignDraft = useEffectEvent(() => {
    if (draft.child || draft.invitationToken) startDraft();
  });

  useEffect(() => {
    if (isFocused) discardForeignDraft();
  }, [isFocused]);

  return draft;
}

export function useHomeFlow() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const draft = useOwnDraft();
  const { updateDraft } = useDraftActions();
  const area = useArea();
  const { point: userPoint } = useCurrentPoint();
  const nextRide = useRideList({ period: 'upcoming' }).data?.[0];
  const rideContent = useRideInProgress(nextRide);
  const [userFocus, setUserFocus] = useState(null);
  const { pickup, dropoff } = draft;

  useDefaultPickup(userPoint);
  useFocusEffect(useCallback(() => () => setUserFocus(null), []));

  const ends = rideContent ?? { pickup, dropoff };
  const routeFocus = ends.pickup && ends.dropoff && { points: [ends.pickup, ends.dropoff] };

  return {
    draft,
    nextRide,
    trackedRide: rideContent && isFocused ? nextRide : null,
    mapContent: { ...ends, userPoint, focus: userFocus ?? routeFocus },
    areaError: area.data ? null : area.error,
    reloadArea: area.refetch,
    // `requestCount` makes a repeated request a new value, which moves the camera back.
    centerMap: (center) =>
      setUserFocus((focus) => ({ center, requestCount: (focus?.requestCount ?? 0) + 1 })),
    editEnd: (end) => navigation.navigate('PointPicker', { end }),
    pickPoint: ({ lat, lng }) =>
      navigation.navigate('PointPicker', {
        end: pickup ? 'dropoff' : 'pickup',
        point: { lat, lng },
      }),
    clearDropoff: () => updateDraft({ dropoff: null }),
    openOptions: () => navigation.navigate('RideOptions'),
  };
}
