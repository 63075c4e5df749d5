// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import type { Language } from '@/types/device';

import { en } from './locales/en';
import { ja } from './locales/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only garble them.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One fixed instance per language, so that the settings slice is the only holder of the choice. */
export const I18N_INSTANCES: Record<Language, i18n> = {
  en: createI18n('en'),
  ja: createI18n('ja'),
};

/** For text composed outside React, such as a notification from a background task. */
export function getTranslator(language: Language): TFunction {
  return I18N_INSTANCES[language].t;
}
