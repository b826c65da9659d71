import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSurroundings } from '../../../../hooks/area';
import { useDraft, useDraftActions } from '../../../../hooks/bookingDraft';
import { getNextBookingRoute } from '../../../../hooks/useStartBooking';
import { isSamePoint } from '../../../../utils/geometry';
import { convertNamedLocation, listCandidates } from '../../../../utils/rideLocations';

export const MEETING_POINT_RADIUS_M = 150;
// At this zoom the search circle is about 200 points wide.
const SEARCH_CIRCLE_ZOOM = 15.2;
const DESTINATION_KINDS = ['airport', 'station'];

/** The camera follows `point` once it is known to be served, and otherwise stays where it is. */
function useMapContent(point, isServed) {
  const [center, setCenter] = useState(null);
  if (isServed && center !== point) setCenter(point);
  return {
    circle: point && { center: point, radiusM: MEETING_POINT_RADIUS_M },
    focus: center && { center, zoom: SEARCH_CIRCLE_ZOOM },
  };
}

export function usePointPicker({ end, point: initialPoint = null, isEditing = false }) {
  const navigation = useNavigation();
  const draft = useDraft();
  const { updateDraft } = useDraftActions();
  const [point, setPoint] = useState(initialPoint);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [searchText, setSearchText] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  const surroundings = useSurroundings(point);

  const candidates = surroundings.data ? listCandidates(point, surroundings.data) : [];
  const mapContent = useMapContent(point, candidates.length > 0);
  const otherEnd = end === 'pickup' ? draft.dropoff : draft.pickup;
  const isOtherEnd = (location) => Boolean(otherEnd) && isSamePoint(location, otherEnd);

  function closeSearch() {
    Keyboard.dismiss();
    setIsSearching(false);
  }

  /** `nextPoint` may carry the `label` and `commune` of a searched location. */
  function selectPoint(nextPoint) {
    closeSearch();
    setPoint(nextPoint);
    setSelectedIndex(0);
  }

  function confirmLocation({ label, commune, lat, lng, meeting_point_id }) {
    const fields = { [end]: { label, commune, lat, lng, meeting_point_id } };
    Keyboard.dismiss();
    updateDraft(fields);
    if (isEditing) navigation.goBack();
    else navigation.push(...getNextBookingRoute({ ...draft, ...fields }));
  }

  function selectSearchResult(result) {
    const location = convertNamedLocation(result);
    if (DESTINATION_KINDS.includes(result.kind)) confirmLocation(location);
    else selectPoint(location);
  }

  return {
    end,
    point,
    surroundings,
    candidates,
    selectedLocation: candidates[selectedIndex] ?? null,
    searchText,
    isSearching,
    mapContent,
    isOtherEnd,
    setSearchText,
    openSearch: () => setIsSearching(true),
    closeSearch,
    selectPoint,
    selectCandidate: setSelectedIndex,
    selectSearchResult,
    confirmLocation,
  };
}
