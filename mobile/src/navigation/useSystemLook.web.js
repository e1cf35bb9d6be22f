import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../context/theme.js';

/** Tells the browser the language, for screen readers, and the mode, for scroll bars. */
export function useSystemLook() {
  const { language } = useTranslation().i18n;
  const { dark } = useTheme();
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  }, [language, dark]);
}
