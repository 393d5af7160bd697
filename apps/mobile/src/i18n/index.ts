import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import apple from './en/apple.json';
import community from './en/community.json';
import core from './en/core.json';
import demo from './en/demo.json';
import detail from './en/detail.json';
import flyover from './en/flyover.json';
import goals from './en/goals.json';
import map from './en/map.json';
import progress from './en/progress.json';
import providers from './en/providers.json';
import segments from './en/segments.json';
import sharing from './en/sharing.json';
import thresholds from './en/thresholds.json';
import weather from './en/weather.json';

const translation = {
  ...core,
  providers,
  detail,
  thresholds,
  progress,
  goals,
  segments,
  flyover,
  map,
  weather,
  community,
  sharing,
  demo,
  apple,
};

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

/** For code outside components, which use `useTranslation`. */
export const t = i18n.t;
