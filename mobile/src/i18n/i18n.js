import './pluralRules.js';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '#core/schemas/auth.js';
import en from '../locales/en/index.js';
import es from '../locales/es/index.js';

const FALLBACK = 'en';

/** The language for a preference: itself, or for `system` the device's first that we speak. */
export function languageFor(preference, deviceLocales) {
  if (preference !== 'system') return preference;
  const spoken = deviceLocales.find(({ languageCode }) => LANGUAGES.includes(languageCode));
  return spoken?.languageCode ?? FALLBACK;
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: languageFor('system', getLocales()),
  fallbackLng: FALLBACK,
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  returnEmptyString: false,
  // React draws text as text, so escaping would only garble names like O'Neil.
  interpolation: { escapeValue: false },
});
