import { createNextState } from '@reduxjs/toolkit';
import { useEffect, useMemo, useRef } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { isGone } from './failure';
import { selectWrites } from './outbox/outboxSlice';
import { writeKinds } from './outbox/writeKinds';
import { itemsOf } from './pages';
import { selectCatchUps } from './reachability';

const NO_ITEMS = [];

const changeBy = (write, name) => writeKinds.get(write.kind)?.changes?.[name];

const selectWritesOver = (state, name) =>
  selectWrites(state).filter((write) => !write.error && changeBy(write, name));

function overlay(data, writes, name, arg) {
  if (!data) return data;
  return createNextState(data, (draft) => {
    for (const write of writes) changeBy(write, name)(draft, write.payload, { arg, write });
  });
}

/** For thunks: what a query holds, with the waiting writes laid over it. */
export const selectShown = (state, query, arg) =>
  overlay(query.select(arg)(state).data, selectWritesOver(state, query.name), query.name, arg);

/** Callers write `{ state }` inline, so an argument is the same when its text is. */
function useSteady(arg) {
  const text = JSON.stringify(arg);
  return useMemo(() => text && JSON.parse(text), [text]);
}

function useOverlay({ name }, arg, data) {
  const writes = useSelector((state) => selectWritesOver(state, name), shallowEqual);
  const steadyArg = useSteady(arg);
  return useMemo(() => overlay(data, writes, name, steadyArg), [data, writes, name, steadyArg]);
}

/** Reads a query or a paged list that something else keeps fresh, and starts no request. */
export function useCached(query, arg) {
  const steadyArg = useSteady(arg);
  const select = useMemo(() => query.select(steadyArg), [query, steadyArg]);
  const data = useSelector((state) => select(state).data);
  return useOverlay(query, arg, data);
}

function useShown(query, arg, result) {
  const { currentData, error, isUninitialized, refetch } = result;
  const data = useOverlay(query, arg, isGone(error) ? undefined : currentData);

  const catchUps = useSelector(selectCatchUps);
  const caughtUpTo = useRef(catchUps);
  useEffect(() => {
    if (caughtUpTo.current !== catchUps && !isUninitialized) refetch();
    caughtUpTo.current = catchUps;
  }, [catchUps, isUninitialized, refetch]);

  return { ...result, data, currentData: data };
}

/** RTK Query's result, with the waiting writes laid over its `data`. */
export const useQuery = (query, arg, options) => useShown(query, arg, query.useQuery(arg, options));

/** `useQuery` for a paged list, with its `items` in one array. */
export function usePagedList(list, arg, options) {
  const shown = useShown(list, arg, list.useInfiniteQuery(arg, options));
  const items = useMemo(() => (shown.data ? itemsOf(shown.data) : NO_ITEMS), [shown.data]);
  return { ...shown, items };
}
