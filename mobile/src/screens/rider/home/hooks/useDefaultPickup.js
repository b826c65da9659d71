import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSurroundings } from '../../../../hooks/area';
import { useDraft, useDraftActions } from '../../../../hooks/bookingDraft';
import { listCandidates } from '../../../../utils/rideLocations';

/** Keeps the draft's pickup at `userPoint` until the rider chooses either end. */
export function useDefaultPickup(userPoint) {
  const isFocused = useIsFocused();
  const { pickup, dropoff } = useDraft();
  const { updateDraft } = useDraftActions();
  const { data: surroundings } = useSurroundings(userPoint);
  const defaultPickupRef = useRef(null);
  const isDraftEmpty = !pickup && !dropoff;

  const updatePickup = useEffectEvent(() => {
    const hasRiderChosen = Boolean(dropoff) || (pickup && pickup !== defaultPickupRef.current);
    if (hasRiderChosen) return;
    defaultPickupRef.current = listCandidates(userPoint, surroundings)[0] ?? null;
    updateDraft({ pickup: defaultPickupRef.current });
  });

  useEffect(() => {
    if (isFocused && surroundings) updatePickup();
  }, [isDraftEmpty, isFocused, surroundings]);
}
