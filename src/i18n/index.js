import i18next from 'i18next';
import mapValues from 'lodash/mapValues';
import {initReactI18next} from 'react-i18next';
import {findBestLanguageTag} from 'react-native-localize';
import {LANGUAGES} from '../constants/enumerations';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import sv from './sv.json';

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

export default i18next;
