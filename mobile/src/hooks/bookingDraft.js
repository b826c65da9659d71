import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { draftStarted, draftUpdated } from '../store/bookingDraftSlice';

export function useDraft() {
  return useSelector((state) => state.bookingDraft);
}

/** `startDraft(fields)` resets every other field; `updateDraft(fields)` keeps them. */
export function useDraftActions() {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      startDraft: (fields) => dispatch(draftStarted(fields)),
      updateDraft: (fields) => dispatch(draftUpdated(fields)),
    }),
    [dispatch],
  );
}
