import { createInstance } from 'i18next';
import { en } from './en/index.js';
import { addFormats } from './formats.js';
import { hi } from './hi/index.js';

export const LANGUAGES = ['en', 'hi'];

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React escapes text on screens, and the `html` template escapes it in documents.
  interpolation: { escapeValue: false },
});
addFormats(i18n);

/** Switches to the `preference`, or to the phone's language if that is 'system'. */
export function applyLanguage(preference, systemLanguage) {
  const requested = preference === 'system' ? systemLanguage : preference;
  const language = LANGUAGES.includes(requested) ? requested : 'en';
  if (language !== i18n.language) i18n.changeLanguage(language);
}
