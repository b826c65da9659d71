import { createSlice } from '@reduxjs/toolkit';

// `status` is restoring, unreadable (the token store failed), signedOut or signedIn.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', token: null },
  reducers: {
    sessionStarted: (state, { payload: token }) => ({ status: 'signedIn', token }),
    sessionEnded: () => ({ status: 'signedOut', token: null }),
    sessionUnreadable: () => ({ status: 'unreadable', token: null }),
  },
});

export const { sessionEnded, sessionStarted, sessionUnreadable } = sessionSlice.actions;
