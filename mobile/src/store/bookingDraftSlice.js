import { createSlice } from '@reduxjs/toolkit';

export const bookingDraftSlice = createSlice({
  name: 'bookingDraft',
  initialState: {},
  reducers: {},
});
