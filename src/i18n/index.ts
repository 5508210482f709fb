import { createInstance } from 'i18next';
import { en } from './locales/en';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings are rendered as text nodes, never as markup.
  interpolation: { escapeValue: false },
});
