import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  addChild,
  fetchChildren,
  issuePairingCode,
  pairDevice,
  removeChild,
  unpairDevice,
  updateChild,
} from '../services/familyApi';
import { PERSISTED } from '../services/queryClient';
import { useSessionActions } from './session';

const CHILDREN_QUERY = { ...PERSISTED, queryKey: ['family', 'children'], queryFn: fetchChildren };

export function useChildren() {
  return useQuery(CHILDREN_QUERY);
}

/** `data` is null if `childId` is not in the family. */
export function useChild(childId) {
  return useQuery({
    ...CHILDREN_QUERY,
    select: (children) => children.find((child) => child.id === childId) ?? null,
  });
}

/** Stays pending until the children have reloaded, so the screen never shows the old value. */
function useFamilyMutation(mutationFn, onSuccess) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      onSuccess?.();
      // The role and the credit of the parent change when a child is added or removed.
      queryClient.invalidateQueries({ queryKey: ['profile'] });
      return queryClient.invalidateQueries({ queryKey: ['family'] });
    },
  });
}

/** Adds a child if `childId` is undefined. */
export function useSaveChild(childId) {
  return useFamilyMutation((fields) => (childId ? updateChild(childId, fields) : addChild(fields)));
}

/** `onRemoved` runs before the reload, which unmounts whatever shows the child. */
export function useRemoveChild(childId, onRemoved) {
  return useFamilyMutation(() => removeChild(childId), onRemoved);
}

export function useUnpairDevice(childId) {
  return useFamilyMutation(() => unpairDevice(childId));
}

/** Issues one code per mount. Only `refetch` issues another, which invalidates the first. */
export function usePairingCode(childId) {
  return useQuery({
    queryKey: ['pairingCode', childId],
    queryFn: () => issuePairingCode(childId),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function usePairDevice() {
  const { startSession } = useSessionActions();
  return useMutation({ mutationFn: pairDevice, onSuccess: startSession });
}
