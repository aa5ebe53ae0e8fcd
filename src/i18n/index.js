import i18next from 'i18next';
import merge from 'lodash/merge';
import {initReactI18next} from 'react-i18next';
import {findBestLanguageTag} from 'react-native-localize';
import {LANGUAGES} from '../constants/enumerations';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import sv from './sv.json';

import course from './parts/course.json';
import editor from './parts/editor.json';
import exporting from './parts/export.json';
import guide from './parts/guide.json';
import lessonTexts from './parts/lessonTexts.json';
import lessons from './parts/lessons.json';
import stage from './parts/stage.json';

export const deviceLanguage = () =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

i18next.use(initReactI18next).init({
  resources: {
    de: {translation: de},
    es: {translation: es},
    fr: {translation: fr},
    it: {translation: it},
    sv: {translation: sv},
    en: {
      translation: merge(
        {},
        en,
        course,
        editor,
        exporting,
        guide,
        lessonTexts,
        lessons,
        stage,
      ),
    },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React and the sheet writer escape text where it is shown.
  interpolation: {escapeValue: false},
});

export default i18next;
