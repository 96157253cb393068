// Hermes has no Intl.PluralRules, and i18next reads it as it starts.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Values are often members' own words: they stay as typed, and are never read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`Missing translation: ${key}`),
});

/** For code outside components, which take theirs from `useTranslation`. */
export const t = i18n.getFixedT(null, 'translation');
