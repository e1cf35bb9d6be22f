import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, current: null },
  reducers: {
    sessionOpened: (_state, { payload }) => ({ isRestored: true, current: payload }),
    sessionRenewed: (state, { payload }) => ({ ...state, current: payload }),
    sessionClosed: () => ({ isRestored: true, current: null }),
  },
  selectors: {
    selectIsRestored: (state) => state.isRestored,
    selectSession: (state) => state.current,
    selectUserId: (state) => state.current?.userId ?? null,
  },
});

export const { sessionOpened, sessionRenewed, sessionClosed } = sessionSlice.actions;
export const { selectIsRestored, selectSession, selectUserId } = sessionSlice.selectors;
