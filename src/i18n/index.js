import i18next from 'i18next';
import mapValues from 'lodash/mapValues';
import merge from 'lodash/merge';
import {initReactI18next} from 'react-i18next';
import {findBestLanguageTag} from 'react-native-localize';
import {LANGUAGES} from '../constants/enumerations';
import rider from './changes/rider.json';
import trainer from './changes/trainer.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import sv from './sv.json';

export const deviceLanguage = () =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

i18next.use(initReactI18next).init({
  resources: mapValues(
    merge({en, de, fr, es, it, sv}, rider, trainer),
    translation => ({translation}),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React and the sheet writer escape text where it is shown.
  interpolation: {escapeValue: false},
});

export default i18next;
