import { createSlice } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { parseJson } from './parseJson';
import { sessionClosed } from './sessionSlice';

const FOLDER = 'values/';

export const savedValuesSlice = createSlice({
  name: 'savedValues',
  initialState: {},
  reducers: { valuesSet: (values, { payload }) => ({ ...values, ...payload }) },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => ({})),
  selectors: { selectSavedValue: (values, key) => values[key] },
});

const { valuesSet } = savedValuesSlice.actions;
export const { selectSavedValue } = savedValuesSlice.selectors;

export const restoreSavedValues = (storage) => async (dispatch) => {
  const stored = await storage.readAll(FOLDER);
  const entries = stored.map(([key, text]) => [key.slice(FOLDER.length), parseJson(text)]);
  dispatch(valuesSet(Object.fromEntries(entries)));
};

/** Saving `undefined` deletes the value. */
export const saveValue =
  (key, value) =>
  async (dispatch, _getState, { member }) => {
    if (!member) return;
    dispatch(valuesSet({ [key]: value }));
    if (value === undefined) await member.storage.remove(FOLDER + key);
    else await member.storage.save(FOLDER + key, JSON.stringify(value));
  };

/** `[value, save]` for a small value that stays on this device until the member signs out. */
export function useSavedValue(key) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectSavedValue(state, key));
  return [value, useCallback((next) => dispatch(saveValue(key, next)), [dispatch, key])];
}
