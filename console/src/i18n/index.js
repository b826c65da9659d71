import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatPrice } from '../utils/formatters';

export const LANGUAGE_NAMES = { en: 'English', fr: 'Français' };
const LANGUAGE_STORAGE_KEY = 'reinette.language';

function loadResources() {
  const files = import.meta.glob('./locales/*/*.json', { eager: true, import: 'default' });
  const resources = { en: {}, fr: {} };
  for (const [path, translations] of Object.entries(files)) {
    const [, language, namespace] = path.match(/(\w+)\/(\w+)\.json$/);
    resources[language][namespace] = translations;
  }
  return resources;
}

function getInitialLanguage() {
  const preference = localStorage.getItem(LANGUAGE_STORAGE_KEY) ?? navigator.language;
  return preference.startsWith('fr') ? 'fr' : 'en';
}

export function selectLanguage(language) {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  return i18n.changeLanguage(language);
}

// Follows the language selected in another tab.
window.addEventListener('storage', ({ key, newValue }) => {
  if (key === LANGUAGE_STORAGE_KEY && newValue) i18n.changeLanguage(newValue);
});

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

i18n.use(initReactI18next).init({
  resources: loadResources(),
  lng: getInitialLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  showSupportNotice: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add('price', (amountCents) => formatPrice(amountCents));

export default i18n;
