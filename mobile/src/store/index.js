import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { bookingDraftSlice } from './bookingDraftSlice';
import { sessionEnded, sessionSlice } from './sessionSlice';

const reduceSlices = combineSlices(sessionSlice, bookingDraftSlice);

export function createStore() {
  return configureStore({
    // Signing out resets every slice.
    reducer: (state, action) =>
      reduceSlices(sessionEnded.match(action) ? undefined : state, action),
  });
}
