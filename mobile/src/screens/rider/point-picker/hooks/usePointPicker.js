import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getOverviewBounds } from '../../../../components/map/camera';
import { useArea, useSurroundings } from '../../../../hooks/area';
import { useDraft, useDraftActions } from '../../../../hooks/bookingDraft';
import { getNextBookingRoute } from '../../../../hooks/bookingNavigation';
import { isSamePoint, toPoint } from '../../../../utils/geometry';
import { convertNamedLocation, listCandidates } from '../../../../utils/rideLocations';

export const MEETING_POINT_RADIUS_M = 150;
// At this zoom the search circle is about 200 points wide.
const SEARCH_CIRCLE_ZOOM = 15.2;
const DESTINATION_KINDS = ['airport', 'station'];

/** A served point is shown close up. An unserved one is shown with the area, to choose again. */
function createFocus(point, isServed, area) {
  if (isServed) return { center: point, zoom: SEARCH_CIRCLE_ZOOM };
  const [west, south, east, north] = getOverviewBounds(area);
  return { points: [point, toPoint([west, south]), toPoint([east, north])] };
}

/** `isServed` is undefined while it loads, and the camera stays where it is until then. */
function useMapContent(point, isServed) {
  const { data: area } = useArea();
  const [resolved, setResolved] = useState(null);
  if (isServed !== undefined && resolved?.point !== point) setResolved({ point, isServed });
  return {
    circle: point && { center: point, radiusM: MEETING_POINT_RADIUS_M },
    focus: resolved && createFocus(resolved.point, resolved.isServed, area),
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
  const mapContent = useMapContent(point, surroundings.data && candidates.length > 0);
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
