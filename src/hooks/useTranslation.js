import {createContext, useContext, useDeferredValue} from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that subscribes
import {useTranslation as useSubscription} from 'react-i18next';
import i18n from '../i18n';

const TranslationContext = createContext({t: i18n.t, i18n});

/** With `lags`, its children change language only after the rest of the app. */
export const TranslationProvider = ({lags = false, children}) => {
  const now = useSubscription();
  const before = useDeferredValue(now);
  return (
    <TranslationContext value={lags ? before : now}>
      {children}
    </TranslationContext>
  );
};

/** `{t, i18n}`, shared: react-i18next's own hook copies i18next for every component. */
export const useTranslation = () => useContext(TranslationContext);
