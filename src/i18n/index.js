import 'intl-pluralrules';
import i18next from 'i18next';
import {Settings} from 'luxon';
import {initReactI18next} from 'react-i18next';
import en from './locales/en';

const DEFAULT_LANGUAGE_TAG = 'en-GB';

/** The app's text is English, so dates and numbers follow the device only when it uses a variant of English. */
export const initializeI18n = (deviceLanguageTag = DEFAULT_LANGUAGE_TAG) => {
  const languageTag = deviceLanguageTag.startsWith('en')
    ? deviceLanguageTag
    : DEFAULT_LANGUAGE_TAG;
  Settings.defaultLocale = languageTag;
  i18next.use(initReactI18next).init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: {en: {translation: en}},
    initAsync: false,
    // React Native renders text without interpreting markup.
    interpolation: {escapeValue: false},
  });
};
