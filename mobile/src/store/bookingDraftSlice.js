import { createSlice } from '@reduxjs/toolkit';

/**
 * The booking being prepared. `pickup` and `dropoff` have the API's `RideLocation` shape.
 * A null `scheduledAt` means now, a null `service` the cheapest available one, and a null `child`
 * (otherwise `{id, firstName}`) a booking for the user.
 */
const EMPTY_DRAFT = {
  pickup: null,
  dropoff: null,
  scheduledAt: null,
  service: null,
  passengers: 1,
  skiCount: 0,
  bagCount: 0,
  childSeatCount: 0,
  note: '',
  transportNumber: '',
  isShared: false,
  child: null,
  invitationToken: null,
};

export const bookingDraftSlice = createSlice({
  name: 'bookingDraft',
  initialState: EMPTY_DRAFT,
  reducers: {
    draftStarted: (draft, { payload }) => ({ ...EMPTY_DRAFT, ...payload }),
    draftUpdated: (draft, { payload }) => ({ ...draft, ...payload }),
  },
});

export const { draftStarted, draftUpdated } = bookingDraftSlice.actions;
