import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import {
  describePoint,
  fetchArea,
  fetchNearbyMeetingPoints,
  geocodeAddress,
  searchLocations,
} from '../services/areaApi';
import { PERSISTED } from '../services/queryClient';

// Longer than the default because the `area_changed` event reports edits.
const AREA_STALE_TIME_MS = 10 * 60 * 1000;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;

export function useArea() {
  return useQuery({
    ...PERSISTED,
    queryKey: ['area', 'map'],
    queryFn: fetchArea,
    staleTime: AREA_STALE_TIME_MS,
  });
}

/** Loads the description of `point`, with its `meetingPoints`, nearest first. */
export function useSurroundings(point) {
  return useQuery({
    queryKey: ['area', 'surroundings', point?.lat, point?.lng],
    queryFn: async () => {
      const [description, meetingPoints] = await Promise.all([
        describePoint(point),
        fetchNearbyMeetingPoints(point),
      ]);
      return { ...description, meetingPoints };
    },
    enabled: Boolean(point),
  });
}

export function useLocationSearch(searchText) {
  return useQuery({
    queryKey: ['area', 'search', searchText],
    queryFn: ({ signal }) => searchLocations(searchText, signal),
    enabled: searchText.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
  });
}

export function useGeocodeAddress() {
  return useMutation({ mutationFn: geocodeAddress });
}
