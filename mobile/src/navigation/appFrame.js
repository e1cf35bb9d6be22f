import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect } from 'react';
import { DialogsProvider } from '../components/ui/dialogsProvider.js';
import { ToastHost } from '../components/ui/toastHost.js';
import { ThemeProvider } from '../context/theme.js';
import { showError } from '../context/toasts.js';
import { i18n, languageFor } from '../i18n/index.js';
import { usePreferences, useRefusals } from '../store/index.js';
import { Column } from './column.js';
import { CrashBoundary } from './crashBoundary.js';

/** Gives every screen the member's theme and language, dialogs and toasts. */
export function AppFrame({ children }) {
  const [preferences] = usePreferences();
  const language = languageFor(preferences.language, useLocales());

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);

  useRefusals(showError);

  return (
    <ThemeProvider name={preferences.theme} appearance={preferences.appearance}>
      <Column>
        <CrashBoundary>
          <DialogsProvider>{children}</DialogsProvider>
        </CrashBoundary>
        <ToastHost />
      </Column>
    </ThemeProvider>
  );
}
