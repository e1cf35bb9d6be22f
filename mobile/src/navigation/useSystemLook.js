import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '../context/theme.js';

/** Colours the window behind the app, which shows while the keyboard moves. */
export function useSystemLook() {
  const { page } = useTheme().colors;
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(page);
  }, [page]);
}
