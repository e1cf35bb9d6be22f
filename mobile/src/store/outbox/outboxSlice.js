import { createAction, createSlice } from '@reduxjs/toolkit';
import { sessionClosed } from '../sessionSlice';

/**
 * The writes, oldest first: `{ id, kind, target, payload, photos, order, createdAt, error }`.
 * One with an `error` was refused, and stays only so that the member's text is not lost.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    writesRestored: (_writes, { payload }) => payload,
    writeAdded: (writes, { payload }) => [...writes, payload],
    writeChanged: (writes, { payload }) =>
      writes.map((write) => (write.id === payload.id ? payload : write)),
    writeRemoved: (writes, { payload }) => writes.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => []),
});

export const { writesRestored, writeAdded, writeChanged, writeRemoved } = outboxSlice.actions;

/** Carries the failure that the member should be told of. */
export const writeRefused = createAction('outbox/writeRefused');

export const selectWrites = outboxSlice.selectSlice;
