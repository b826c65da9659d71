import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED } from '../services/queryClient';
import {
  deleteSavedLocation,
  fetchUserLocations,
  saveLocation,
} from '../services/userLocationsApi';

// Under `rides`, because each booking changes the recent locations.
const USER_LOCATIONS_KEY = ['rides', 'locations'];

export function useUserLocations() {
  return useQuery({ ...PERSISTED, queryKey: USER_LOCATIONS_KEY, queryFn: fetchUserLocations });
}

function useLocationMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: USER_LOCATIONS_KEY }),
  });
}

export function useSaveLocation() {
  return useLocationMutation(saveLocation);
}

export function useDeleteSavedLocation() {
  return useLocationMutation(deleteSavedLocation);
}
