// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as fr from './fr';

export const LANGUAGES = ['en', 'fr'];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, fr: { translation: { ...fr } } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});
