import i18next from 'i18next';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import QuickLRU from 'quick-lru';
import {initReactI18next} from 'react-i18next';
import {findBestLanguageTag} from 'react-native-localize';
import {LANGUAGES} from '../constants/enumerations';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import sv from './sv.json';

const REMEMBERED_TEXTS = 1000;

export const deviceLanguage = () =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

i18next.use(initReactI18next).init({
  resources: mapValues({en, de, fr, es, it, sv}, translation => ({
    translation,
  })),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React and the sheet writer escape text where it is shown.
  interpolation: {escapeValue: false},
});

/** The language's `t`. It remembers its texts, since resolving one costs more than drawing it. */
export const translatorFor = memoize(language => {
  const t = memoize(i18next.getFixedT(language), (key, values) =>
    values ? key + JSON.stringify(values) : key,
  );
  t.cache = new QuickLRU({maxSize: REMEMBERED_TEXTS});
  return t;
});

export default i18next;
