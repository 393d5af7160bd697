import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import translation from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});

/** For code outside components, and for charts and shared parts: it costs less than `useTranslation`. */
export const t = i18n.t;
