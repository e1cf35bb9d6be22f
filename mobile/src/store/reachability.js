import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { SECOND } from '#core/time.js';
import { backoff } from './backoff';
import { send } from './http';

export const reachabilitySlice = createSlice({
  name: 'reachability',
  initialState: { isOffline: false, catchUps: 0 },
  reducers: {
    wentOffline: (state) => ({ ...state, isOffline: true }),
    cameOnline: (state) => ({ isOffline: false, catchUps: state.catchUps + 1 }),
    /** The app may have missed something: every query on screen fetches again. */
    fellBehind: (state) => ({ ...state, catchUps: state.catchUps + 1 }),
  },
  selectors: {
    selectIsOffline: (state) => state.isOffline,
    selectCatchUps: (state) => state.catchUps,
  },
});

export const { wentOffline, cameOnline, fellBehind } = reachabilitySlice.actions;
export const { selectIsOffline, selectCatchUps } = reachabilitySlice.selectors;

export const useIsOffline = () => useSelector(selectIsOffline);

/** "Offline" means that `/health` does not answer, whatever the device says of its network. */
export function createReachability({ dispatch, getState }) {
  let failures = 0;
  let timer;
  let latestCheck = null;

  function stop() {
    clearTimeout(timer);
    latestCheck = null;
  }

  function reached() {
    stop();
    failures = 0;
    if (selectIsOffline(getState())) dispatch(cameOnline());
  }

  function missed() {
    stop();
    timer = setTimeout(check, backoff(++failures));
    if (!selectIsOffline(getState())) dispatch(wentOffline());
  }

  function check() {
    const thisCheck = send({ url: '/health', timeout: 5 * SECOND });
    const ifLatest = (outcome) => () => latestCheck === thisCheck && outcome();
    latestCheck = thisCheck;
    thisCheck.then(ifLatest(reached), ifLatest(missed));
  }

  /** Passes a request's outcome on, learning from it. */
  async function watch(sending) {
    try {
      const reply = await sending;
      reached();
      return reply;
    } catch (error) {
      if (error.status === 0 && !latestCheck && !selectIsOffline(getState())) check();
      throw error;
    }
  }

  return { check, watch, stop };
}
