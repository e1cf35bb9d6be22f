import { addListener } from '@reduxjs/toolkit';
import { useCallback, useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectWrites, writeRefused } from './outboxSlice';

/** `const pass = useWrite(passMember)`; then `await pass(payload, photos)`. */
export function useWrite(queue) {
  const dispatch = useDispatch();
  return useCallback((...args) => dispatch(queue(...args)), [dispatch, queue]);
}

/** The writes of one kind that are waiting or (with an `error`) refused, oldest first. */
export const useWrites = ({ kind }, matches = () => true) =>
  useSelector(
    (state) => selectWrites(state).filter((write) => write.kind === kind && matches(write.payload)),
    shallowEqual,
  );

export const retryWrite =
  (id) =>
  (_dispatch, _getState, { member }) =>
    member.outbox.retry(id);

export const discardWrite =
  (id) =>
  (_dispatch, _getState, { member }) =>
    member.outbox.discard(id);

/** Calls `tell(failure)` whenever a write is rolled back. The app's root shows a notice. */
export function useRefusals(tell) {
  const dispatch = useDispatch();
  useEffect(
    () => dispatch(addListener({ actionCreator: writeRefused, effect: (a) => tell(a.payload) })),
    [dispatch, tell],
  );
}
