import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';

const KEY = 'language';

/** The language last chosen on this device, which Sign-in needs before there is an account. */
export const deviceLanguageSlice = createSlice({
  name: 'deviceLanguage',
  initialState: 'system',
  reducers: { languageChosen: (_language, { payload }) => payload },
});

const { languageChosen } = deviceLanguageSlice.actions;

export const selectDeviceLanguage = deviceLanguageSlice.selectSlice;

export const restoreDeviceLanguage = () => async (dispatch) =>
  dispatch(languageChosen((await AsyncStorage.getItem(KEY)) ?? 'system'));

export const chooseDeviceLanguage = (language) => (dispatch) => {
  dispatch(languageChosen(language));
  return AsyncStorage.setItem(KEY, language);
};
