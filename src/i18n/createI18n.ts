import {createInstance, type i18n} from 'i18next';

import type {Language} from '../api/types';
import {en} from './en';
import {enExplanations, koExplanations} from './explanations';
import {ko} from './ko';

const resources = {
  en: {translation: {...en, explanations: enExplanations}},
  ko: {translation: {...ko, explanations: koExplanations}},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

/** Returns an instance that is ready synchronously, since the strings are bundled. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources,
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
