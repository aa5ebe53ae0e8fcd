import {createContext, useContext} from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that subscribes
import {useTranslation as useSubscription} from 'react-i18next';
import i18n from '../i18n';

const TranslationContext = createContext({t: i18n.t, i18n});

export const TranslationProvider = ({children}) => (
  <TranslationContext value={useSubscription()}>{children}</TranslationContext>
);

/** `{t, i18n}`, shared: react-i18next's own hook copies i18next for every component. */
export const useTranslation = () => useContext(TranslationContext);
