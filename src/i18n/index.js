import 'intl-pluralrules';
import i18next from 'i18next';
import {Settings} from 'luxon';
import {initReactI18next} from 'react-i18next';
import en from './locales/en';

const DEFAULT_LANGUAGE_TAG = 'en-GB';

/** The app's text is English, so times and numbers follow the device only when it uses a variant of English. */
export const initializeI18n = (deviceLanguageTag = DEFAULT_LANGUAGE_TAG) => {
  const languageTag = deviceLanguageTag.startsWith('en')
    ? deviceLanguageTag
    : DEFAULT_LANGUAGE_TAG;
  // Luxon has month and weekday names built in only for `en`. For `en-GB` it calls `formatToParts`, in which
  // Hermes on iOS types those names as literals, so each would print as "null".
  Settings.defaultLocale = 'en';
  i18next.use(initReactI18next).init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: {en: {translation: en}},
    initAsync: false,
    // React Native renders text without interpreting markup.
    interpolation: {escapeValue: false},
  });
};
